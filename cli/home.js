import { existsSync } from 'node:fs'
import { resolve } from 'node:path'
import { UserError } from '#protocol'
import { createLog } from './log.js'

/** Runs `work` on a server's data. Unless `create` is set, the data must be there already. */
export async function withHome(options, work, { create = false } = {}) {
  const { sqlitePath } = await import('../server/database/index.js')
  const { keyPath } = await import('../server/keys/index.js')
  const { openHome } = await import('../server/home.js')
  const { data, database } = options
  if (!database && !existsSync(sqlitePath(data))) {
    // A key without its database belongs to a server that runs on PostgreSQL.
    if (!create || existsSync(keyPath({ data })))
      throw new UserError(
        `There is no server data in ${resolve(data)}. Give the server's own --data, and its --database if it has one.`
      )
    console.error(
      `Starting a new home in ${resolve(data)}. Run the server with the same --data.`
    )
  }
  const log = createLog('warn')
  const home = await openHome({ ...options, mustExist: !create, log })
  try {
    return await work(home)
  } finally {
    await home.close()
  }
}
