import { findRow, insertRows } from '../database/rows.js'
import { currentNames, limitsFor, localName } from './names.js'

/** The home's certificate authority, made at first need and kept encrypted in the database. */
export const openAuthority = (home) =>
  home.db.transaction().execute(async (trx) => {
    const { vault } = home
    const kept = await findRow(trx, 'meta', { name: 'authority' })
    if (kept) return JSON.parse(vault.open(kept.value))
    const { createAuthority } = await import('./certificates.js')
    const authority = await createAuthority(
      localName(vault).slice(9, 17),
      limitsFor(currentNames(home))
    )
    await insertRows(trx, 'meta', {
      name: 'authority',
      value: vault.seal(JSON.stringify(authority))
    })
    return authority
  })
