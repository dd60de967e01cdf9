import { EVENTS_A_BATCH, inBatches } from '../database/batches.js'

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

/** The bytes of all clips and thumbnails, without those that are due to be erased. */
export async function usedBytes(db) {
  const { bytes } = await db
    .selectFrom('objects')
    .select(total)
    .where('eventId', 'is not', null)
    .where('eraseAt', 'is', null)
    .executeTakeFirst()
  return bytes ?? 0
}

async function remove(db, events) {
  const ids = events.map(({ id }) => id)
  if (ids.length) await db.deleteFrom('events').where('id', 'in', ids).execute()
  return events
}

/** Deletes the events that started before `time`, and gives them as `{id, cameraId}`. */
export async function deleteOlder(db, time, signal) {
  const old = db
    .selectFrom('events')
    .select(['id', 'cameraId'])
    .where('startedAt', '<', Math.round(time))
    .limit(EVENTS_A_BATCH)
  const deleted = []
  await inBatches(signal, async () => {
    const events = await remove(db, await old.execute())
    deleted.push(...events)
    return events.length > 0
  })
  return deleted
}

/**
 * Deletes events until the rest fit in `bytes`, and gives them. The camera that holds the
 * most gives way, so a busy street cannot erase the back door.
 */
export async function deleteDownTo(db, bytes, signal) {
  if ((await usedBytes(db)) <= bytes) return []
  // That sum included deleted cameras, which must not cost a living event its place.
  const cameras = await usageByCamera(db, signal)
  const used = cameras.reduce((all, camera) => all + camera.bytes, 0)
  if (used <= bytes) return []
  let excess = used - bytes * AIM
  const deleted = []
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
    deleted.push(...(await remove(db, chosen)))
    if (!chosen.length) cameras.shift()
    largest.bytes -= freed
    excess -= freed
    return true
  })
  return deleted
}
