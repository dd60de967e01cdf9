import { mkdir } from 'node:fs/promises'
import { UserError } from '#protocol'
import { withDefaults } from './config.js'
import { openDatabase } from './database/index.js'
import { openVault } from './keys/index.js'

/** The database and its key: all that a command needs, whether or not a server runs. */
export async function openHome(options) {
  const config = withDefaults(options)
  await mkdir(config.data, { recursive: true, mode: 0o700 }).catch(
    ({ code }) => {
      throw new UserError(
        `Cannot use ${config.data} as the data folder (${code}). Choose another with --data.`
      )
    }
  )
  const db = await openDatabase(config)
  try {
    return {
      config,
      log: config.log,
      db,
      vault: await openVault(db, config),
      close: () => db.destroy()
    }
  } catch (error) {
    await db.destroy()
    throw error
  }
}
