const STALL_MS = 2000
const SLOW_MS = 5000
const MEMORY_MS = 30_000

/** Follows the times at which the picture moved, to tell a stall, and a link that is too slow. */
export function watchStalls(now) {
  let movedAt = now
  let moved = false
  let past = []
  let forgivenAt = now
  const stalledFor = (at) =>
    at - movedAt > STALL_MS ? at - Math.max(movedAt, forgivenAt) : 0
  return {
    moved(at) {
      if (moved && at - movedAt > STALL_MS)
        past.push({ at, lasted: stalledFor(at) })
      past = past.filter((stall) => at - stall.at < MEMORY_MS)
      movedAt = at
      moved = true
    },
    /** Another quality gets a fresh start. */
    forgive(at) {
      past = []
      forgivenAt = at
    },
    state: (at) =>
      !moved ? 'connecting' : at - movedAt > STALL_MS ? 'stalled' : 'playing',
    /** True after one stall of five seconds, or shorter ones that add up to it. */
    slow: (at) =>
      past.reduce((sum, { lasted }) => sum + lasted, stalledFor(at)) > SLOW_MS
  }
}
