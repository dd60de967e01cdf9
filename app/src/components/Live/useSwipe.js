import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const START_DISTANCE = 12
// A swipe counts if the picture, gliding on for this long, would have moved this much of its width.
const GLIDE_S = 0.2
const ENOUGH = 0.3
const BEYOND_THE_END = 0.2
const SLIDE = { duration: 200, easing: Easing.out(Easing.cubic) }

/**
 * Swiping along `count` pictures of `width`. `position` is the index on screen, with fractions during a swipe. `moving`
 * lists the indexes that a swipe has in view, from its first moment until it has come to rest.
 */
export function useSwipe({ index, count, width, enabled, onChange }) {
  const position = useSharedValue(index)
  const direction = useSharedValue(0)
  const touchedAt = useSharedValue(0)
  const [moving, setMoving] = useState([])

  const slideTo = useMemo(
    () => (target) => {
      'worklet'
      position.set(
        withTiming(target, SLIDE, (finished) => {
          'worklet'
          if (finished) scheduleOnRN(setMoving, [])
        })
      )
    },
    [position]
  )
  useEffect(() => {
    if (position.get() !== index) slideTo(index)
  }, [index, position, slideTo])

  const gesture = useMemo(() => {
    function exists(at) {
      'worklet'
      return at >= 0 && at < count
    }
    function headFor(step) {
      'worklet'
      if (!step || step === direction.get()) return
      direction.set(step)
      scheduleOnRN(setMoving, [index, index + step])
    }
    return Gesture.Pan()
      .withTestId('swipe')
      .enabled(enabled && count > 1 && width > 0)
      .maxPointers(1)
      .activeOffsetX([-START_DISTANCE, START_DISTANCE])
      .failOffsetY([-2 * START_DISTANCE, 2 * START_DISTANCE])
      .onBegin(({ absoluteX }) => {
        'worklet'
        touchedAt.set(absoluteX)
      })
      .onStart(({ absoluteX }) => {
        'worklet'
        direction.set(0)
        // The translation counts from here, so it would tell the direction only at the next move.
        headFor(Math.sign(touchedAt.get() - absoluteX))
      })
      .onUpdate(({ translationX }) => {
        'worklet'
        const step = -Math.sign(translationX)
        headFor(step)
        const part = Math.max(-1, Math.min(1, translationX / width))
        position.set(index - part * (exists(index + step) ? 1 : BEYOND_THE_END))
      })
      .onEnd(({ translationX, velocityX }, finished) => {
        'worklet'
        const step = -Math.sign(translationX)
        const reach = (-step * (translationX + velocityX * GLIDE_S)) / width
        const goes = finished && reach > ENOUGH && exists(index + step)
        slideTo(goes ? index + step : index)
        if (goes) scheduleOnRN(onChange, index + step)
      })
  }, [index, count, width, enabled, onChange, position, direction, slideTo])

  return { gesture, position, moving }
}
