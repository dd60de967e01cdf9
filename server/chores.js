import { setTimeout as delay } from 'node:timers/promises'

// A chore that waits on a silent store or mail server must not hold up a shutdown.
const CLOSE_WAIT_MS = 2000

/**
 * Runs `work(signal)` in the background: once the server listens, every `everyMs`, and whenever
 * the returned function is called. Runs never overlap; calls during one lead to one more.
 */
export function addChore(app, { what, everyMs }, work) {
  const closing = new AbortController()
  let current = Promise.resolve()
  let next = null
  let timer

  function run() {
    next ??= current.then(async () => {
      current = next
      next = null
      try {
        if (!closing.signal.aborted) await work(closing.signal)
      } catch (error) {
        if (!closing.signal.aborted)
          app.services.log.warn(`Could not ${what}: ${error.message}`)
      }
    })
    return next
  }

  app.addHook('onListen', async () => {
    timer = setInterval(run, everyMs).unref()
    setImmediate(run)
  })
  app.addHook('onClose', async () => {
    clearInterval(timer)
    closing.abort()
    await Promise.race([current, delay(CLOSE_WAIT_MS, null, { ref: false })])
  })
  return run
}
