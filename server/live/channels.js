import { Channel } from './channel.js'

const TICK_MS = 1000

/** The cameras that are being watched. One that nobody watches costs nothing here. */
export function createChannels({ links, signals }) {
  const open = new Map()

  /** What a viewer is told: the `trouble` if there is any, and the camera's `reason` for having no video. */
  function statusOf(serial) {
    const report = links.reportOf(serial)
    if (report?.video) return { type: 'status', trouble: null }
    const trouble = report ? 'noVideo' : 'offline'
    return { type: 'status', trouble, reason: report?.trouble ?? undefined }
  }

  // Sent on every tick too, so that a player can tell a dead connection from a quiet one.
  function sendStatus({ channel, serial }) {
    for (const viewer of channel.viewers) viewer.tell?.(statusOf(serial))
  }

  function drop(id) {
    open.get(id)?.channel.hangUp()
    open.delete(id)
  }

  let ticks = 0
  const timer = setInterval(() => {
    ticks++
    for (const [id, entry] of open) {
      entry.channel.update()
      if (entry.channel.idle) drop(id)
      else if (ticks % 2) sendStatus(entry)
    }
  }, TICK_MS).unref()

  const onChange =
    (change) =>
    ({ camera }) => {
      const entry = open.get(camera?.id)
      if (!entry) return
      change(entry.channel)
      sendStatus(entry)
    }
  const reconnect = (callNow) =>
    onChange((channel) => {
      channel.hangUp()
      channel.update({ callNow })
    })
  signals.cameraOnline.listen(reconnect(true))
  signals.cameraOffline.listen(reconnect(false))
  signals.cameraReported.listen(onChange((channel) => channel.update()))
  // A camera that has not yet turned off may still be sending.
  signals.guardChanged.listen(
    ({ camera }) => camera.guard === 'off' && drop(camera.id)
  )
  signals.cameraUnbound.listen(({ camera }) => drop(camera.id))

  return {
    statusOf,
    find: (id) => open.get(id)?.channel,
    of({ id, serial }) {
      if (!open.has(id))
        open.set(id, {
          serial,
          channel: new Channel(
            () => links.emit(serial, 'live'),
            () => links.reportOf(serial)?.hd ?? 'ready'
          )
        })
      return open.get(id).channel
    },
    close: () => clearInterval(timer)
  }
}
