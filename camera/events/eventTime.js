import { randomUUID } from 'node:crypto'

/**
 * Dates events by the server's clock. One that happens before the server has been heard
 * is dated when it is sent, from what is known by then about the camera's own clock.
 */
export function createEventTime(link) {
  const run = randomUUID()
  let heard = link.connected
  link.once('connect', () => (heard = true))
  const since = (at) => performance.now() - at

  return {
    stamp: (at) =>
      heard
        ? { time: link.now() - since(at) }
        : {
            run,
            at,
            cameraTime: Date.now() - since(at),
            notBefore: link.state.serverTime
          },

    /** Only right while the link is connected. */
    resolve(stamp) {
      if (stamp.time) return Math.round(stamp.time)
      if (stamp.run === run) return Math.round(link.now() - since(stamp.at))
      const corrected = stamp.cameraTime + link.now() - Date.now()
      return Math.round(Math.max(corrected, stamp.notBefore))
    }
  }
}
