import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { moveBy, NO_ZOOM, scaleAt } from 'src/components/Zoom/geometry'

const DOUBLE_TAP_SCALE = 2.5
const BARELY_ZOOMED = 1.05
const TAP_DISTANCE = 16
const GLIDE = { duration: 180 }

/**
 * Pinch, double-tap and drag for a picture of `aspect` in a frame of `width` by `height`. `gesture` goes on the frame
 * and `style` on the picture. A single tap calls `onTap`, which must keep its identity. A new width or `subject` zooms out.
 */
export function useZoom({ width, height, aspect, subject, onTap }) {
  const zoom = useSharedValue(NO_ZOOM)
  const [zoomed, setZoomed] = useState(false)

  useEffect(() => {
    zoom.set(NO_ZOOM)
    setZoomed(false)
  }, [zoom, width, subject])

  useEffect(() => {
    zoom.modify((now) => {
      'worklet'
      return moveBy(now, 0, 0, { width, height, aspect })
    })
  }, [zoom, width, height, aspect])

  const gesture = useMemo(() => {
    const frame = { width, height, aspect }
    function settle(wanted) {
      'worklet'
      const near = wanted.scale > BARELY_ZOOMED
      zoom.set(withTiming(near ? wanted : NO_ZOOM, GLIDE))
      scheduleOnRN(setZoomed, near)
    }
    const pinch = Gesture.Pinch()
      .withTestId('pinch')
      .onChange(({ scaleChange, focalX: x, focalY: y }) => {
        'worklet'
        zoom.set(scaleAt(zoom.get(), scaleChange, { x, y }, frame))
      })
      .onEnd(() => {
        'worklet'
        const { scale, x, y } = zoom.get()
        settle({ scale, x, y })
      })
    const drag = Gesture.Pan()
      .enabled(zoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        'worklet'
        zoom.set(moveBy(zoom.get(), changeX, changeY, frame))
      })
    const doubleTap = Gesture.Tap()
      .withTestId('double-tap')
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(2 * TAP_DISTANCE)
      .onEnd((point, done) => {
        'worklet'
        if (!done) return
        const near = zoom.get().scale > BARELY_ZOOMED
        settle(
          near ? NO_ZOOM : scaleAt(NO_ZOOM, DOUBLE_TAP_SCALE, point, frame)
        )
      })
    const tap = Gesture.Tap()
      .withTestId('tap')
      .maxDistance(TAP_DISTANCE)
      .runOnJS(true)
      .onEnd((_, done) => done && onTap())
    return Gesture.Race(
      Gesture.Simultaneous(pinch, drag),
      Gesture.Exclusive(doubleTap, tap)
    )
  }, [zoom, zoomed, width, height, aspect, onTap])

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return { gesture, style, zoomed }
}
