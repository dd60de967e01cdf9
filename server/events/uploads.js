import { z } from 'zod'
import {
  ClipUpload,
  EventReceipt,
  EventReport,
  Id,
  MAX_CLIP_BYTES,
  MAX_THUMBNAIL_BYTES
} from '#protocol'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { gone } from './intake.js'

const STALL_MS = 60_000

const schemas = { params: z.object({ id: Id }), reply: EventReceipt }

/** The calls by which a camera delivers its events. */
export function addUploadRoutes(app, { takeReport, takeClip }) {
  // Twice what a camera's spool holds after an outage.
  const newEvents = createLimit({ max: 2000, seconds: 3600, what: 'events' })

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
    ({ device, params, body }) => {
      if (body.cameraId !== device.cameraId) throw gone()
      return takeReport(params.id, body, {
        admitNew: () => newEvents.take(body.cameraId)
      })
    }
  )

  app.register(async (clips) => {
    clips.removeAllContentTypeParsers()
    clips.addContentTypeParser('video/mp4', (_request, _stream, done) =>
      done(null)
    )

    clips.put(
      '/agent/events/:id/clip',
      route('camera', "Upload a version of an event's clip, as video/mp4", {
        ...schemas,
        querystring: ClipUpload
      }),
      async ({ device, params, query, headers, raw }) => {
        const size = Number(headers['content-length'])
        if (!size)
          throw new HttpError(411, 'A clip needs a Content-Length above 0.')
        if (size > MAX_CLIP_BYTES)
          throw new HttpError(413, 'A clip may be at most 1 GiB.', {
            headers: { connection: 'close' }
          })
        raw.setTimeout(STALL_MS)
        try {
          // A store that fails must leave the connection whole, for the camera to hear why.
          const body = raw.iterator({ destroyOnReturn: false })
          return await takeClip(device.cameraId, params.id, {
            ...query,
            size,
            body
          })
        } finally {
          raw.resume()
        }
      }
    )
  })
}
