import { Text } from '@gluestack-ui/themed'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import {
  moveZone,
  resizeZone,
  zoneLayout
} from 'src/components/Detection/zoneGeometry'
import { TOUCH_SIZE, useColors } from 'src/theme'

/** A zone must show on any picture. An ignored one darkens what it covers. */
export function useZoneStyle({ selected, ignore }) {
  const { accent, tab, scrim, white } = useColors()
  const restingColor = ignore ? white : tab
  const color = selected ? accent : restingColor
  return {
    position: 'absolute',
    borderWidth: 2,
    borderColor: color,
    borderStyle: ignore ? 'dashed' : 'solid',
    backgroundColor: ignore ? scrim : `${color}33`,
    boxShadow: `0 0 0 1px ${scrim}`
  }
}

/** One zone on a picture of `size`. It follows the finger, and reports when let go. */
export default function ZoneBox({
  zone,
  number,
  size,
  selected,
  disabled,
  onChange
}) {
  const { t } = useTranslation()
  const style = useZoneStyle({ selected, ignore: zone.ignore })
  const { x, y, w, h } = zone
  const { width, height } = size
  const shown = useSharedValue(zone)
  const grip = useSharedValue({ x: 0, y: 0 })
  useEffect(() => shown.set({ x, y, w, h }), [shown, x, y, w, h])

  function drag(name, reshape) {
    // The translation would leave out what the finger travelled before the pan began.
    const follow = ({ absoluteX, absoluteY }) => {
      'worklet'
      const from = grip.get()
      shown.set(
        reshape(
          zone,
          (absoluteX - from.x) / width,
          (absoluteY - from.y) / height
        )
      )
    }
    return Gesture.Pan()
      .withTestId(`${name}-zone-${number}`)
      .enabled(!disabled)
      .minDistance(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        'worklet'
        grip.set({ x: absoluteX, y: absoluteY })
      })
      .onUpdate(follow)
      .onEnd((event, finished) => {
        'worklet'
        if (!finished) return shown.set(zone)
        follow(event)
        scheduleOnRN(onChange, shown.get())
      })
  }

  const box = useAnimatedStyle(() => zoneLayout(shown.get(), { width, height }))
  const corner = useAnimatedStyle(() => {
    const now = shown.get()
    return {
      left: (now.x + now.w) * width - TOUCH_SIZE / 2,
      top: (now.y + now.h) * height - TOUCH_SIZE / 2
    }
  })

  return (
    <>
      <GestureDetector gesture={drag('move', moveZone)}>
        <Animated.View
          testID={`zone-${number}`}
          style={[style, styles.grab, box]}
        >
          <Text
            size="xs"
            bold
            numberOfLines={1}
            px="$1.5"
            bg="$black"
            color="$white"
            alignSelf="flex-start"
          >
            {zone.ignore ? t('detection.zones.ignoredTag', { number }) : number}
          </Text>
        </Animated.View>
      </GestureDetector>
      <GestureDetector gesture={drag('resize', resizeZone)}>
        <Animated.View
          testID={`zone-${number}-corner`}
          style={[styles.corner, styles.grab, corner]}
        >
          <View
            style={[style, styles.knob, { backgroundColor: style.borderColor }]}
          />
        </Animated.View>
      </GestureDetector>
    </>
  )
}

const styles = StyleSheet.create({
  grab: { cursor: 'pointer' },
  corner: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center'
  },
  knob: { width: 18, height: 18, borderRadius: 9, borderStyle: 'solid' }
})
