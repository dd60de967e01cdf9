// Stock cameras on a cable. They call in every second or two, and are listed while they do.
import { setTimeout as sleep } from 'node:timers/promises'
import { serialOf } from '#protocol'
import { signOffer } from '../../protocol/stock.js'
import { findDevice } from '../devices/queries.js'
import { HttpError } from '../http/errors.js'
import { keysOfTypedCode } from './starting.js'

const MAX_WAITING = 64
const LISTED_MS = 6000
const ENROL_MS = 12_000
const CHECK_EVERY_MS = 100

export function createCableCameras({ db, startPairing }) {
  const waiting = new Map() // by public key: {serial, model, seenAt, offer}

  function dropSilent() {
    for (const [publicKey, { seenAt }] of waiting)
      if (performance.now() - seenAt > LISTED_MS) waiting.delete(publicKey)
  }

  function list() {
    dropSilent()
    return [...waiting.values()].map(({ serial, model }) => ({ serial, model }))
  }

  /** Notes a camera's call. Gives the offer that awaits it, or null. */
  function callIn({ publicKey, model }) {
    dropSilent()
    if (!waiting.has(publicKey) && waiting.size >= MAX_WAITING)
      throw new HttpError(429, 'Too many cameras are waiting to be added.')
    const { offer = null } = waiting.get(publicKey) ?? {}
    const serial = serialOf(publicKey)
    waiting.set(publicKey, { serial, model, offer, seenAt: performance.now() })
    return offer
  }

  /** Makes the camera an offer, and waits until it has enrolled. Gives its `cameraId`. */
  async function add(userId, { serial, token, timeZone }) {
    const keys = keysOfTypedCode(token, 'token')
    const { publicKey } = keys
    if (keys.serial !== serial)
      throw new HttpError(403, 'That is the setup code of another camera.', {
        field: 'token'
      })
    const { offerKey } = await startPairing(userId, { publicKey, timeZone })
    if (offerKey && waiting.has(publicKey))
      waiting.get(publicKey).offer = {
        offerKey,
        signature: signOffer(keys, offerKey)
      }
    for (let ms = 0; ms < ENROL_MS; ms += CHECK_EVERY_MS) {
      await sleep(CHECK_EVERY_MS)
      const device = await findDevice(db, serial)
      if (device?.ownerId === userId && !waiting.has(publicKey))
        return device.cameraId
    }
    throw new HttpError(
      504,
      'The camera did not answer. Check its cable, then try again.'
    )
  }

  return {
    list,
    callIn,
    add,
    has: (serial) => list().some((camera) => camera.serial === serial),
    remove: (publicKey) => waiting.delete(publicKey)
  }
}
