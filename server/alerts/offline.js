import { listenersOf } from './raising.js'

/**
 * Tells a camera's viewers when it has been offline for two minutes, once for each outage.
 * An agent whose source is dead counts as offline: that is how an unplugged IP camera looks.
 */
export function watchOffline(app, notify) {
  const { services } = app
  const { db, hooks, links, config, log } = services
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
    const snoozers = await services.groups.snoozedUserIds(camera.id)
    const userIds = (await listenersOf(db, camera.id)).filter(
      (userId) => !snoozers.includes(userId)
    )
    await notify(userIds, {
      cameraId: camera.id,
      kind: 'offline',
      unlessSince: camera.lastSeen
    })
  }

  function review({ serial }) {
    if (links.reportOf(serial)?.video) {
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

  for (const change of ['online', 'report', 'offline'])
    hooks.on(`camera-${change}`, review)
  // Cameras get the same two minutes to find a server that has just started.
  app.addHook('onReady', async () =>
    (await bound.select('cameras.serial').execute()).forEach(review)
  )
  app.addHook('onClose', async () => timers.forEach(clearTimeout))
}
