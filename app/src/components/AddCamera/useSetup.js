import { sealSetup } from 'protocol'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { endPairing } from 'src/api/pairings'
import { useCall } from 'src/api/useCall'
import { startToneFirst } from 'src/components/AddCamera/playTone'
import { useFreshPairing } from 'src/components/AddCamera/useFreshPairing'
import { openOutput } from 'src/platform/sound'
import { usePref } from 'src/store/prefs'

const WAIT_MS = 120_000

/**
 * One attempt at a time, each with a fresh pairing. Its token and deadline are stored, so
 * the wait outlasts a reload, or the system closing the app. The key and the sealed message
 * stay in memory.
 */
export function useSetup(cameraId) {
  const call = useCall()
  const [stored, store] = usePref('pendingSetup')
  const [, rememberName] = usePref('wifiName')
  const [attempt, setAttempt] = useState(() =>
    stored?.deadline > Date.now() && stored.cameraId === cameraId
      ? stored
      : null
  )
  const [failure, setFailure] = useState(null)
  // {method, practice, device}
  const [way, setWay] = useState(attempt && { method: attempt.method })
  const toneIsNext = way?.method === 'sound' && !attempt
  const takePairing = useFreshPairing(toneIsNext)
  useEffect(() => (toneIsNext ? openOutput?.() : undefined), [toneIsNext])

  // A second tap, Back or leaving calls off an attempt that has yet to show.
  const beginning = useRef(null)
  useEffect(() => () => beginning.current?.abort(), [])

  // This sends waiting cameras back at once. Should it fail, the pairing expires soon anyway.
  const release = useEffectEvent((token) =>
    call(endPairing, token).catch(() => null)
  )

  useEffect(() => {
    if (!attempt) return
    const { token, deadline, method, several } = attempt
    store({ token, deadline, method, several, cameraId })
    return () => {
      store(null)
      release(token)
    }
  }, [attempt, cameraId, store])

  function end(reason = null) {
    beginning.current?.abort()
    setAttempt(null)
    setFailure(reason)
  }

  async function begin(way, { ssid, password, several }) {
    beginning.current?.abort()
    const { signal } = (beginning.current = new AbortController())
    try {
      const { token, key } = await takePairing()
      if (signal.aborted) return
      const sealed = sealSetup({ token, key, ssid, password })
      const bySound = way.method === 'sound'
      const headStart = bySound ? await startToneFirst(sealed, signal) : null
      if (signal.aborted) return
      setFailure(null)
      setAttempt({
        ...way,
        several: several && bySound,
        token,
        key,
        sealed,
        headStart,
        deadline: Date.now() + WAIT_MS
      })
      if (!way.practice) rememberName(ssid)
    } catch (error) {
      if (!signal.aborted) end({ reason: 'server', error })
    }
  }

  return { way, setWay, attempt, failure, begin, end }
}
