import { deleteRows, updateRows } from '../database/rows.js'
import { ObjectMissing, StoreFull, isDamage } from '../storage/errors.js'
import { objectsKey, readObject, writeObject } from '../storage/objects.js'

const AT_ONCE = 8

/** Newest first, since a running server soon replaces the pieces of its newest events. */
const listObjects = (db) =>
  db
    .selectFrom('objects')
    .innerJoin('events', 'events.id', 'objects.eventId')
    .innerJoin('cameras', 'cameras.id', 'events.cameraId')
    .select(['objects.name', 'size', 'eventId', 'thumbnailKey', 'startedAt'])
    .select('cameras.name as cameraName')
    .orderBy('startedAt', 'desc')
    .execute()

const markDamaged = (db, eventId) =>
  updateRows(db, 'events', { id: eventId }, { clipDamaged: 1 })

const forget = (db, objects) =>
  db.transaction().execute(async (trx) => {
    for (const { name, eventId, thing } of objects) {
      await deleteRows(trx, 'objects', { name })
      if (thing === 'clip') await markDamaged(trx, eventId)
      else
        await updateRows(trx, 'events', { id: eventId }, { thumbnailKey: null })
    }
  })

/**
 * Copies the clips and thumbnails that `db` lists, verifying each. Those that `failed` are
 * struck from `db`, and given as `{name, thing, missing, eventId, cameraName, startedAt}`.
 */
export async function copyObjects({ db, vault }, from, to) {
  const key = objectsKey(vault)
  await db
    .deleteFrom('objects')
    .where((eb) => eb('eventId', 'is', null).or('eraseAt', 'is not', null))
    .execute()
  const objects = await listObjects(db)
  const failed = []
  const queue = objects.values()
  async function work() {
    for (const object of queue) {
      if ((await to.space()).spare < object.size)
        throw new StoreFull('The disk is full')
      try {
        await writeObject(to, key, object, await readObject(from, key, object))
      } catch (error) {
        if (!isDamage(error) && error.cause?.syscall !== 'read') throw error
        failed.push({
          ...object,
          thing: object.name === object.thumbnailKey ? 'thumbnail' : 'clip',
          missing: error instanceof ObjectMissing,
          cameraName: vault.open(object.cameraName)
        })
      }
    }
  }
  const results = await Promise.allSettled(
    Array.from({ length: AT_ONCE }, work)
  )
  const failure = results.find(({ status }) => status === 'rejected')
  if (failure) throw failure.reason
  await forget(db, failed)
  return { copied: objects.length - failed.length, failed }
}

/** Those of `failed` that the home's own `db` has not deleted meanwhile. Its events then say so too. */
export async function reportDamage(db, failed) {
  const damaged = []
  for (const object of failed) {
    const stillKept = await db
      .selectFrom('objects')
      .select('name')
      .where('name', '=', object.name)
      .where('eventId', 'is not', null)
      .executeTakeFirst()
    if (!stillKept) continue
    damaged.push(object)
    // What is missing may only be in a bucket that this command was not told of.
    if (object.thing === 'clip' && !object.missing)
      await markDamaged(db, object.eventId)
  }
  return damaged
}
