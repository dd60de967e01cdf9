// A clip is one stored object, followed by the first `videoBytes` of its event's recording.
// That object is either an MP4 header (see recordings.js), or a whole MP4 with nothing after it.
import { Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import { HttpError } from '../http/errors.js'
import { ObjectDamaged, StoreDown, StoreFull } from '../storage/errors.js'
import { notifyPhones, receipt, wantedEvent } from './intake.js'
import { failUploads, piecesOf, updateEvent } from './queries.js'

const HOUR_MS = 3_600_000
/** After this a missing clip shows as failed. It still turns ready if it comes. */
const PATIENCE_MS = 24 * HOUR_MS

export function createClips({ db, storage, alerts, phones, chores, log }) {
  async function setDamaged(eventId, damaged) {
    const changed = await db
      .updateTable('events')
      .set({ clipDamaged: Number(damaged) })
      .where('id', '=', eventId)
      .where('clipDamaged', '!=', Number(damaged))
      .returning('cameraId')
      .executeTakeFirst()
    if (changed) await notifyPhones(phones, changed.cameraId)
  }

  /** Bytes `start` to `end` of an event's recording. Pieces may be joined meanwhile, so each is looked up in its turn. */
  async function* readRecording(eventId, { start, end }) {
    for (let at = start; at <= end;) {
      const piece = await piecesOf(db, eventId)
        .select(['name', 'size', 'start'])
        .where('start', '<=', at)
        .orderBy('start', 'desc')
        .limit(1)
        .executeTakeFirst()
      if (!piece || at >= piece.start + piece.size)
        throw new ObjectDamaged(`A piece of event ${eventId} is missing`)
      const last = Math.min(end, piece.start + piece.size - 1)
      yield* await storage.read(piece, {
        start: at - piece.start,
        end: last - piece.start
      })
      at = last + 1
    }
  }

  /** Bytes `start` to `end` of a clip or thumbnail, given as its row of `objects`. */
  async function* read(object, { start, end }) {
    const { size, eventId } = object
    if (start < size)
      yield* await storage.read(object, { start, end: Math.min(end, size - 1) })
    yield* readRecording(eventId, {
      start: Math.max(0, start - size),
      end: end - size
    })
  }

  /** Makes the object `name` the event's clip. `columns` go to its row of `objects`. */
  const replace = (id, name, { version = 0, durationSec, ...columns }) =>
    db.transaction().execute(async (trx) => {
      const event = await wantedEvent(trx, id)
      if (version && version <= event.clipVersion) return event
      await storage.attach(trx, name, {
        eventId: id,
        ...columns,
        replaces: event.clipKey
      })
      return updateEvent(trx, id, {
        clipKey: name,
        clipStatus: 'ready',
        clipDamaged: 0,
        clipVersion: Math.max(version, event.clipVersion),
        durationSec: Math.max(durationSec, event.durationSec)
      })
    })

  /** `storage.add` for an event's video. A refusal tells the camera to keep it and try again. */
  async function store({ id, cameraId }, content, use) {
    try {
      return await storage.add(content, use)
    } catch (error) {
      if (!(error instanceof StoreDown || error instanceof StoreFull))
        throw error
      log.warn(`Could not store a clip: ${error.message}`)
      if (error instanceof StoreDown)
        throw new HttpError(
          503,
          'The clip store cannot be reached. Send the clip again later.'
        )
      const { numUpdatedRows } = await failUploads(db)
        .where('id', '=', id)
        .where('videoBytes', '=', 0)
        .executeTakeFirst()
      if (numUpdatedRows) await notifyPhones(phones, cameraId)
      await alerts.clipFailed(cameraId)
      throw new HttpError(507, 'There is no room for this clip.')
    }
  }

  /** Stores `content` as the event's clip, and gives the event. */
  async function save(event, content, details) {
    const saved = await store(event, content, (name) =>
      replace(event.id, name, details)
    )
    await notifyPhones(phones, event.cameraId)
    return saved
  }

  /** Takes a ClipUpload with its `size` and `body`, as cameras on 0.1.0 send it. */
  async function takeWhole(id, { size, body, ...details }) {
    const event = await wantedEvent(db, id)
    if (details.version <= event.clipVersion) return receipt(event)
    return receipt(await save(event, { size, body }, details))
  }

  chores.add({ what: 'give up on late clips', everyMs: HOUR_MS }, () =>
    failUploads(db)
      .where('videoBytes', '=', 0)
      .where('startedAt', '<', Date.now() - PATIENCE_MS)
      .execute()
  )

  // The cause may have been put right, such as a disk that was not mounted.
  chores.add(
    { what: 'recheck damaged clips', everyMs: 24 * HOUR_MS },
    async (signal) => {
      const damaged = await db
        .selectFrom('events')
        .innerJoin('objects', 'objects.name', 'events.clipKey')
        .selectAll('objects')
        .where('clipDamaged', '=', 1)
        .execute()
      for (const clip of damaged) {
        const whole = { start: 0, end: clip.size + clip.videoBytes - 1 }
        try {
          await finished(Readable.from(read(clip, whole), { signal }).resume())
          await setDamaged(clip.eventId, false)
        } catch (error) {
          if (!(error instanceof ObjectDamaged)) throw error
        }
      }
    }
  )

  return { read, readRecording, store, save, takeWhole, setDamaged }
}
