import { setTimeout as delay } from 'node:timers/promises'
import { isLocalName, resolveLocalNames } from './localNames.js'

const HEAD_START_MS = 250
const PROBE_MS = 3000

/**
 * Where the server may be, the enrolled address first. The device secret
 * travels in plain HTTP only to the loopback address that was enrolled.
 */
export function knownAddresses(enrolled, others = []) {
  const secure = others.filter(
    (url) => url.startsWith('https://') && URL.canParse(url)
  )
  return [...new Set([enrolled, ...secure].map((url) => new URL(url).origin))]
}

/** A `.local` name that the server gave is looked up only once the server is `lost`. */
export async function addressesToTry([enrolled, ...others], lost) {
  const direct = others.filter((url) => !isLocalName(new URL(url).hostname))
  const resolved = lost ? await resolveLocalNames([enrolled, ...others]) : []
  return [...new Set([enrolled, ...direct, ...resolved])]
}

/**
 * The first address for which `probe(address, signal)` succeeds. They are
 * tried side by side, so that silent ones don't hold up the one that works.
 */
export async function findServer(addresses, probe, signal) {
  const race = new AbortController()
  const end = () => race.abort()
  const timer = setTimeout(end, PROBE_MS)
  signal.addEventListener('abort', end)
  const attempt = async (address, index) => {
    if (index > 0) await delay(HEAD_START_MS, null, { signal: race.signal })
    await probe(address, race.signal)
    return address
  }
  try {
    return await Promise.any(addresses.map(attempt))
  } catch ({ errors: [error] }) {
    throw error.name === 'AbortError' ? new Error('no answer') : error
  } finally {
    end()
    clearTimeout(timer)
    signal.removeEventListener('abort', end)
  }
}
