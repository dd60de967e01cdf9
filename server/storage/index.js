import { DEFAULTS } from '../config.js'
import { inBatches } from '../database/batches.js'
import { ObjectMissing, StoreFull } from './errors.js'
import { createObjects } from './objects.js'
import { purgeSome } from './purge.js'
import { createRetention } from './retention.js'
import { storeFor } from './stores.js'

/** Keeps clips and thumbnails, within the retention limits. */
export async function createStorage({
  config,
  db,
  vault,
  phones,
  chores,
  log
}) {
  const store = storeFor(config)
  const objects = createObjects({ db, vault }, store)

  // The default must not fill a small disk; a limit that the operator chose stands.
  const ceiling =
    config.retentionBytes === DEFAULTS.retentionBytes
      ? Math.floor((await store.capacity()) / 2)
      : Infinity
  const limits = {
    days: config.retentionDays,
    bytes: Math.min(config.retentionBytes, ceiling)
  }
  const retention = createRetention(db, limits)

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
      const cameraIds = await retention.apply(signal)
      erase()
      for (const id of cameraIds)
        await phones.cameraChanged(id, ['events', 'cameras'])
    }
  )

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

  return {
    retention: limits,
    attach: objects.attach,
    read: objects.read,
    purge,
    /** Purges, applies retention and erases what is due, now. */
    tidy: () => purge().then(expire).then(erase),

    async add(content, use) {
      if (content.size > limits.bytes)
        throw new StoreFull('The clip is larger than the retention limit')
      const result = await objects.add(content, use)
      if (retention.exceeded(content.size)) expire()
      return result
    }
  }
}
