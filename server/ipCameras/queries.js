import { deleteRows } from '../database/rows.js'

/**
 * The cameras that the server runs itself, each with its `serial`, `name` (that of its identity
 * file), `identity` and `connection`, and with `cameraId` and `ownerId` while it is bound.
 * `flag` is a hash of the `--camera` value that it last came from.
 */
export async function listIpCameras(db, vault) {
  const rows = await db
    .selectFrom('ipCameras')
    .innerJoin('devices', 'devices.serial', 'ipCameras.serial')
    .leftJoin('cameras', 'cameras.boundSerial', 'ipCameras.serial')
    .select([
      'ipCameras.serial',
      'ipCameras.name',
      'secrets',
      'revoked',
      'cameras.id as cameraId',
      'ownerId'
    ])
    .execute()
  return rows.map(({ secrets, ...row }) => ({
    ...row,
    ...JSON.parse(vault.open(secrets))
  }))
}

export function saveIpCamera(db, vault, { name, identity, connection, flag }) {
  const row = {
    serial: identity.serial,
    name,
    secrets: vault.seal(JSON.stringify({ identity, connection, flag }))
  }
  return db
    .insertInto('ipCameras')
    .values(row)
    .onConflict((conflict) => conflict.column('name').doUpdateSet(row))
    .execute()
}

export const forgetIpCamera = (db, serial) =>
  deleteRows(db, 'ipCameras', { serial })
