// The everyday queries. `match` gives the value that each column must have, or a list of
// values that it may have: `{ id }`, `{ status: ['pending', 'accepted'] }`.

export function matching(query, match) {
  for (const [column, value] of Object.entries(match)) {
    if (!Array.isArray(value)) query = query.where(column, '=', value)
    // PostgreSQL refuses an empty list, and no row matches null.
    else query = query.where(column, 'in', value.length ? value : [null])
  }
  return query
}

export const findRow = (db, table, match) =>
  matching(db.selectFrom(table).selectAll(), match).executeTakeFirst()

export const findRows = (db, table, match) =>
  matching(db.selectFrom(table).selectAll(), match).execute()

/** One column of the matching rows, as a list. */
export async function findValues(db, table, column, match = {}) {
  const query = matching(db.selectFrom(table).select(column), match)
  return (await query.execute()).map((row) => row[column])
}

/** Of a column of numbers; 0 for an empty table. */
export async function highestValue(db, table, column) {
  const { highest } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.max(column).as('highest'))
    .executeTakeFirst()
  return highest ?? 0
}

/** Inserts one row, or a list that may be empty. */
export async function insertRows(db, table, rows) {
  if (rows.length !== 0) await db.insertInto(table).values(rows).execute()
}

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

/** Deletes the matching rows, but for the `count` that are highest in the column `by`. */
export function keepLatest(db, table, match, { by, count }) {
  const latest = matching(db.selectFrom(table).select('id'), match)
    .orderBy(by, 'desc')
    .limit(count)
  return matching(db.deleteFrom(table), match)
    .where('id', 'not in', latest)
    .execute()
}
