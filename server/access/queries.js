import { sql } from 'kysely'
import { guardInForce } from '../modes/queries.js'
import { isRunning } from '../shares/queries.js'

const role = sql`coalesce(shares.role, 'owner')`.as('role')
const since =
  sql`case shares.role when 'guest' then shares."createdAt" else 0 end`.as(
    'since'
  )

/**
 * The one rule of who may see a camera: its owner, and each person with an
 * accepted share that has not ended. Selects from `cameras`, with `shareId` null for
 * the owner, `role`, and `since`: the user sees no event that started before it.
 * `unbound` adds cameras that the user once owned and whose events they kept.
 */
export const visibleCameras = (db, userId, { unbound = false } = {}) =>
  db
    .selectFrom('cameras')
    .leftJoin('shares', (join) =>
      join
        .onRef('shares.cameraId', '=', 'cameras.id')
        .on('shares.inviteeId', '=', userId)
        .on('shares.status', '=', 'accepted')
        .on(isRunning('shares'))
    )
    .where((eb) =>
      eb.or([
        eb('cameras.ownerId', '=', userId),
        // As a subquery, both halves of the rule use an index.
        eb(
          'cameras.id',
          'in',
          eb
            .selectFrom('shares as own')
            .select('own.cameraId')
            .where('own.inviteeId', '=', userId)
            .where('own.status', '=', 'accepted')
            .where(isRunning('own'))
        )
      ])
    )
    .$if(!unbound, (query) =>
      query.where('cameras.boundSerial', 'is not', null)
    )
    .select(['cameras.id', 'shares.id as shareId', role, since])

export const findCamera = (db, userId, cameraId, options) =>
  visibleCameras(db, userId, options)
    .select([
      'serial',
      'boundSerial',
      'cameras.ownerId',
      'cameras.name',
      'timeZone',
      'settings',
      'detection',
      'updating',
      'boundAt',
      guardInForce
    ])
    .where('cameras.id', '=', cameraId)
    .executeTakeFirst()

/** The same rule from the camera's side: the ids of the users who may see it, or this event of it. */
export async function viewersOf(db, cameraId, event) {
  const rows = await db
    .selectFrom('cameras')
    .select('ownerId as userId')
    .where('id', '=', cameraId)
    .union(
      db
        .selectFrom('shares')
        .select('inviteeId as userId')
        .where('cameraId', '=', cameraId)
        .where('status', '=', 'accepted')
        .where(isRunning('shares'))
        .$if(Boolean(event), (query) =>
          query.where((eb) =>
            eb('role', '!=', 'guest').or('createdAt', '<=', event.startedAt)
          )
        )
    )
    .execute()
  return rows.map((row) => row.userId)
}
