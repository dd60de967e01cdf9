import { notFound } from '../http/errors.js'
import { loadArrangement, presentGroup } from './arrangements.js'

/** The user's own group, with `cameraIds`. Anyone else's is not found. */
export async function findGroup(db, vault, userId, groupId) {
  const arrangement = await loadArrangement(db, vault, userId)
  const group = arrangement.groups.find(({ id }) => id === groupId)
  if (!group) throw notFound('group')
  return presentGroup(arrangement, group)
}

/** The users who keep this camera in a group that is snoozed now. */
export async function snoozedUserIds(db, cameraId) {
  const rows = await db
    .selectFrom('placements')
    .innerJoin('groups', 'groups.id', 'placements.groupId')
    .select('userId')
    .where('cameraId', '=', cameraId)
    .where('snoozedUntil', '>', Date.now())
    .execute()
  return rows.map(({ userId }) => userId)
}
