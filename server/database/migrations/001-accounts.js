const required = (column) => column.notNull()
const key = (column) => column.primaryKey()

export async function up(db) {
  await db.schema
    .createTable('meta')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute()

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('contactHash', 'text', (column) => column.notNull().unique())
    .addColumn('contact', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('emailAlerts', 'integer', (column) =>
      column.notNull().defaultTo(0)
    )
    .addColumn('createdAt', 'bigint', required)
    .execute()

  const user = (column) =>
    column.notNull().references('users.id').onDelete('cascade')

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', user)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('deviceLabel', 'text', required)
    .addColumn('lastSeen', 'bigint', required)
    .execute()
  await db.schema
    .createIndex('sessions_user')
    .on('sessions')
    .column('userId')
    .execute()

  await db.schema
    .createTable('attempts')
    .addColumn('id', 'text', key)
    .addColumn('purpose', 'text', required)
    .addColumn('contactHash', 'text', required)
    .addColumn('details', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('guesses', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute()

  await db.schema
    .createTable('diagnostics')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', user)
    .addColumn('report', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute()
}
