import { lacksVideo } from '#protocol'
import { findDevice, selectDevices } from '../devices/queries.js'

/**
 * Tells a camera's viewers when it has been offline for two minutes, once for each outage.
 * An agent whose source is dead counts as offline: that is how an unplugged IP camera looks.
 * Returns the function that stops watching.
 */
export async function watchOffline({
  config,
  db,
  clock,
  links,
  alerts,
  signals,
  log
}) {
  const timers = new Map()

  async function report(serial, at) {
    const { cameraId, lastSeen } = await findDevice(db, serial)
    if (!cameraId) return
    await alerts.notify(({ muted, snoozed }) => !muted && !snoozed, {
      cameraId,
      kind: 'offline',
      at,
      unlessSince: clock.toSteady(lastSeen)
    })
  }

  function review({ serial, lastSeen: stoppedAt = Date.now() }) {
    const reported = links.reportOf(serial)
    if (reported && !lacksVideo(reported)) {
      clearTimeout(timers.get(serial))
      timers.delete(serial)
    } else if (!timers.has(serial)) {
      const overdue = () =>
        report(serial, stoppedAt).catch((error) =>
          log.warn(`Could not report an offline camera: ${error.message}`)
        )
      timers.set(serial, setTimeout(overdue, config.offlineNoticeMs).unref())
    }
  }

  signals.cameraOnline.listen(review)
  signals.cameraReported.listen(review)
  signals.cameraOffline.listen(review)
  // Cameras get the same two minutes to find a server that has just started.
  for (const device of await selectDevices(db).execute())
    if (device.cameraId) review(device)
  return () => timers.forEach(clearTimeout)
}
