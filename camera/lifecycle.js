import { setTimeout as delay } from 'node:timers/promises'
import { retry } from '../protocol/retry.js'

// Lets the acknowledgement of a restart leave before the link closes.
const ACKNOWLEDGE_MS = 200

/**
 * Runs `start({use, restart})`, which passes each module that it starts to `use`.
 * Modules stop in reverse order: on `stop()`, on `restart()`, and when `start` throws.
 */
export async function runRestartable(start, log) {
  const modules = []
  const stopping = new AbortController()
  let restarting = null

  function use(module) {
    modules.push(module)
    return module
  }

  async function stopAll() {
    while (modules.length > 0) {
      try {
        await modules.pop().stop()
      } catch (error) {
        log.error(`A part did not stop cleanly: ${error.message}`)
      }
    }
  }

  async function startAll() {
    try {
      await start({ use, restart })
    } catch (error) {
      await stopAll()
      throw error
    }
  }

  async function stopAndStart({ signal }) {
    await delay(ACKNOWLEDGE_MS, null, { signal })
    log.info('Restarting')
    await stopAll()
    await retry(startAll, {
      signal,
      firstPauseMs: 5000,
      onFailure: ({ message }) =>
        log.error(`Could not restart, and will try again: ${message}`)
    })
  }

  function restart() {
    // It rejects only when the camera is stopped meanwhile.
    const done = () => (restarting = null)
    restarting ??= stopAndStart(stopping).then(done, done)
  }

  await startAll()
  return {
    async stop() {
      stopping.abort()
      await restarting
      await stopAll()
    }
  }
}
