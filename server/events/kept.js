import { z } from 'zod'
import { KeptEvents } from '#protocol'
import { deleteCamera } from '../cameras/unbinding.js'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'

const LATE_DELIVERY_MS = 30 * 86_400_000

/** The events that an owner chose to keep when unbinding a camera. */
export function addKeptRoutes(
  app,
  { db, vault, clock, access, phones, storage, chores }
) {
  app.get(
    '/events/kept',
    route('user', 'The unbound cameras whose events the caller kept', {
      reply: z.array(KeptEvents)
    }),
    async ({ session }) => {
      const cameras = await db
        .selectFrom('cameras')
        .innerJoin('events', 'events.cameraId', 'cameras.id')
        .where('cameras.ownerId', '=', session.userId)
        .where('cameras.boundSerial', 'is', null)
        .select(['cameras.id', 'cameras.name', db.fn.countAll().as('count')])
        .groupBy(['cameras.id', 'cameras.name', 'cameras.boundAt'])
        .orderBy('cameras.boundAt', 'desc')
        .execute()
      return cameras.map(({ id, name, count }) => ({
        cameraId: id,
        cameraName: vault.open(name),
        count: Number(count)
      }))
    }
  )

  app.delete(
    '/cameras/:id/events',
    route(
      { access: 'owner', unbound: true },
      'Delete the kept events of an unbound camera'
    ),
    async ({ session, camera }) => {
      if (camera.boundSerial)
        throw new HttpError(
          409,
          'This camera is still in use. Unbind it to delete its events.'
        )
      await db.transaction().execute((trx) => deleteCamera(trx, camera.id))
      await access.recheck([session.userId])
      storage.purge()
      phones.changed([session.userId], ['events'])
    }
  )

  // An unbound camera is kept only to name its events, and those that it has yet to deliver.
  chores.add(
    { what: 'forget unbound cameras', everyMs: 3_600_000 },
    async () => {
      const now = await clock.expiryTime()
      await db.transaction().execute(async (trx) => {
        const anyEvent = trx
          .selectFrom('events')
          .select('events.id')
          .whereRef('cameraId', '=', 'cameras.id')
        const emptied = await trx
          .selectFrom('cameras')
          .select('id')
          .where('boundSerial', 'is', null)
          .where((eb) =>
            eb('unboundAt', 'is', null).or(
              'unboundAt',
              '<',
              now - LATE_DELIVERY_MS
            )
          )
          .where((eb) => eb.not(eb.exists(anyEvent)))
          .execute()
        for (const { id } of emptied) await deleteCamera(trx, id)
      })
    }
  )
}
