import { randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { GRANT_LIFE_MS } from '../access/grants.js'
import { inBatches } from '../database/batches.js'
import { deleteRows, updateRows } from '../database/rows.js'
import { seal, sealedRange, sealedSize, unseal } from './cipher.js'

const ERASE_BATCH = 100
const ERASE_AT_ONCE = 8
// A bucket may still complete an upload that the server has given up on.
const LATE_UPLOAD_MS = 600_000

/** A stream of the plain bytes `range.start` to `range.end` of `{name, size}`, verified as it is read. */
export async function readObject(store, key, object, range) {
  range ??= { start: 0, end: object.size - 1 }
  const source = await store.read(object.name, sealedRange(object.size, range))
  return Readable.from(unseal(key, object, range, source), {
    objectMode: false
  }).on('close', () => source.destroy())
}

export const writeObject = (store, key, object, body) =>
  store.write(object.name, seal(key, object, body), sealedSize(object.size))

export const objectsKey = (vault) => vault.derive('objects')

/** Clips and thumbnails: encrypted on the way in, and erased once no event holds them. */
export function createObjects({ db, clock, vault }, store) {
  const key = objectsKey(vault)
  const arriving = new Set()

  /** An update, yet to be narrowed, for replaced objects. They stay for as long as their URLs last. */
  const retire = (trx) =>
    trx.updateTable('objects').set({ eraseAt: clock.now() + GRANT_LIFE_MS })

  async function due() {
    const names = db
      .selectFrom('objects')
      .select('name')
      .limit(ERASE_BATCH + arriving.size)
    const rows = [
      ...(await names.where('eventId', 'is', null).execute()),
      ...(await names.where('eraseAt', '<', clock.now()).execute())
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
      let mayStillArrive = false
      arriving.add(name)
      try {
        await db.insertInto('objects').values({ name, size }).execute()
        await writeObject(store, key, { name, size }, body)
        return await use(name)
      } catch (error) {
        // Cameras retry every few seconds, so a long outage would pile up names to erase.
        if (error.untouched) await deleteRows(db, 'objects', { name })
        else mayStillArrive = error.unanswered
        throw error
      } finally {
        if (mayStillArrive)
          setTimeout(() => arriving.delete(name), LATE_UPLOAD_MS).unref()
        else arriving.delete(name)
      }
    },

    /** `columns` are `eventId`, and those of migrations 009 and 014. */
    async attach(trx, name, { replaces, ...columns }) {
      await updateRows(trx, 'objects', { name }, columns)
      if (replaces) await retire(trx).where('name', '=', replaces).execute()
    },

    retire,
    read: (object, range) => readObject(store, key, object, range),

    /** Gives retired objects their time anew. False if any of them is due or gone. */
    async keepLonger(names) {
      const { numUpdatedRows } = await retire(db)
        .where('name', 'in', names)
        .where('eraseAt', '>', clock.now())
        .executeTakeFirst()
      return Number(numUpdatedRows) === names.length
    },

    /** Makes retired objects due now: those with these `names`, or all. */
    hasten: (names) =>
      db
        .updateTable('objects')
        .set({ eraseAt: 0 })
        .where('eraseAt', 'is not', null)
        .$if(Boolean(names), (all) => all.where('name', 'in', ['', ...names]))
        .execute(),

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
