import { useCallback, useEffect, useState } from 'react'
import { useAnimatedStyle, withTiming } from 'react-native-reanimated'

const SHOWN_MS = 3500

/** Controls that fade a few seconds after the last `show()` or new `subject`, unless they are `needed`. */
export function useFading({ needed, subject }) {
  // Zero while hidden. Each `show()` counts up, which starts the wait again.
  const [shows, setShows] = useState(1)
  const show = useCallback(() => setShows((count) => count + 1), [])
  const toggle = useCallback(() => setShows((count) => (count ? 0 : 1)), [])

  const occasion = `${needed} ${subject}`
  const [shownFor, setShownFor] = useState(occasion)
  if (shownFor !== occasion) {
    setShownFor(occasion)
    show()
  }
  useEffect(() => {
    if (needed || !shows) return undefined
    const timer = setTimeout(() => setShows(0), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [needed, shows])

  const shown = needed || shows > 0
  const style = useAnimatedStyle(
    () => ({ opacity: withTiming(shown ? 1 : 0, { duration: 200 }) }),
    [shown]
  )
  return { shown, show, toggle, style }
}
