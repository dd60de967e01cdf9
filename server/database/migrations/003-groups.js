const required = (column) => column.notNull()
const key = (column) => column.primaryKey()
const partOf = (parent) => (column) =>
  column.notNull().references(parent).onDelete('cascade')

export async function up(db) {
  await db.schema
    .createTable('groups')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('icon', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('snoozedUntil', 'bigint')
    .execute()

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
    .execute()
  await db.schema
    .createIndex('shares_camera')
    .on('shares')
    .column('cameraId')
    .execute()
  await db.schema
    .createIndex('shares_invitee')
    .on('shares')
    .columns(['inviteeId', 'cameraId'])
    .execute()
}
