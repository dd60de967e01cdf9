import { index, key, partOf, required, zero } from '../columns.js'

export async function up(db) {
  await db.schema
    .createTable('devices')
    .addColumn('serial', 'text', key)
    .addColumn('secretHash', 'text', required)
    .addColumn('setupCodeHash', 'text', required)
    .addColumn('revoked', 'integer', zero)
    .addColumn('factoryReset', 'integer', zero)
    .addColumn('report', 'text', required)
    .addColumn('lastSeen', 'bigint', required)
    .execute()

  // One row for each binding. `boundSerial` is null once it has ended.
  await db.schema
    .createTable('cameras')
    .addColumn('id', 'text', key)
    .addColumn('serial', 'text', partOf('devices.serial'))
    .addColumn('boundSerial', 'text', (column) => column.unique())
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('settings', 'text', required)
    .addColumn('detection', 'text', required)
    .addColumn('updating', 'integer', zero)
    .addColumn('boundAt', 'bigint', required)
    .execute()
  await index(db, 'cameras', 'owner', ['ownerId']).execute()

  await db.schema
    .createTable('pushMutes')
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('userId', 'text', partOf('users.id'))
    .addPrimaryKeyConstraint('pushMutes_key', ['cameraId', 'userId'])
    .execute()

  await db.schema
    .createTable('pairings')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute()

  await db.schema
    .createTable('pairingReports')
    .addColumn('tokenHash', 'text', partOf('pairings.tokenHash'))
    .addColumn('serial', 'text', partOf('devices.serial'))
    .addColumn('verdict', 'text', required)
    .addPrimaryKeyConstraint('pairingReports_key', ['tokenHash', 'serial'])
    .execute()
}
