import { addColumn, zero } from '../columns.js'

export async function up(db) {
  await addColumn(db, 'users', 'administrator', 'integer', zero)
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
