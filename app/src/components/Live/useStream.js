import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useStore } from 'react-redux'
import { useServer } from 'src/api/client'
import { selectSpareUrl, streamUrl } from 'src/api/streams'
import { useCall } from 'src/api/useCall'

/** A camera that has yet to be listed is worth a try. */
export const canStream = (camera) =>
  camera?.online !== false && camera?.guard !== 'off'

/**
 * The player page's URL, fetched while `enabled`. The quality only says how the page starts, so changing it fetches
 * nothing. Gives `{url, spare, error, renew}`. A `spare` URL was fetched beforehand, so the server may refuse it by now.
 */
export function useStream({ cameraId, quality, enabled }) {
  const call = useCall()
  const store = useStore()
  const { resolve } = useServer()
  const [attempt, setAttempt] = useState(0)
  const [result, setResult] = useState(() => {
    const url =
      enabled && selectSpareUrl(store.getState(), { cameraId, quality })
    return url ? { url: asReached(url), spare: true } : {}
  })
  const usesSpare = useRef(result.spare)

  // The server may name its public address; the page is opened where this device reaches it.
  function asReached(url) {
    const { pathname, search } = new URL(resolve(url))
    return resolve(pathname + search)
  }

  const load = useEffectEvent(async () =>
    asReached((await call(streamUrl, { cameraId, quality })).url)
  )

  useEffect(() => {
    if (!enabled) return
    let wanted = true
    if (!usesSpare.current)
      load().then(
        (url) => wanted && setResult({ url }),
        (error) => wanted && setResult({ error })
      )
    return () => {
      wanted = usesSpare.current = false
      setResult({})
    }
  }, [cameraId, enabled, attempt])

  return { ...result, renew: () => setAttempt((count) => count + 1) }
}
