import { EventType, turnZone } from '#protocol'
import { recipientOf, saveAlertChoices } from '../alerts/recipients.js'
import { deleteRows, findRow, updateRows } from '../database/rows.js'
import { HttpError } from '../http/errors.js'
import { readDetection, readSettings } from './stored.js'

export const settingsOf = (camera) => ({
  cameraId: camera.id,
  ...readSettings(camera)
})

export async function detectionOf(db, userId, camera) {
  const { muted, labels = null } =
    (await recipientOf(db, camera.id, userId)) ?? {}
  return {
    cameraId: camera.id,
    ...readDetection(camera),
    pushEnabled: !muted,
    alertLabels: labels
  }
}

/** Changes a camera's settings and detection. */
export function createCameraConfig({ db, access, links, phones }) {
  /** Runs `change(trx, camera)` on the camera as it is now, then tells it and its viewers. */
  async function configure({ userId, cameraId, topics }, change) {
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
      await updateRows(trx, 'cameras', { id: cameraId }, columns)
      return { ...camera, ...columns }
    })
    await links.sendState(camera.serial)
    await phones.cameraChanged(cameraId, topics)
    return camera
  }

  async function changeSettings(userId, cameraId, { cameraId: _, ...patch }) {
    const camera = await configure(
      { userId, cameraId, topics: ['settings', 'detection', 'cameras'] },
      (_trx, camera) => {
        const settings = readSettings(camera)
        const detection = readDetection(camera)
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

  /** `pushEnabled` and `alertLabels` are each viewer's own; the rest is the owner's to change. */
  async function changeDetection(
    userId,
    cameraId,
    { cameraId: _, pushEnabled, alertLabels, ...rules }
  ) {
    const camera = await configure(
      { userId, cameraId, topics: ['detection', 'cameras'] },
      async (trx, camera) => {
        await saveAlertChoices(
          trx,
          { cameraId, userId },
          { pushEnabled, alertLabels }
        )
        if (EventType.options.some((kind) => kind in rules))
          await deleteRows(trx, 'pausedDetection', { cameraId })
        return (
          Object.keys(rules).length > 0 && {
            detection: JSON.stringify({
              ...readDetection(camera),
              ...rules
            })
          }
        )
      }
    )
    return detectionOf(db, userId, camera)
  }

  /** Gives a camera that 0.1.0 had paused its former kinds of detection back. */
  async function resume(userId, cameraId) {
    const paused = await findRow(db, 'pausedDetection', { cameraId })
    if (paused)
      await changeDetection(userId, cameraId, JSON.parse(paused.modes))
  }

  return { changeSettings, changeDetection, resume }
}
