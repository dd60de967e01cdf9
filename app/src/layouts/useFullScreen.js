import { useIsFocused } from '@react-navigation/native'
import { createContext, useContext, useLayoutEffect, useState } from 'react'
import { useBackKey } from 'src/components/useBackKey'
import { useSystemFullScreen } from 'src/platform/fullScreen'
import { useSideways } from 'src/theme'

/** Tells the signed-in frame whether to hide its header and menu. */
export const HideFrame = createContext(() => {})

/**
 * Gives `{on, toggle}` to a screen of video, which fills the display when the phone is on its side or the user asks.
 * Asking also turns the app, if the pictures are `wide`. It is never on while there is nothing `toShow`.
 */
export function useFullScreen({ toShow, wide }) {
  const hideFrame = useContext(HideFrame)
  const focused = useIsFocused()
  const sideways = useSideways()
  // True or false after the button, and null while the phone's position decides.
  const [choice, setChoice] = useState(null)
  const [wasSideways, setWasSideways] = useState(sideways)
  if (wasSideways !== sideways) {
    setWasSideways(sideways)
    if (choice === false) setChoice(null)
  }
  const on = toShow && (choice ?? sideways)
  const shown = on && focused
  const asked = choice === true
  const leave = () => setChoice(false)

  useLayoutEffect(() => {
    if (!shown) return undefined
    hideFrame(true)
    return () => hideFrame(false)
  }, [shown, hideFrame])
  useSystemFullScreen({ on: shown, asked, turn: asked && wide, onLeave: leave })
  useBackKey(asked ? leave : null)

  return { on, toggle: () => setChoice(!on) }
}
