import { closeSync, openSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import * as path from 'node:path'
import { fileURLToPath } from 'node:url'
import {
  CompiledQuery,
  FileMigrationProvider,
  Migrator,
  PostgresDialect,
  PostgresDriver,
  SqliteDialect,
  SqliteDriver
} from 'kysely'
import { UserError } from '#protocol'
import { reuseStatements } from './statements.js'
import { guardedKysely } from './transactions.js'

const PACKAGE_FOLDER = fileURLToPath(new URL('../..', import.meta.url))

export const sqlitePath = (data) => path.join(data, 'smartcam.db')

// Transactions run one at a time on both databases, so a rule that reads and
// then writes needs no locks of its own.
async function sqlite(file) {
  const { default: Database } = await import('better-sqlite3')
  if (file !== ':memory:') closeSync(openSync(file, 'a', 0o600))
  const database = new Database(file)
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = FAST'
  ])
    database.pragma(pragma)
  reuseStatements(database)
  const driver = Object.assign(new SqliteDriver({ database }), {
    beginTransaction: (connection) =>
      connection.executeQuery(CompiledQuery.raw('begin immediate'))
  })
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => driver
  })
}

async function postgres(connectionString, log) {
  const { default: pg } = await import('pg')
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000
  })
  const lost = (error) =>
    log.warn(`Lost a database connection: ${error.message}`)
  pool.on('error', lost).on('connect', (client) => client.on('error', lost))
  const driver = Object.assign(new PostgresDriver({ pool }), {
    async beginTransaction(connection) {
      await connection.executeQuery(CompiledQuery.raw('begin'))
      await connection.executeQuery(
        CompiledQuery.raw('select pg_advisory_xact_lock(1)')
      )
    }
  })
  return Object.assign(new PostgresDialect({ pool }), {
    createDriver: () => driver
  })
}

async function migrate(db) {
  const migrationFolder = fileURLToPath(new URL('migrations', import.meta.url))
  const provider = new FileMigrationProvider({ fs, path, migrationFolder })
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (/corrupted migrations/.test(error?.message))
    throw new Error('a newer release has written to it; upgrade smartcam')
  if (error) throw error
}

/** Opens the database and brings its tables up to date. */
export async function openDatabase({ database, data, log }) {
  const remote = /^postgres(ql)?:\/\//.test(database ?? '')
  if (database && !remote && database !== ':memory:')
    throw new UserError(
      'The database must be a postgres:// URL. Leave the option out to use SQLite.'
    )
  const file = database ?? sqlitePath(data)
  let db
  try {
    db = guardedKysely(await (remote ? postgres(database, log) : sqlite(file)))
    await migrate(db)
    return db
  } catch (error) {
    await db?.destroy()
    // The data is sound, so nobody should be sent to a backup.
    if (
      error.code === 'ERR_DLOPEN_FAILED' ||
      /bindings file/.test(error.message)
    )
      throw new UserError(
        `The SQLite module is not built for Node ${process.versions.node}. Run "npm rebuild better-sqlite3" in ${PACKAGE_FOLDER}, with npm allowed to run its install script.`
      )
    throw new UserError(
      `Cannot open the database (${error.message || error.code}). ${remote ? 'Check the URL and that PostgreSQL runs.' : `Check ${file}, or restore a backup.`}`,
      { cause: error }
    )
  }
}
