import { constants } from 'node:fs'
import { access, mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { UserError } from '#protocol'

/** Each serial has its own folder under `data`, so that cameras on one machine never mix state. */
export async function cameraFolder(data, serial) {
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
