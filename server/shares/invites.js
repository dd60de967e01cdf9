import { randomUUID } from 'node:crypto'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { MAX_CAMERAS, MAX_GROUPS, groupNamed } from '#protocol'
import { loadArrangement, rearrange } from '../groups/arrangements.js'
import { HttpError, notFound } from '../http/errors.js'
import {
  presentShare,
  reloadShares,
  sharesFor,
  statusOf,
  updateShares
} from './queries.js'

/** The pending shares of one group make one invitation; any other share is its own. */
export const invitationKey = ({ id, ownerId, groupId }) =>
  groupId ? `${ownerId} ${groupId}` : id

/** The pending shares of a query, in the order that their owner keeps the cameras. */
export async function pendingShares(query) {
  const shares = await query
    .innerJoin('users as owners', 'owners.id', 'cameras.ownerId')
    .leftJoin('placements', (join) =>
      join
        .onRef('placements.cameraId', '=', 'cameras.id')
        .onRef('placements.userId', '=', 'cameras.ownerId')
    )
    .select(['cameras.name', 'owners.displayName', 'placements.position'])
    .where('status', '=', 'pending')
    .execute()
  return shares
    .filter((share) => statusOf(share) === 'pending')
    .sort((a, b) => a.position - b.position)
}

/** A user's open invitations, each a list of shares. */
async function openInvitations(db, userId) {
  const invitations = new Map()
  for (const share of await pendingShares(sharesFor(db, userId))) {
    const key = invitationKey(share)
    invitations.set(key, [...(invitations.get(key) ?? []), share])
  }
  return [...invitations.values()]
}

export function presentInvite(vault, shares) {
  const [first] = shares
  return {
    ...presentShare(vault, first),
    ownerName: vault.open(first.displayName),
    groupName: first.groupName && vault.open(first.groupName),
    cameras: shares.map(({ cameraId, name }) => ({
      id: cameraId,
      name: vault.open(name)
    }))
  }
}

export const listInvites = async (db, vault, userId) =>
  (await openInvitations(db, userId)).map((shares) =>
    presentInvite(vault, shares)
  )

/** `name`, or else `name 2`, `name 3`… within the length of a group's name. */
function freeName(arrangement, name) {
  const stem = [...splitGraphemes(name)].slice(0, 16).join('').trim()
  let free = name
  for (let number = 2; groupNamed(arrangement, free); number++)
    free = `${stem} ${number}`
  return free
}

/**
 * The invitee's group for a shared one: the one that it became before, one of that name,
 * or a new one. A snoozed namesake would silence cameras that nobody meant to silence.
 */
async function groupFor(trx, vault, userId, arrangement, share) {
  const { groupId: sourceId, groupIcon: icon } = share
  const name = vault.open(share.groupName)
  const namesake = groupNamed(arrangement, name)
  const existing =
    arrangement.groups.find((group) => group.sourceId === sourceId) ??
    (namesake?.snoozedUntil ? null : namesake)
  if (!existing && arrangement.groups.length >= MAX_GROUPS) return null
  const change = existing
    ? { type: 'editGroup', id: existing.id, sourceId }
    : {
        type: 'createGroup',
        id: randomUUID(),
        name: freeName(arrangement, name),
        icon,
        sourceId
      }
  await rearrange(trx, vault, userId, change)
  return change.id
}

export async function acceptShares(trx, vault, userId, shares) {
  const change = (made) => rearrange(trx, vault, userId, made)
  const before = await loadArrangement(trx, vault, userId)
  if (before.cameras.length + shares.length > MAX_CAMERAS)
    throw new HttpError(
      409,
      `You can have at most ${MAX_CAMERAS} cameras. Leave or unbind some first.`
    )
  // Placing the present cameras first puts the new ones after them.
  await change({ type: 'orderCameras', cameraIds: [] })
  await updateShares(trx, shares, { status: 'accepted', inviteeId: userId })
  const cameraIds = shares.map(({ cameraId }) => cameraId)
  await change({ type: 'orderCameras', cameraIds })

  const [first] = shares
  if (!first.groupId) return
  const groupId = await groupFor(trx, vault, userId, before, first)
  await change({ type: 'moveCameras', cameraIds, groupId })
}

/** `status` is `accepted` or `declined`. Giving the same answer twice changes nothing. Returns the invitation's shares. */
export async function answerInvite(trx, vault, { userId, shareId, status }) {
  const asked = await sharesFor(trx, userId)
    .where('shares.id', '=', shareId)
    .executeTakeFirst()
  if (!asked) throw notFound('invitation')
  if (statusOf(asked) === status) return [asked]
  const shares = (await openInvitations(trx, userId)).find((invitation) =>
    invitation.some(({ id }) => id === shareId)
  )
  if (!shares) throw new HttpError(409, 'This invitation is no longer open.')
  if (status === 'accepted') await acceptShares(trx, vault, userId, shares)
  else await updateShares(trx, shares, { status })
  return reloadShares(trx, shares)
}
