const MAX_KEPT = 300
const LONGEST_KEPT = 4000

/**
 * Makes a better-sqlite3 database reuse its statements. Kysely prepares each
 * query anew, which costs more than running most of them.
 */
export function reuseStatements(database) {
  const prepare = database.prepare.bind(database)
  const kept = new Map()
  database.prepare = (sql) => {
    if (sql.length > LONGEST_KEPT) return prepare(sql)
    const statement = kept.get(sql) ?? prepare(sql)
    // A Map keeps its order, so the first key is the one longest unused.
    kept.delete(sql)
    kept.set(sql, statement)
    if (kept.size > MAX_KEPT) kept.delete(kept.keys().next().value)
    return statement
  }
}
