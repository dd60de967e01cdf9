import { Pressable } from 'react-native'

// In a browser, Pressable answers Space only as a button.
const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'tab']

export const DIMMED = { opacity: 0.45 }

function feedback({ pressed, hovered }, dimmed) {
  if (dimmed) return DIMMED
  if (pressed) return { opacity: 0.6 }
  // A tint under the label, which keeps its contrast.
  return hovered && { boxShadow: 'inset 0 0 0 999px #64748b1f' }
}

export default function Touchable({
  role = 'button',
  style,
  disabled,
  dimmed = disabled,
  onPress,
  ...props
}) {
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled || !SPACE_ROLES.includes(role)) return
    event.preventDefault()
    onPress?.(event)
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressOnSpace}
      style={(state) => [
        feedback(state, dimmed),
        typeof style === 'function' ? style(state) : style
      ]}
      {...props}
    />
  )
}
