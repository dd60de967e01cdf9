import { useState } from 'react'
import { FieldFrame } from 'src/components/Input'
import { TOUCH_SIZE, useColors, useScheme } from 'src/theme'

// A year is typed digit by digit, and 0020 must not count as a finished date.
const FIRST_DAY = '2000-01-01'
// Without a last day, a browser takes years of up to six digits.
const LAST_DAY = '9998-12-31'

/**
 * `onUnfinished(true)` says that the field holds text that is not yet a day or a time.
 * Without that prop, such text gives way to `value` when the field is left.
 */
export default function DateTimeField({
  label,
  hideLabel,
  mode,
  value,
  max,
  onChange,
  onUnfinished
}) {
  const colors = useColors()
  const [unfinished, setText] = useState(null)

  function setUnfinished(text) {
    setText(text)
    onUnfinished?.(text !== null)
  }

  function onType({ target }) {
    setUnfinished(target.validity.valid ? null : target.value)
    if (target.validity.valid) onChange(target.value)
  }

  return (
    <FieldFrame label={label} hideLabel={hideLabel}>
      <input
        required
        type={mode}
        aria-label={label}
        value={unfinished ?? value}
        min={mode === 'date' ? FIRST_DAY : undefined}
        max={mode === 'date' ? (max ?? LAST_DAY) : undefined}
        onChange={onType}
        onBlur={() => onUnfinished || setText(null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: TOUCH_SIZE + 2,
          padding: '0 12px',
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: 4,
          background: 'none',
          color: colors.heading,
          colorScheme: useScheme(),
          font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif'
        }}
      />
    </FieldFrame>
  )
}
