import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { ObjectMissing } from './errors.js'

/** Objects that last as long as the process, for the demo. */
export function memoryStore() {
  const objects = new Map()
  return {
    capacity: async () => 512 * 2 ** 20,

    async write(name, source) {
      objects.set(name, await buffer(source))
    },

    async read(name, { start = 0, end = Infinity } = {}) {
      if (!objects.has(name))
        throw new ObjectMissing(`Stored object ${name} is missing`)
      return Readable.from(objects.get(name).subarray(start, end + 1))
    },

    async remove(name) {
      objects.delete(name)
    }
  }
}
