import { InvalidArgumentError, Option } from 'commander'
import { DEFAULTS } from '../server/config.js'

/** An option that can also be set as SMARTCAM_<NAME>. */
export function option(flags, description, { parse, fallback, shown } = {}) {
  const made = new Option(flags, description)
  made.env(`SMARTCAM_${made.name().toUpperCase().replaceAll('-', '_')}`)
  if (parse) made.argParser(parse)
  return fallback === undefined ? made : made.default(fallback, shown)
}

/** Commander takes any value of a switch's variable for "on", even "false". */
export function readSwitches(command) {
  for (const item of command.options.filter((each) => each.isBoolean())) {
    const name = item.attributeName()
    if (command.getOptionValueSource(name) !== 'env') continue
    const value = process.env[item.envVar].trim()
    if (/^(0|false|no|off)$/i.test(value)) command.setOptionValue(name, false)
    else if (!/^(1|true|yes|on)$/i.test(value))
      command.error(`${item.envVar} must be true or false.`)
  }
}

function insist(condition, message) {
  if (!condition) throw new InvalidArgumentError(message)
}

export function port(text) {
  insist(
    /^\s*\d+\s*$/.test(text) && Number(text) <= 65535,
    'A port is a number from 0 to 65535.'
  )
  return Number(text)
}

export function positive(text) {
  insist(
    /^\s*\d*\.?\d+\s*$/.test(text) && Number(text) > 0,
    'Give a number above 0, such as 30 or 0.5.'
  )
  return Number(text)
}

/** A server's address: scheme, host and port. */
export function origin(text) {
  const url = URL.canParse(text) && new URL(text)
  insist(
    url && /^https?:$/.test(url.protocol) && /^\/(app\/?)?$/.test(url.pathname),
    'Give an address with https:// and no path, such as https://192.168.1.20:8080.'
  )
  return url.origin
}

/** For a URL that may hold a password, which commander's own message would quote. */
export const secretUrl = (flag, schemes) => (text) => {
  if (
    URL.canParse(text) &&
    schemes.includes(new URL(text).protocol.slice(0, -1))
  )
    return text.trim()
  const wanted = schemes.map((scheme) => `${scheme}://`).join(' or ')
  throw Object.assign(
    new Error(
      `${flag} takes a URL that starts with ${wanted}. In a password, write / ? # as %2F %3F %23.`
    ),
    { name: 'UserError' }
  )
}

/** The option may be repeated; its variable holds one value a line. */
export const many = (text, earlier = []) => [
  ...earlier,
  ...text.split(/\r?\n/).filter((line) => line.trim())
]

export const logLevel = () =>
  option('--log-level <level>', 'how much to log', {
    fallback: 'info'
  }).choices(['debug', 'info', 'warn', 'error'])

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
        'the encryption key (default: server.key in the data folder)'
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
    'the built browser app (default: the one in this package)'
  )
