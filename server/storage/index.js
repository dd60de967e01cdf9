import { addChore } from '../chores.js'
import { DEFAULTS } from '../config.js'
import { ObjectMissing, StoreFull } from './errors.js'
import { createObjects } from './objects.js'
import { createRetention } from './retention.js'
import { storeFor } from './stores.js'

/** Offers `services.storage`, and keeps what it holds within the retention limits. */
export default async function storage(app) {
  const { services } = app
  const { config, db, hooks, phones, log } = services
  const store = storeFor(config)
  const objects = createObjects(services, store)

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

  const erase = addChore(
    app,
    { what: 'erase deleted clips', everyMs: 60_000 },
    objects.eraseAbandoned
  )
  const expire = addChore(
    app,
    { what: 'apply retention', everyMs: 600_000 },
    async (signal) => {
      const cameraIds = await retention.apply(signal)
      erase()
      for (const id of cameraIds)
        await phones.cameraChanged(id, ['events', 'cameras'])
    }
  )
  hooks.on('unbound', () => void erase())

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

  services.storage = {
    retention: limits,
    attach: objects.attach,
    read: objects.read,
    erase,
    /** Applies retention and erases what is due, now. */
    tidy: () => expire().then(erase),

    async add(content, use) {
      if (content.size > limits.bytes)
        throw new StoreFull('The clip is larger than the retention limit')
      const result = await objects.add(content, use)
      if (retention.exceeded(content.size)) expire()
      return result
    }
  }
}
