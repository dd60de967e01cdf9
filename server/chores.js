import { setTimeout as delay } from 'node:timers/promises'

// A chore that waits on a silent store or mail server must not hold up a shutdown.
const STOP_WAIT_MS = 2000

/** The server's background jobs. */
export function createChores(log) {
  const stopping = new AbortController()
  const chores = []

  return {
    /**
     * Runs `work(signal)` at the start, every `everyMs`, and whenever the returned
     * function is called. Runs never overlap; calls during one lead to one more.
     */
    add({ what, everyMs }, work) {
      const chore = { everyMs, current: Promise.resolve(), next: null }
      chore.run = () =>
        (chore.next ??= chore.current.then(async () => {
          chore.current = chore.next
          chore.next = null
          try {
            if (!stopping.signal.aborted) await work(stopping.signal)
          } catch (error) {
            if (!stopping.signal.aborted)
              log.warn(`Could not ${what}: ${error.message}`)
          }
        }))
      chores.push(chore)
      return chore.run
    },

    start() {
      for (const chore of chores) {
        chore.timer = setInterval(chore.run, chore.everyMs).unref()
        setImmediate(chore.run)
      }
    },

    async stop() {
      stopping.abort()
      for (const { timer } of chores) clearInterval(timer)
      await Promise.race([
        Promise.all(chores.map(({ current }) => current)),
        delay(STOP_WAIT_MS, null, { ref: false })
      ])
    }
  }
}
