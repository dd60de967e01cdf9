import { visibleCameras } from '../access/queries.js'
import { eventById } from '../events/queries.js'
import { isoTime } from '../ids.js'
import { currentSeenCount } from './unseen.js'

const MAX_RESENT = 20
const KINDS_RESENT = ['event', 'offline', 'clip-failed']

/** Sends a phone that was away what it has missed and its user has not seen elsewhere. */
export async function catchUp(
  { db, clock, alerts },
  { until },
  { session: { userId }, socket }
) {
  const now = clock.lastStamp()
  if (!until) return { until: isoTime(now), missed: 0 }

  // A cursor from the future, as after a restore, says nothing about what the phone has heard.
  const heard = Date.parse(until) > now ? 0 : Date.parse(until)
  const missed = db
    .selectFrom('alerts')
    .where('userId', '=', userId)
    .where('kind', 'in', KINDS_RESENT)
    .where((eb) =>
      eb('kind', '!=', 'event').or(
        'seenCount',
        '=',
        currentSeenCount(eb, userId, eb.ref('alerts.cameraId'))
      )
    )
    .where('snoozed', '=', 0)
    .where('alertedAt', '>', heard)
    // Naming the cameras lets the database use their index instead of reading every alert.
    .where(
      'cameraId',
      'in',
      visibleCameras(db, userId).clearSelect().select('cameras.id')
    )
    // Only of cameras that the user still sees, and for a guest only since the invitation.
    .where('at', '>=', (eb) =>
      eb
        .selectFrom(visibleCameras(db, userId).as('visible'))
        .select('since')
        .whereRef('visible.id', '=', 'alerts.cameraId')
    )
  const { count } = await missed
    .select((eb) =>
      eb.fn.count(eb.fn.coalesce('visitId', 'id')).distinct().as('count')
    )
    .executeTakeFirst()
  const resent = await missed
    .selectAll()
    .orderBy('alertedAt', 'desc')
    .limit(MAX_RESENT)
    .execute()

  const newest = resent.find(({ eventId }) => eventId)
  for (const alert of resent.reverse()) {
    const event = alert.eventId && (await eventById(db, alert.eventId))
    if (alert.eventId && !event) continue
    await alerts.sendTo([socket], {
      alert,
      event,
      missed: true,
      silent: alert !== newest
    })
  }
  return { until: isoTime(now), missed: count }
}
