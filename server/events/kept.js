import { z } from 'zod'
import { KeptEvents } from '#protocol'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'

/** The events that an owner chose to keep when unbinding a camera. */
export function addKeptRoutes(app) {
  const { services } = app
  const { db, vault } = services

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
    {
      config: { access: 'owner', unbound: true },
      schema: { summary: 'Delete the kept events of an unbound camera' }
    },
    async ({ session, camera }, reply) => {
      if (camera.boundSerial)
        throw new HttpError(
          409,
          'This camera is still in use. Unbind it to delete its events.'
        )
      await db.deleteFrom('cameras').where('id', '=', camera.id).execute()
      services.storage.erase()
      services.phones.changed([session.userId], ['events'])
      return reply.code(204).send()
    }
  )
}
