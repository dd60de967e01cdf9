import { setTimeout as delay } from 'node:timers/promises'
import { withDeadline } from '../deadline.js'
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
export function findServer(addresses, probe, stopping) {
  async function attempt(address, index, signal) {
    if (index > 0) await delay(HEAD_START_MS, null, { signal })
    await probe(address, signal)
    return address
  }
  return withDeadline(PROBE_MS, stopping, (signal) =>
    Promise.any(addresses.map((each, index) => attempt(each, index, signal)))
  ).catch(({ errors: [error] }) => {
    throw error.name === 'AbortError' ? new Error('no answer') : error
  })
}
