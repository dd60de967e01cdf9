import { Command } from 'commander'
import { DEFAULTS } from '../server/config.js'
import { builtApp, oneOf, path, port, secretUrl } from './values.js'
import { variableFor } from './variables.js'

const LEVELS = ['debug', 'info', 'warn', 'error']

/** A command whose options can also be set as SMARTCAM_<NAME>, with the options that several commands share. */
export class SmartcamCommand extends Command {
  createCommand(name) {
    return new SmartcamCommand(name)
  }

  createOption(flags, description) {
    const option = super.createOption(flags, description)
    const name = option.name()
    return ['help', 'version'].includes(name)
      ? option
      : option.env(variableFor(name))
  }

  /** The options that say where a server's data is. */
  storeOptions() {
    return this.option(
      '--data <dir>',
      "the server's data folder",
      path,
      DEFAULTS.data
    )
      .option(
        '--database <url>',
        'a PostgreSQL database, in place of SQLite in the data folder',
        secretUrl('--database', ['postgres', 'postgresql'])
      )
      .option(
        '--key-file <file>',
        'the encryption key (default: server.key in the data folder)',
        path
      )
  }

  s3Option() {
    return this.option(
      '--s3 <url>',
      'keep clips in an S3-compatible bucket: https://KEY:SECRET@host/bucket',
      secretUrl('--s3', ['https', 'http'])
    )
  }

  portOption() {
    return this.option(
      '--port <n>',
      'port to listen on; 0 takes a free one',
      port,
      DEFAULTS.port
    )
  }

  webRootOption() {
    return this.option(
      '--web-root <dir>',
      'the built browser app (default: the one in this package)',
      builtApp
    )
  }

  logLevelOption() {
    return this.option(
      '--log-level <level>',
      `how much to log: ${LEVELS.join(', ')}`,
      oneOf(LEVELS),
      'info'
    )
  }
}
