import { setTimeout as delay } from 'node:timers/promises'
import pLimit from 'p-limit'

// Lets the acknowledgement of a restart leave before the link closes.
const PARTING_MS = 200
const RETRY_MS = 5000

/**
 * Runs `start({use, restart})`, which passes each module that it starts to `use`.
 * Modules stop in reverse order: on `stop()`, on `restart()`, and when `start` throws.
 */
export async function runRestartable(start, log) {
  const inTurn = pLimit(1)
  const modules = []
  let stopped = false
  let retry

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

  function restart() {
    inTurn(async () => {
      await delay(PARTING_MS)
      if (stopped) return
      log.info('Restarting')
      await stopAll()
      await startAll()
    }).catch((error) => {
      log.error(`Could not restart, and will try again: ${error.message}`)
      if (!stopped) retry = setTimeout(restart, RETRY_MS)
    })
  }

  await inTurn(startAll)
  return {
    stop() {
      stopped = true
      clearTimeout(retry)
      return inTurn(stopAll)
    }
  }
}
