// Shorthands for migrations. Released migrations use them, so their meaning must not change.
export const required = (column) => column.notNull()
export const key = (column) => column.primaryKey()
export const zero = (column) => column.notNull().defaultTo(0)
export const partOf = (parent) => (column) =>
  column.notNull().references(parent).onDelete('cascade')

export const index = (db, table, name, columns) =>
  db.schema.createIndex(`${table}_${name}`).on(table).columns(columns)

export const addColumn = (db, table, ...column) =>
  db.schema
    .alterTable(table)
    .addColumn(...column)
    .execute()
