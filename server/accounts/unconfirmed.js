// An account that was made by an invitation's link has proved no contact. The contact is
// only its sign-in name, kept as `unconfirmedHash`, and any number of accounts may have
// the same one. Its `contactHash` is a stand-in that matches no contact, so it gets no
// mail and nobody's invitations, and the contact's owner can still register.
import { deleteRows, findValues, updateRows } from '../database/rows.js'
import { isLive, sharesFor } from '../shares/queries.js'
import { contactHash, userByContact } from './users.js'

/** The accounts that sign in with this contact: the one that has proved it, then the others, oldest first. */
export async function usersNamed(db, vault, contact) {
  const confirmed = await userByContact(db, vault, contact)
  const others = await db
    .selectFrom('users')
    .selectAll()
    .where('unconfirmedHash', '=', contactHash(vault, contact))
    .orderBy('createdAt')
    .execute()
  return confirmed ? [confirmed, ...others] : others
}

/**
 * The account that a reset's code opens. Whoever holds a link can type any contact, so among
 * unconfirmed ones, an account that an owner invited under this contact comes first.
 */
export async function userToReset(db, vault, contact) {
  const users = await usersNamed(db, vault, contact)
  const madeOutToContact = (share) =>
    isLive(share) && vault.open(share.inviteeContact) === contact
  for (const user of users)
    if (
      !user.unconfirmedHash ||
      (await sharesFor(db, user.id).execute()).some(madeOutToContact)
    )
      return user
  return users[0]
}

/** Unconfirmed accounts of one contact share a salt, so that a sign-in hashes once for all of them. */
export const sharedSalt = (vault, contact) => vault.hash('salt', contact)

/** Call once a code has proved the contact, and no other account has it. */
export async function confirmContact(trx, user) {
  const { id, contactHash: standIn, unconfirmedHash: proved } = user
  const own = { inviteeHash: standIn }
  // An invitation to a camera that the account has already is dropped.
  const cameraIds = await findValues(trx, 'shares', 'cameraId', own)
  await deleteRows(trx, 'shares', { inviteeHash: proved, cameraId: cameraIds })
  await updateRows(trx, 'shares', own, { inviteeHash: proved })
  await trx
    .updateTable('users')
    .set({ contactHash: proved, unconfirmedHash: null })
    .where('id', '=', id)
    .execute()
}
