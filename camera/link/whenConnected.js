import { once } from 'node:events'

/** True as soon as the link is up; false after `limitMs`, or when `signal` aborts. */
export async function whenConnected(link, limitMs, signal) {
  if (link.connected || signal?.aborted) return link.connected
  const waiting = new AbortController()
  const giveUp = () => waiting.abort()
  const timer = setTimeout(giveUp, limitMs)
  signal?.addEventListener('abort', giveUp)
  const connected = await once(link, 'connect', {
    signal: waiting.signal
  }).catch(() => null)
  clearTimeout(timer)
  signal?.removeEventListener('abort', giveUp)
  return connected !== null
}
