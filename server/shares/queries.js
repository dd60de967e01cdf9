import {
  deleteRows,
  findValues,
  highestValue,
  matching,
  updateRows
} from '../database/rows.js'
import { isoTime } from '../ids.js'

/** Shares with their camera's `ownerId`, oldest first. */
export const selectShares = (db) =>
  db
    .selectFrom('shares')
    .innerJoin('cameras', 'cameras.id', 'shares.cameraId')
    .leftJoin('users as invitees', 'invitees.id', 'shares.inviteeId')
    .selectAll('shares')
    .select(['cameras.ownerId', 'invitees.displayName as inviteeName'])
    .orderBy('shares.createdAt')
    .orderBy('shares.id')

export const shareById = (db, id) =>
  selectShares(db).where('shares.id', '=', id).executeTakeFirst()

export const sharesOfOwner = (db, userId) =>
  selectShares(db).where('cameras.ownerId', '=', userId)

/** The shares made out to a user's contact, whether before or after they registered. */
export const sharesFor = (db, userId) =>
  selectShares(db).where(
    'inviteeHash',
    '=',
    db.selectFrom('users').select('contactHash').where('id', '=', userId)
  )

const idsOf = (shares) => shares.map(({ id }) => id)

export const updateShares = (trx, shares, columns) =>
  updateRows(trx, 'shares', { id: idsOf(shares) }, columns)

export const reloadShares = (db, shares) =>
  matching(selectShares(db), { 'shares.id': idsOf(shares) }).execute()

/** What an invitee keeps about a camera. */
const INVITEE_TABLES = ['placements', 'pushMutes', 'alertChoices', 'alerts']

export async function forgetCameras(trx, shares, tables = INVITEE_TABLES) {
  for (const { cameraId, inviteeId } of shares)
    for (const table of inviteeId ? tables : [])
      await deleteRows(trx, table, { cameraId, userId: inviteeId })
}

/** Makes way for shares with new ids, so that the URLs of these stay dead. */
export async function deleteShares(trx, shares) {
  await forgetCameras(trx, shares)
  await deleteRows(trx, 'shares', { id: idsOf(shares) })
}

/** The ids of the accounts that these shares are made out to. */
export const inviteeIds = (db, shares) =>
  findValues(db, 'users', 'id', {
    contactHash: shares.map((share) => share.inviteeHash)
  })

/** A share's `createdAt`. A guest sees events from then on, so it follows them all even if the clock is behind. */
export const startOfAccess = async (db) =>
  Math.max(Date.now(), (await highestValue(db, 'events', 'startedAt')) + 1)

/** Applies ShareTerms. Those left out stay as they are. */
export async function setTerms(trx, shares, { role, until }) {
  if (!role && until === undefined) return
  await updateShares(trx, shares, { role, until: until && Date.parse(until) })
  if (role !== 'guest') return
  // A guest sees from `createdAt` on, so family who become one start anew.
  const newGuests = shares.filter((share) => share.role !== 'guest')
  await updateShares(trx, newGuests, { createdAt: await startOfAccess(trx) })
  await forgetCameras(trx, newGuests, ['alerts'])
}

/** A share's end is worked out first and written later, so that a clock that is days ahead ends none for good. */
export const statusOf = ({ status, until }) =>
  until !== null && until <= Date.now() && status !== 'declined'
    ? 'revoked'
    : status

/** A condition on a table of shares: the end, if there is one, has not come. */
export const isRunning = (table) => (eb) =>
  eb(`${table}.until`, 'is', null).or(`${table}.until`, '>', Date.now())

export const isLive = (share) =>
  ['pending', 'accepted'].includes(statusOf(share))

export const hasOpenLink = (share) =>
  statusOf(share) === 'pending' && share.linkUntil > Date.now()

export const presentShare = (vault, share) => ({
  ...share,
  status: statusOf(share),
  inviteeContact: vault.open(share.inviteeContact),
  inviteeName: share.inviteeName && vault.open(share.inviteeName),
  until: share.until && isoTime(share.until),
  createdAt: isoTime(share.createdAt)
})
