/**
 * The server's time, carried forward on the monotonic clock, so that neither a
 * wrong camera clock nor a later step of it matters. Until the server has been
 * heard it is the camera's own time, but never earlier than `lastKnown`:
 * boards without a battery start in the past.
 */
export function createClock(lastKnown = 0) {
  let origin = Math.max(Date.now(), lastKnown) - performance.now()
  return {
    now: () => Math.round(origin + performance.now()),
    set(serverTime) {
      origin = serverTime - performance.now()
    }
  }
}
