import { Box } from '@gluestack-ui/themed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import ZoneBox, { useZoneLook } from 'src/components/Detection/ZoneBox'
import { zoneBetween, zoneStyle } from 'src/components/Detection/zoneGeometry'
import Picture from 'src/platform/Picture'

const TALLEST = 420

/** Draws a new zone. It waits for a sideways move, so that the page still scrolls. */
function DrawingSurface({ size, disabled, onDraw }) {
  const look = useZoneLook(true)
  const start = useSharedValue(null)
  const drawn = useSharedValue(null)
  const pointOf = ({ x, y }) => {
    'worklet'
    return { x: x / size.width, y: y / size.height }
  }
  const draw = Gesture.Pan()
    .withTestId('draw-zone')
    .enabled(!disabled)
    .activeOffsetX([-8, 8])
    .onBegin((event) => start.set(pointOf(event)))
    .onUpdate((event) => drawn.set(zoneBetween(start.get(), pointOf(event))))
    .onEnd((event, finished) => {
      if (finished)
        scheduleOnRN(onDraw, zoneBetween(start.get(), pointOf(event)))
      drawn.set(null)
    })
  const outline = useAnimatedStyle(() => {
    const zone = drawn.get()
    return zone ? { opacity: 1, ...zoneStyle(zone, size) } : { opacity: 0 }
  })
  return (
    <GestureDetector gesture={draw} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[look, outline]} />
      </View>
    </GestureDetector>
  )
}

/** The picture with its zones. For keyboards and screen readers, ZoneRow does the same. */
export default function ZoneCanvas({
  url,
  zones,
  selected,
  full,
  disabled,
  onChange,
  onBroken
}) {
  const { t } = useTranslation()
  const [aspectRatio, setAspectRatio] = useState(16 / 9)
  const [size, setSize] = useState()
  return (
    <Box p="$4">
      <View
        accessible
        role="img"
        aria-label={t('detection.zones.picture')}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        style={[
          styles.picture,
          { aspectRatio, maxWidth: TALLEST * aspectRatio }
        ]}
      >
        <Box bg="$selected" style={StyleSheet.absoluteFill} />
        {url && (
          <Picture
            uri={url}
            onError={onBroken}
            onSize={({ width, height }) => setAspectRatio(width / height)}
          />
        )}
        {size?.width > 0 && (
          <>
            <DrawingSurface
              size={size}
              disabled={disabled || full}
              onDraw={(zone) => onChange(zones.length, zone)}
            />
            {zones.map((zone, index) => (
              <ZoneBox
                key={index}
                number={index + 1}
                selected={index === selected}
                onChange={(next) => onChange(index, next)}
                {...{ zone, size, disabled }}
              />
            ))}
          </>
        )}
      </View>
    </Box>
  )
}

const styles = StyleSheet.create({
  picture: { width: '100%', alignSelf: 'center' }
})
