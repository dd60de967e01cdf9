import { useEffect, useState } from 'react'
import { playTone } from 'src/components/AddCamera/playTone'
import { useForeground } from 'src/components/AddCamera/useForeground'
import { playsWhileListening } from 'src/platform/sound'

/**
 * Plays the setup tone while `wanted`. `state` is `playing`, `stopped` (by the user), `ended`
 * or `failed`. A call or another app silences it, and it begins again on return.
 */
export function useTone(sealed, wanted) {
  const foreground = useForeground()
  const [state, setState] = useState('playing')
  const [microphoneFree, setMicrophoneFree] = useState(playsWhileListening)
  const sounding = wanted && foreground && state === 'playing'

  useEffect(() => {
    if (!sounding) return
    const control = new AbortController()
    const { signal } = control
    const settle = (next) => signal.aborted || setState(next)
    playTone(sealed, {
      signal,
      onMicrophone: (free) => signal.aborted || setMicrophoneFree(free)
    }).then(
      () => settle('ended'),
      () => settle('failed')
    )
    return () => {
      control.abort()
      setMicrophoneFree(playsWhileListening)
    }
  }, [sealed, sounding])

  return {
    state,
    sounding,
    mayListen: foreground && (microphoneFree || !sounding),
    play: () => setState('playing'),
    stop: () => setState('stopped')
  }
}
