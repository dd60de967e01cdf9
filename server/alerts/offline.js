import { lacksVideo } from '#protocol'
import { snoozedUserIds } from '../groups/queries.js'
import { listenersOf } from './raising.js'

/**
 * Tells a camera's viewers when it has been offline for two minutes, once for each outage.
 * An agent whose source is dead counts as offline: that is how an unplugged IP camera looks.
 * Returns the function that stops watching.
 */
export async function watchOffline({
  config,
  db,
  links,
  alerts,
  signals,
  log
}) {
  const timers = new Map()
  const bound = db
    .selectFrom('cameras')
    .innerJoin('devices', 'devices.serial', 'cameras.boundSerial')

  async function report(serial) {
    const camera = await bound
      .select(['id', 'lastSeen'])
      .where('boundSerial', '=', serial)
      .executeTakeFirst()
    if (!camera) return
    const snoozers = await snoozedUserIds(db, camera.id)
    const userIds = (await listenersOf(db, camera.id)).filter(
      (userId) => !snoozers.includes(userId)
    )
    await alerts.notify(userIds, {
      cameraId: camera.id,
      kind: 'offline',
      unlessSince: camera.lastSeen
    })
  }

  function review({ serial }) {
    const reported = links.reportOf(serial)
    if (reported && !lacksVideo(reported)) {
      clearTimeout(timers.get(serial))
      timers.delete(serial)
    } else if (!timers.has(serial)) {
      const overdue = () =>
        report(serial).catch((error) =>
          log.warn(`Could not report an offline camera: ${error.message}`)
        )
      timers.set(serial, setTimeout(overdue, config.offlineNoticeMs).unref())
    }
  }

  signals.cameraOnline.listen(review)
  signals.cameraReported.listen(review)
  signals.cameraOffline.listen(review)
  // Cameras get the same two minutes to find a server that has just started.
  for (const camera of await bound.select('cameras.serial').execute())
    review(camera)
  return () => timers.forEach(clearTimeout)
}
