import { index, key, partOf, required, zero } from '../columns.js'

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
    .addColumn('emailAlerts', 'integer', zero)
    .addColumn('createdAt', 'bigint', required)
    .execute()

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('deviceLabel', 'text', required)
    .addColumn('lastSeen', 'bigint', required)
    .execute()
  await index(db, 'sessions', 'user', ['userId']).execute()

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
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('report', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute()
}
