import { isoTime } from '../ids.js'

/** Shares with their camera's `ownerId`, oldest first. */
export const selectShares = (db) =>
  db
    .selectFrom('shares')
    .innerJoin('cameras', 'cameras.id', 'shares.cameraId')
    .selectAll('shares')
    .select('cameras.ownerId')
    .orderBy('shares.createdAt')
    .orderBy('shares.id')

export const shareById = (db, id) =>
  selectShares(db).where('shares.id', '=', id).executeTakeFirst()

/** The shares made out to a user's contact, whether before or after they registered. */
export const sharesFor = (db, userId) =>
  selectShares(db).where(
    'inviteeHash',
    '=',
    db.selectFrom('users').select('contactHash').where('id', '=', userId)
  )

export const updateShares = (trx, shares, columns) =>
  trx
    .updateTable('shares')
    .set(columns)
    .where(
      'id',
      'in',
      shares.map(({ id }) => id)
    )
    .execute()

/** The id of the account with this contact, in a list, or an empty list. */
export async function inviteeIds(db, inviteeHash) {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('contactHash', '=', inviteeHash)
    .execute()
  return users.map(({ id }) => id)
}

export const presentShare = (vault, share) => ({
  ...share,
  inviteeContact: vault.open(share.inviteeContact),
  createdAt: isoTime(share.createdAt)
})
