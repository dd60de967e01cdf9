import { setTimeout as delay } from 'node:timers/promises'
import {
  DETECTION_KINDS,
  kindOfLabel,
  outranks,
  rankOf,
  records
} from '#protocol'
import { findRow } from '../database/rows.js'
import { HttpError } from '../http/errors.js'
import { guardAt } from '../modes/queries.js'
import { StoreFull } from '../storage/errors.js'
import { gone, notifyPhones, receipt } from './intake.js'
import { eventById, labelsOf, updateEvent } from './queries.js'

// Beyond this, the camera has not yet heard that the server's clock jumped.
const MAX_CLOCK_ERROR_MS = 60_000

// A camera on 0.1.0 sends no version, and a new picture only with a new type.
const versionOf = (report) => report.thumbnailVersion ?? rankOf(report.type)
const wantsPicture = (event, report) =>
  !event?.thumbnailKey || versionOf(report) > event.thumbnailVersion

function startOf({ startedAt, ageMs }) {
  const byAge = Date.now() - ageMs
  if (Math.abs(byAge - startedAt) > MAX_CLOCK_ERROR_MS)
    return Math.max(0, byAge)
  return Math.min(startedAt, Date.now())
}

function mergeLabels(event, { type, labels = [] }) {
  const all = [...labelsOf(event), DETECTION_KINDS[type].label, ...labels]
  return [...new Set(all.filter(kindOfLabel))].join()
}

function mergeStatus(event, { clipLost, triggerMs }) {
  if (event.clipStatus !== 'ready')
    return clipLost && !event.videoBytes ? 'failed' : event.clipStatus
  // An event that has resumed must not show its shorter clip as finished.
  const clipEndsMs = event.leadMs + event.durationSec * 1000
  const resumed = triggerMs > Math.max(event.triggerMs, clipEndsMs - 1000)
  return resumed && event.videoBytes && !clipLost ? 'uploading' : 'ready'
}

/** An event only ever grows, so reports may come twice or out of order. */
const merged = (event, report) => ({
  type: outranks(report.type, event.type) ? report.type : event.type,
  labels: mergeLabels(event, report),
  leadMs: report.leadMs ?? event.leadMs,
  triggerMs: Math.max(event.triggerMs, report.triggerMs ?? 0),
  // A ready event grows together with its clip.
  durationSec:
    event.clipStatus === 'ready' && !report.clipLost
      ? event.durationSec
      : Math.max(event.durationSec, report.durationSec),
  clipStatus: mergeStatus(event, report)
})

/** The event as it stands, if it exists. Throws when it was deleted, or is not this camera's. */
async function ownEvent(db, cameraId, id) {
  const event = await eventById(db, id)
  const refused = event
    ? event.cameraId !== cameraId
    : await findRow(db, 'deletedEvents', { id })
  if (refused || !(await findRow(db, 'cameras', { id: cameraId }))) throw gone()
  return event
}

/** Gives the function that takes an EventReport, and raises its alert. */
export function acceptReports({
  config,
  db,
  clock,
  storage,
  recordings,
  alerts,
  phones,
  log
}) {
  async function save(trx, id, report, picture) {
    const { cameraId, type, startedAt } = report
    const before = await ownEvent(trx, cameraId, id)
    const known =
      before ??
      (await trx
        .insertInto('events')
        .values({
          id,
          cameraId,
          type,
          startedAt,
          clockPeriod: clock.periodOf(startedAt),
          clipStatus: 'uploading'
        })
        .returningAll()
        .executeTakeFirst())
    const changes = merged(known, report)
    if (picture && wantsPicture(known, report)) {
      await storage.attach(trx, picture, {
        eventId: id,
        replaces: known.thumbnailKey
      })
      changes.thumbnailKey = picture
      changes.thumbnailVersion = versionOf(report)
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
          ['type', 'labels', 'thumbnailKey'].some(
            (field) => saved.event[field] !== saved.before?.[field]
          ) &&
          (await guardAt(trx, cameraId, saved.event.startedAt)) === 'alert'
        return {
          ...saved,
          raised: needsAlert ? await alerts.raise(trx, saved) : []
        }
      })
    await alerts.send(raised)
    if (event.clipStatus !== before?.clipStatus) {
      if (event.videoBytes) recordings.expectMore(id)
      if (alert && event.clipStatus === 'failed')
        await alerts.clipFailed(cameraId)
    }
    if (changed) await notifyPhones(phones, cameraId)
    return event
  }

  /** Saves the event with its thumbnail. If that fails, says whether the camera should send it again. */
  async function applyWithPicture(id, report, alert) {
    const jpeg = Buffer.from(report.thumbnail, 'base64')
    const stored = storage
      .add({ body: [jpeg], size: jpeg.length, small: true }, (picture) =>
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

  /** `admitNew(report)` may refuse an event that is not known yet. */
  return async (id, given, { alert = true, admitNew } = {}) => {
    await clock.check()
    const report = { ...given, startedAt: startOf(given) }
    const known = await ownEvent(db, report.cameraId, id)
    if (!known) {
      // A camera that was offline may have recorded after it was told not to.
      if (!records(await guardAt(db, report.cameraId, report.startedAt)))
        throw gone()
      await admitNew?.(report)
    }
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
