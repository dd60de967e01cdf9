// The everyday queries. `match` gives the values that a row's columns must equal, such as `{ id }`.

const matching = (query, match) =>
  Object.entries(match).reduce(
    (narrowed, [column, value]) => narrowed.where(column, '=', value),
    query
  )

export const findRow = (db, table, match) =>
  matching(db.selectFrom(table).selectAll(), match).executeTakeFirst()

/** Resolves to `{numUpdatedRows}`. */
export const updateRows = (db, table, match, changes) =>
  matching(db.updateTable(table).set(changes), match).executeTakeFirst()

/** Resolves to `{numDeletedRows}`. */
export const deleteRows = (db, table, match) =>
  matching(db.deleteFrom(table), match).executeTakeFirst()

/** Updates the row that has this primary `key`, or inserts it. */
export const saveRow = (db, table, key, columns) =>
  db
    .insertInto(table)
    .values({ ...key, ...columns })
    .onConflict((row) => row.columns(Object.keys(key)).doUpdateSet(columns))
    .execute()
