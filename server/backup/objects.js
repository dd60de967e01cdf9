import { ObjectMissing } from '../storage/errors.js'
import { listObjects } from '../storage/objects.js'

const AT_ONCE = 8

/** Copies the clips and thumbnails that `db` lists, still encrypted. Returns those that were not there. */
export async function copyObjects(db, from, to) {
  const objects = await listObjects(db)
  const missing = []
  const queue = objects.values()
  async function work() {
    for (const { name, size } of queue) {
      try {
        await to.write(name, await from.read(name), size)
      } catch (error) {
        if (!(error instanceof ObjectMissing)) throw error
        missing.push(name)
      }
    }
  }
  const results = await Promise.allSettled(
    Array.from({ length: AT_ONCE }, work)
  )
  const failure = results.find(({ status }) => status === 'rejected')
  if (failure) throw failure.reason
  return { copied: objects.length - missing.length, missing }
}

/** An event whose clip is not there must not say that it is ready. */
export const forgetObjects = (db, names) =>
  db.transaction().execute(async (trx) => {
    for (const name of names) {
      const { eventId } = await trx
        .deleteFrom('objects')
        .where('name', '=', name)
        .returning('eventId')
        .executeTakeFirstOrThrow()
      const event = trx.updateTable('events').where('id', '=', eventId)
      await event
        .set({ clipKey: null, clipStatus: 'failed' })
        .where('clipKey', '=', name)
        .execute()
      await event
        .set({ thumbnailKey: null })
        .where('thumbnailKey', '=', name)
        .execute()
    }
  })
