import { setTimeout as delay } from 'node:timers/promises'
import { outranks, records } from '#protocol'
import { HttpError } from '../http/errors.js'
import { guardAt } from '../modes/queries.js'
import { StoreFull } from '../storage/errors.js'
import { gone, notifyPhones, ownEvent, receipt } from './intake.js'
import { updateEvent } from './queries.js'

const wantsPicture = (event, { type }) =>
  !event?.thumbnailKey || outranks(type, event.thumbnailType)

/** An event only ever grows, so reports may come twice or out of order. */
function merged(event, report) {
  const ready = event.clipStatus === 'ready'
  return {
    type: outranks(report.type, event.type) ? report.type : event.type,
    // A ready event grows together with its clip.
    durationSec:
      ready && !report.clipLost
        ? event.durationSec
        : Math.max(event.durationSec, report.durationSec),
    clipStatus: report.clipLost && !ready ? 'failed' : event.clipStatus
  }
}

/** Gives the function that takes an EventReport, and raises its alert. */
export function acceptReports({ config, db, storage, alerts, phones, log }) {
  async function save(trx, id, report, picture) {
    const { cameraId, type } = report
    const before = await ownEvent(trx, cameraId, id)
    // The camera corrects its own clock; the future can only be a mistake.
    const startedAt = Math.min(report.startedAt, Date.now())
    const known =
      before ??
      (await trx
        .insertInto('events')
        .values({ id, cameraId, type, startedAt, clipStatus: 'uploading' })
        .returningAll()
        .executeTakeFirst())
    const changes = merged(known, report)
    if (picture && wantsPicture(known, report)) {
      await storage.attach(trx, picture, {
        eventId: id,
        replaces: known.thumbnailKey
      })
      Object.assign(changes, { thumbnailKey: picture, thumbnailType: type })
    }
    const changed = Object.entries(changes).some(
      ([field, value]) => known[field] !== value
    )
    return {
      before,
      event: changed ? await updateEvent(trx, id, changes) : known,
      changed: changed || !before
    }
  }

  async function apply(id, report, { picture, alert }) {
    const { cameraId } = report
    const { before, event, changed, raised } = await db
      .transaction()
      .execute(async (trx) => {
        const saved = await save(trx, id, report, picture)
        const needsAlert =
          alert &&
          (await guardAt(trx, cameraId, saved.event.startedAt)) === 'alert' &&
          saved.event.type !== saved.before?.type
        return {
          ...saved,
          raised: needsAlert ? await alerts.raise(trx, saved) : []
        }
      })
    await alerts.send(raised)
    if (
      alert &&
      event.clipStatus === 'failed' &&
      before?.clipStatus !== 'failed'
    )
      await alerts.clipFailed(cameraId)
    if (changed) await notifyPhones(phones, cameraId)
    return event
  }

  /** Saves the event with its thumbnail. If that fails, says whether the camera should send it again. */
  async function applyWithPicture(id, report, alert) {
    const jpeg = Buffer.from(report.thumbnail, 'base64')
    const stored = storage
      .add({ body: [jpeg], size: jpeg.length }, (picture) =>
        apply(id, report, { picture, alert })
      )
      .then(
        (event) => ({ event }),
        (error) => {
          if (!(error instanceof HttpError))
            log.warn(`Could not store a thumbnail: ${error.message}`)
          return { thumbnailWanted: !(error instanceof StoreFull) }
        }
      )
    return Promise.race([
      stored,
      delay(config.thumbnailWaitMs, { thumbnailWanted: true }, { ref: false })
    ])
  }

  return async (id, report, { alert = true, admitNew } = {}) => {
    const known = await ownEvent(db, report.cameraId, id)
    // A camera that was offline may have recorded after it was told not to.
    if (
      !known &&
      !records(await guardAt(db, report.cameraId, report.startedAt))
    )
      throw gone()
    if (!known) await admitNew?.()
    const tried =
      report.thumbnail && wantsPicture(known, report)
        ? await applyWithPicture(id, report, alert)
        : {}
    return receipt(
      tried.event ?? (await apply(id, report, { alert })),
      tried.thumbnailWanted
    )
  }
}
