import { Pressable } from 'react-native'

// In a browser, Pressable answers Space only as a button.
const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'tab']

function opacityOf({ pressed, hovered }, dimmed) {
  if (dimmed) return 0.45
  if (pressed) return 0.6
  return hovered ? 0.94 : 1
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
        { opacity: opacityOf(state, dimmed) },
        typeof style === 'function' ? style(state) : style
      ]}
      {...props}
    />
  )
}
