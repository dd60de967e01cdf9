// Two servers on the same data would erase each other's arriving clips as abandoned.
import { existsSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { UserError } from '#protocol'
import { isPostgres } from './database/index.js'

// Long enough for a server that was just told to stop.
const FOLDER_WAIT_MS = 2000
// A new server waits for longer than a dead one's connection can hold the lock.
const DATABASE_TIMEOUTS_MS = { idle: 5000, lock: 7000 }
const HEARTBEAT_MS = 1000
const LOCK_NOT_AVAILABLE = '55P03'

/** Node has no file locks, so this is SQLite's, which ends with the process however it dies. */
async function lockFolder(data) {
  const { default: Database } = await import('better-sqlite3')
  const path = join(data, 'server.lock')
  let lock
  try {
    if (!existsSync(path)) writeFileSync(path, '', { mode: 0o600 })
    lock = new Database(path, { timeout: FOLDER_WAIT_MS })
    lock.exec('pragma journal_mode = memory; begin exclusive')
    return () => lock.close()
  } catch ({ code }) {
    lock?.close()
    throw new UserError(
      code === 'SQLITE_BUSY'
        ? `A server is already running on ${resolve(data)}. Stop it first, or give this one its own --data.`
        : `Cannot lock ${path} (${code}). Check its owner and permissions.`
    )
  }
}

async function lockDatabase({ database, log }, onLost) {
  const { beginWithLock, createClient } = await import('./database/postgres.js')
  let client
  let released = false

  async function take() {
    client?.connection.stream.destroy()
    client = createClient(database)
    client.on('error', (error) => log.debug(`The lock: ${error.message}`))
    await client.connect()
    await client.query(beginWithLock(2, DATABASE_TIMEOUTS_MS))
  }

  function release() {
    released = true
    client.connection.stream.destroy()
  }

  async function keep() {
    while (!released) {
      const failure = await client
        .query('select 1')
        .catch(() => released || take())
        .catch((error) => error)
      if (failure?.code === LOCK_NOT_AVAILABLE) {
        log.error('Another server has taken over the database. Stopping.')
        release()
        return onLost()
      }
      await sleep(HEARTBEAT_MS, null, { ref: false })
    }
  }

  await take().catch((error) => {
    release()
    if (error.code !== LOCK_NOT_AVAILABLE) throw error
    throw new UserError(
      'A server is already running on this database. Stop it first, or give this one its own --database.'
    )
  })
  keep()
  return release
}

/**
 * Keeps a second server off this home, and returns the function that lets go. `onLost` is
 * called if another server took the database while this one was cut off from it.
 */
export async function lockHome(config, onLost) {
  if (isPostgres(config.database)) return lockDatabase(config, onLost)
  return config.database ? () => {} : lockFolder(config.data)
}
