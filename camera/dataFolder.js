import { constants } from 'node:fs'
import { access, mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { UserError } from '#protocol'
import { readIdentity } from './identity.js'

// A stock camera's serial changes at each factory reset, so that cannot name its folder.
const STOCK_FOLDER = 'stock'

/** Each serial has its own folder under `data`, so that cameras on one machine never mix state. */
async function cameraFolder(data, serial) {
  const folder = join(data, serial)
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 })
    await access(folder, constants.W_OK)
  } catch ({ code }) {
    throw new UserError(
      `The camera cannot write to ${folder} (${code}). Give --data a folder that this user owns.`
    )
  }
  return folder
}

/** The camera's `folder` and `identity`. One with no identity file also gets `stock` (see stock/keys.js). */
export async function openCameraFolder({ identity: path, data, log }) {
  if (path) {
    const identity = await readIdentity(path)
    return { identity, folder: await cameraFolder(data, identity.serial) }
  }
  const folder = await cameraFolder(data, STOCK_FOLDER)
  const { openStock } = await import('./stock/keys.js')
  const stock = await openStock(folder, { log })
  return { identity: stock.identity, folder, stock }
}
