import { MAX_SHARES } from '#protocol'
import { contactHash, userById } from '../accounts/users.js'
import { findGroup } from '../groups/queries.js'
import { HttpError, notFound } from '../http/errors.js'
import { newId } from '../ids.js'
import { inviteeIds, selectShares, updateShares } from './queries.js'

async function refuseCrowded(trx, cameraIds) {
  const crowded = await trx
    .selectFrom('shares')
    .select('cameraId')
    .where('cameraId', 'in', cameraIds)
    .where('status', 'in', ['pending', 'accepted'])
    .groupBy('cameraId')
    .having((eb) => eb.fn.countAll(), '>', MAX_SHARES)
    .executeTakeFirst()
  if (crowded)
    throw new HttpError(
      409,
      `A camera can be shared with at most ${MAX_SHARES} people. Revoke a share first.`
    )
}

/** Gives each camera one live share for the contact, and keeps those that it has already. */
async function makeShares(trx, vault, contact, { cameraIds, origin }) {
  const inviteeHash = contactHash(vault, contact)
  const load = () =>
    selectShares(trx)
      .where('inviteeHash', '=', inviteeHash)
      .where('cameraId', 'in', cameraIds)
      .execute()

  // An ended share makes way for one with a new id, so its old URLs stay dead.
  await trx
    .deleteFrom('shares')
    .where('inviteeHash', '=', inviteeHash)
    .where('cameraId', 'in', cameraIds)
    .where('status', 'in', ['declined', 'revoked'])
    .execute()
  const fresh = cameraIds.map((cameraId) => ({
    id: newId(),
    cameraId,
    inviteeHash,
    inviteeContact: vault.seal(contact),
    status: 'pending',
    createdAt: Date.now()
  }))
  await trx
    .insertInto('shares')
    .values(fresh)
    .onConflict((row) => row.columns(['cameraId', 'inviteeHash']).doNothing())
    .execute()
  await refuseCrowded(trx, cameraIds)
  if (origin) await updateShares(trx, await load(), origin)
  return load()
}

async function ownCamerasOf(trx, userId, group, asked) {
  const owned = await trx
    .selectFrom('cameras')
    .select('id')
    .where('ownerId', '=', userId)
    .execute()
  const isOwn = (id) => owned.some((camera) => camera.id === id)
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

export function createInviting({ db, vault, access, phones }) {
  /**
   * `choose(trx)` names the cameras. Nothing here depends on whether the contact
   * has an account, so the reply cannot tell.
   */
  async function invite(userId, contact, choose) {
    const inviteeHash = contactHash(vault, contact)
    const shares = await db.transaction().execute(async (trx) => {
      const chosen = await choose(trx)
      if ((await userById(trx, userId)).contactHash === inviteeHash)
        throw new HttpError(
          400,
          'That is your own account. Invite someone else.',
          {
            field: 'inviteeContact'
          }
        )
      return makeShares(trx, vault, contact, chosen)
    })
    phones.changed([userId], ['shares'])
    phones.changed(await inviteeIds(db, inviteeHash), ['invites'])
    return shares
  }

  async function shareCamera(userId, cameraId, contact) {
    const [share] = await invite(userId, contact, async (trx) => {
      await access.camera(userId, cameraId, { owner: true, trx })
      return { cameraIds: [cameraId] }
    })
    return share
  }

  /** Shares the user's own cameras that are in the group now, as one invitation. */
  const shareGroup = (userId, groupId, body) =>
    invite(userId, body.inviteeContact, async (trx) => {
      const group = await findGroup(trx, vault, userId, groupId)
      return {
        cameraIds: await ownCamerasOf(trx, userId, group, body.cameraIds),
        origin: {
          groupId,
          groupName: vault.seal(group.name),
          groupIcon: group.icon
        }
      }
    })

  return { shareCamera, shareGroup }
}
