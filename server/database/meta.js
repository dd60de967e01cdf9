// Facts about the whole home, as JSON under a name.
import { findRow, saveRow } from './rows.js'

export async function readMeta(db, name) {
  const row = await findRow(db, 'meta', { name })
  return row && JSON.parse(row.value)
}

export const writeMeta = (db, name, data) =>
  saveRow(db, 'meta', { name }, { value: JSON.stringify(data) })
