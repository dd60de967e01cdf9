import { useEffect, useState } from 'react'
import { startTone } from 'src/components/AddCamera/playTone'
import { useForeground } from 'src/components/useForeground'
import { playsWhileListening } from 'src/platform/sound'

/**
 * Plays the setup tone while `wanted`. `state` is `playing`, `stopped` (by the user), `ended`
 * or `failed`. A call or another app silences it, and it begins again on return.
 */
export function useTone({ sealed, headStart }, wanted) {
  const foreground = useForeground()
  const [state, setState] = useState('playing')
  const [microphoneFree, setMicrophoneFree] = useState(playsWhileListening)
  const sounding = wanted && foreground && state === 'playing'

  useEffect(() => {
    if (!sounding) return headStart?.stop()
    const tone =
      headStart && !headStart.signal.aborted ? headStart : startTone(sealed)
    tone
      .follow(setMicrophoneFree)
      .then((next) => tone.signal.aborted || setState(next))
    return () => {
      tone.stop()
      setMicrophoneFree(playsWhileListening)
    }
  }, [sealed, headStart, sounding])

  return {
    state,
    sounding,
    mayListen: foreground && (microphoneFree || !sounding),
    play: () => setState('playing'),
    stop: () => setState('stopped')
  }
}
