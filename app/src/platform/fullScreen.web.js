import { useEffect, useEffectEvent } from 'react'

// A desktop has no orientation to lock, and a browser may refuse. The picture then fills the window.
const fillWindowInstead = () => {}

/** A browser hides its bars only when `asked` by a tap, and an iPhone's never does. Escape calls `onLeave`. */
export function useSystemFullScreen({ on, asked, turn, onLeave }) {
  const leave = useEffectEvent(onLeave)
  const wantsTurn = useEffectEvent(() => turn)
  useEffect(() => {
    if (!on || !asked) return undefined
    const entered = document.documentElement
      .requestFullscreen?.({ navigationUI: 'hide' })
      .then(() => wantsTurn() && screen.orientation.lock('landscape'))
      .catch(fillWindowInstead)
    const onChange = () => document.fullscreenElement || leave()
    document.addEventListener('fullscreenchange', onChange)
    return () => {
      document.removeEventListener('fullscreenchange', onChange)
      entered?.then(
        () => document.fullscreenElement && document.exitFullscreen()
      )
    }
  }, [on, asked])
}
