import { MAX_SHARES } from '#protocol'
import { contactHash, userById } from '../accounts/users.js'
import { findValues, insertRows } from '../database/rows.js'
import { findGroup } from '../groups/queries.js'
import { HttpError, notFound } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { newId } from '../ids.js'
import { invitationKey } from './invites.js'
import { giveLink } from './links.js'
import {
  deleteShares,
  isLive,
  isRunning,
  reloadShares,
  selectShares,
  setTerms,
  sharesOfOwner,
  startOfAccess,
  statusOf,
  updateShares
} from './queries.js'

async function refuseCrowded(trx, cameraIds) {
  const crowded = await trx
    .selectFrom('shares')
    .select('cameraId')
    .where('cameraId', 'in', cameraIds)
    .where('status', 'in', ['pending', 'accepted'])
    .where(isRunning('shares'))
    .groupBy('cameraId')
    .having((eb) => eb.fn.countAll(), '>', MAX_SHARES)
    .executeTakeFirst()
  if (crowded)
    throw new HttpError(
      409,
      `A camera can be shared with at most ${MAX_SHARES} people. Revoke a share first.`
    )
}

/** Whom the invitation is made out to: the contact, or someone who has a camera of this owner's. */
async function inviteeHashOf(
  trx,
  vault,
  userId,
  { inviteeContact, inviteeId }
) {
  if (inviteeId) {
    const share = await sharesOfOwner(trx, userId)
      .where('inviteeId', '=', inviteeId)
      .executeTakeFirst()
    if (share) return share.inviteeHash
  }
  const hash = contactHash(vault, inviteeContact)
  const owner = await userById(trx, userId)
  if ([owner.contactHash, owner.unconfirmedHash].includes(hash))
    throw new HttpError(400, 'That is your own account. Invite someone else.', {
      field: 'inviteeContact'
    })
  return hash
}

/** Gives each camera one live share for the person, and keeps those that it has already. */
async function makeShares(
  trx,
  vault,
  { inviteeHash, inviteeContact, cameraIds }
) {
  const ofCameras = await selectShares(trx)
    .where('cameraId', 'in', cameraIds)
    .execute()
  // A share that was taken by its link is no longer made out to its contact.
  const theirs = ofCameras.filter(
    (share) =>
      share.inviteeHash === inviteeHash ||
      vault.open(share.inviteeContact) === inviteeContact
  )
  const kept = theirs.filter(isLive)
  await deleteShares(
    trx,
    theirs.filter((share) => !kept.includes(share))
  )
  const createdAt = await startOfAccess(trx)
  const fresh = cameraIds
    .filter((id) => !kept.some(({ cameraId }) => cameraId === id))
    .map((cameraId) => ({
      id: newId(),
      cameraId,
      inviteeHash,
      inviteeContact: vault.seal(inviteeContact),
      status: 'pending',
      createdAt
    }))
  await insertRows(trx, 'shares', fresh)
  await refuseCrowded(trx, cameraIds)
  return [...kept, ...fresh]
}

/** A share that moves into a group's invitation leaves its former link behind. */
async function joinGroup(trx, shares, group) {
  const joining = shares.filter(({ groupId }) => groupId !== group.groupId)
  await updateShares(trx, joining, {
    link: null,
    linkHash: null,
    linkUntil: null
  })
  await updateShares(trx, shares, group)
}

/** Gives a link to the open invitation that these shares are part of. */
async function linkInvitation(trx, vault, shares) {
  const isPending = (share) => statusOf(share) === 'pending'
  const first = (await reloadShares(trx, shares)).find(isPending)
  if (!first) return
  const theirs = await selectShares(trx)
    .where('inviteeHash', '=', first.inviteeHash)
    .execute()
  await giveLink(
    trx,
    vault,
    theirs.filter(
      (share) =>
        isPending(share) && invitationKey(share) === invitationKey(first)
    )
  )
}

async function ownCamerasOf(trx, userId, group, asked) {
  const owned = await findValues(trx, 'cameras', 'id', { ownerId: userId })
  const isOwn = (id) => owned.includes(id)
  if (asked?.some((id) => !group.cameraIds.includes(id)))
    throw notFound('camera in this group')
  const cameraIds = group.cameraIds.filter(
    (id) => isOwn(id) && (asked?.includes(id) ?? true)
  )
  if (cameraIds.length && (asked?.every(isOwn) ?? true)) return cameraIds
  throw group.cameraIds.length
    ? new HttpError(403, "Only a camera's owner can share it.")
    : new HttpError(409, 'This group has no cameras to share. Add some first.')
}

export function createInviting({ vault, access, shareChanges }) {
  const invitations = createLimit({
    max: 1000,
    seconds: 3600,
    what: 'invitations'
  })

  /**
   * `choose(trx)` names the cameras, and the group if there is one. Nothing here depends
   * on whether the contact has an account, so the reply cannot tell.
   */
  async function invite(userId, body, choose) {
    const { inviteeContact } = body
    await invitations.take(userId)
    return shareChanges.commit(async (trx) => {
      const { cameraIds, group } = await choose(trx)
      const inviteeHash = await inviteeHashOf(trx, vault, userId, body)
      const shares = await makeShares(trx, vault, {
        inviteeHash,
        inviteeContact,
        cameraIds
      })
      await setTerms(trx, shares, body)
      if (group) await joinGroup(trx, shares, group)
      await linkInvitation(trx, vault, shares)
      return reloadShares(trx, shares)
    })
  }

  const shareCamera = (userId, cameraId, body) =>
    invite(userId, body, async (trx) => {
      await access.camera(userId, cameraId, { owner: true, trx })
      return { cameraIds: [cameraId] }
    })

  /** Shares the user's own cameras that are in the group now, as one invitation. */
  const shareGroup = (userId, groupId, body) =>
    invite(userId, body, async (trx) => {
      const group = await findGroup(trx, vault, userId, groupId)
      return {
        cameraIds: await ownCamerasOf(trx, userId, group, body.cameraIds),
        group: {
          groupId,
          groupName: vault.seal(group.name),
          groupIcon: group.icon
        }
      }
    })

  return { shareCamera, shareGroup }
}
