// Facts about the whole home, as JSON under a name.

export async function readMeta(db, name) {
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst()
  return row && JSON.parse(row.value)
}

export function writeMeta(db, name, data) {
  const value = JSON.stringify(data)
  return db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((row) => row.column('name').doUpdateSet({ value }))
    .execute()
}
