import { once } from 'node:events'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { z } from 'zod'
import { WatchSource } from '#protocol'
import { HttpError, notFound } from '../http/errors.js'
import { route } from '../http/route.js'
import { sendPage } from '../live/pages.js'
import { fragment, streamHeader, streamType } from './mp4.js'
import { eventById } from './queries.js'

const BEFORE_TRIGGER_MS = 2000
const BATCH_BYTES = 512 * 2 ** 10

/** The samples from `first` on that lie within one read, each with its `data`. */
async function readBatch(recordings, id, samples, first) {
  const start = samples[first].offset
  let next = first + 1
  while (samples[next]?.offset - start < BATCH_BYTES) next++
  const batch = samples.slice(first, next)
  const end = batch.at(-1).offset + batch.at(-1).size - 1
  const bytes = await buffer(recordings.read(id, { start, end }))
  return batch.map((sample) => ({
    sample,
    data: bytes.subarray(sample.offset - start).subarray(0, sample.size)
  }))
}

/** Gives the function that turns batches into fragmented MP4. */
function createFragmenter({ formats }, fromMs) {
  const hasSound = formats[0].sound
  let [sequence, format, waiting] = [0, null, []]
  const withData = (items) =>
    items.map(({ sample, data }) => ({ ...sample, data }))

  return function* (batch, isLast) {
    const items = [...waiting, ...batch]
    const sounds = items.filter(
      ({ sample }) => sample.sound && sample.time >= fromMs
    )
    const frames = items.filter(({ sample }) => !sample.sound)
    // A frame's length is known only when the next has come.
    waiting = isLast ? [] : frames.splice(-1)
    for (const number of new Set(frames.map(({ sample }) => sample.format))) {
      if (number !== format)
        yield streamHeader(formats[(format = number)], hasSound)
      const run = frames.filter(({ sample }) => sample.format === number)
      yield fragment(++sequence, withData(run))
    }
    if (format === null) waiting.push(...sounds.splice(0))
    if (hasSound && sounds.length) yield fragment(++sequence, withData(sounds))
  }
}

/** An event's recording from the keyframe before `fromMs`, as it arrives, until the event ends. */
async function* follow(recordings, id, fromMs, signal) {
  let cursor, toFragments
  for (;;) {
    const waiting = new AbortController()
    const changed = once(recordings.changes, id, {
      signal: AbortSignal.any([signal, waiting.signal])
    }).catch(() => null)
    try {
      const { event, index } = await recordings.inspect(id)
      const isOver = event.clipStatus !== 'uploading'
      // The moment that is wanted may still be on its way.
      if (isOver || index.lastFrame?.time >= fromMs) {
        cursor ??= Math.max(0, index.keyframeBefore(fromMs))
        toFragments ??= createFragmenter(index, index.samples[cursor]?.time)
      }
      while (cursor < index.samples.length) {
        const batch = await readBatch(recordings, id, index.samples, cursor)
        cursor += batch.length
        yield* toFragments(batch, false)
      }
      if (isOver) return yield* toFragments([], true)
      await changed
      if (signal.aborted) return
    } finally {
      waiting.abort()
    }
  }
}

/** The page that plays an event, also while it goes on, and what that page asks for. */
export function addWatchRoutes(app, { db, recordings }) {
  const granted = { access: 'grant', grant: 'watch', unbound: true }

  async function sourceOf({ grant: id, params }) {
    const event = await eventById(db, id)
    if (!event || event.clipDamaged || event.clipStatus === 'failed')
      throw notFound('clip')
    const base = `/watch/${params.grant}`
    const startSec = Math.max(0, event.triggerMs - BEFORE_TRIGGER_MS) / 1000
    if (event.clipStatus === 'ready')
      return {
        url: `${base}/clips/${event.clipKey}`,
        streamType: null,
        startSec
      }
    const index = event.videoBytes && (await recordings.inspect(id)).index
    if (!index?.lastFrame) throw new HttpError(409, 'No video has arrived yet.')
    const [format] = index.formats
    return {
      url: `${base}/stream`,
      streamType: streamType(format, format.sound),
      startSec
    }
  }

  app.get(
    '/watch/:grant',
    route(granted, "An event's player", { produces: ['text/html'] }),
    // The source in the page saves a round trip. Without it the page asks, and is told why.
    async (request, reply) =>
      sendPage(reply, 'watch', await sourceOf(request).catch(() => null))
  )

  app.get(
    '/watch/:grant/source',
    route(granted, 'What that player plays; 409 until some video has arrived', {
      reply: WatchSource
    }),
    sourceOf
  )

  const querystring = z.object({ fromSec: z.coerce.number().min(0) })
  app.get(
    '/watch/:grant/stream',
    {
      ...route(granted, 'An event that is going on, as fragmented MP4', {
        querystring
      }),
      exposeHeadRoute: false
    },
    async ({ grant: id, query }, reply) => {
      if (!(await eventById(db, id))?.videoBytes) throw notFound('clip')
      const left = new AbortController()
      reply.raw.once('close', () => left.abort())
      const stream = follow(recordings, id, query.fromSec * 1000, left.signal)
      return reply
        .type('video/mp4')
        .header('x-accel-buffering', 'no')
        .send(Readable.from(stream, { objectMode: false }))
    }
  )
}
