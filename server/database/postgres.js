import { CompiledQuery, PostgresDialect, PostgresDriver } from 'kysely'
import pg from 'pg'
import { isLoopback } from '#protocol'

// After a cut link, PostgreSQL would keep the dead connection and its locks for two hours.
const TIMEOUTS_MS = { idle: 10_000, lock: 20_000, query: 25_000 }

/** Hangs up when a query gets no answer, so that the pool does not hand the connection out again. */
class Client extends pg.Client {
  async query(...args) {
    try {
      return await super.query(...args)
    } catch (error) {
      if (error.message === 'Query read timeout')
        this.connection.stream.destroy()
      throw error
    }
  }
}

/** Off this machine, TLS is required and verified unless the URL's own `sslmode` says otherwise. */
export function connectionOptions(connectionString) {
  const { host } = new pg.Client({ connectionString })
  const local = host.startsWith('/') || isLoopback(host)
  return {
    connectionString,
    ssl: local || process.env.PGSSLMODE ? undefined : { host },
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    query_timeout: TIMEOUTS_MS.query
  }
}

export const createClient = (url) => new Client(connectionOptions(url))

/** The SQL that begins a transaction which holds the lock `id` until it ends or falls silent. */
export const beginWithLock = (id, { idle, lock }) => `begin;
  set local idle_in_transaction_session_timeout = ${idle};
  set local lock_timeout = ${lock};
  select pg_advisory_xact_lock(${id})`

export function postgresDialect(url, log) {
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)
  const pool = new pg.Pool({ ...connectionOptions(url), Client, types })
  const lost = (error) =>
    log.warn(`Lost a database connection: ${error.message}`)
  pool.on('error', lost).on('connect', (client) => client.on('error', lost))
  const driver = Object.assign(new PostgresDriver({ pool }), {
    async beginTransaction(connection) {
      const run = (sql) => connection.executeQuery(CompiledQuery.raw(sql))
      // Kysely does not roll back a transaction that failed to begin.
      await run(beginWithLock(1, TIMEOUTS_MS)).catch(async (error) => {
        await run('rollback')
        throw error
      })
    }
  })
  return Object.assign(new PostgresDialect({ pool }), {
    createDriver: () => driver
  })
}
