import { sql } from 'kysely'

const required = (column) => column.notNull()
const key = (column) => column.primaryKey()
const zero = (column) => column.notNull().defaultTo(0)
const partOf = (parent) => (column) =>
  column.notNull().references(parent).onDelete('cascade')

export async function up(db) {
  const index = (table, name, columns) =>
    db.schema.createIndex(`${table}_${name}`).on(table).columns(columns)

  await db.schema
    .createTable('events')
    .addColumn('id', 'text', key)
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('type', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('durationSec', 'integer', zero)
    .addColumn('thumbnailKey', 'text')
    .addColumn('thumbnailType', 'text')
    .addColumn('clipKey', 'text')
    .addColumn('clipStatus', 'text', required)
    .addColumn('clipVersion', 'integer', zero)
    .execute()
  await index('events', 'camera', [
    'cameraId',
    'startedAt',
    'id',
    'type',
    'durationSec'
  ]).execute()
  await index('events', 'time', ['startedAt', 'id']).execute()
  await index('events', 'uploading', ['startedAt'])
    .where(sql.ref('clipStatus'), '=', 'uploading')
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
  await index('objects', 'event', ['eventId', 'eraseAt', 'size']).execute()
  await index('objects', 'replaced', ['eraseAt'])
    .where('eraseAt', 'is not', null)
    .execute()

  // One row for each person who is told of an event, or of a notice.
  await db.schema
    .createTable('alerts')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('eventId', 'text', (column) =>
      column.references('events.id').onDelete('cascade')
    )
    .addColumn('kind', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('alertedAt', 'bigint', required)
    .addColumn('snoozed', 'integer', zero)
    .addColumn('seen', 'integer', zero)
    .addColumn('mailAt', 'bigint')
    .execute()
  await index('alerts', 'user', [
    'userId',
    'seen',
    'kind',
    'cameraId'
  ]).execute()
  await index('alerts', 'event', ['eventId']).execute()
  await index('alerts', 'camera', ['cameraId', 'kind', 'alertedAt']).execute()
  await index('alerts', 'mail', ['mailAt'])
    .where('mailAt', 'is not', null)
    .execute()
}
