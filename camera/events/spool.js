import { hkdfSync, randomUUID } from 'node:crypto'
import { mkdir, readdir, statfs } from 'node:fs/promises'
import { parse } from 'node:path'
import { rankOf } from '#protocol'
import { Entry, FILE_KINDS } from './entry.js'

export const SPOOL_LIMITS = {
  bytes: 2 * 2 ** 30,
  events: 1000,
  /** Left free on the disk, which a server may share; a tenth of a smaller one. */
  freeBytes: 128 * 2 ** 20
}

/** What goes first when room runs out: the oldest of the lowest rank, and the open event last. */
const leastValued = (entries) =>
  entries
    .filter(({ canGrow }) => !canGrow)
    .sort((a, b) => rankOf(a.metadata.type) - rankOf(b.metadata.type))[0] ??
  entries[0]

/** Events that the server does not hold in full yet, oldest first, encrypted on disk. */
export async function openSpool({
  folder,
  secret,
  log,
  limits = SPOOL_LIMITS
}) {
  const key = Buffer.from(hkdfSync('sha256', secret, '', 'event spool', 32))
  const place = { folder, key, log }
  const logFailure = (error) =>
    log.error(`Could not keep an event in ${folder}: ${error.message}`)

  await mkdir(folder, { recursive: true, mode: 0o700 })
  const files = (await readdir(folder))
    .map((name) => parse(name))
    .filter(({ ext }) => FILE_KINDS.includes(ext.slice(1)))
  let entries = []
  for (const id of new Set(files.map(({ name }) => name))) {
    const entry = new Entry(place, id)
    // An event that the disk cannot read must not keep the camera from starting.
    try {
      await entry.recover()
      if (entry.metadata.cameraId) entries.push(entry)
      else await entry.remove()
    } catch (error) {
      logFailure(error)
    }
  }
  entries.sort((a, b) => a.metadata.order - b.metadata.order)

  async function remove(entry) {
    entries = entries.filter((other) => other !== entry)
    await entry.remove().catch(logFailure)
  }

  async function trim() {
    while (entries.length > limits.events) {
      log.warn('Too many events wait for the server; dropping an old one')
      await remove(leastValued(entries))
    }
    const { bsize, blocks, bavail } = await statfs(folder)
    const used = entries.reduce((sum, entry) => sum + entry.diskBytes, 0)
    const reserve = Math.min(limits.freeBytes, (bsize * blocks) / 10)
    let excess = Math.max(used - limits.bytes, reserve - bsize * bavail)
    while (excess > 0) {
      const entry = leastValued(entries.filter((each) => each.diskBytes))
      if (!entry) break
      log.warn(`No room is left in ${folder}; dropping a clip that waits there`)
      excess -= entry.diskBytes
      await entry.dropVideo()
    }
  }

  return {
    get entries() {
      return entries
    },

    add(metadata) {
      const entry = new Entry(place, randomUUID())
      const order = (entries.at(-1)?.metadata.order ?? 0) + 1
      entry.begin({ ...metadata, order }, logFailure)
      entries.push(entry)
      return entry
    },

    remove,

    /** Keeps within the limits. A dropped clip's event and thumbnail still reach the server. */
    trim: () => trim().catch(logFailure),

    close: () => Promise.all(entries.map((entry) => entry.close()))
  }
}
