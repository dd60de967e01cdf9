import { setTimeout as sleep } from 'node:timers/promises'

const FIRST_PAUSE_MS = 500
const LONGEST_PAUSE_MS = 5000
const STEADY_MS = 30_000

/**
 * Keeps something running. `start(signal)` resolves when one run has ended, with the reason if that was a fault.
 * Pauses grow while runs keep failing, and a reason is logged once however often it repeats.
 */
export function supervise({ name, start, log }) {
  const controller = new AbortController()
  const { signal } = controller

  async function loop() {
    let pauseMs = FIRST_PAUSE_MS
    let logged
    while (!signal.aborted) {
      const began = performance.now()
      const reason = await start(signal).catch((error) => error.message)
      if (signal.aborted) return
      if (!reason) continue
      if (performance.now() - began > STEADY_MS)
        [pauseMs, logged] = [FIRST_PAUSE_MS, undefined]
      if (reason !== logged)
        log.warn(`${name} stopped and will be tried again. ${reason}`)
      logged = reason
      await sleep(pauseMs, undefined, { signal }).catch(() => 'stopped')
      pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS)
    }
  }

  const finished = loop()
  return {
    stop() {
      controller.abort()
      return finished
    }
  }
}

/** Waits for a run to end, and ends it when the signal fires. */
export async function untilEnded(run, signal) {
  if (signal.aborted) run.stop()
  signal.addEventListener('abort', run.stop)
  const outcome = await run.ended
  signal.removeEventListener('abort', run.stop)
  return outcome
}
