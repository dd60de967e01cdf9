import { turnZone } from '#protocol'
import { HttpError } from '../http/errors.js'

/** Runs `change(trx, camera)` on the camera as it is now, then tells it and its viewers. */
async function configure(services, { userId, cameraId, topics }, change) {
  const { db, access, links, phones } = services
  const camera = await db.transaction().execute(async (trx) => {
    const camera = await access.camera(userId, cameraId, { trx })
    const columns = await change(trx, camera)
    if (!columns) return camera
    if (camera.shareId)
      throw new HttpError(403, "Only the camera's owner can do this.")
    if (camera.updating)
      throw new HttpError(
        409,
        'Settings are read-only while the camera updates.'
      )
    await trx
      .updateTable('cameras')
      .set(columns)
      .where('id', '=', cameraId)
      .execute()
    return { ...camera, ...columns }
  })
  await links.sendState(camera.serial)
  await phones.cameraChanged(cameraId, topics)
  return camera
}

export const settingsOf = (camera) => ({
  cameraId: camera.id,
  ...JSON.parse(camera.settings)
})

export async function changeSettings(
  services,
  userId,
  cameraId,
  { cameraId: _, ...patch }
) {
  const camera = await configure(
    services,
    { userId, cameraId, topics: ['settings', 'detection'] },
    (_trx, camera) => {
      const settings = JSON.parse(camera.settings)
      const detection = JSON.parse(camera.detection)
      // Zones are drawn on the picture, so they turn with it.
      if ((patch.rotation ?? settings.rotation) !== settings.rotation)
        detection.zones = detection.zones.map(turnZone)
      return {
        settings: JSON.stringify({ ...settings, ...patch }),
        detection: JSON.stringify(detection)
      }
    }
  )
  return settingsOf(camera)
}

export async function detectionOf(db, userId, camera) {
  const muted = await db
    .selectFrom('pushMutes')
    .select('userId')
    .where('cameraId', '=', camera.id)
    .where('userId', '=', userId)
    .executeTakeFirst()
  return {
    cameraId: camera.id,
    ...JSON.parse(camera.detection),
    pushEnabled: !muted
  }
}

/** `pushEnabled` is each viewer's own; the rest is the owner's to change. */
export async function changeDetection(
  services,
  userId,
  cameraId,
  { cameraId: _, pushEnabled, ...rules }
) {
  const camera = await configure(
    services,
    { userId, cameraId, topics: ['detection'] },
    async (trx, camera) => {
      if (pushEnabled !== undefined)
        await trx
          .deleteFrom('pushMutes')
          .where('cameraId', '=', cameraId)
          .where('userId', '=', userId)
          .execute()
      if (pushEnabled === false)
        await trx.insertInto('pushMutes').values({ cameraId, userId }).execute()
      return (
        Object.keys(rules).length > 0 && {
          detection: JSON.stringify({
            ...JSON.parse(camera.detection),
            ...rules
          })
        }
      )
    }
  )
  return detectionOf(services.db, userId, camera)
}
