// The keys with which enrolled cameras open setup messages.
import { cameraKeyOf, homeKeyId } from '#protocol'
import { findValues } from '../database/rows.js'

export const revokedSerials = async (db) =>
  (await findValues(db, 'devices', 'serial', { revoked: 1 })).sort()

/** The key that all of a home's cameras share. It changes with every revocation. */
export const homeKeyWithout = (vault, revoked) =>
  revoked.length
    ? vault.derive(`home ${vault.hash('revoked', revoked)}`).toString('hex')
    : vault.homeKey

export const currentHomeKey = async (db, vault) =>
  homeKeyWithout(vault, await revokedSerials(db))

/** A camera that has never said which home key it holds has the first one. */
export const holdsHomeKey = (vault, report, homeKey) =>
  (report.homeKeyId ?? homeKeyId(vault.homeKey)) === homeKeyId(homeKey)

export const sealCameraKey = (vault, secret) => vault.seal(cameraKeyOf(secret))

/** A camera's secret is stored only as a hash, so its own key is worked out when it connects. */
export const noteCameraKey = (db, vault, serial, secret) =>
  db
    .updateTable('devices')
    .set({ cameraKey: sealCameraKey(vault, secret) })
    .where('serial', '=', serial)
    .where('cameraKey', 'is', null)
    .execute()

/** A stock camera throws its keys away at a factory reset, so nothing more is sealed for them. */
export const dropStockCameraKey = (db, serial) =>
  db
    .updateTable('devices')
    .set({ cameraKey: null })
    .where('serial', '=', serial)
    .where('publicKey', 'is not', null)
    .execute()
