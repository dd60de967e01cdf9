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
  const unknown = { proven: null, sound: false, pins: {} }
  const file = openStateFile(join(folder, 'source.json'), unknown, log)
  // The server has tried the address of an IP camera before it starts one.
  const tried = typeof source === 'function' || Boolean(source.address)
  // A keyed hash, because the address may hold a password.
  const mark = createHmac('sha256', secret)
    .update(tried ? '' : JSON.stringify(source))
    .digest('hex')
  const proven = file.value.proven === mark
  if (!proven && file.value.proven) file.update(unknown)
  const pins = { ...file.value.pins }
  const isSecure = !tried && /^\s*(rtsps|https|rtmps):\/\//i.test(source)
  const media = await createMedia({
    ...options,
    source: isSecure ? { address: source, pins } : source,
    patient: tried || proven
  })
  // Until the source has opened, it is taken to have sound if it had last time.
  if (proven && file.value.sound) media.capabilities.microphone = true

  function remember() {
    const sound = media.capabilities.microphone
    if (!media.healthy) return
    if (file.value.proven === mark && file.value.sound === sound) return
    try {
      file.update({ proven: mark, sound, pins })
    } catch (error) {
      log.warn(`Could not note that the source works: ${error.message}`)
    }
  }
  remember()
  return media.on('health', remember)
}
