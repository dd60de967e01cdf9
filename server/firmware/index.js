import { open } from 'node:fs/promises'
import {
  FirmwareJob,
  FirmwareStatus,
  isUpdating,
  UpdateProgress
} from '#protocol'
import { addChore } from '../chores.js'
import { notFound } from '../http/errors.js'
import { route } from '../http/route.js'
import { createJobs, findJob } from './jobs.js'
import { archivePath } from './releases.js'

export default async function firmware(app) {
  const { config, db, hooks, links } = app.services
  const jobs = createJobs(app.services)

  links.handle('update-progress', UpdateProgress, jobs.advance)
  hooks.on('camera-online', ({ camera }) => camera && jobs.resume(camera))
  hooks.on('unbinding', ({ trx, camera }) =>
    trx.deleteFrom('firmwareJobs').where('cameraId', '=', camera.id).execute()
  )

  addChore(
    app,
    { what: 'look for stalled updates', everyMs: 5000 },
    jobs.failStalled
  )

  app.get(
    '/cameras/:id/firmware',
    route('owner', "A camera's version, and its update if there is one", {
      reply: FirmwareStatus
    }),
    ({ camera }) => jobs.status(camera)
  )

  app.post(
    '/cameras/:id/firmware',
    route('owner', 'Update an online camera, or try again', {
      reply: FirmwareJob
    }),
    ({ session, camera }) => jobs.start(session.userId, camera)
  )

  app.get(
    '/agent/firmware',
    route('camera', "The archive of this camera's running update", {
      produces: ['application/gzip']
    }),
    async ({ device }, reply) => {
      const job = device.cameraId && (await findJob(db, device.cameraId))
      const file =
        isUpdating(job) &&
        (await open(archivePath(config, job.release)).catch(() => null))
      if (!file) throw notFound('release')
      return reply.type('application/gzip').send(file.createReadStream())
    }
  )
}
