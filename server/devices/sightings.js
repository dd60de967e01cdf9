import { setTimeout as sleep } from 'node:timers/promises'

const BETWEEN_WRITES_MS = 100

/**
 * Returns `save(serial, report)`, which stores what a camera last said and when. Cameras
 * come and go in crowds, so calls that arrive together share one write to the disk.
 */
export function createSightings(db) {
  const waiting = new Map()
  let written = null
  let rested = null

  async function write() {
    await rested
    rested = sleep(BETWEEN_WRITES_MS)
    const sightings = [...waiting]
    waiting.clear()
    written = null
    await db.transaction().execute(async (trx) => {
      for (const [serial, columns] of sightings)
        await trx
          .updateTable('devices')
          .set(columns)
          .where('serial', '=', serial)
          .execute()
    })
  }

  return (serial, report) => {
    waiting.set(serial, {
      report: JSON.stringify(report),
      lastSeen: Date.now()
    })
    return (written ??= write())
  }
}
