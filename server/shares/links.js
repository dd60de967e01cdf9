// An invitation's link. It opens the shares of that one invitation, once, for whoever holds it.
import { randomBytes } from 'node:crypto'
import { LINK_LIFE_MS } from '#protocol'
import { HttpError } from '../http/errors.js'
import { isoTime } from '../ids.js'
import { acceptShares, pendingShares } from './invites.js'
import {
  deleteShares,
  hasOpenLink,
  selectShares,
  statusOf,
  updateShares
} from './queries.js'

const linkHash = (vault, secret) => vault.hash('invitation', secret)

function newLink(vault) {
  const secret = randomBytes(16).toString('base64url')
  return {
    link: vault.seal(secret),
    linkHash: linkHash(vault, secret),
    linkUntil: Date.now() + LINK_LIFE_MS
  }
}

/** Gives the pending shares of one invitation the same link: the open one, or else a new one. */
export function giveLink(trx, vault, shares) {
  const { link, linkHash, linkUntil } =
    shares.find(hasOpenLink) ?? newLink(vault)
  return updateShares(trx, shares, { link, linkHash, linkUntil })
}

/** The link's fields of an OwnShare. `origin` is where the invitee will reach the server. */
export function presentLink(vault, share, origin) {
  const invitation = hasOpenLink(share) ? vault.open(share.link) : null
  return {
    invitation,
    invitationUrl: invitation && `${origin}/welcome?invitation=${invitation}`,
    invitationUntil: invitation && isoTime(share.linkUntil)
  }
}

export async function sharesOfLink(db, vault, secret) {
  const shares = await pendingShares(
    selectShares(db).where('linkHash', '=', linkHash(vault, secret))
  )
  if (!shares.some(hasOpenLink))
    throw new HttpError(
      410,
      'This invitation was already used, has expired or was withdrawn. Ask for a new one.'
    )
  return shares
}

/** Makes the link's shares this user's, whichever contact they were made out to. Returns them. */
export async function redeemLink(trx, vault, secret, user) {
  const offered = await sharesOfLink(trx, vault, secret)
  if (offered[0].ownerId === user.id)
    throw new HttpError(
      409,
      'This is your own invitation. Send it to the person whom you invited.'
    )
  const theirs = await selectShares(trx)
    .where('inviteeHash', '=', user.contactHash)
    .where(
      'cameraId',
      'in',
      offered.map(({ cameraId }) => cameraId)
    )
    .where(
      'shares.id',
      'not in',
      offered.map(({ id }) => id)
    )
    .execute()
  // A person has one share of a camera. One that they have accepted stands.
  const isAccepted = (share) => statusOf(share) === 'accepted'
  const held = new Set(
    theirs.filter(isAccepted).map(({ cameraId }) => cameraId)
  )
  const fresh = offered.filter(({ cameraId }) => !held.has(cameraId))
  await deleteShares(trx, [
    ...theirs.filter((share) => !isAccepted(share)),
    ...offered.filter(({ cameraId }) => held.has(cameraId))
  ])
  await updateShares(trx, fresh, { inviteeHash: user.contactHash })
  if (fresh.length) await acceptShares(trx, vault, user.id, fresh)
  // Both the contact's own account, if it is another, and this one see a change.
  return [...offered, { ...offered[0], inviteeHash: user.contactHash }]
}
