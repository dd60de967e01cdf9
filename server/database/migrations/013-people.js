import { index, zero } from '../columns.js'

export async function up(db) {
  const addColumn = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute()

  await addColumn('shares', 'role', 'text', (column) =>
    column.notNull().defaultTo('family')
  )
  await addColumn('shares', 'until', 'bigint')
  // The link of a pending share: its sealed secret, the hash that finds it, and its end.
  await addColumn('shares', 'link', 'text')
  await addColumn('shares', 'linkHash', 'text')
  await addColumn('shares', 'linkUntil', 'bigint')
  await index(db, 'shares', 'link', ['linkHash']).execute()
  await index(db, 'shares', 'until', ['until']).execute()

  // The owner does not want it offered to those who have its group.
  await addColumn('cameras', 'keepPrivate', 'integer', zero)

  // See accounts/unconfirmed.js.
  await addColumn('users', 'unconfirmedHash', 'text')
  await index(db, 'users', 'unconfirmed', ['unconfirmedHash']).execute()
}
