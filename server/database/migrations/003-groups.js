const required = (column) => column.notNull()
const key = (column) => column.primaryKey()
const partOf = (parent) => (column) =>
  column.notNull().references(parent).onDelete('cascade')
const index = (db, name, table, columns) =>
  db.schema.createIndex(name).on(table).columns(columns).execute()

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
  await index(db, 'groups_owner', 'groups', ['ownerId'])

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
  await index(db, 'placements_camera', 'placements', ['cameraId'])
  await index(db, 'placements_group', 'placements', ['groupId'])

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
  await index(db, 'shares_invitee', 'shares', ['inviteeId', 'cameraId'])
  await index(db, 'shares_contact', 'shares', ['inviteeHash'])
}
