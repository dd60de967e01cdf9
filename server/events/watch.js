import { finished, Readable } from 'node:stream'
import { z } from 'zod'
import { codecName, WatchSource } from '#protocol'
import { HttpError, notFound } from '../http/errors.js'
import { route } from '../http/route.js'
import { sendPage } from '../live/pages.js'
import { CONVERTED_CODEC } from './conversion.js'
import { codecOf, needsOf } from './formats.js'
import { toFragments } from './fragments.js'
import { streamType } from './mp4.js'
import { clipOfEvent, eventById } from './queries.js'
import { followSamples } from './samples.js'

const BEFORE_TRIGGER_MS = 2000

const convertedStream = (base, hasSound) => ({
  url: `${base}/converted`,
  streamType: streamType(CONVERTED_CODEC, hasSound)
})

/** The time of the last frame that still has sound. A player cannot begin a stream where one of the two is missing. */
function latestStart({ samples }) {
  const soundMs = samples.findLast(({ sound }) => sound)?.time ?? Infinity
  return samples.findLast(({ sound, time }) => !sound && time <= soundMs).time
}

/** Ends at a frame that takes more to show than those of `formats`. The player then asks what to play next. */
async function* whileAlike(batches, formats) {
  const needs = needsOf(formats)
  for await (const batch of batches) {
    const end = batch.findIndex(
      ({ key, format }) =>
        key && format && needsOf([...formats, format]) !== needs
    )
    if (end >= 0) return yield batch.slice(0, end)
    yield batch
  }
}

/** The page that plays an event, also while it goes on, and what that page asks for. */
export function addWatchRoutes(app, { db, recordings, conversion }) {
  const granted = { access: 'grant', grant: 'watch', unbound: true }

  /** Each of these two gives the video as it was `recorded`, what that `needs`, and its `converted` forms. */
  async function ofFinished(event, base) {
    const { name, needs, durationMs, hasSound } = await clipOfEvent(db, event)
    const url = `${base}/clips/${name}`
    return {
      needs,
      recorded: { url, streamType: null },
      converted: [
        convertedStream(base, hasSound),
        { url: `${url}?converted=true`, streamType: null }
      ],
      clipKey: name,
      durationSec: durationMs && durationMs / 1000
    }
  }

  async function ofGoingOn({ id, videoBytes }, base) {
    const index = videoBytes && (await recordings.inspect(id)).index
    if (!index?.lastFrame) throw new HttpError(409, 'No video has arrived yet.')
    const [format] = index.formats
    return {
      needs: needsOf(index.formats),
      recorded: {
        url: `${base}/stream`,
        streamType: streamType(codecName(codecOf(format)), format.sound)
      },
      converted: [convertedStream(base, format.sound)],
      clipKey: null,
      durationSec: null
    }
  }

  async function sourceOf({ grant: id, params }) {
    const event = await eventById(db, id)
    if (!event || event.clipDamaged || event.clipStatus === 'failed')
      throw notFound('clip')
    const describe = event.clipStatus === 'ready' ? ofFinished : ofGoingOn
    const { needs, recorded, converted, ...clip } = await describe(
      event,
      `/watch/${params.grant}`
    )
    const converts = needs && conversion.isPossible()
    const [first, ...fallbacks] = [
      ...(converts && needs === 'conversion' ? [] : [recorded]),
      ...(converts ? converted : [])
    ]
    const startSec = Math.max(0, event.triggerMs - BEFORE_TRIGGER_MS) / 1000
    return { ...first, h265: needs === 'h265', fallbacks, startSec, ...clip }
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

  /** `change(batches, formats, {fromMs, signal})` gives the samples to send. */
  function addStream(name, summary, change) {
    const querystring = z.object({ fromSec: z.coerce.number().min(0) })
    app.get(
      `/watch/:grant/${name}`,
      { ...route(granted, summary, { querystring }), exposeHeadRoute: false },
      async ({ grant: id, query }, reply) => {
        if (!(await eventById(db, id))?.videoBytes) throw notFound('clip')
        const { event, index } = await recordings.inspect(id)
        const { formats } = index
        const fromMs = Math.min(
          query.fromSec * 1000,
          event.clipStatus === 'ready' ? latestStart(index) : Infinity
        )
        const left = new AbortController()
        const { signal } = left
        finished(reply.raw, () =>
          left.abort(new HttpError(499, 'The viewer has left.'))
        )
        const recorded = followSamples(recordings, id, fromMs, signal)
        const batches = change(recorded, [...formats], { fromMs, signal })
        const stream = toFragments(batches, formats[0].sound)
        return reply
          .type('video/mp4')
          .header('x-accel-buffering', 'no')
          .send(Readable.from(stream, { objectMode: false }))
      }
    )
  }

  addStream(
    'stream',
    'An event that is going on, as fragmented MP4',
    whileAlike
  )
  addStream(
    'converted',
    'An event converted to H.264, as fragmented MP4; 503 while too many are',
    (...given) =>
      (conversion.isPossible() ? conversion.forViewer : whileAlike)(...given)
  )
}
