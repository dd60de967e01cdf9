import { once } from 'node:events'
import { Readable } from 'node:stream'
import contentDisposition from 'content-disposition'
import parseRange from 'range-parser'
import { z } from 'zod'
import { HttpError, notFound } from '../http/errors.js'
import { route } from '../http/route.js'
import { clipFileName } from './fileName.js'

/** The one range that a request asks for, or undefined for the whole. */
function wantedRange({ range, 'if-range': ifRange }, { size, etag }) {
  if (!range || (ifRange && ifRange !== etag)) return undefined
  // A suffix longer than the file means all of it, which the parser would refuse.
  const header = range.replace(
    /^bytes=-(\d+)$/,
    (_, last) => `bytes=-${Math.min(last, size)}`
  )
  const ranges = parseRange(size, header, { combine: true })
  if (ranges === -1)
    throw new HttpError(416, 'That range lies beyond the end of the file.', {
      headers: { 'content-range': `bytes */${size}` }
    })
  return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined
}

/** Thumbnails and clips. A grant names one stored object, so its URL always serves the same bytes. */
export function addMediaRoutes(app, { config, db, vault, files }) {
  async function findObject({ camera }, name, thing) {
    const object = await db
      .selectFrom('objects')
      .innerJoin('events', 'events.id', 'objects.eventId')
      .select([
        'name',
        'size',
        'objects.videoBytes',
        'needs',
        'eventId',
        'eraseAt',
        'startedAt'
      ])
      .where('name', '=', name)
      .where('cameraId', '=', camera.id)
      .where('start', 'is', null)
      .executeTakeFirst()
    if (!object) throw notFound(thing)
    return { ...object, thing }
  }

  /** Reads the first bytes, so that a failure can still be an answer of its own. */
  async function open(file, range) {
    const stream = Readable.from(file.read(range), { objectMode: false })
    await once(stream, 'readable')
    return stream
  }

  async function send(request, reply, object, headers) {
    // A connection that waits for a conversion has not stalled.
    if (object.needs) reply.raw.setTimeout(0)
    const file = await files.of(object).finally(() => {
      if (object.needs) reply.raw.setTimeout(config.stallMs)
    })
    const { etag, size } = file
    if (request.headers['if-none-match'] === etag)
      return reply
        .code(304)
        .headers({ ...headers, etag })
        .send()
    const part = wantedRange(request.headers, { size, etag })
    const { start, end } = part ?? { start: 0, end: size - 1 }
    const body =
      request.method === 'HEAD'
        ? Readable.from([])
        : await open(file, { start, end })
    if (part)
      reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`)
    return reply
      .headers({
        ...headers,
        etag,
        'accept-ranges': 'bytes',
        'content-length': end + 1 - start
      })
      .send(body)
  }

  const granted = (grant) => ({ access: 'grant', grant, unbound: true })

  app.get(
    '/thumbnails/:grant',
    route(granted('thumbnail'), "An event's thumbnail, as JPEG"),
    async (request, reply) =>
      // A phone may keep the picture, but must ask each time whether it may still show it.
      send(
        request,
        reply,
        await findObject(request, request.grant, 'thumbnail'),
        {
          'content-type': 'image/jpeg',
          'cache-control': 'private, no-cache'
        }
      )
  )

  const querystring = z.object({ download: z.string().optional() })
  app.get(
    '/clips/:grant/clip.mp4',
    route(granted('clip'), 'A clip, as MP4 with byte ranges', { querystring }),
    async (request, reply) => {
      const { camera, query } = request
      const clip = await findObject(request, request.grant, 'clip')
      const name = clipFileName(
        vault.open(camera.name),
        clip.startedAt,
        camera.timeZone
      )
      const disposition = contentDisposition(name, {
        type: query.download ? 'attachment' : 'inline',
        // Node would mangle Latin-1 here; the exact name travels in `filename*`.
        fallback: name.replace(/[^ -~]/gu, '_')
      })
      return send(request, reply, clip, {
        'content-type': 'video/mp4',
        'content-disposition': disposition
      })
    }
  )

  app.get(
    '/watch/:grant/clips/:name',
    route(
      granted('watch'),
      "A clip of the event's player, as MP4 with byte ranges: as it was recorded, unless `converted`",
      { querystring: z.object({ converted: z.stringbool().default(false) }) }
    ),
    async (request, reply) => {
      const clip = await findObject(request, request.params.name, 'clip')
      if (clip.eventId !== request.grant) throw notFound('clip')
      if (!request.query.converted) clip.needs = null
      return send(request, reply, clip, { 'content-type': 'video/mp4' })
    }
  )
}
