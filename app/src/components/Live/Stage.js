import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSwipe } from 'src/components/Live/useSwipe'
import { useSize } from 'src/components/useSize'
import { useZoom } from 'src/components/Zoom/useZoom'

function Pane({ at, position, hidden, children }) {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(at - position.get()) * 100}%` }]
  }))
  return (
    <Animated.View aria-hidden={hidden} style={[styles.pane, place]}>
      {children}
    </Animated.View>
  )
}

/**
 * Fills its parent with the picture of `cameras[index]`, which zooms, and with its neighbours, a swipe away.
 * `renderPicture(camera, {streams, zoomStyle})` draws each. A neighbour streams only while a swipe has it in view.
 */
export default function Stage({
  cameras,
  index,
  aspect,
  inScrollView,
  onChange,
  onTap,
  renderPicture
}) {
  const [size, onLayout] = useSize()
  const zoom = useZoom({ ...size, aspect, subject: cameras[index].id, onTap })
  const swipe = useSwipe({
    index,
    count: cameras.length,
    width: size.width,
    enabled: !zoom.zoomed,
    onChange
  })
  const gesture = useMemo(
    () => Gesture.Race(swipe.gesture, zoom.gesture),
    [swipe.gesture, zoom.gesture]
  )
  return (
    <GestureDetector
      gesture={gesture}
      touchAction={inScrollView && !zoom.zoomed ? 'pan-y' : 'none'}
    >
      <View
        testID="stage"
        collapsable={false}
        style={styles.pane}
        onLayout={onLayout}
      >
        {/* Panes keep their order, since a browser reloads a page that is moved. */}
        {cameras.map(
          (camera, at) =>
            Math.abs(at - index) <= 1 && (
              <Pane
                key={camera.id}
                at={at}
                position={swipe.position}
                hidden={at !== index}
              >
                {renderPicture(camera, {
                  streams: at === index || swipe.moving.includes(at),
                  zoomStyle: at === index ? zoom.style : undefined
                })}
              </Pane>
            )
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', inset: 0, overflow: 'hidden' }
})
