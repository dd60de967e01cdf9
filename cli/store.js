import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

/** Runs `work` on a server's data. Unless `create` is set, the data must be there already. */
export async function withStore(options, work, { create = false } = {}) {
  const [{ UserError }, { sqlitePath }, { openStore }, { createLog }] =
    await Promise.all([
      import('#protocol'),
      import('../server/database/index.js'),
      import('../server/store.js'),
      import('./log.js')
    ])
  if (!options.database && !existsSync(sqlitePath(options.data))) {
    if (!create)
      throw new UserError(
        `There is no server data in ${resolve(options.data)}. Name the server's folder with --data.`
      )
    console.error(
      `Starting a new home in ${resolve(options.data)}. Run the server with the same --data.`
    )
  }
  const store = await openStore({ ...options, log: createLog('warn') })
  try {
    return await work(store)
  } finally {
    await store.close()
  }
}
