import { EVENTS_A_BATCH, inBatches } from '../database/batches.js'

const DAY_MS = 86_400_000
// Going a little below the limit spares a search for room after every clip.
const AIM = 0.98

const total = (eb) => eb.fn.sum('size').as('bytes')

/** The oldest events of a camera that add up to `wanted` bytes. Its newest is never among them. */
async function oldestOf(db, cameraId, wanted) {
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
    .limit(EVENTS_A_BATCH + 1)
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

/** `{id, bytes}` for each camera. One query for all would hold up the server. */
async function usageByCamera(db, signal) {
  const cameras = await db.selectFrom('cameras').select('id').execute()
  const uncounted = [...cameras]
  await inBatches(signal, async () => {
    const camera = uncounted.pop()
    if (!camera) return false
    const { bytes } = await db
      .selectFrom('events')
      .innerJoin('objects', 'objects.eventId', 'events.id')
      .select(total)
      .where('cameraId', '=', camera.id)
      .where('eraseAt', 'is', null)
      .executeTakeFirst()
    camera.bytes = bytes ?? 0
    return true
  })
  return cameras
}

/** Deletes events by age and size, and gives the ids of the cameras that lost some. */
export function createRetention(db, { days, bytes }) {
  let usedBytes = 0

  async function remove(events, touched) {
    const ids = events.map(({ id }) => id)
    await db.deleteFrom('events').where('id', 'in', ids).execute()
    for (const { cameraId } of events) touched.add(cameraId)
  }

  function byAge(touched, signal) {
    const old = db
      .selectFrom('events')
      .select(['id', 'cameraId'])
      .where('startedAt', '<', Math.round(Date.now() - days * DAY_MS))
      .limit(EVENTS_A_BATCH)
    return inBatches(signal, async () => {
      const events = await old.execute()
      if (events.length) await remove(events, touched)
      return events.length > 0
    })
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
    const cameras = await usageByCamera(db, signal)
    // That sum included deleted cameras, which must not cost a living event its place.
    usedBytes = cameras.reduce((all, camera) => all + camera.bytes, 0)
    if (usedBytes <= bytes) return
    let excess = usedBytes - bytes * AIM
    await inBatches(signal, async () => {
      if (excess <= 0 || !cameras.length) return false
      const [largest, second] = cameras.sort((a, b) => b.bytes - a.bytes)
      // Down to the runner-up, or by an even share when they are level.
      const step = Math.max(
        largest.bytes - (second?.bytes ?? 0),
        excess / cameras.length
      )
      const { chosen, freed } = await oldestOf(
        db,
        largest.id,
        Math.min(excess, step)
      )
      if (chosen.length) await remove(chosen, touched)
      else cameras.shift()
      largest.bytes -= freed
      excess -= freed
      usedBytes -= freed
      return true
    })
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
