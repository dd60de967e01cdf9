// A copy is a converted clip as a file. It is stored like a clip that has been replaced: encrypted, outside the
// retention limits and backups, and erased with its event or once its URLs have expired.
import { createHash } from 'node:crypto'
import pLimit from 'p-limit'
import { MAX_CLIP_BYTES, packRecord, RECORD } from '#protocol'
import { HttpError, notFound } from '../http/errors.js'
import { isDamage, StoreDown, StoreFull } from '../storage/errors.js'
import { tooBusy } from './conversion.js'
import { clipHeader } from './mp4.js'
import { eventById } from './queries.js'
import { RecordingIndex } from './recordingIndex.js'
import { readSamples } from './samples.js'

const PART_BYTES = 4 * 2 ** 20
const MAX_WAITING = 8
const MAX_KEPT = { copies: 100, bytes: MAX_CLIP_BYTES }

const sizeOf = (items) => items.reduce((sum, { size }) => sum + size, 0)
const namesOf = (parts) => parts.map(({ name }) => name)

/** Batches of samples as the pieces of a recording. */
async function* toPieces(batches) {
  let [records, bytes] = [[], 0]
  let current
  function add(kind, time, data) {
    records.push(packRecord({ kind, time, data }))
    bytes += data.length
  }
  for await (const batch of batches) {
    for (const { sound, key, time, data, format } of batch) {
      if (!sound && format !== current) {
        add(RECORD.format, time, Buffer.from(JSON.stringify(format)))
        current = format
      }
      add(RECORD[sound ? 'sound' : key ? 'key' : 'delta'], time, data)
    }
    if (!current) throw new Error('It holds no picture')
    if (bytes < PART_BYTES) continue
    yield Buffer.concat(records)
    ;[records, bytes] = [[], 0]
  }
  if (records.length) yield Buffer.concat(records)
}

export function createCopies({ db, storage, recordings, conversion, log }) {
  /** By the name of the clip: copies that are being made, and those that are made, least recently used first. */
  const [making, kept] = [new Map(), new Map()]
  const inTurn = pLimit(1)
  const closing = new AbortController()

  /** No event is deleted for a copy, which may use the disk's reserve instead. */
  const storePart = (eventId, bytes) =>
    storage.add(
      { body: [bytes], size: bytes.length, optional: true, small: true },
      (name) =>
        db.transaction().execute(async (trx) => {
          if (!(await eventById(trx, eventId))) throw notFound('clip')
          await storage.attach(trx, name, { eventId })
          await storage.retire(trx).where('name', '=', name).execute()
          return { name, size: bytes.length }
        })
    )

  async function keep(parts) {
    if (!(await storage.keepLonger(namesOf(parts))))
      throw new StoreFull('A converted clip had to make way')
  }

  async function make({ eventId: id, videoBytes }) {
    const recorded = await recordings.readIndex({ id, videoBytes })
    const converted = conversion.forFile(
      readSamples(recordings, id, recorded),
      recorded.formats,
      closing.signal
    )
    const index = new RecordingIndex()
    const hash = createHash('sha256')
    const parts = []
    try {
      for await (const piece of toPieces(converted)) {
        index.check(piece)()
        hash.update(piece)
        parts.push(await storePart(id, piece))
        await keep(parts)
      }
      parts.unshift(await storePart(id, clipHeader(index)))
    } catch (error) {
      await storage.discard(namesOf(parts))
      throw error
    }
    return { parts, size: sizeOf(parts), etag: `"${hash.digest('base64url')}"` }
  }

  async function drop(name) {
    const { parts = [] } = kept.get(name) ?? {}
    kept.delete(name)
    await storage.discard(namesOf(parts))
  }

  /** Erases the least recently used copies, for as long as `isTooMuch()`. */
  async function dropOldest(isTooMuch) {
    for (const name of kept.keys()) if (isTooMuch()) await drop(name)
  }

  async function makeWithinLimits(clip) {
    const copy = await make(clip).catch(async (error) => {
      if (!(error instanceof StoreFull && kept.size)) throw error
      await dropOldest(() => true)
      return make(clip)
    })
    await dropOldest(
      () =>
        kept.size >= MAX_KEPT.copies ||
        sizeOf([...kept.values(), copy]) > MAX_KEPT.bytes
    )
    kept.set(clip.name, copy)
    return copy
  }

  /** Trouble with the store is left to the caller, who has the same with any clip. */
  function refuse(error) {
    const isKnown = [HttpError, StoreDown, StoreFull].some(
      (Kind) => error instanceof Kind
    )
    if (isKnown || isDamage(error)) throw error
    if (!closing.signal.aborted)
      log.warn(`Could not convert a clip: ${error.message}`)
    throw new HttpError(500, 'This clip could not be converted.')
  }

  return {
    /** The copy `{size, etag}` of a clip, given as its row of `objects`. One that is made again has the same bytes. */
    async of(clip) {
      const { name } = clip
      const copy = kept.get(name)
      if (copy) {
        const isWhole = await storage.keepLonger(namesOf(copy.parts))
        if (kept.delete(name) && isWhole) return kept.set(name, copy).get(name)
      }
      if (!making.has(name)) {
        if (making.size > MAX_WAITING) throw tooBusy()
        const made = inTurn(makeWithinLimits, clip).catch(refuse)
        making.set(
          name,
          made.finally(() => making.delete(name))
        )
      }
      return making.get(name)
    },

    /** Bytes `start` to `end` of a copy. */
    async *read({ parts }, { start, end }) {
      let at = 0
      for (const part of parts) {
        const range = {
          start: Math.max(0, start - at),
          end: Math.min(part.size - 1, end - at)
        }
        at += part.size
        if (range.start > range.end) continue
        // A slow download may outlast its URL.
        await keep(parts)
        yield* await storage.read(part, range)
      }
    },

    /** Erases the copy of the clip with this name. */
    drop,
    close: () => closing.abort()
  }
}
