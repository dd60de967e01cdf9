import { zero } from '../columns.js'

export async function up(db) {
  await db.schema
    .alterTable('users')
    .addColumn('administrator', 'integer', zero)
    .execute()
  await db
    .updateTable('users')
    .set({ administrator: 1 })
    .where(
      'id',
      '=',
      db
        .selectFrom('users')
        .select('id')
        .orderBy('createdAt')
        .orderBy('id')
        .limit(1)
    )
    .execute()
}
