import { Text } from '@gluestack-ui/themed'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Icon from 'src/components/Icon'
import Touchable from 'src/components/Touchable'
import { TOUCH_SIZE, useColors } from 'src/theme'

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  accent: { fill: 'accent', ink: 'onAccent' },
  danger: { fill: 'error', ink: 'onPrimary' },
  outline: { edge: 'inputBorder', ink: 'link' },
  link: { ink: 'link' }
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  loading,
  disabled,
  pill,
  style,
  onPress,
  ...props
}) {
  const colors = useColors()
  const { fill, edge, ink } = VARIANTS[variant]
  const look = {
    backgroundColor: colors[fill],
    borderColor: colors[edge] ?? 'transparent',
    borderRadius: pill ? 999 : 4,
    paddingHorizontal: variant === 'link' ? 8 : 16
  }
  return (
    <Touchable
      disabled={disabled}
      aria-busy={loading}
      // Disabling a busy button would take the keyboard's focus away.
      onPress={loading ? undefined : onPress}
      style={[styles.button, look, style]}
      {...props}
    >
      {loading && (
        <ActivityIndicator aria-hidden size="small" color={colors[ink]} />
      )}
      {icon && !loading && <Icon as={icon} size={18} color={ink} />}
      <Text
        size="sm"
        bold
        color={`$${ink}`}
        style={[styles.label, variant === 'link' && styles.link]}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 6,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8
  },
  label: { flexShrink: 1, textAlign: 'center' },
  link: { textDecorationLine: 'underline' }
})
