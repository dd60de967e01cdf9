import { open } from 'node:fs/promises'
import { FirmwareJob, FirmwareStatus, isUpdating } from '#protocol'
import { notFound } from '../http/errors.js'
import { route } from '../http/route.js'
import { findJob } from './jobs.js'
import { archivePath } from './releases.js'

export function addFirmwareRoutes(app, { config, db, firmwareJobs }) {
  app.get(
    '/cameras/:id/firmware',
    route('owner', "A camera's version, and its update if there is one", {
      reply: FirmwareStatus
    }),
    ({ camera }) => firmwareJobs.status(camera)
  )

  app.post(
    '/cameras/:id/firmware',
    route('owner', 'Update an online camera, or try again', {
      reply: FirmwareJob
    }),
    ({ session, camera }) => firmwareJobs.start(session.userId, camera)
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
