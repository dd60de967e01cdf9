import { z } from 'zod'
import {
  ClipUpload,
  EventReceipt,
  EventReport,
  Id,
  MAX_CLIP_BYTES,
  MAX_PIECE_BYTES,
  MAX_THUMBNAIL_BYTES,
  PieceUpload
} from '#protocol'
import { findRow } from '../database/rows.js'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { gone, wantedEvent } from './intake.js'

// An agent sends one at a time; the others are for those that it has given up on.
const MAX_UPLOADS = 3

const schemas = { params: z.object({ id: Id }), reply: EventReceipt }

/** The calls by which a camera delivers its events. */
export function addUploadRoutes(app, { db, takeReport, clips, recordings }) {
  // Twice what a camera's spool holds after an outage.
  const newEvents = createLimit({ max: 2000, seconds: 3600, what: 'events' })
  const uploads = new Map()

  /** A device delivers for its present binding, and for former ones whose events were kept. */
  async function bindingOf({ serial }, cameraId) {
    const camera = await findRow(db, 'cameras', { id: cameraId, serial })
    if (!camera?.boundSerial && !camera?.unboundAt) throw gone()
    return camera
  }

  app.put(
    '/agent/events/:id',
    {
      ...route(
        'camera',
        'Report an event, or its growth. A repeat changes nothing',
        {
          ...schemas,
          body: EventReport
        }
      ),
      bodyLimit: 2 * MAX_THUMBNAIL_BYTES
    },
    async ({ device, params, body }) => {
      const { unboundAt } = await bindingOf(device, body.cameraId)
      return takeReport(params.id, body, {
        alert: !unboundAt,
        admitNew({ cameraId, startedAt }) {
          // A camera that was offline at the time went on recording, perhaps in another home.
          if (unboundAt && startedAt >= unboundAt) throw gone()
          return newEvents.take(cameraId)
        }
      })
    }
  )

  /** Runs before the body is read. A camera's newest upload ends its oldest, which has stalled. */
  async function admitUpload({ device, params, raw }, reply) {
    const { serial } = device
    const running = [...(uploads.get(serial) ?? []), raw].filter(
      ({ complete, socket }) => !complete && socket && !socket.destroyed
    )
    if (running.length > MAX_UPLOADS) running.shift().socket.destroy()
    uploads.set(serial, running)
    reply.raw.once('finish', () => raw.resume())
    const { cameraId } = await wantedEvent(
      db,
      Id.safeParse(params.id).data ?? ''
    )
    await bindingOf(device, cameraId)
  }

  app.register(async (video) => {
    video.removeAllContentTypeParsers()
    video.addContentTypeParser(
      'application/octet-stream',
      { parseAs: 'buffer', bodyLimit: MAX_PIECE_BYTES },
      async (_request, piece) => piece
    )
    video.put(
      '/agent/events/:id/video',
      {
        ...route(
          'camera',
          "Add a piece to an event's recording, as application/octet-stream",
          {
            ...schemas,
            querystring: PieceUpload
          }
        ),
        bodyLimit: MAX_PIECE_BYTES,
        preParsing: admitUpload
      },
      ({ params, query, body }) =>
        recordings.takePiece(params.id, query, body ?? Buffer.alloc(0))
    )
  })

  app.register(async (whole) => {
    whole.removeAllContentTypeParsers()
    whole.addContentTypeParser('video/mp4', (_request, _stream, done) =>
      done(null)
    )
    whole.put(
      '/agent/events/:id/clip',
      {
        ...route(
          'camera',
          "Upload a whole version of an event's clip, as video/mp4",
          {
            ...schemas,
            querystring: ClipUpload
          }
        ),
        preParsing: admitUpload
      },
      ({ params, query, headers, raw }) => {
        const size = Number(headers['content-length'])
        if (!size)
          throw new HttpError(411, 'A clip needs a Content-Length above 0.')
        if (size > MAX_CLIP_BYTES)
          throw new HttpError(413, 'A clip may be at most 1 GiB.', {
            headers: { connection: 'close' }
          })
        // A store that fails must leave the connection whole, for the camera to hear why.
        const body = raw.iterator({ destroyOnReturn: false })
        return clips.takeWhole(params.id, { ...query, size, body })
      }
    )
  })
}
