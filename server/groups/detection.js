import { DEFAULT_DETECTION, DETECTION_OFF, byEventType } from '#protocol'
import { HttpError } from '../http/errors.js'
import { findGroup } from './queries.js'

const modesOf = (detection) => byEventType((type) => detection[type])
const RESULT_OF_REFUSAL = { 403: 'not-owner', 409: 'updating' }

/** The modes to set, or null when the camera is as asked already. Off remembers what On restores. */
function modesFor({ db, access }, userId, cameraId, enabled) {
  return db.transaction().execute(async (trx) => {
    const camera = await access.camera(userId, cameraId, { owner: true, trx })
    const current = modesOf(JSON.parse(camera.detection))
    if (Object.values(current).includes(true) === enabled)
      return { camera, modes: null }
    if (enabled) {
      const paused = await trx
        .selectFrom('pausedDetection')
        .select('modes')
        .where('cameraId', '=', cameraId)
        .executeTakeFirst()
      const former = paused ? JSON.parse(paused.modes) : DEFAULT_DETECTION
      return { camera, modes: modesOf(former) }
    }
    const modes = JSON.stringify(current)
    await trx
      .insertInto('pausedDetection')
      .values({ cameraId, modes })
      .onConflict((row) => row.column('cameraId').doUpdateSet({ modes }))
      .execute()
    return { camera, modes: DETECTION_OFF }
  })
}

/** Each camera is changed by itself, so one that refuses does not hold back the rest. */
export async function switchGroupDetection(
  { db, vault, access, links, cameraConfig },
  userId,
  groupId,
  enabled
) {
  const { cameraIds } = await findGroup(db, vault, userId, groupId)
  const results = []
  for (const cameraId of cameraIds) {
    try {
      const { camera, modes } = await modesFor(
        { db, access },
        userId,
        cameraId,
        enabled
      )
      if (modes) await cameraConfig.changeDetection(userId, cameraId, modes)
      const online = links.reportOf(camera.serial)
      results.push({ cameraId, result: online ? 'applied' : 'waiting' })
    } catch (error) {
      if (!(error instanceof HttpError)) throw error
      // A camera that was unbound meanwhile is no longer in the group, and has no result.
      const result = RESULT_OF_REFUSAL[error.status]
      if (result) results.push({ cameraId, result })
    }
  }
  return results
}
