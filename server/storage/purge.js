import { EVENTS_A_BATCH } from '../database/batches.js'
import { deleteRows } from '../database/rows.js'

// A camera or an account can have a month of events and alerts, too many for one commit.
// Its own row goes at once, which ends all access to them, and a row in `purges` says
// that they are still to be deleted.

/** Call in the transaction that deletes the camera or user with this id. */
export const schedulePurge = (trx, id) =>
  trx.insertInto('purges').values({ id }).execute()

function leftovers(trx, id) {
  const some = (table) =>
    trx.selectFrom(table).select('id').limit(EVENTS_A_BATCH)
  const usersAlerts = some('alerts').where('userId', '=', id)
  return [
    ['events', some('events').where('cameraId', '=', id)],
    ['alerts', some('alerts').where('cameraId', '=', id)],
    // Alerts of events and notices are found through different indexes.
    ['alerts', usersAlerts.where('seenCount', 'is not', null)],
    ['alerts', usersAlerts.where('eventId', 'is', null)]
  ]
}

/** Deletes a few rows of what is to be purged. False when there was nothing left to do. */
export const purgeSome = (db) =>
  db.transaction().execute(async (trx) => {
    const purge = await trx
      .selectFrom('purges')
      .select('id')
      .limit(1)
      .executeTakeFirst()
    if (!purge) return false
    for (const [table, ids] of leftovers(trx, purge.id)) {
      const { numDeletedRows } = await trx
        .deleteFrom(table)
        .where('id', 'in', ids)
        .executeTakeFirst()
      if (numDeletedRows) return true
    }
    await deleteRows(trx, 'purges', { id: purge.id })
    return true
  })
