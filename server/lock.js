import { existsSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { UserError } from '#protocol'

// Long enough for a server that was just told to stop.
const WAIT_MS = 2000

/**
 * Keeps a second server off this data folder, where it would erase the first one's
 * arriving clips as abandoned. Returns the function that lets go.
 * Node has no file locks, so this is SQLite's, which ends with the process however it dies.
 */
export async function lockFolder(data) {
  const { default: Database } = await import('better-sqlite3')
  const path = join(data, 'server.lock')
  let lock
  try {
    if (!existsSync(path)) writeFileSync(path, '', { mode: 0o600 })
    lock = new Database(path, { timeout: WAIT_MS })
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
