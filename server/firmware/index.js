import { open } from 'node:fs/promises'
import {
  FirmwareJob,
  FirmwareStatus,
  isUpdating,
  UpdateProgress
} from '#protocol'
import { notFound } from '../http/errors.js'
import { createJobs, findJob } from './jobs.js'
import { archivePath } from './releases.js'

const STALL_CHECK_MS = 5000

const route = (access, summary, schema) => ({
  config: { access },
  schema: { summary, ...schema }
})

export default async function firmware(app) {
  const { config, db, hooks, links, log } = app.services
  const jobs = createJobs(app.services)

  links.handle('update-progress', UpdateProgress, jobs.advance)
  hooks.on('camera-online', ({ camera }) => camera && jobs.resume(camera))
  hooks.on('unbinding', ({ trx, camera }) =>
    trx.deleteFrom('firmwareJobs').where('cameraId', '=', camera.id).execute()
  )

  const watchdog = setInterval(
    () =>
      jobs
        .failStalled()
        .catch((error) =>
          log.warn(`Could not look for stalled updates: ${error.message}`)
        ),
    STALL_CHECK_MS
  )
  app.addHook('onClose', async () => clearInterval(watchdog))

  app.get(
    '/cameras/:id/firmware',
    route('owner', "A camera's version, and its update if there is one", {
      response: { 200: FirmwareStatus }
    }),
    ({ camera }) => jobs.status(camera)
  )

  app.post(
    '/cameras/:id/firmware',
    route('owner', 'Update an online camera, or try again', {
      response: { 200: FirmwareJob }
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
