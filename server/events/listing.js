import { z } from 'zod'
import {
  Event,
  EventFilter,
  EventMarker,
  EventQuery,
  MOST_MARKERS
} from '#protocol'
import { route } from '../http/route.js'
import { isoTime } from '../ids.js'
import { presentEvent, thumbnailUrl } from './present.js'
import { cursorAfter, eventsMatching, latestEvents } from './queries.js'
import { camerasInScope } from './scope.js'

/** `?cameraId=&type=` is how forms and URL templates say "any". */
async function dropEmptyFilters({ query }) {
  for (const name of Object.keys(query))
    if (query[name] === '') delete query[name]
}

export function addListRoutes(app) {
  const { services } = app
  const { db, vault, grants, hooks } = services

  async function search({ session, query }) {
    const cameras = await camerasInScope(services, session.userId, query)
    const tz = query.tz ?? ((query.cameraId && cameras[0]?.timeZone) || 'UTC')
    const ids = cameras.map(({ id }) => id)
    return { cameras, matching: eventsMatching(db, ids, { ...query, tz }) }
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
        `The newest ${MOST_MARKERS} events in brief, for a timeline`,
        { querystring: EventFilter, reply: z.array(EventMarker) }
      ),
      preValidation: dropEmptyFilters,
      // Checking thousands of our own rows would take longer than finding them.
      serializerCompiler: () => JSON.stringify
    },
    async (request) => {
      const { matching } = await search(request)
      const events = await matching
        .select(['id', 'type', 'startedAt', 'durationSec'])
        .limit(MOST_MARKERS)
        .execute()
      return events.map((event) => ({
        ...event,
        startedAt: isoTime(event.startedAt)
      }))
    }
  )

  hooks.on('listing-cameras', async ({ session, origin, rows, cameras }) => {
    if (!rows.length) return
    const places = new Map(rows.map(({ id }, index) => [id, index]))
    for (const event of await latestEvents(db, [...places.keys()])) {
      const index = places.get(event.cameraId)
      cameras[index].latestEvent = {
        id: event.id,
        type: event.type,
        startedAt: isoTime(event.startedAt),
        thumbnailUrl: thumbnailUrl(grants, event, {
          session,
          origin,
          camera: rows[index]
        })
      }
    }
  })
}
