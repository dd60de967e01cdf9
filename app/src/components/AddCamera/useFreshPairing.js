import { useEffect, useEffectEvent, useRef } from 'react'
import { startPairing } from 'src/api/pairings'
import { useCall } from 'src/api/useCall'
import { useForeground } from 'src/components/useForeground'

// Of a pairing's three minutes, this leaves the whole wait and half a minute more.
const OLDEST_MS = 30_000
const RENEW_MS = 25_000

/**
 * Gives `take()`, which resolves to a pairing that has sealed nothing. While one is needed
 * `soon`, it is fetched ahead, so that the tap does not wait for the server.
 */
export function useFreshPairing(soon) {
  const call = useCall()
  const foreground = useForeground()
  const spare = useRef(null)

  const renew = useEffectEvent(async () => {
    const askedAt = Date.now()
    // After a failure the tap asks again, and shows the reason.
    const pairing = await call(startPairing).catch(() => null)
    spare.current = pairing && { pairing, askedAt }
  })
  useEffect(() => {
    if (!soon || !foreground) return
    renew()
    const timer = setInterval(() => renew(), RENEW_MS)
    return () => clearInterval(timer)
  }, [soon, foreground])

  return async function take() {
    const kept = spare.current
    spare.current = null
    return kept && Date.now() - kept.askedAt < OLDEST_MS
      ? kept.pairing
      : call(startPairing)
  }
}
