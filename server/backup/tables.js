import { sql } from 'kysely'

const PAGE = 500

/** The tables of a SQLite database, each after those that it refers to, with its key. */
export async function describeTables(sqlite) {
  const tables = new Map()
  async function add(name) {
    if (tables.has(name)) return
    const { rows: parents } =
      await sql`select "table" from pragma_foreign_key_list(${name})`.execute(
        sqlite
      )
    for (const { table } of parents) if (table !== name) await add(table)
    const { rows: key } =
      await sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`.execute(
        sqlite
      )
    tables.set(name, { name, key: key.map((column) => column.name) })
  }
  for (const { name } of await sqlite.introspection.getTables()) await add(name)
  return [...tables.values()]
}

/** Copies every row, a page at a time. Either side may be SQLite or PostgreSQL. */
export async function copyTables(tables, from, to) {
  for (const { name, key } of tables) {
    const columns = sql.join(key.map(sql.ref))
    let rows = []
    do {
      const last = rows.at(-1)
      rows = await from
        .selectFrom(name)
        .selectAll()
        .$if(Boolean(last), (query) =>
          query.where(
            sql`(${columns}) > (${sql.join(key.map((column) => last[column]))})`
          )
        )
        .orderBy(columns)
        .limit(PAGE)
        .execute()
      if (rows.length) await to.insertInto(name).values(rows).execute()
    } while (rows.length === PAGE)
  }
}

/** Runs `read` on the database as it is at one moment, without holding up a running server. */
export const atOneMoment = ({ db, config }, read) =>
  db.connection().execute(async (connection) => {
    await sql
      .raw(
        config.database
          ? 'begin isolation level repeatable read read only'
          : 'begin'
      )
      .execute(connection)
    try {
      return await read(connection)
    } finally {
      await sql`rollback`.execute(connection)
    }
  })
