const CREEP_MS = 0.5
const JUMP_MS = 2000

/**
 * Returns a function that places a source's timestamps on this process's clock. It keeps their even spacing through
 * bursts, follows a source clock that drifts, and starts afresh after a jump.
 */
export function followClock() {
  let offset = Infinity
  return (time, now = performance.now()) => {
    const seen = now - time
    offset = seen - offset > JUMP_MS ? seen : Math.min(offset + CREEP_MS, seen)
    return time + offset
  }
}
