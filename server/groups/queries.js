import { userById } from '../accounts/users.js'
import { notFound } from '../http/errors.js'
import { isoTime } from '../ids.js'
import { loadArrangement, presentGroup } from './arrangements.js'

/** The user's own group, with `cameraIds`. Anyone else's is not found. */
export async function findGroup(db, vault, userId, groupId) {
  const arrangement = await loadArrangement(db, vault, userId)
  const group = arrangement.groups.find(({ id }) => id === groupId)
  if (!group) throw notFound('group')
  return presentGroup(arrangement, group)
}

export async function snoozeOf(db, userId) {
  const { allSnoozedUntil: until } = await userById(db, userId)
  return { snoozedUntil: until > Date.now() ? isoTime(until) : null }
}

/** The users who have snoozed this camera's group, or all their cameras. */
export async function snoozedUserIds(db, cameraId) {
  const rows = await db
    .selectFrom('placements')
    .innerJoin('groups', 'groups.id', 'placements.groupId')
    .select('userId')
    .where('cameraId', '=', cameraId)
    .where('snoozedUntil', '>', Date.now())
    .union(
      db
        .selectFrom('users')
        .select('id as userId')
        .where('allSnoozedUntil', '>', Date.now())
    )
    .execute()
  return rows.map(({ userId }) => userId)
}
