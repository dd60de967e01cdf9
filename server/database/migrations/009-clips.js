import { index, key, partOf, zero } from '../columns.js'

export async function up(db) {
  const events = db.schema.alterTable('events')
  await events
    .addColumn('labels', 'text', (column) => column.notNull().defaultTo(''))
    .execute()
  for (const [type, labels] of [
    ['human', 'person'],
    ['sound', 'sound']
  ])
    await db
      .updateTable('events')
      .set({ labels })
      .where('type', '=', type)
      .execute()
  await db.schema.dropIndex('events_camera').execute()
  await index(db, 'events', 'camera', [
    'cameraId',
    'startedAt',
    'id',
    'type',
    'durationSec',
    'labels'
  ]).execute()

  await events.dropColumn('thumbnailType').execute()
  await events.addColumn('thumbnailVersion', 'integer', zero).execute()
  // How much of the recording has arrived, and where in it the event starts and is triggered.
  await events.addColumn('videoBytes', 'bigint', zero).execute()
  await events.addColumn('leadMs', 'integer', zero).execute()
  await events.addColumn('triggerMs', 'integer', zero).execute()

  const objects = db.schema.alterTable('objects')
  // For a piece of a recording, its first byte's place there.
  await objects.addColumn('start', 'bigint').execute()
  // For a clip, how many bytes of the recording follow this object in the MP4.
  await objects.addColumn('videoBytes', 'bigint', zero).execute()

  // Keeps a camera from reporting a deleted event anew.
  await db.schema
    .createTable('deletedEvents')
    .addColumn('id', 'text', key)
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .execute()
}
