/**
 * Runs `work(signal)` with a signal that aborts after `limitMs`, when `outer` does, or once the
 * work has ended. In Node 20, AbortSignal.any can lose an AbortSignal.timeout to the garbage collector.
 */
export async function withDeadline(limitMs, outer, work) {
  const control = new AbortController()
  const end = () => control.abort()
  const timer = setTimeout(end, limitMs)
  if (outer?.aborted) end()
  outer?.addEventListener('abort', end)
  try {
    return await work(control.signal)
  } finally {
    end()
    clearTimeout(timer)
    outer?.removeEventListener('abort', end)
  }
}
