import { Option } from 'commander'
import { DEFAULTS } from '../server/config.js'
import { builtApp, oneOf, path, port, secretUrl } from './values.js'
import { variableFor } from './variables.js'

/** An option that can also be set as SMARTCAM_<NAME>. */
export function option(flags, description, { parse, fallback } = {}) {
  const made = new Option(flags, description)
  made.env(variableFor(made.name()))
  if (parse) made.argParser(parse)
  return fallback === undefined ? made : made.default(fallback)
}

const LEVELS = ['debug', 'info', 'warn', 'error']

export const logLevel = () =>
  option('--log-level <level>', `how much to log: ${LEVELS.join(', ')}`, {
    parse: oneOf(LEVELS),
    fallback: 'info'
  })

export const listenPort = () =>
  option('--port <n>', 'port to listen on; 0 takes a free one', {
    parse: port,
    fallback: DEFAULTS.port
  })

/** The options that say where a server's data is. */
export const addStoreOptions = (command) =>
  command
    .addOption(
      option('--data <dir>', "the server's data folder", {
        parse: path,
        fallback: DEFAULTS.data
      })
    )
    .addOption(
      option(
        '--database <url>',
        'a PostgreSQL database, in place of SQLite in the data folder',
        { parse: secretUrl('--database', ['postgres', 'postgresql']) }
      )
    )
    .addOption(
      option(
        '--key-file <file>',
        'the encryption key (default: server.key in the data folder)',
        { parse: path }
      )
    )

export const s3 = () =>
  option(
    '--s3 <url>',
    'keep clips in an S3-compatible bucket: https://KEY:SECRET@host/bucket',
    { parse: secretUrl('--s3', ['https', 'http']) }
  )

export const webRoot = () =>
  option(
    '--web-root <dir>',
    'the built browser app (default: the one in this package)',
    { parse: builtApp }
  )
