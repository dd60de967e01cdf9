// An event's recording arrives in pieces, each stored as an object. When the event ends, or its
// camera falls silent, an MP4 header makes them its clip. Later they are joined into one object.
import { EventEmitter } from 'node:events'
import pLimit from 'p-limit'
import { readRecords } from '#protocol'
import { ObjectDamaged, StoreFull } from '../storage/errors.js'
import { needsOf } from './formats.js'
import { gone, notifyPhones, receipt, wantedEvent } from './intake.js'
import { clipHeader } from './mp4.js'
import { eventById, failUploads, piecesOf, updateEvent } from './queries.js'
import { RecordingIndex } from './recordingIndex.js'

// In silences. By then the event can no longer resume.
const JOIN_AFTER = 3
const REREAD_CHUNKS = 16

/** The events that an earlier run left unfinished or in pieces. */
const leftOpen = (db) =>
  db
    .selectFrom('objects')
    .select('eventId as id')
    .where('start', '>', 0)
    .where('eventId', 'is not', null)
    .where('eraseAt', 'is', null)
    .union(
      db
        .selectFrom('events')
        .select('id')
        .where('clipStatus', '=', 'uploading')
        .where('videoBytes', '>', 0)
    )
    .execute()

export async function createRecordings({
  config,
  db,
  storage,
  clips,
  phones,
  chores
}) {
  /** By event id: `{inTurn, heardAt, index}`. The index is read when it is first needed. */
  const open = new Map()
  /** Emits an event's id when its recording grows, ends or is deleted. */
  const changes = new EventEmitter().setMaxListeners(0)

  function expectMore(id) {
    if (!open.has(id)) open.set(id, { inTurn: pLimit(1) })
    return Object.assign(open.get(id), { heardAt: performance.now() })
  }

  function forget(id) {
    open.delete(id)
    changes.emit(id)
  }

  async function readIndex({ id, videoBytes }) {
    const index = new RecordingIndex()
    let held = []
    function take() {
      const bytes = Buffer.concat(held)
      const { length } = readRecords(bytes)
      if (length) index.check(bytes.subarray(0, length))()
      held = [bytes.subarray(length)]
    }
    for await (const chunk of clips.readRecording(id, {
      start: 0,
      end: videoBytes - 1
    }))
      if (held.push(chunk) > REREAD_CHUNKS) take()
    take()
    return index
  }

  /** Runs `work(event, getIndex)` when nothing else works on this recording. */
  function withRecording(id, work) {
    const recording = open.get(id) ?? expectMore(id)
    return recording.inTurn(async () => {
      try {
        const event = await wantedEvent(db, id)
        return await work(event, async () => {
          if (recording.index?.bytes !== event.videoBytes)
            recording.index = await readIndex(event)
          return recording.index
        })
      } catch (error) {
        if (!(error instanceof ObjectDamaged)) throw error
        await clips.setDamaged(id, true)
        await failUploads(db).where('id', '=', id).execute()
        forget(id)
        throw gone()
      }
    })
  }

  async function append(event, index, piece) {
    const { id, videoBytes: start } = event
    const addToIndex = index.check(piece)
    const grown = await clips.store(
      event,
      { body: [piece], size: piece.length },
      (name) =>
        db.transaction().execute(async (trx) => {
          if ((await wantedEvent(trx, id)).videoBytes !== start)
            throw new Error('The recording has moved on')
          await storage.attach(trx, name, { eventId: id, start })
          return updateEvent(trx, id, {
            videoBytes: start + piece.length,
            clipStatus: 'uploading'
          })
        })
    )
    addToIndex()
    expectMore(id)
    changes.emit(id)
    if (event.clipStatus !== 'uploading')
      await notifyPhones(phones, event.cameraId)
    return grown
  }

  /** Makes a clip of what has arrived. Without `durationSec`, the event lasts as long as its video. */
  async function finish(event, index, durationSec) {
    const { id, cameraId, videoBytes } = event
    if (index.lastFrame) {
      const header = clipHeader(index)
      const { time, duration } = index.lastFrame
      durationSec ??= Math.round((time - event.leadMs) / 1000)
      await clips.save(
        event,
        { body: [header], size: header.length, small: true },
        {
          videoBytes,
          durationSec,
          durationMs: time + duration,
          needs: needsOf(index.formats),
          hasSound: Number(index.formats[0].sound)
        }
      )
    } else {
      await failUploads(db).where('id', '=', id).execute()
      await notifyPhones(phones, cameraId)
    }
    changes.emit(id)
  }

  /** Takes a PieceUpload. A piece that does not start where the recording ends is left out. */
  function takePiece(id, { offset, durationSec }, piece) {
    return withRecording(id, async (before, getIndex) => {
      const index = await getIndex()
      const fits = offset === before.videoBytes && piece.length > 0
      const event = fits ? await append(before, index, piece) : before
      const ends =
        durationSec !== undefined && offset + piece.length <= event.videoBytes
      if (ends && event.clipStatus === 'uploading')
        await finish(event, index, durationSec)
      return receipt(event)
    })
  }

  /** One object a clip keeps backups and downloads quick, and a bucket's bill low. */
  async function join({ id, videoBytes: size }) {
    const pieces = piecesOf(db, id).select('name')
    if ((await pieces.execute()).length < 2) return
    const body = clips.readRecording(id, { start: 0, end: size - 1 })
    await storage
      .add({ body, size, optional: true }, (name) =>
        db.transaction().execute(async (trx) => {
          if (!(await eventById(trx, id))) return
          await storage.retire(trx).where('name', 'in', pieces).execute()
          await storage.attach(trx, name, { eventId: id, start: 0 })
        })
      )
      .catch((error) => {
        if (!(error instanceof StoreFull)) throw error
      })
  }

  const silencesOf = (id) =>
    (performance.now() - open.get(id)?.heardAt) / config.videoSilenceMs

  async function settle(event, getIndex) {
    const { id } = event
    if (silencesOf(id) < 1) return
    if (event.clipStatus === 'uploading' && event.videoBytes)
      await finish(event, await getIndex())
    if (silencesOf(id) < JOIN_AFTER) return
    await join(event)
    if (silencesOf(id) >= JOIN_AFTER) forget(id)
  }

  for (const { id } of await leftOpen(db)) expectMore(id)
  chores.add(
    { what: 'finish a clip', everyMs: config.videoSilenceMs / 6 },
    async (signal) => {
      let failure
      for (const id of open.keys())
        if (silencesOf(id) >= 1 && !signal.aborted)
          await withRecording(id, settle).catch((error) =>
            error.status === 410 ? forget(id) : (failure = error)
          )
      if (failure) throw failure
    }
  )

  return {
    takePiece,
    expectMore,
    forget,
    changes,
    read: clips.readRecording,
    readIndex,
    /** The event as it stands, with the RecordingIndex of what has arrived. */
    inspect: (id) =>
      withRecording(id, async (event, getIndex) => ({
        event,
        index: await getIndex()
      }))
  }
}
