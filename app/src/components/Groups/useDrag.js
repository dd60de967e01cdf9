import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState
} from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const NO_ROW = -1
const EDGE = 48
const SCROLL_STEP = 12

function landingIndex(from, travel, rowHeight, count) {
  'worklet'
  return Math.max(0, Math.min(count - 1, from + Math.round(travel / rowHeight)))
}

/**
 * Dragging in a list of equally high rows, which scrolls while a row is held at
 * its edge. Spread `list` over the FlatList and give `drag` to `useDragStyle`.
 */
export function useDrag({ rowHeight, count, onDrop }) {
  const from = useSharedValue(NO_ROW)
  const fingerTravel = useSharedValue(0)
  const scrollTravel = useSharedValue(0)
  const ref = useRef(null)
  const viewport = useRef({ offset: 0, height: 0 })
  // An object, so that React renders even when a drag starts and ends within one frame.
  const [drawn, setDrawn] = useState({ dragging: false })
  const { dragging } = drawn

  // A dropped row stays where it was held until the new order is drawn.
  useLayoutEffect(() => {
    if (!drawn.dragging) from.value = NO_ROW
  }, [drawn, from])

  useEffect(() => {
    if (!dragging) return undefined
    const timer = setInterval(() => {
      const { offset, height } = viewport.current
      const top = from.value * rowHeight + fingerTravel.value
      const onScreen = top + scrollTravel.value - offset
      const upwards = onScreen < EDGE && fingerTravel.value < 0
      const downwards =
        onScreen + rowHeight > height - EDGE && fingerTravel.value > 0
      const wanted = offset + SCROLL_STEP * (downwards - upwards)
      const next = Math.max(0, Math.min(wanted, count * rowHeight - height))
      if (next === offset) return
      scrollTravel.value += next - offset
      viewport.current.offset = next
      ref.current?.scrollToOffset({ offset: next, animated: false })
    }, 16)
    return () => clearInterval(timer)
  }, [dragging, count, rowHeight, from, fingerTravel, scrollTravel])

  const gestureFor = useCallback(
    (id, index) =>
      Gesture.Pan()
        .withTestId(`drag-${id}`)
        // The handle takes the touch at once, before the list can scroll with it.
        .minDistance(0)
        .onStart(() => {
          fingerTravel.value = 0
          scrollTravel.value = 0
          from.value = index
          scheduleOnRN(setDrawn, { dragging: true })
        })
        .onUpdate(({ translationY }) => {
          fingerTravel.value = translationY
        })
        .onEnd(({ translationY }, completed) => {
          const travel = translationY + scrollTravel.value
          const to = landingIndex(index, travel, rowHeight, count)
          if (completed && to !== index) scheduleOnRN(onDrop, id, to)
          scheduleOnRN(setDrawn, { dragging: false })
        }),
    [rowHeight, count, onDrop, from, fingerTravel, scrollTravel]
  )

  const list = {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      if (!dragging) viewport.current.offset = nativeEvent.contentOffset.y
    },
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height
    }
  }
  const drag = { from, fingerTravel, scrollTravel, rowHeight, count }
  return { list, drag, gestureFor }
}

/** The held row follows the finger, and the rows that it passes step aside. */
export function useDragStyle(drag, index) {
  const { from, fingerTravel, scrollTravel, rowHeight, count } = drag
  return useAnimatedStyle(() => {
    const held = from.value
    const travel = fingerTravel.value + scrollTravel.value
    const to = landingIndex(held, travel, rowHeight, count)
    let translateY = 0
    if (index === held) translateY = travel
    else if (held !== NO_ROW && held < index && index <= to)
      translateY = -rowHeight
    else if (to <= index && index < held) translateY = rowHeight
    return {
      zIndex: index === held ? 1 : 0,
      opacity: index === held ? 0.85 : 1,
      transform: [{ translateY }]
    }
  })
}
