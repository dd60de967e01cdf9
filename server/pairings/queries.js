import { findRow, insertRows } from '../database/rows.js'
import { HttpError, notFound } from '../http/errors.js'

export const tokenHash = (vault, token) => vault.hash('pairing', token)

/** A pairing, with its `scope`: `{newOnly}`, `{serials}`, `{stock}`, or empty for any camera. */
export async function findPairing(db, vault, token) {
  const row = await findRow(db, 'pairings', {
    tokenHash: tokenHash(vault, token)
  })
  const scope = row?.scope ? JSON.parse(vault.open(row.scope)) : {}
  return row && { ...row, scope }
}

export const isAlive = (pairing) => pairing?.expiresAt > Date.now()

export const expired = () =>
  new HttpError(410, 'This setup has expired. Start again.')

export function checkAlive(pairing) {
  if (!isAlive(pairing)) throw expired()
  return pairing
}

export async function findOwnPairing(db, vault, userId, token) {
  const pairing = await findPairing(db, vault, token)
  if (pairing?.userId !== userId) throw notFound('pairing')
  return pairing
}

export const ownPairing = async (db, vault, userId, token) =>
  checkAlive(await findOwnPairing(db, vault, userId, token))

/** `waiting`, `approved` or `refused`; undefined if the camera has not reported this pairing. */
export const verdictOf = async (db, { tokenHash }, serial) =>
  (await findRow(db, 'pairingReports', { tokenHash, serial }))?.verdict

export const addReport = (db, { tokenHash }, serial, verdict) =>
  insertRows(db, 'pairingReports', { tokenHash, serial, verdict })

/** Approves or refuses the cameras that still wait on a pairing, or one of them. Returns their serials. */
export async function giveVerdict(db, pairing, verdict, serial) {
  const rows = await db
    .updateTable('pairingReports')
    .set({ verdict })
    .where('tokenHash', '=', pairing.tokenHash)
    .where('verdict', '=', 'waiting')
    .$if(Boolean(serial), (query) => query.where('serial', '=', serial))
    .returning('serial')
    .execute()
  return rows.map((row) => row.serial)
}
