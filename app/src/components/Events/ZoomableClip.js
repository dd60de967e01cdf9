import { useCallback, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useSize } from 'src/components/useSize'
import { useZoom } from 'src/components/Zoom/useZoom'
import { WebPage } from 'src/platform/WebPage'

/** The clip's page, with zoom. A tap pauses or plays. The page hides its own controls while they would be enlarged too. */
export default function ZoomableClip({ ref: page, ...props }) {
  const [size, onLayout] = useSize()
  const onTap = useCallback(() => page.current?.post({ type: 'tap' }), [page])
  const { gesture, style, zoomed } = useZoom({ ...size, onTap })
  useEffect(() => {
    page.current?.post({ type: 'controls', shown: !zoomed })
  }, [page, zoomed])
  return (
    <View style={styles.frame} onLayout={onLayout}>
      <Animated.View style={[StyleSheet.absoluteFill, style]}>
        <WebPage
          interactive
          ref={page}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gestures}>
          <View
            testID="clip-zoom"
            collapsable={false}
            style={[styles.pad, !zoomed && styles.clearOfControls]}
          />
        </View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  gestures: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // Android passes touches through a view that has no background.
  pad: { flex: 1, backgroundColor: '#00000001' },
  // Browsers put their controls along the bottom, and iPhones in the top corners too.
  clearOfControls: { marginHorizontal: 56, marginBottom: 72 }
})
