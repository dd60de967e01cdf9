import pLimit from 'p-limit'
import { inBatches } from '../database/batches.js'
import { ObjectMissing, StoreFull } from './errors.js'
import { DAY_MS, openLimits } from './limits.js'
import { createObjects } from './objects.js'
import { purgeSome } from './purge.js'
import { deleteDownTo, deleteOlder, usedBytes } from './retention.js'
import { storeFor } from './stores.js'

// Room is found as bytes arrive, so an upload that stalls holds none.
const ROOM_STEP_BYTES = 4 * 2 ** 20
// However full other programs make the disk, this share of the last day's largest archive stays.
const FLOOR_SHARE = 0.5

/** Keeps clips and thumbnails, within the retention limits and the room that there is. */
export async function createStorage({
  config,
  db,
  clock,
  vault,
  phones,
  chores,
  log
}) {
  const store = storeFor(config)
  const objects = createObjects({ db, clock, vault }, store)
  const limits = await openLimits({ config, db, clock }, await store.space())
  const inTurn = pLimit(1)
  let used = 0
  let room = Infinity
  let peak = { bytes: 0, at: 0 }

  async function measure() {
    used = await usedBytes(db)
    room = Math.max(0, used + (await store.space()).spare)
    if (used >= peak.bytes || clock.now() - peak.at > DAY_MS)
      peak = { bytes: used, at: clock.now() }
  }

  async function reportDeleted(events, reason) {
    if (events.length) log.info(`Deleted ${events.length} old events ${reason}`)
    for (const id of new Set(events.map(({ cameraId }) => cameraId)))
      await phones.cameraChanged(id, ['events', 'cameras'])
  }

  const erase = chores.add(
    { what: 'erase deleted clips', everyMs: 60_000 },
    objects.eraseAbandoned
  )
  const purge = chores.add(
    { what: 'purge deleted events', everyMs: 60_000 },
    (signal) =>
      inBatches(signal, async () => {
        const purged = await purgeSome(db)
        if (purged) erase()
        return purged
      })
  )
  const expire = chores.add(
    { what: 'apply retention', everyMs: 600_000 },
    async (signal) => {
      const oldest = (await clock.expiryTime()) - limits.days * DAY_MS
      const deleted = [
        ...(await deleteOlder(db, oldest, signal)),
        ...(await deleteDownTo(db, limits.bytes, signal))
      ]
      await measure()
      erase()
      await reportDeleted(deleted, 'to keep within the retention limits')
    }
  )

  /** Small objects may use half the disk's reserve, so that an event whose clip failed has a picture. */
  async function lacking(bytes, small) {
    const { spare, reserve = 0 } = await store.space()
    return bytes - spare - (small ? reserve / 2 : 0)
  }

  async function makeRoom(bytes) {
    await objects.hasten()
    await erase()
    const missing = await lacking(bytes)
    if (missing <= 0) return
    await measure()
    if (used - missing < peak.bytes * FLOOR_SHARE) return
    const deleted = await deleteDownTo(db, used - missing)
    await erase()
    await measure()
    await reportDeleted(deleted, 'because the disk is full')
  }

  async function* withinRoom({ body, size, small, optional }) {
    let [arrived, allowed] = [0, 0]
    for await (const chunk of body) {
      arrived += chunk.length
      if (arrived > allowed) {
        const step = Math.max(
          chunk.length,
          Math.min(ROOM_STEP_BYTES, size - allowed)
        )
        if (!optional && (await lacking(step, small)) > 0)
          await inTurn(makeRoom, step)
        if ((await lacking(step, small)) > 0)
          throw new StoreFull('The disk is full')
        allowed += step
      }
      yield chunk
    }
  }

  // A wrong bucket or key should show at the start, not at the first event.
  if (config.s3)
    store.read('never-stored').then(
      (stream) => stream.destroy(),
      (error) =>
        error instanceof ObjectMissing ||
        log.warn(
          `${error.message}. Clips wait on the cameras until the store works; check its address, bucket and keys.`
        )
    )

  await measure()
  return {
    retention: () => ({ ...limits, bytes: Math.min(limits.bytes, room) }),
    attach: objects.attach,
    retire: objects.retire,
    keepLonger: objects.keepLonger,
    /** Erases these retired objects now. */
    discard: (names) => objects.hasten(names).then(erase),
    read: objects.read,
    erase,
    purge,
    /** Purges, applies retention and erases what is due, now. */
    tidy: () => purge().then(expire).then(erase),

    /**
     * Stores `content.size` bytes of `content.body`, then calls `use(name)` to attach them.
     * No event is deleted to make room for what is `optional`.
     */
    async add(content, use) {
      const { size } = content
      if (size > limits.bytes)
        throw new StoreFull('The clip is larger than the retention limit')
      const result = await objects.add({ size, body: withinRoom(content) }, use)
      if ((used += size) > limits.bytes) expire()
      return result
    }
  }
}
