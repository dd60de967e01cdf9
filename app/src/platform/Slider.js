import NativeSlider from '@react-native-community/slider'
import { TOUCH_SIZE, useColors } from 'src/theme'

/** From 0 to 100. `onSlide` follows the thumb; `onChange` comes when it is let go. */
export default function Slider({ label, value, disabled, onSlide, onChange }) {
  const { primary, offline } = useColors()
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      maximumValue={100}
      step={1}
      tapToSeek
      disabled={disabled}
      onValueChange={onSlide}
      onSlidingComplete={onChange}
      minimumTrackTintColor={primary}
      maximumTrackTintColor={offline}
      thumbTintColor={primary}
      style={{ height: TOUCH_SIZE }}
    />
  )
}
