import { Box, Center, Text } from '@gluestack-ui/themed'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View
} from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Icon } from 'src/components'
import ZoneBox, { useZoneStyle } from 'src/components/Detection/ZoneBox'
import { zoneBetween, zoneLayout } from 'src/components/Detection/zoneGeometry'
import { useSize } from 'src/components/useSize'
import Picture from 'src/platform/Picture'
import { useColors } from 'src/theme'

const MAX_HEIGHT = 420
// A finger on the picture draws, so some of the window must stay free for scrolling.
const MAX_WINDOW_SHARE = 0.55

/** Draws a new zone, from a drag in any direction. */
function DrawingSurface({ size, disabled, onDraw }) {
  const style = useZoneStyle({ selected: true })
  const start = useSharedValue(null)
  const drawn = useSharedValue(null)
  const pointOf = ({ x, y }) => {
    'worklet'
    return { x: x / size.width, y: y / size.height }
  }
  const draw = Gesture.Pan()
    .withTestId('draw-zone')
    .enabled(!disabled)
    .minDistance(1)
    .onBegin((event) => start.set(pointOf(event)))
    .onUpdate((event) => drawn.set(zoneBetween(start.get(), pointOf(event))))
    .onEnd((event, finished) => {
      const zone = zoneBetween(start.get(), pointOf(event))
      if (finished && zone) scheduleOnRN(onDraw, zone)
      drawn.set(null)
    })
  const outline = useAnimatedStyle(() => {
    const zone = drawn.get()
    return zone ? { opacity: 1, ...zoneLayout(zone, size) } : { opacity: 0 }
  })
  return (
    <GestureDetector gesture={draw} touchAction={disabled ? 'auto' : 'none'}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[style, outline]} />
      </View>
    </GestureDetector>
  )
}

function NoPicture({ failed }) {
  const { t } = useTranslation()
  const { primary } = useColors()
  return (
    <Center bg="$selected" gap="$2" style={StyleSheet.absoluteFill}>
      {failed ? (
        <Icon as={ImageOff} size={24} color="muted" />
      ) : (
        <>
          <ActivityIndicator color={primary} aria-hidden />
          <Text size="sm">{t('detection.zones.loading')}</Text>
        </>
      )}
    </Center>
  )
}

/** The picture with its zones. For keyboards and screen readers, ZoneRow does the same. */
export default function ZoneCanvas({
  url,
  failed,
  zones,
  selected,
  full,
  disabled,
  onChange,
  onBroken
}) {
  const { t } = useTranslation()
  const [loaded, setLoaded] = useState()
  const aspectRatio = loaded ? loaded.width / loaded.height : 16 / 9
  const windowHeight = useWindowDimensions().height
  const maxHeight = Math.min(MAX_HEIGHT, windowHeight * MAX_WINDOW_SHARE)
  const [size, onLayout] = useSize()
  return (
    <Box p="$4">
      <View
        accessible
        role="img"
        aria-label={t('detection.zones.picture')}
        onLayout={onLayout}
        style={[
          styles.picture,
          { aspectRatio, maxWidth: maxHeight * aspectRatio }
        ]}
      >
        {!(url && loaded) && <NoPicture failed={failed} />}
        {url && <Picture uri={url} onError={onBroken} onSize={setLoaded} />}
        {size.width > 0 && (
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
                onChange={(next) => onChange(index, { ...zone, ...next })}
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
