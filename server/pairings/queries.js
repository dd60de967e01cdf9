export const tokenHash = (vault, token) => vault.hash('pairing', token)

export const findPairing = (db, hash) =>
  db
    .selectFrom('pairings')
    .selectAll()
    .where('tokenHash', '=', hash)
    .executeTakeFirst()

export const isAlive = (pairing) => pairing?.expiresAt > Date.now()

export async function verdictOf(db, hash, serial) {
  const report = await db
    .selectFrom('pairingReports')
    .select('verdict')
    .where('tokenHash', '=', hash)
    .where('serial', '=', serial)
    .executeTakeFirst()
  return report?.verdict
}

/** Gives a verdict to the cameras still waiting on a token, or to one. Returns their serials. */
export async function settle(db, hash, verdict, serial) {
  const rows = await db
    .updateTable('pairingReports')
    .set({ verdict })
    .where('tokenHash', '=', hash)
    .where('verdict', '=', 'waiting')
    .$if(Boolean(serial), (query) => query.where('serial', '=', serial))
    .returning('serial')
    .execute()
  return rows.map((row) => row.serial)
}
