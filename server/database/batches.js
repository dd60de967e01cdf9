import { setTimeout as sleep } from 'node:timers/promises'

/** Deleting an event rewrites a page in each of eight indexes, and SQLite holds up the server meanwhile. */
export const EVENTS_A_BATCH = 25

/**
 * Repeats `step` for as long as it gives something truthy. After each it rests for as long
 * as the step took, so that a long job leaves half of the time to callers on any machine.
 */
export async function inBatches(signal, step) {
  for (let tookMs = 0, more = true; more;) {
    await sleep(tookMs, null, { signal })
    const start = performance.now()
    more = await step()
    tookMs = performance.now() - start
  }
}
