import { Serial } from '#protocol'
import { findRow } from '../database/rows.js'

/** Enrolled devices, each with its camera's `cameraId` and `ownerId` while it is bound. */
export const selectDevices = (db) =>
  db
    .selectFrom('devices')
    .leftJoin('cameras', 'cameras.boundSerial', 'devices.serial')
    .selectAll('devices')
    .select(['cameras.id as cameraId', 'ownerId'])

export const findDevice = (db, serial) =>
  selectDevices(db).where('devices.serial', '=', serial).executeTakeFirst()

/** The device, or undefined when the credentials are wrong. */
export async function authenticateDevice(db, vault, serial, secret) {
  if (!Serial.safeParse(serial).success || typeof secret !== 'string')
    return undefined
  return selectDevices(db)
    .where('devices.serial', '=', serial)
    .where('secretHash', '=', vault.hash('device', secret))
    .where('revoked', '=', 0)
    .executeTakeFirst()
}

export const boundCamera = (db, serial) =>
  findRow(db, 'cameras', { boundSerial: serial })
