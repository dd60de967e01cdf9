import { Serial } from '#protocol'
import { findRow } from '../database/rows.js'

/** The device, with `cameraId` while it is bound; undefined when the credentials are wrong. */
export async function authenticateDevice(db, vault, serial, secret) {
  if (!Serial.safeParse(serial).success || typeof secret !== 'string')
    return undefined
  return db
    .selectFrom('devices')
    .leftJoin('cameras', 'cameras.boundSerial', 'devices.serial')
    .select(['devices.serial', 'cameras.id as cameraId'])
    .where('devices.serial', '=', serial)
    .where('secretHash', '=', vault.hash('device', secret))
    .where('revoked', '=', 0)
    .executeTakeFirst()
}

export const boundCamera = (db, serial) =>
  findRow(db, 'cameras', { boundSerial: serial })
