import { join } from 'node:path'
import { diskStore } from './disk.js'
import { ObjectMissing } from './errors.js'
import { memoryStore } from './memory.js'
import { s3Store } from './s3.js'

/**
 * Where encrypted objects lie: `write(name, source, size)`, `read(name, range)`,
 * `remove(name)` and `capacity()`.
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
