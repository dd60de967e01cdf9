import { sql } from 'kysely'
import { DateTime } from 'luxon'
import { findRow } from '../database/rows.js'

/** The column holds them joined by commas. */
export const labelsOf = ({ labels }) => (labels ? labels.split(',') : [])

export const eventById = (db, id) => findRow(db, 'events', { id })

/** The row of `objects` that is an event's clip. */
export const clipOfEvent = (db, { clipKey }) =>
  findRow(db, 'objects', { name: clipKey })

export const updateEvent = (trx, id, changes) =>
  trx
    .updateTable('events')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()

export const failUploads = (db) =>
  db
    .updateTable('events')
    .set({ clipStatus: 'failed' })
    .where('clipStatus', '=', 'uploading')

/** A day lasts 23 or 25 hours when the clocks change. */
function dayBounds(day, zone) {
  const start = DateTime.fromISO(day, { zone }).startOf('day')
  return [start, start.plus({ days: 1 }).startOf('day')].map(Number)
}

/** The events that pass the filter, newest first. `cameras` are rows of the access rule. */
export function eventsMatching(
  db,
  cameras,
  { type, label, day, tz, until, cursor }
) {
  let query = db
    .selectFrom('events')
    .where('cameraId', 'in', ['', ...cameras.map(({ id }) => id)])
  for (const { id, since } of cameras)
    if (since)
      query = query.where((eb) =>
        eb('cameraId', '!=', id).or('startedAt', '>=', since)
      )
  if (type) query = query.where('type', '=', type)
  if (label)
    query = query.where(sql`',' || labels || ','`, 'like', `%,${label},%`)
  if (day) {
    const [from, to] = dayBounds(day, tz)
    query = query.where('startedAt', '>=', from).where('startedAt', '<', to)
  }
  if (until) query = query.where('startedAt', '<=', Date.parse(until))
  if (cursor) {
    const [time, id] = cursor.split('.')
    query = query
      .where('startedAt', '<=', Number(time))
      .where((eb) => eb('startedAt', '<', Number(time)).or('id', '<', id))
  }
  return query.orderBy('startedAt', 'desc').orderBy('id', 'desc')
}

export const cursorAfter = ({ startedAt, id }) => `${startedAt}.${id}`

/** Joins each camera's newest event, as `latest`, to a query of `cameras`. */
export const withLatestEvent = (cameras) =>
  cameras.leftJoin('events as latest', (join) =>
    join.on('latest.id', '=', (eb) =>
      eb
        .selectFrom('events')
        .select('events.id')
        .whereRef('events.cameraId', '=', 'cameras.id')
        .orderBy('events.startedAt', 'desc')
        .orderBy('events.id', 'desc')
        .limit(1)
    )
  )

/** The objects that hold an event's recording, as a query with nothing selected yet. */
export const piecesOf = (db, eventId) =>
  db
    .selectFrom('objects')
    .where('eventId', '=', eventId)
    .where('eraseAt', 'is', null)
    .where('start', 'is not', null)
