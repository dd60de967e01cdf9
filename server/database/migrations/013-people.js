import { addColumn, index, zero } from '../columns.js'

export async function up(db) {
  await addColumn(db, 'shares', 'role', 'text', (column) =>
    column.notNull().defaultTo('family')
  )
  await addColumn(db, 'shares', 'until', 'bigint')
  // The link of a pending share: its sealed secret, the hash that finds it, and its end.
  await addColumn(db, 'shares', 'link', 'text')
  await addColumn(db, 'shares', 'linkHash', 'text')
  await addColumn(db, 'shares', 'linkUntil', 'bigint')
  await index(db, 'shares', 'link', ['linkHash']).execute()
  await index(db, 'shares', 'until', ['until']).execute()

  // The owner does not want it offered to those who have its group.
  await addColumn(db, 'cameras', 'keepPrivate', 'integer', zero)

  // See accounts/unconfirmed.js.
  await addColumn(db, 'users', 'unconfirmedHash', 'text')
  await index(db, 'users', 'unconfirmed', ['unconfirmedHash']).execute()
}
