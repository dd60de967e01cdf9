import { setTimeout as delay } from 'node:timers/promises'
import { ClipQuery, ClipUrl, Event, MediaUrl } from '#protocol'
import { GRANT_LIFE_MS } from '../access/grants.js'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'
import { isoTime } from '../ids.js'
import { clipFileName } from './fileName.js'
import { notifyPhones } from './intake.js'
import { presentEvent } from './present.js'
import { clipOfEvent, eventById } from './queries.js'

function refuseFailed({ clipDamaged, clipStatus }) {
  if (clipDamaged)
    throw new HttpError(409, 'The clip of this event is damaged.')
  if (clipStatus === 'failed')
    throw new HttpError(409, 'The clip of this event could not be saved.')
}

export function addEventRoutes(
  app,
  { config, db, vault, grants, phones, storage, recordings, files }
) {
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

  /** Whether the clip is still being converted after a short wait. */
  async function prepare(event) {
    return Promise.race([
      files.of(await clipOfEvent(db, event)).then(() => false),
      delay(config.prepareWaitMs, true, { ref: false })
    ])
  }

  app.get(
    '/events/:id/clip-url',
    route(
      viewer,
      "A URL of the event's clip, valid for 15 minutes; 409 until it is ready",
      { querystring: ClipQuery, reply: ClipUrl }
    ),
    async ({ event, session, origin, camera, query }) => {
      refuseFailed(event)
      if (event.clipStatus === 'uploading')
        throw new HttpError(409, 'The clip is still uploading.')
      const preparing = query.prepare ? await prepare(event) : undefined
      const url = `${origin}/clips/${grants.issue('clip', { session, camera, data: event.clipKey })}/clip.mp4`
      return {
        url,
        downloadUrl: `${url}?download=1`,
        fileName: clipFileName(
          vault.open(camera.name),
          event.startedAt,
          camera.timeZone
        ),
        expiresAt: isoTime(Date.now() + GRANT_LIFE_MS),
        preparing
      }
    }
  )

  app.get(
    '/events/:id/watch-url',
    route(
      viewer,
      'A page that plays the event, also while it goes on; valid for 15 minutes',
      {
        reply: MediaUrl
      }
    ),
    ({ event, session, origin, camera }) => {
      refuseFailed(event)
      return {
        url: `${origin}/watch/${grants.issue('watch', { session, camera, data: event.id })}`
      }
    }
  )

  app.delete(
    '/events/:id',
    route(
      { ...viewer, access: 'owner' },
      'Delete an event and its clip, for everyone'
    ),
    async ({ event: { id, cameraId } }) => {
      await db.transaction().execute(async (trx) => {
        const deleted = trx.deleteFrom('events').where('id', '=', id)
        if ((await deleted.executeTakeFirst()).numDeletedRows)
          await trx
            .insertInto('deletedEvents')
            .columns(['id', 'cameraId'])
            .expression(
              trx
                .selectFrom('cameras')
                .select((eb) => [eb.val(id).as('id'), 'id as cameraId'])
                .where('id', '=', cameraId)
            )
            .execute()
      })
      recordings.forget(id)
      storage.erase()
      await notifyPhones(phones, cameraId)
    }
  )
}
