// The project's one way to try again. It is left out of index.js, since the app does not need it.
import pRetry from 'p-retry'

/**
 * Calls `job()` until it succeeds, with pauses that double from `firstPauseMs` to
 * `longestPauseMs`. It rejects when `signal` aborts, or `shouldRetry(error)` says no.
 * `onFailure(error, isNew)` hears of each failure; `isNew` is false while one message repeats.
 */
export function retry(job, options = {}) {
  const { firstPauseMs = 500, longestPauseMs = 5000, signal } = options
  const { onFailure, shouldRetry = () => true } = options
  let lastMessage
  // Each error is wrapped, because p-retry gives up on a TypeError.
  const attempt = async () => {
    try {
      return await job()
    } catch (cause) {
      throw new Error('attempt failed', { cause })
    }
  }
  return pRetry(attempt, {
    retries: Infinity,
    minTimeout: firstPauseMs,
    maxTimeout: longestPauseMs,
    signal,
    shouldRetry({ error: { cause } }) {
      if (signal?.aborted || !shouldRetry(cause)) return false
      onFailure?.(cause, cause.message !== lastMessage)
      lastMessage = cause.message
      return true
    }
  }).catch((error) => {
    throw signal?.aborted ? signal.reason : error.cause
  })
}

/**
 * Starts `run(signal)` again whenever it ends, until `stop()` or an error that `shouldRetry`
 * refuses. A run that resolves is followed by the next at once, and one that rejects by the
 * pauses of `retry`. These start short again after a run that lasted `steadyMs`, or that
 * called `markSteady`, its second argument.
 */
export function keepRunning(run, { steadyMs = 30_000, ...options } = {}) {
  const stopping = new AbortController()
  const { signal } = stopping
  let steadyFailure = null

  async function runOnce() {
    // A steady run's failure opens the next series, so that it gets the shortest pause.
    if (steadyFailure) {
      const error = steadyFailure
      steadyFailure = null
      throw error
    }
    const began = performance.now()
    let steady = false
    try {
      await run(signal, () => (steady = true))
    } catch (error) {
      if (!steady && performance.now() - began < steadyMs) throw error
      steadyFailure = error
    }
  }

  async function loop() {
    while (!signal.aborted) await retry(runOnce, { ...options, signal })
  }

  /** Resolves with the error that `shouldRetry` refused, or with null after `stop()`. */
  const ended = loop().then(
    () => null,
    (error) => (signal.aborted ? null : error)
  )
  return {
    ended,
    stop() {
      stopping.abort()
      return ended
    }
  }
}
