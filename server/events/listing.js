import { z } from 'zod'
import {
  Event,
  EventFilter,
  EventMarker,
  EventQuery,
  MAX_MARKERS
} from '#protocol'
import { visibleCameras } from '../access/queries.js'
import { findGroup } from '../groups/queries.js'
import { route } from '../http/route.js'
import { isoTime } from '../ids.js'
import { presentEvent } from './present.js'
import { cursorAfter, eventsMatching, labelsOf } from './queries.js'

/** The cameras whose events a call is about: the caller's, with those unbound whose events they kept. */
export async function camerasInScope(
  { db, vault, access },
  userId,
  { cameraId, groupId }
) {
  const cameras = cameraId
    ? [await access.camera(userId, cameraId, { unbound: true })]
    : await visibleCameras(db, userId, { unbound: true })
        .select('cameras.name')
        .execute()
  if (!groupId) return cameras
  const { cameraIds } = await findGroup(db, vault, userId, groupId)
  return cameras.filter(({ id }) => cameraIds.includes(id))
}

/** `?cameraId=&type=` is how forms and URL templates say "any". */
async function dropEmptyFilters({ query }) {
  for (const name of Object.keys(query))
    if (query[name] === '') delete query[name]
}

export function addListRoutes(app, { db, vault, access, grants }) {
  async function search({ session, query }) {
    const cameras = await camerasInScope(
      { db, vault, access },
      session.userId,
      query
    )
    const tz = query.tz ?? ((query.cameraId && cameras[0]?.timeZone) || 'UTC')
    return { cameras, matching: eventsMatching(db, cameras, { ...query, tz }) }
  }

  app.get(
    '/events',
    {
      ...route(
        'user',
        'Events, newest first, paged by a Link header. Without tz, day is in the zone of cameraId, or else UTC',
        { querystring: EventQuery, reply: z.array(Event) }
      ),
      preValidation: dropEmptyFilters
    },
    async (request, reply) => {
      const { session, origin, query } = request
      const { cameras, matching } = await search(request)
      const events = await matching
        .selectAll()
        .limit(query.limit + 1)
        .execute()
      if (events.splice(query.limit).length) {
        const next = new URLSearchParams({
          ...query,
          cursor: cursorAfter(events.at(-1))
        })
        reply.header('link', `<${origin}/events?${next}>; rel="next"`)
      }
      const shown = new Set(events.map(({ cameraId }) => cameraId))
      const viewers = new Map(
        cameras
          .filter(({ id }) => shown.has(id))
          .map((camera) => [
            camera.id,
            { session, origin, camera, cameraName: vault.open(camera.name) }
          ])
      )
      return events.map((event) =>
        presentEvent(grants, event, viewers.get(event.cameraId))
      )
    }
  )

  app.get(
    '/events/markers',
    {
      ...route(
        'user',
        `The newest ${MAX_MARKERS} events in brief, for a timeline`,
        { querystring: EventFilter, reply: z.array(EventMarker) }
      ),
      preValidation: dropEmptyFilters,
      // Checking thousands of our own rows would take longer than finding them.
      serializerCompiler: () => JSON.stringify
    },
    async (request) => {
      const { matching } = await search(request)
      const events = await matching
        .select(['id', 'type', 'labels', 'startedAt', 'durationSec'])
        .limit(MAX_MARKERS)
        .execute()
      return events.map((event) => ({
        ...event,
        labels: labelsOf(event),
        startedAt: isoTime(event.startedAt)
      }))
    }
  )
}
