import { addColumn, index, partOf, required, zero } from '../columns.js'

export async function up(db) {
  for (const name of ['mailPictures', 'addressAlerts', 'forwardAll'])
    await addColumn(db, 'users', name, 'integer', zero)
  await addColumn(db, 'sessions', 'lastAlertAt', 'bigint')

  const alerts = db.schema.alterTable('alerts')
  await db.schema.alterTable('visits').renameTo('seenCounts').execute()
  await alerts.renameColumn('visit', 'seenCount').execute()

  // The id of the first event of the visit. One person's alerts of a visit share a notification.
  await addColumn(db, 'alerts', 'visitId', 'text')
  await db
    .updateTable('alerts')
    .set((eb) => ({ visitId: eb.ref('eventId') }))
    .execute()
  await index(db, 'alerts', 'visit', ['visitId', 'userId'])
    .where('visitId', 'is not', null)
    .execute()

  // Like `mailAt`: when it is due at the person's alert address.
  await addColumn(db, 'alerts', 'addressAt', 'bigint')
  await index(db, 'alerts', 'address', ['userId', 'addressAt'])
    .where('addressAt', 'is not', null)
    .execute()

  // With no row, every event of the camera alerts that person.
  await db.schema
    .createTable('alertChoices')
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('labels', 'text', required)
    .addPrimaryKeyConstraint('alertChoices_key', ['cameraId', 'userId'])
    .execute()

  await db.schema
    .createTable('alertAddresses')
    .addColumn('userId', 'text', (column) =>
      partOf('users.id')(column.primaryKey())
    )
    .addColumn('address', 'text', required)
    .execute()

  // How forwarding to one person fares, by 'mail' or to their 'address'.
  await db.schema
    .createTable('forwarding')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('channel', 'text', required)
    .addColumn('problem', 'text')
    .addColumn('failures', 'integer', zero)
    .addColumn('retryAt', 'bigint', zero)
    .addColumn('ordinaryFullAt', 'bigint', zero)
    .addColumn('urgentFullAt', 'bigint', zero)
    .addPrimaryKeyConstraint('forwarding_key', ['userId', 'channel'])
    .execute()
}
