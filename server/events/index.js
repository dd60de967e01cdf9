import { ClipUrl, Event } from '#protocol'
import { GRANT_LIFE_MS } from '../access/grants.js'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'
import { isoTime } from '../ids.js'
import { clipFileName } from './fileName.js'
import { presentEvent } from './present.js'
import { eventById, failUploads } from './queries.js'

/** After this a missing clip shows as failed. It still turns ready if it comes. */
const PATIENCE_MS = 86_400_000

const NOT_READY = {
  uploading: 'The clip is still uploading.',
  failed: 'The clip of this event could not be saved.'
}

export function addEventRoutes(app, { db, vault, grants, chores }) {
  app.decorateRequest('event', null)
  async function cameraOf(request) {
    request.event = /^[\w-]+$/.test(request.params.id)
      ? await eventById(db, request.params.id)
      : null
    return request.event?.cameraId
  }
  const viewer = { access: 'viewer', cameraOf, unbound: true, thing: 'event' }

  app.get(
    '/events/:id',
    route(viewer, 'One event', { reply: Event }),
    ({ event, session, origin, camera }) =>
      presentEvent(grants, event, {
        session,
        origin,
        camera,
        cameraName: vault.open(camera.name)
      })
  )

  app.get(
    '/events/:id/clip-url',
    route(
      viewer,
      "A URL of the event's clip, valid for 15 minutes; 409 until it is ready",
      { reply: ClipUrl }
    ),
    ({ event, session, origin, camera }) => {
      if (!event.clipKey) throw new HttpError(409, NOT_READY[event.clipStatus])
      const url = `${origin}/clips/${grants.issue('clip', { session, camera, data: event.clipKey })}/clip.mp4`
      return {
        url,
        downloadUrl: `${url}?download=1`,
        fileName: clipFileName(
          vault.open(camera.name),
          event.startedAt,
          camera.timeZone
        ),
        expiresAt: isoTime(Date.now() + GRANT_LIFE_MS)
      }
    }
  )

  chores.add({ what: 'give up on late clips', everyMs: 3_600_000 }, () =>
    failUploads(db)
      .where('startedAt', '<', Date.now() - PATIENCE_MS)
      .execute()
  )
}
