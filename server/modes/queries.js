import { sql } from 'kysely'
import { findRow } from '../database/rows.js'
import { isRunning } from '../shares/queries.js'

/**
 * A column for any query of `cameras`: the guard in force, which is what the owner's
 * group for the camera does in the owner's mode. A camera in no group alerts.
 */
export const guardInForce = sql`coalesce((
  select case m.mode
    when 'away' then g."awayGuard"
    when 'night' then g."nightGuard"
    else g."homeGuard"
  end
  from placements p
  join "groups" g on g.id = p."groupId"
  left join modes m on m."ownerId" = p."userId"
  where p."userId" = cameras."ownerId" and p."cameraId" = cameras.id
), 'alert')`.as('guard')

/**
 * The guard that was in force at a time. If the last change seems yet to come, the clock
 * was or is wrong and the times do not compare, so the present guard decides.
 */
export async function guardAt(db, cameraId, time) {
  const newest = db
    .selectFrom('guardChanges')
    .select(['at', 'guard'])
    .where('cameraId', '=', cameraId)
    .orderBy('at', 'desc')
    .limit(1)
  let change = await newest.executeTakeFirst()
  if (change?.at > time && change.at <= Date.now())
    change = await newest.where('at', '<=', time).executeTakeFirst()
  return change?.guard ?? 'alert'
}

export async function modeOf(db, ownerId) {
  const row = await findRow(db, 'modes', { ownerId })
  return row?.mode ?? 'home'
}

const acceptedShares = (db) =>
  db
    .selectFrom('shares')
    .innerJoin('cameras', 'cameras.id', 'shares.cameraId')
    .where('shares.status', '=', 'accepted')
    .where(isRunning('shares'))

/** The shares whose holders see the owner's mode, and can be allowed to switch it. */
export const familyShares = (db) =>
  acceptedShares(db).where('shares.role', '=', 'family')

/** An owner, and everyone who sees one of their cameras. */
export async function householdOf(db, ownerId) {
  const rows = await acceptedShares(db)
    .select('shares.inviteeId')
    .distinct()
    .where('cameras.ownerId', '=', ownerId)
    .execute()
  return [ownerId, ...rows.map(({ inviteeId }) => inviteeId)]
}
