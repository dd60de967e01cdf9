const DAY_MS = 86_400_000
const BATCH = 200
// Going a little below the limit spares a search for room after every clip.
const AIM = 0.98

/** Deletes events by age and size, and gives the ids of the cameras that lost some. */
export function createRetention(db, { days, bytes }) {
  const live = db
    .selectFrom('objects')
    .innerJoin('events', 'events.id', 'objects.eventId')
    .where('eraseAt', 'is', null)
  const total = (eb) => eb.fn.sum('size').as('bytes')
  let usedBytes = 0

  async function remove(events, touched) {
    const ids = events.map(({ id }) => id)
    await db.deleteFrom('events').where('id', 'in', ids).execute()
    for (const { cameraId } of events) touched.add(cameraId)
    await new Promise(setImmediate)
  }

  async function byAge(touched, signal) {
    const old = db
      .selectFrom('events')
      .select(['id', 'cameraId'])
      .where('startedAt', '<', Math.round(Date.now() - days * DAY_MS))
      .limit(BATCH)
    for (let events; !signal.aborted && (events = await old.execute()).length;)
      await remove(events, touched)
  }

  /** The oldest events of a camera that add up to `wanted` bytes. Its newest is never among them. */
  async function oldestOf(cameraId, wanted) {
    const events = await db
      .selectFrom('events')
      .select(['id', 'cameraId'])
      .select((eb) =>
        eb
          .selectFrom('objects')
          .select(total)
          .whereRef('eventId', '=', 'events.id')
          .where('eraseAt', 'is', null)
          .as('bytes')
      )
      .where('cameraId', '=', cameraId)
      .orderBy('startedAt')
      .limit(BATCH + 1)
      .execute()
    let freed = 0
    const chosen = []
    for (const event of events.slice(0, -1)) {
      if (freed >= wanted) break
      chosen.push(event)
      freed += event.bytes ?? 0
    }
    return { chosen, freed }
  }

  // The camera that holds the most gives way, so a busy street cannot erase the back door.
  async function bySize(touched, signal) {
    const sum = await db
      .selectFrom('objects')
      .select(total)
      .where('eventId', 'is not', null)
      .where('eraseAt', 'is', null)
      .executeTakeFirst()
    usedBytes = sum.bytes ?? 0
    if (usedBytes <= bytes) return
    const cameras = await live
      .select(['cameraId', total])
      .groupBy('cameraId')
      .execute()
    while (usedBytes > bytes * AIM && cameras.length && !signal.aborted) {
      const [largest, second] = cameras.sort((a, b) => b.bytes - a.bytes)
      const excess = usedBytes - bytes * AIM
      // Down to the runner-up, or by an even share when they are level.
      const step = Math.max(
        largest.bytes - (second?.bytes ?? 0),
        excess / cameras.length
      )
      const { chosen, freed } = await oldestOf(
        largest.cameraId,
        Math.min(excess, step)
      )
      if (chosen.length) await remove(chosen, touched)
      else cameras.shift()
      largest.bytes -= freed
      usedBytes -= freed
    }
  }

  return {
    /** Counts new bytes, and says whether it is time to `apply`. */
    exceeded: (addedBytes) => (usedBytes += addedBytes) > bytes,

    async apply(signal) {
      const touched = new Set()
      await byAge(touched, signal)
      await bySize(touched, signal)
      return [...touched]
    }
  }
}
