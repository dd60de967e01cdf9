import { randomUUID } from 'node:crypto'
import { MAX_CAMERAS, MAX_GROUPS, groupNamed } from '#protocol'
import { loadArrangement, rearrange } from '../groups/arrangements.js'
import { HttpError, notFound } from '../http/errors.js'
import { presentShare, sharesFor, updateShares } from './queries.js'

/** The pending shares of one group make one invitation; any other share is its own. */
const invitationKey = ({ id, ownerId, groupId }) =>
  groupId ? `${ownerId} ${groupId}` : id

/** A user's open invitations, each a list of shares in the order that their owner keeps the cameras. */
async function openInvitations(db, userId) {
  const pending = await sharesFor(db, userId)
    .innerJoin('users as owners', 'owners.id', 'cameras.ownerId')
    .leftJoin('placements', (join) =>
      join
        .onRef('placements.cameraId', '=', 'cameras.id')
        .onRef('placements.userId', '=', 'cameras.ownerId')
    )
    .select(['cameras.name', 'owners.displayName', 'placements.position'])
    .where('status', '=', 'pending')
    .execute()
  const invitations = new Map()
  for (const share of pending) {
    const key = invitationKey(share)
    invitations.set(key, [...(invitations.get(key) ?? []), share])
  }
  return [...invitations.values()].map((shares) =>
    shares.sort((a, b) => a.position - b.position)
  )
}

export async function listInvites(db, vault, userId) {
  return (await openInvitations(db, userId)).map((shares) => {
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
  })
}

/** The invitee's group for a shared one: the one that it became before, one of that name, or a new one. */
async function groupFor(trx, vault, userId, arrangement, share) {
  const { groupId: sourceId, groupIcon: icon } = share
  const name = vault.open(share.groupName)
  const existing =
    arrangement.groups.find((group) => group.sourceId === sourceId) ??
    groupNamed(arrangement, name)
  if (!existing && arrangement.groups.length >= MAX_GROUPS) return null
  const change = existing
    ? { type: 'editGroup', id: existing.id, sourceId }
    : { type: 'createGroup', id: randomUUID(), name, icon, sourceId }
  await rearrange(trx, vault, userId, change)
  return change.id
}

async function acceptShares(trx, vault, userId, shares) {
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

/** `status` is `accepted` or `declined`. Giving the same answer twice changes nothing. */
export async function answerInvite(
  { db, vault, phones },
  userId,
  shareId,
  status
) {
  const share = await db.transaction().execute(async (trx) => {
    const load = () =>
      sharesFor(trx, userId).where('shares.id', '=', shareId).executeTakeFirst()
    const asked = await load()
    if (!asked) throw notFound('invitation')
    if (asked.status === status) return asked
    const shares = (await openInvitations(trx, userId)).find((invitation) =>
      invitation.some(({ id }) => id === shareId)
    )
    if (!shares) throw new HttpError(409, 'This invitation is no longer open.')
    if (status === 'accepted') await acceptShares(trx, vault, userId, shares)
    else await updateShares(trx, shares, { status })
    return load()
  })
  phones.changed([userId], ['invites', 'cameras', 'groups', 'events'])
  phones.changed([share.ownerId], ['shares'])
  return share
}
