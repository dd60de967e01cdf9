import { HttpError } from '../http/errors.js'
import { StoreDown, StoreFull } from '../storage/errors.js'
import { notifyPhones, gone, ownEvent, receipt } from './intake.js'
import { updateEvent } from './queries.js'

/** Gives the function that takes a ClipUpload with its `size` and `body`, an iterable of bytes. */
export function acceptClips({ db, storage, alerts, phones, log }) {
  /** Notes that a version has been dealt with: stored as `clipKey`, or refused without one. */
  async function settleClip(cameraId, id, { version, durationSec }, clipKey) {
    const settled = await db.transaction().execute(async (trx) => {
      const event = await ownEvent(trx, cameraId, id)
      if (!event) throw gone()
      if (version <= event.clipVersion) return event
      if (clipKey)
        await storage.attach(trx, clipKey, {
          eventId: id,
          replaces: event.clipKey
        })
      const key = clipKey ?? event.clipKey
      return updateEvent(trx, id, {
        clipKey: key,
        clipStatus: key ? 'ready' : 'failed',
        clipVersion: version,
        durationSec: Math.max(durationSec, event.durationSec)
      })
    })
    await notifyPhones(phones, cameraId)
    return settled
  }

  return async (cameraId, id, upload) => {
    const event = await ownEvent(db, cameraId, id)
    if (!event) throw gone()
    if (upload.version <= event.clipVersion) return receipt(event)
    try {
      return receipt(
        await storage.add(upload, (name) =>
          settleClip(cameraId, id, upload, name)
        )
      )
    } catch (error) {
      if (!(error instanceof StoreDown || error instanceof StoreFull))
        throw error
      log.warn(`Could not store a clip: ${error.message}`)
      if (error instanceof StoreDown)
        throw new HttpError(
          503,
          'The clip store cannot be reached. Send the clip again later.'
        )
      await settleClip(cameraId, id, upload, null)
      await alerts.clipFailed(cameraId)
      throw new HttpError(507, 'There is no room for this clip.')
    }
  }
}
