import { MESSAGES, MediaUrl } from '#protocol'
import { HttpError } from '../http/errors.js'
import { route } from '../http/route.js'

export function addSnapshotRoutes(app, { links, grants }) {
  // Viewers who ask at the same time share one picture.
  const pending = new Map()

  async function send({ camera: { id, serial } }, reply) {
    if (!pending.has(id))
      pending.set(
        id,
        links.ask(serial, 'snapshot').finally(() => pending.delete(id))
      )
    const { jpeg } = await pending.get(id)
    if (!Buffer.isBuffer(jpeg))
      throw new HttpError(502, 'The camera sent no picture. Try again.')
    return reply.type('image/jpeg').send(jpeg)
  }

  const picture = (access) =>
    route({ ...access, live: true }, 'The picture now, as a JPEG', {
      produces: ['image/jpeg']
    })
  app.get('/cameras/:id/snapshot', picture({ access: 'viewer' }), send)
  app.get(
    '/snapshots/:grant/snapshot.jpg',
    picture({ access: 'grant', grant: 'snapshot' }),
    send
  )

  app.get(
    '/cameras/:id/snapshot-url',
    route(
      { access: 'viewer', live: true },
      'A URL for the snapshot that needs no header',
      {
        reply: MediaUrl
      }
    ),
    ({ session, camera, origin }) => {
      if (!links.reportOf(camera.serial))
        throw new HttpError(409, MESSAGES.cameraOffline)
      return {
        url: `${origin}/snapshots/${grants.issue('snapshot', { session, camera })}/snapshot.jpg`
      }
    }
  )
}
