import { StyleSheet } from 'react-native'
import Icon from 'src/components/Icon'
import Touchable from 'src/components/Touchable'
import { TOUCH_SIZE, useColors } from 'src/theme'

export default function IconButton({
  icon,
  label,
  color = 'headerText',
  selected,
  style,
  ...props
}) {
  const colors = useColors()
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[
        styles.button,
        selected && { backgroundColor: colors.selected },
        style
      ]}
      {...props}
    >
      <Icon as={icon} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
