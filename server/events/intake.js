import { setTimeout as delay } from 'node:timers/promises'
import { HttpError } from '../http/errors.js'
import { StoreDown, StoreFull } from '../storage/errors.js'
import { eventById, updateEvent } from './queries.js'

/** The longest that an alert waits for a slow store to take its thumbnail. */
const THUMBNAIL_WAIT_MS = 1500

export const gone = () => new HttpError(410, 'This event is no longer wanted.')

const upgrades = (event, { type }) => type === 'human' && event.type !== 'human'
const wantsPicture = (event, { type }) =>
  !event?.thumbnailKey || upgrades({ type: event.thumbnailType }, { type })

/** The event as it stands, if it exists; throws when it or the binding is not this camera's. */
async function ownEvent(db, cameraId, id) {
  const bound = await db
    .selectFrom('cameras')
    .select('id')
    .where('id', '=', cameraId)
    .where('boundSerial', 'is not', null)
    .executeTakeFirst()
  const event = await eventById(db, id)
  if (!bound || (event && event.cameraId !== cameraId)) throw gone()
  return event
}

/** An event only ever grows, so reports may come twice or out of order. */
function merged(event, report) {
  const ready = event.clipStatus === 'ready'
  return {
    type: upgrades(event, report) ? report.type : event.type,
    // A ready event grows together with its clip.
    durationSec:
      ready && !report.clipLost
        ? event.durationSec
        : Math.max(event.durationSec, report.durationSec),
    clipStatus: report.clipLost && !ready ? 'failed' : event.clipStatus
  }
}

/** Takes what cameras send. Each call may be repeated, and gives an EventReceipt once it is durable. */
export function createIntake(services) {
  const { db, storage, phones, log } = services
  const announce = (cameraId) =>
    phones.cameraChanged(cameraId, ['events', 'cameras'])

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
    const alerting = alert && (await services.alerts.prepare(cameraId))
    const { before, event, changed } = await db
      .transaction()
      .execute(async (trx) => {
        const saved = await save(trx, id, report, picture)
        if (alerting && saved.event.type !== saved.before?.type)
          await alerting.raise(trx, saved)
        return saved
      })
    if (alerting) await alerting.deliver()
    if (
      alert &&
      event.clipStatus === 'failed' &&
      before?.clipStatus !== 'failed'
    )
      await services.alerts.clipFailed(cameraId)
    if (changed) await announce(cameraId)
    return event
  }

  /** The event with its picture; or, without it, whether the store is worth another try. */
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
      delay(THUMBNAIL_WAIT_MS, { thumbnailWanted: true }, { ref: false })
    ])
  }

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
    await announce(cameraId)
    return settled
  }

  const receipt = ({ clipVersion }, thumbnailWanted = false) => ({
    thumbnailWanted,
    clipVersion
  })

  return {
    /** `report` is an EventReport. */
    async report(id, report, { alert = true, admitNew } = {}) {
      const known = await ownEvent(db, report.cameraId, id)
      if (!known) await admitNew?.()
      const tried =
        report.thumbnail && wantsPicture(known, report)
          ? await applyWithPicture(id, report, alert)
          : {}
      return receipt(
        tried.event ?? (await apply(id, report, { alert })),
        tried.thumbnailWanted
      )
    },

    /** `upload` is a ClipUpload with `size` and `body`, an iterable of bytes. */
    async storeClip(cameraId, id, upload) {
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
        await services.alerts.clipFailed(cameraId)
        throw new HttpError(507, 'There is no room for this clip.')
      }
    }
  }
}
