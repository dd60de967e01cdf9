import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { diskStore } from './disk.js'
import { ObjectMissing } from './errors.js'
import { s3Store } from './s3.js'

/** Objects that last as long as the process, for the demo. */
export function memoryStore() {
  const objects = new Map()
  return {
    space: async () => ({ total: 512 * 2 ** 20, spare: Infinity }),
    write: async (name, source) => void objects.set(name, await buffer(source)),
    remove: async (name) => void objects.delete(name),
    async read(name, { start = 0, end = Infinity } = {}) {
      if (!objects.has(name))
        throw new ObjectMissing(`Stored object ${name} is missing`)
      return Readable.from(objects.get(name).subarray(start, end + 1))
    }
  }
}

/**
 * Where encrypted objects lie: `write(name, source, size)`, `read(name, range)`,
 * `remove(name)`, and `space()`, which gives the `total` bytes and those to `spare`.
 */
export function storeFor({ data, database, s3 }) {
  if (database === ':memory:') return memoryStore()
  const disk = diskStore(join(data, 'clips'))
  if (!s3) return disk

  // What was stored before the move to S3 still plays, and is still erased.
  const bucket = s3Store(s3)
  return {
    ...bucket,
    read: (name, range) =>
      disk.read(name, range).catch((error) => {
        if (error instanceof ObjectMissing) return bucket.read(name, range)
        throw error
      }),
    remove: (name) => disk.remove(name).then(() => bucket.remove(name))
  }
}
