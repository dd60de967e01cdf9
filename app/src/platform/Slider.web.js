import { useEffect, useRef } from 'react'
import { TOUCH_SIZE, useColors } from 'src/theme'

export default function Slider({ label, value, disabled, onSlide, onChange }) {
  const input = useRef()

  useEffect(() => {
    input.current.value = value
  }, [value])

  // React's onChange fires on every move. The browser's fires on letting go.
  useEffect(() => {
    input.current.onchange = ({ target }) => onChange(target.valueAsNumber)
  }, [onChange])

  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      disabled={disabled}
      onInput={({ target }) => onSlide(target.valueAsNumber)}
      style={{
        height: TOUCH_SIZE,
        margin: 0,
        accentColor: useColors().primary
      }}
    />
  )
}
