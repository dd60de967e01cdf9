// A visit is the events of someone who crosses several cameras of a group. Groups are
// personal, so each person's alerts are joined into visits of their own.
import { continuesVisit, mainKind, outranks } from '#protocol'
import { findCamera } from '../access/queries.js'
import { labelsOf } from '../events/queries.js'

// A camera that was cut off delivers its part of a visit late.
const LOOK_BACK_MS = 10 * 60_000

export const kindOf = (event) =>
  mainKind({ type: event.type, labels: labelsOf(event) })

/** The latest of the events that rank highest. */
export const foremost = (events) =>
  events.reduce((best, event) =>
    outranks(kindOf(best), kindOf(event)) ? best : event
  )

const alertedEvents = (db, userId) =>
  db
    .selectFrom('alerts')
    .innerJoin('events', 'events.id', 'alerts.eventId')
    .selectAll('events')
    .select(['alerts.visitId', 'alerts.alertedAt'])
    .where('alerts.userId', '=', userId)
    .where('alerts.snoozed', '=', 0)

/** A visit's events in order, each with its `camera`, leaving out those that the user may no longer see. */
export async function eventsOfVisit(db, userId, visitId) {
  const events = await alertedEvents(db, userId)
    .where('alerts.visitId', '=', visitId)
    .execute()
  for (const event of events)
    event.camera = await findCamera(db, userId, event.cameraId)
  return events
    .filter(({ camera, startedAt }) => camera && startedAt >= camera.since)
    .sort((a, b) => a.startedAt - b.startedAt)
}

/** The id of the visit that this event continues for this person, or else its own. */
export async function findVisit(db, { userId, groupId }, event, now) {
  if (!groupId) return event.id
  const neighbours = db
    .selectFrom('placements')
    .select('placements.cameraId')
    .where('groupId', '=', groupId)
    .where('placements.cameraId', '!=', event.cameraId)
  const recent = await alertedEvents(db, userId)
    .where('alerts.cameraId', 'in', neighbours)
    .where('alerts.kind', '=', 'event')
    .where('alerts.alertedAt', '>', now - LOOK_BACK_MS)
    .orderBy('alerts.alertedAt', 'desc')
    .execute()
  const nearInTime = recent.filter((other) => continuesVisit([other], event))
  for (const visitId of new Set(nearInTime.map((other) => other.visitId)))
    if (continuesVisit(await eventsOfVisit(db, userId, visitId), event))
      return visitId
  return event.id
}
