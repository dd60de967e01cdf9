import { elapsed } from '../../protocol/live/packets.js'

const USUAL_INTERVAL_MS = 50
const MAX_INTERVAL_MS = 200
const UNNOTICED_JITTER_MS = 80
const MAX_CUSHION_MS = 500
const JITTER_DECAY = 0.99
const DRIFT_PER_FRAME_MS = 0.5
const LATE_MS = 1500
const SETTLING_MS = 1500

/**
 * Decides how long each frame is shown. The player stays at the live edge by shortening frames, since seeking and
 * changing the playback rate both make Safari rebuffer. It keeps a cushion only while frames arrive unevenly.
 */
export function createPace(leastCushionMs = 0) {
  let edge = 0
  let last = null
  let interval = USUAL_INTERVAL_MS
  let quickest = Infinity
  let jitter = 0
  let lateness = 0
  let arrivedAt = 0

  function measure(time, now) {
    const sinceEdge = elapsed(time, edge)
    const transit = now - Math.max(0, sinceEdge)
    quickest = Math.min(quickest + DRIFT_PER_FRAME_MS, transit)
    lateness = transit - quickest
    arrivedAt = now
    // The first frames queue behind the replay, which says nothing about the link.
    if (sinceEdge > SETTLING_MS) {
      jitter = Math.max(
        jitter * JITTER_DECAY,
        Math.min(lateness, MAX_CUSHION_MS + UNNOTICED_JITTER_MS)
      )
    }
  }

  return {
    /** A stream starts; its frames before `time` are a replay. */
    restart(time, now) {
      edge = time
      last = null
      quickest = now
      lateness = 0
      arrivedAt = now
    },

    /** Whether the picture shows the past: its frames came late, have stopped coming, or wait to be shown. */
    isLate: (aheadMs, now) => lateness + now - arrivedAt + aheadMs > LATE_MS,

    /** `aheadMs` is how much video waits to be shown. */
    durationOf(time, aheadMs, now) {
      const step = last === null ? 0 : elapsed(time, last)
      last = time
      measure(time, now)
      const sinceEdge = elapsed(time, edge)
      if (sinceEdge < 0) return 1
      // A replay does not tell the rate, because SD has fewer frames while nobody watches.
      if (sinceEdge > 0 && step > 1)
        interval += (Math.min(step, MAX_INTERVAL_MS) - interval) / 4
      const spare =
        aheadMs - Math.max(leastCushionMs, jitter - UNNOTICED_JITTER_MS)
      if (spare > 300) return 1
      const factor =
        spare > 100 ? 0.3 : spare > 10 ? 0.7 : spare < -20 ? 1.15 : 1
      return Math.max(1, Math.round(interval * factor))
    }
  }
}
