import { useEffect, useEffectEvent, useState } from 'react'
import { camerasApi } from 'src/api/cameras'
import { useServer } from 'src/api/client'
import { useCall } from 'src/api/useCall'

/**
 * The player page's URL, fetched while `enabled`. The quality only says how the page starts, so changing it fetches
 * nothing. Gives `{url, error, renew}`.
 */
export function useStream({ cameraId, quality, enabled }) {
  const call = useCall()
  const { resolve } = useServer()
  const [attempt, setAttempt] = useState(0)
  const [result, setResult] = useState({})

  const load = useEffectEvent(async () => {
    const { url } = await call(camerasApi.streamUrl, {
      cameraId,
      quality
    })
    // The server may name its public address; the page is opened where this device reaches it.
    const { pathname, search } = new URL(resolve(url))
    return resolve(pathname + search)
  })

  useEffect(() => {
    if (!enabled) return
    let wanted = true
    load().then(
      (url) => wanted && setResult({ url }),
      (error) => wanted && setResult({ error })
    )
    return () => {
      wanted = false
      setResult({})
    }
  }, [cameraId, enabled, attempt])

  return { ...result, renew: () => setAttempt((count) => count + 1) }
}
