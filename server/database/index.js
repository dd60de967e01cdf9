import * as fs from 'node:fs/promises'
import * as path from 'node:path'
import { fileURLToPath } from 'node:url'
import { FileMigrationProvider, Migrator } from 'kysely'
import { UserError } from '#protocol'
import { guardedKysely } from './transactions.js'

const PACKAGE_FOLDER = fileURLToPath(new URL('../..', import.meta.url))

export const RESTORE_ADVICE =
  'Bring back a backup with "smartcam restore BACKUP --data NEW_FOLDER --key KEY_FILE".'

export const sqlitePath = (data) => path.join(data, 'smartcam.db')
export const isPostgres = (database) =>
  /^postgres(ql)?:\/\//.test(database ?? '')

const isDamage = (error) => /^SQLITE_(CORRUPT|NOTADB)/.test(error?.code)
const damaged = new WeakSet()

/** Whether a query has met a damaged page since the database was opened. */
export const isDamaged = (db) => damaged.has(db)

async function migrate(db) {
  const migrationFolder = fileURLToPath(new URL('migrations', import.meta.url))
  const provider = new FileMigrationProvider({ fs, path, migrationFolder })
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (/corrupted migrations/.test(error?.message))
    throw new Error('a newer release has written to it; upgrade smartcam')
  if (error) throw error
}

function explain(error, file) {
  const reason = error.message || error.code
  if (isDamage(error))
    return `The database ${file} is damaged (${reason}). ${RESTORE_ADVICE}`
  if (error.code === 'ERR_DLOPEN_FAILED' || /bindings file/.test(reason))
    return `The SQLite module is not built for Node ${process.versions.node}. Run "npm rebuild better-sqlite3" in ${PACKAGE_FOLDER}, with npm allowed to run its install script.`
  if (!isPostgres(file))
    return `Cannot open the database (${reason}). Check ${file}, or restore a backup.`
  if (/SSL|certificate/i.test(reason))
    return `Cannot open the database over verified TLS (${reason}). Add "?sslrootcert=FILE" to the URL for your own authority, or "?sslmode=disable" on a network that you trust.`
  return `Cannot open the database (${reason}). Check the URL and that PostgreSQL runs.`
}

/**
 * Opens the database and brings its tables up to date. Transactions run one at a time on
 * SQLite and PostgreSQL alike, so a rule that reads and then writes needs no locks of its own.
 */
export async function openDatabase({ database, data, log }) {
  if (database && !isPostgres(database) && database !== ':memory:')
    throw new UserError(
      'The database must be a postgres:// URL. Leave the option out to use SQLite.'
    )
  const file = database ?? sqlitePath(data)
  let db
  function onQuery({ error }) {
    if (!isDamage(error) || damaged.has(db)) return
    damaged.add(db)
    log.error(explain(error, file))
  }
  try {
    const dialect = isPostgres(database)
      ? (await import('./postgres.js')).postgresDialect(database, log)
      : (await import('./sqlite.js')).sqliteDialect(file)
    db = guardedKysely({ dialect, log: onQuery })
    await migrate(db)
    return db
  } catch (error) {
    await db?.destroy()
    throw new UserError(explain(error, file), { cause: error })
  }
}
