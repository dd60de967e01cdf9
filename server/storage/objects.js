import { randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { GRANT_LIFE_MS } from '../access/grants.js'
import { inBatches } from '../database/batches.js'
import { seal, sealedRange, sealedSize, unseal } from './cipher.js'

const ERASE_BATCH = 100
const ERASE_AT_ONCE = 8

/** Every object that belongs to an event, with its size in the store. For backups. */
export async function listObjects(db) {
  const rows = await db
    .selectFrom('objects')
    .select(['name', 'size'])
    .where('eventId', 'is not', null)
    .execute()
  return rows.map(({ name, size }) => ({ name, size: sealedSize(size) }))
}

/** Clips and thumbnails: encrypted on the way in, and erased once no event holds them. */
export function createObjects({ db, vault }, store) {
  const key = vault.derive('objects')
  const arriving = new Set()

  async function due() {
    const names = db
      .selectFrom('objects')
      .select('name')
      .limit(ERASE_BATCH + arriving.size)
    const rows = [
      ...(await names.where('eventId', 'is', null).execute()),
      ...(await names.where('eraseAt', '<', Date.now()).execute())
    ]
    const candidates = rows
      .map(({ name }) => name)
      .filter((name) => !arriving.has(name))
    if (!candidates.length) return []
    // An upload may have finished while those were read.
    const still = await db
      .selectFrom('objects')
      .select('name')
      .where('name', 'in', candidates)
      .where((eb) => eb('eventId', 'is', null).or('eraseAt', 'is not', null))
      .execute()
    return still.map(({ name }) => name)
  }

  return {
    /** Stores `size` bytes of `body`, then calls `use(name)`. Unless that attaches it, it is erased. */
    async add({ body, size }, use) {
      const name = randomBytes(16).toString('hex')
      arriving.add(name)
      try {
        await db.insertInto('objects').values({ name, size }).execute()
        await store.write(
          name,
          seal(key, { name, size }, body),
          sealedSize(size)
        )
        return await use(name)
      } catch (error) {
        // Cameras retry every few seconds, so a long outage would pile up names to erase.
        if (error.untouched)
          await db.deleteFrom('objects').where('name', '=', name).execute()
        throw error
      } finally {
        arriving.delete(name)
      }
    },

    /** The object that it `replaces` stays for as long as its URLs last. */
    async attach(trx, name, { eventId, replaces }) {
      await trx
        .updateTable('objects')
        .set({ eventId })
        .where('name', '=', name)
        .execute()
      if (replaces)
        await trx
          .updateTable('objects')
          .set({ eraseAt: Date.now() + GRANT_LIFE_MS })
          .where('name', '=', replaces)
          .execute()
    },

    /** A stream of the plain bytes `range.start` to `range.end` of `{name, size}`. */
    async read(object, range) {
      const source = await store.read(
        object.name,
        sealedRange(object.size, range)
      )
      return Readable.from(unseal(key, object, range, source), {
        objectMode: false
      }).on('close', () => source.destroy())
    },

    eraseAbandoned: (signal) =>
      inBatches(signal, async () => {
        const names = await due()
        if (!names.length) return false
        for (let from = 0; from < names.length; from += ERASE_AT_ONCE) {
          signal.throwIfAborted()
          await Promise.all(
            names.slice(from, from + ERASE_AT_ONCE).map(store.remove)
          )
        }
        await db.deleteFrom('objects').where('name', 'in', names).execute()
        return true
      })
  }
}
