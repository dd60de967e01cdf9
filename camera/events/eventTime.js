import { randomUUID } from 'node:crypto'
import { uptime } from 'node:os'

/**
 * Dates events by the server's clock. An event of this run is dated as it is sent, from its
 * age, so it follows any correction of that clock. One of an earlier run keeps the time that
 * it was given, or is dated from what is known by now about the camera's own clock.
 */
export function createEventTime(link) {
  const run = randomUUID()
  let heard = link.connected
  link.once('connect', () => (heard = true))

  return {
    stamp(at) {
      const agoMs = performance.now() - at
      const own = { run, uptimeMs: uptime() * 1000 - agoMs }
      return heard
        ? { ...own, time: link.now() - agoMs }
        : {
            ...own,
            cameraTime: Date.now() - agoMs,
            notBefore: link.state.serverTime
          }
    },

    isCertain: (stamp) => stamp.run === run || Boolean(stamp.time),

    /** `startedAt` and `ageMs` for a report. Only right while the link is connected. */
    resolve(stamp) {
      if (stamp.run === run) {
        const ageMs = Math.max(0, Math.round(uptime() * 1000 - stamp.uptimeMs))
        return { startedAt: link.now() - ageMs, ageMs }
      }
      const time =
        stamp.time ??
        Math.max(stamp.cameraTime + link.now() - Date.now(), stamp.notBefore)
      return { startedAt: Math.round(time) }
    }
  }
}
