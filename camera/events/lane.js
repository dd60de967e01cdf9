const PAUSE_MS = 2000
const LONGEST_WAIT_MS = 300_000

/** The trouble is not with one event, so the others need not be tried meanwhile. */
export class ServerAway extends Error {}

/**
 * Works through entries one at a time while the link is up. An entry that fails on its own
 * account waits longer each time and holds up no other.
 */
export function createLane({ link, waiting, send, log }) {
  let setbacks = new WeakMap()
  let pausedUntil = 0
  let draining = null
  let stopped = false
  let lastComplaint

  function next() {
    const now = performance.now()
    if (stopped || !link.connected || now < pausedUntil) return null
    return waiting().find((entry) => !(setbacks.get(entry)?.until > now))
  }

  function failed(entry, error) {
    if (!stopped && error.message !== lastComplaint)
      log.warn(`An event waits to be sent: ${error.message}`)
    lastComplaint = error.message
    const now = performance.now()
    if (error instanceof ServerAway) {
      pausedUntil = now + PAUSE_MS
      return
    }
    const before = setbacks.get(entry)?.wait ?? PAUSE_MS / 2
    const wait = Math.min(before * 2, LONGEST_WAIT_MS)
    setbacks.set(entry, { wait, until: now + wait })
  }

  async function drain() {
    for (let entry; (entry = next());) {
      try {
        await send(entry)
        lastComplaint = null
      } catch (error) {
        failed(entry, error)
      }
    }
    draining = null
  }

  function wake() {
    draining ??= Promise.resolve().then(drain)
  }

  function reconnected() {
    pausedUntil = 0
    setbacks = new WeakMap()
    wake()
  }

  link.on('connect', reconnected)
  const timer = setInterval(wake, PAUSE_MS / 4)
  wake()

  return {
    wake,
    async stop() {
      stopped = true
      link.off('connect', reconnected)
      clearInterval(timer)
      await draining
    }
  }
}
