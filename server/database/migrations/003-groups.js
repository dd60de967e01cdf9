import { index, key, partOf, required } from '../columns.js'

export async function up(db) {
  await db.schema
    .createTable('groups')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('icon', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('snoozedUntil', 'bigint')
    // The other person's group that this one came from, by invitation.
    .addColumn('sourceId', 'text')
    .execute()
  await index(db, 'groups', 'owner', ['ownerId']).execute()

  await db.schema
    .createTable('placements')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('groupId', 'text', (column) =>
      column.references('groups.id').onDelete('set null')
    )
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('placements_key', ['userId', 'cameraId'])
    .execute()
  await index(db, 'placements', 'camera', ['cameraId']).execute()
  await index(db, 'placements', 'group', ['groupId']).execute()

  // What a camera detected before its group's detection was turned off.
  await db.schema
    .createTable('pausedDetection')
    .addColumn('cameraId', 'text', (column) =>
      partOf('cameras.id')(key(column))
    )
    .addColumn('modes', 'text', required)
    .execute()

  await db.schema
    .createTable('shares')
    .addColumn('id', 'text', key)
    .addColumn('cameraId', 'text', partOf('cameras.id'))
    .addColumn('inviteeHash', 'text', required)
    .addColumn('inviteeContact', 'text', required)
    .addColumn('inviteeId', 'text', (column) =>
      column.references('users.id').onDelete('cascade')
    )
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    // The owner's group as it was when shared. It may since have been renamed or deleted.
    .addColumn('groupId', 'text')
    .addColumn('groupName', 'text')
    .addColumn('groupIcon', 'text')
    .addUniqueConstraint('shares_once', ['cameraId', 'inviteeHash'])
    .execute()
  await index(db, 'shares', 'invitee', ['inviteeId', 'cameraId']).execute()
  await index(db, 'shares', 'contact', ['inviteeHash']).execute()
}
