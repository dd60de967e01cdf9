import { membersOf } from '#protocol'
import { userById } from '../accounts/users.js'
import { notFound } from '../http/errors.js'
import { isoTime } from '../ids.js'
import { loadArrangement } from './arrangements.js'

/** A user's groups in their order, each with its `cameraIds`. */
export async function listGroups(db, vault, userId) {
  const arrangement = await loadArrangement(db, vault, userId)
  return arrangement.groups.map((group) => ({
    ...group,
    cameraIds: membersOf(arrangement, group.id).map(({ id }) => id)
  }))
}

/** Anyone else's group is not found. */
export async function findGroup(db, vault, userId, groupId) {
  const groups = await listGroups(db, vault, userId)
  const group = groups.find(({ id }) => id === groupId)
  if (!group) throw notFound('group')
  return group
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
