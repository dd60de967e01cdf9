import { required } from '../columns.js'

export async function up(db) {
  await db.schema
    .createTable('firmwareJobs')
    .addColumn('cameraId', 'text', (column) =>
      column.primaryKey().references('cameras.id').onDelete('cascade')
    )
    .addColumn('id', 'text', required)
    .addColumn('release', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('progress', 'integer', required)
    .addColumn('reason', 'text')
    .addColumn('advancedAt', 'bigint', required)
    .execute()
}
