import { closeSync, openSync } from 'node:fs'
import Database from 'better-sqlite3'
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver
} from 'kysely'

const MAX_STATEMENTS = 300
const MAX_STATEMENT_LENGTH = 4000

/** Kysely prepares each query anew, which costs more than running most of them. */
export function reuseStatements(database) {
  const prepare = database.prepare.bind(database)
  const kept = new Map()
  database.prepare = (sql) => {
    if (sql.length > MAX_STATEMENT_LENGTH) return prepare(sql)
    const statement = kept.get(sql) ?? prepare(sql)
    // A Map keeps its order, so the first key is the one longest unused.
    kept.delete(sql)
    kept.set(sql, statement)
    if (kept.size > MAX_STATEMENTS) kept.delete(kept.keys().next().value)
    return statement
  }
}

/** SQLite itself notices a damaged page only when a query happens to read it. */
function checkPages(database) {
  const verdict = database.pragma('quick_check(1)', { simple: true })
  if (verdict !== 'ok')
    throw new Database.SqliteError(verdict.split('\n').at(-1), 'SQLITE_CORRUPT')
}

/** Makes Kysely migrate in one transaction, so that a power cut leaves no half-upgraded database. */
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true
  }
}

export function sqliteDialect(file) {
  if (file !== ':memory:') closeSync(openSync(file, 'a', 0o600))
  const database = new Database(file)
  try {
    checkPages(database)
    for (const pragma of [
      'journal_mode = WAL',
      'synchronous = FULL',
      'foreign_keys = ON',
      'secure_delete = FAST'
    ])
      database.pragma(pragma)
  } catch (error) {
    database.close()
    throw error
  }
  reuseStatements(database)
  const driver = Object.assign(new SqliteDriver({ database }), {
    beginTransaction: (connection) =>
      connection.executeQuery(CompiledQuery.raw('begin immediate'))
  })
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => driver,
    createAdapter: () => new Adapter()
  })
}
