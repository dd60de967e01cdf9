import { index, key, partOf, required, zero } from '../columns.js'

export async function up(db) {
  // The ids of deleted cameras and users whose events and alerts are still to be deleted.
  // It stands in for foreign keys, which would delete them all in one long commit.
  await db.schema.createTable('purges').addColumn('id', 'text', key).execute()

  await db.schema
    .createTable('events')
    .addColumn('id', 'text', key)
    .addColumn('cameraId', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('durationSec', 'integer', zero)
    .addColumn('thumbnailKey', 'text')
    .addColumn('thumbnailType', 'text')
    .addColumn('clipKey', 'text')
    .addColumn('clipStatus', 'text', required)
    .addColumn('clipVersion', 'integer', zero)
    .execute()
  await index(db, 'events', 'camera', [
    'cameraId',
    'startedAt',
    'id',
    'type',
    'durationSec'
  ]).execute()
  await index(db, 'events', 'time', ['startedAt', 'id']).execute()
  await index(db, 'events', 'uploading', ['clipStatus', 'cameraId'])
    .where('clipStatus', '=', 'uploading')
    .execute()

  // A row comes before its object and goes after it. However an event is deleted, its rows
  // lose their `eventId`, which marks the objects for erasure in the same commit.
  await db.schema
    .createTable('objects')
    .addColumn('name', 'text', key)
    .addColumn('eventId', 'text', (column) =>
      column.references('events.id').onDelete('set null')
    )
    .addColumn('size', 'bigint', required)
    .addColumn('eraseAt', 'bigint')
    .execute()
  await index(db, 'objects', 'event', ['eventId', 'eraseAt', 'size']).execute()
  await index(db, 'objects', 'replaced', ['eraseAt'])
    .where('eraseAt', 'is not', null)
    .execute()

  // One row for each person who is told of an event, or of a notice.
  await db.schema
    .createTable('alerts')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', required)
    .addColumn('cameraId', 'text', required)
    .addColumn('eventId', 'text', (column) =>
      column.references('events.id').onDelete('cascade')
    )
    .addColumn('kind', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('alertedAt', 'bigint', required)
    .addColumn('snoozed', 'integer', zero)
    // For an event's alert, `visits.count` as it was when the alert last sounded.
    .addColumn('visit', 'integer', (column) => column.defaultTo(0))
    .addColumn('mailAt', 'bigint')
    .execute()
  // Partial, or SQLite would walk all of a user's alerts to find the few that are new or due.
  await index(db, 'alerts', 'unseen', ['userId', 'cameraId', 'visit'])
    .where('visit', 'is not', null)
    .execute()
  await index(db, 'alerts', 'event', ['eventId']).execute()
  await index(db, 'alerts', 'camera', [
    'cameraId',
    'kind',
    'alertedAt'
  ]).execute()
  await index(db, 'alerts', 'mail', ['userId', 'mailAt'])
    .where('mailAt', 'is not', null)
    .execute()

  await db.schema
    .createTable('visits')
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('visits_key', ['cameraId', 'userId'])
    .execute()
}
