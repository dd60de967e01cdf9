import { UserError, byAccountSwitch, isEmail } from '#protocol'
import {
  deleteRows,
  findRow,
  insertRows,
  updateRows
} from '../database/rows.js'
import { isoTime, newId } from '../ids.js'

export const contactHash = (vault, contact) => vault.hash('contact', contact)

export const userByContact = (db, vault, contact) =>
  findRow(db, 'users', { contactHash: contactHash(vault, contact) })

export const userById = (db, id) => findRow(db, 'users', { id })

export const hasUsers = async (db) =>
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst())

export async function createUser(
  trx,
  vault,
  { contact, passwordHash, displayName, confirmed = true }
) {
  const id = newId()
  const hash = contactHash(vault, contact)
  const user = {
    id,
    // See unconfirmed.js.
    contactHash: confirmed ? hash : `unconfirmed ${id}`,
    unconfirmedHash: confirmed ? null : hash,
    contact: vault.seal(contact),
    displayName: vault.seal(
      displayName ?? [...contact.split('@')[0]].slice(0, 40).join('')
    ),
    passwordHash,
    administrator: Number(!(await hasUsers(trx))),
    createdAt: Date.now()
  }
  await insertRows(trx, 'users', user)
  return user
}

/** Sets the password, and ends every session but `keepSessionId` and every pending reset. */
export async function replacePassword(
  trx,
  user,
  passwordHash,
  keepSessionId = ''
) {
  await updateRows(trx, 'users', { id: user.id }, { passwordHash })
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('id', '!=', keepSessionId)
    .execute()
  await deleteRows(trx, 'attempts', { contactHash: user.contactHash })
}

export function presentUser(vault, user) {
  const contact = vault.open(user.contact)
  return {
    id: user.id,
    email: isEmail(contact) ? contact : null,
    phone: isEmail(contact) ? null : contact,
    contactConfirmed: !user.unconfirmedHash,
    displayName: vault.open(user.displayName),
    administrator: Boolean(user.administrator),
    ...byAccountSwitch((name) => Boolean(user[name])),
    createdAt: isoTime(user.createdAt)
  }
}

/** Makes this account the home's one administrator. */
export const nameAdministrator = ({ db, vault }, contact) =>
  db.transaction().execute(async (trx) => {
    const user = await userByContact(trx, vault, contact)
    if (!user)
      throw new UserError(`No account has ${contact}. Register it first.`)
    await updateRows(trx, 'users', {}, { administrator: 0 })
    await updateRows(trx, 'users', { id: user.id }, { administrator: 1 })
  })
