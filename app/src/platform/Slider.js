import NativeSlider from '@react-native-community/slider'
import { useRef } from 'react'
import { TOUCH_SIZE, useColors } from 'src/theme'

/** From 0 to 100. `onSlide` follows the thumb; `onChange` comes when it is let go. */
export default function Slider({ label, value, disabled, onSlide, onChange }) {
  const { primary, offline } = useColors()
  const held = useRef(false)

  function letGo(chosen) {
    held.current = false
    onChange(chosen)
  }

  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      maximumValue={100}
      step={1}
      tapToSeek
      disabled={disabled}
      onSlidingStart={() => (held.current = true)}
      // A screen reader moves the thumb without holding it, so it never lets go.
      onValueChange={(moved) => (held.current ? onSlide : onChange)(moved)}
      onSlidingComplete={letGo}
      minimumTrackTintColor={primary}
      maximumTrackTintColor={offline}
      thumbTintColor={primary}
      style={{ height: TOUCH_SIZE }}
    />
  )
}
