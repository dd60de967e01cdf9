import { addColumn, index, zero } from '../columns.js'

export async function up(db) {
  // The stretch of the server's clock that dated the event, while that may yet be corrected.
  await addColumn(db, 'events', 'clockPeriod', 'text')
  await addColumn(db, 'events', 'clipDamaged', 'integer', zero)
  await index(db, 'events', 'period', ['clockPeriod'])
    .where('clockPeriod', 'is not', null)
    .execute()
  await addColumn(db, 'cameras', 'unboundAt', 'bigint')
}
