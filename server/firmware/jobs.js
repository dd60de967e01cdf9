import {
  FIRMWARE_STALL_MS,
  isNewer,
  isUpdating,
  MESSAGES,
  UpdateProgress
} from '#protocol'
import { readReport } from '../cameras/stored.js'
import { findRow, saveRow } from '../database/rows.js'
import { boundCamera, findDevice } from '../devices/queries.js'
import { HttpError } from '../http/errors.js'
import { newId } from '../ids.js'
import { latestRelease } from './releases.js'

const STALLED = 'The camera made no progress for 10 minutes.'

/** A camera that the server runs is always of the server's own version. */
const isBehind = ({ firmwareVersion, capabilities }, release) =>
  !capabilities?.onServer && isNewer(release.version, firmwareVersion)

const present = ({ cameraId, release, state, progress, reason }) => ({
  cameraId,
  targetVersion: release.version,
  state,
  progress,
  reason
})

const newJob = (cameraId, release, state) => ({
  id: newId(),
  cameraId,
  release,
  state,
  progress: 0,
  reason: null,
  advancedAt: Date.now()
})

export async function findJob(db, cameraId) {
  const row = await findRow(db, 'firmwareJobs', { cameraId })
  return row && { ...row, release: JSON.parse(row.release) }
}

/** Each camera's latest update. A job and the camera's `updating` flag always change together. */
export function createFirmwareJobs({
  config,
  db,
  access,
  links,
  phones,
  signals,
  chores
}) {
  async function save(trx, job) {
    const row = { ...job, release: JSON.stringify(job.release) }
    await saveRow(trx, 'firmwareJobs', { cameraId: job.cameraId }, row)
    const camera = await trx
      .updateTable('cameras')
      .set({ updating: Number(isUpdating(job)) })
      .where('id', '=', job.cameraId)
      .returning('ownerId')
      .executeTakeFirstOrThrow()
    return camera.ownerId
  }

  /** Stores what `decide(trx, job)` returns, if anything, and tells the phones. */
  async function change(cameraId, decide) {
    const { before, job, ownerId } = await db
      .transaction()
      .execute(async (trx) => {
        const before = await findJob(trx, cameraId)
        const job = await decide(trx, before)
        return { before, job, ownerId: job && (await save(trx, job)) }
      })
    if (!job) return null
    phones.emit([ownerId], 'firmware', present(job))
    if (isUpdating(job) !== isUpdating(before))
      await phones.cameraChanged(cameraId, ['cameras', 'firmware'])
    return job
  }

  const sendOrder = (serial, { id, release }) =>
    links.emit(serial, 'update', { id, release })

  /** Reminds a camera that has restarted, or lost its link, of its job. */
  async function resume({ id, serial }) {
    const job = await findJob(db, id)
    if (isUpdating(job)) sendOrder(serial, job)
  }

  async function advance({ id, state, progress, reason = null }, { serial }) {
    const camera = await boundCamera(db, serial)
    const job =
      camera &&
      (await change(camera.id, (_trx, current) => {
        if (current?.id !== id || !isUpdating(current)) return null
        // A download that begins again is no progress until it passes its former mark.
        const advancedAt =
          progress > current.progress ? Date.now() : current.advancedAt
        return {
          ...current,
          state,
          reason,
          advancedAt,
          progress: Math.max(progress, current.progress)
        }
      }))
    return { wanted: Boolean(job) }
  }

  async function failStalled() {
    const limit = Date.now() - FIRMWARE_STALL_MS
    const rows = await db
      .selectFrom('firmwareJobs')
      .select('cameraId')
      .where('state', 'in', ['downloading', 'installing'])
      .where('advancedAt', '<', limit)
      .execute()
    for (const { cameraId } of rows)
      await change(
        cameraId,
        (_trx, job) =>
          isUpdating(job) &&
          job.advancedAt < limit && {
            ...job,
            state: 'failed',
            reason: STALLED
          }
      )
  }

  signals.cameraOnline.listen(({ camera }) => camera && resume(camera))
  links.handle('update-progress', UpdateProgress, advance)
  chores.add({ what: 'look for stalled updates', everyMs: 5000 }, failStalled)

  return {
    async status({ id: cameraId, serial }) {
      const report =
        links.reportOf(serial) ?? readReport(await findDevice(db, serial))
      const version = report.firmwareVersion
      const [job, release] = await Promise.all([
        findJob(db, cameraId),
        latestRelease(config)
      ])
      const behind = release && isBehind(report, release)
      const isRelevant = behind
        ? job?.state === 'failed' && job.release.version === release.version
        : job?.state === 'done' && job.release.version === version
      if (isUpdating(job) || isRelevant) return { version, job: present(job) }
      const offer = behind
        ? present(newJob(cameraId, release, 'available'))
        : null
      return { version, job: offer }
    },

    /** Starting an update that is under way changes nothing. */
    async start(userId, { id: cameraId, serial }) {
      const release = await latestRelease(config)
      const job = await change(cameraId, async (trx, current) => {
        await access.camera(userId, cameraId, { owner: true, trx })
        if (isUpdating(current)) return null
        const report = links.reportOf(serial)
        if (!report) throw new HttpError(409, MESSAGES.cameraOffline)
        if (!release || !isBehind(report, release))
          throw new HttpError(409, 'This camera is up to date.')
        return newJob(cameraId, release, 'downloading')
      })
      if (job) sendOrder(serial, job)
      return present(job ?? (await findJob(db, cameraId)))
    }
  }
}
