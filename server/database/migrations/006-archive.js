import { index, zero } from '../columns.js'

export async function up(db) {
  const events = db.schema.alterTable('events')
  // The stretch of the server's clock that dated the event, while that may yet be corrected.
  await events.addColumn('clockPeriod', 'text').execute()
  await events.addColumn('clipDamaged', 'integer', zero).execute()
  await index(db, 'events', 'period', ['clockPeriod'])
    .where('clockPeriod', 'is not', null)
    .execute()
  await db.schema
    .alterTable('cameras')
    .addColumn('unboundAt', 'bigint')
    .execute()
}
