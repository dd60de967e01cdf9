import { createHmac } from 'node:crypto'
import { join } from 'node:path'
import { createMedia } from './media/index.js'
import { openStateFile } from './stateFile.js'

/**
 * Opens the picture and sound. A new source that fails is a mistake, and throws.
 * One that has worked before is waited for: after a power cut, an IP camera
 * often starts later than this computer.
 */
export async function openMedia({ secret, folder, ...options }) {
  const { source, log } = options
  // The server has tried the address of an IP camera before it starts one.
  if (typeof source === 'function' || source.address)
    return createMedia({ ...options, patient: true })

  const file = openStateFile(join(folder, 'source.json'), { proven: null }, log)
  // A keyed hash, because the address may hold a password.
  const mark = createHmac('sha256', secret)
    .update(JSON.stringify(source))
    .digest('hex')
  const patient = file.value.proven === mark
  if (!patient) file.update({ proven: null })
  const media = await createMedia({ ...options, patient })
  if (patient) return media
  return media.once('frame', () => {
    try {
      file.update({ proven: mark })
    } catch (error) {
      log.warn(`Could not note that the source works: ${error.message}`)
    }
  })
}
