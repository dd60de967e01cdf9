import { Text } from '@gluestack-ui/themed'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Icon from 'src/components/Icon'
import Touchable from 'src/components/Touchable'
import { TOUCH_SIZE, useColors } from 'src/theme'

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'error', foreground: 'onPrimary' },
  outline: { border: 'inputBorder', foreground: 'link' },
  link: { foreground: 'link' }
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
  const { background, border, foreground } = VARIANTS[variant]
  const appearance = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
    borderRadius: pill ? 999 : 4,
    paddingHorizontal: variant === 'link' ? 8 : 16
  }
  return (
    <Touchable
      disabled={disabled}
      aria-busy={loading}
      // Disabling a busy button would take the keyboard's focus away.
      onPress={loading ? undefined : onPress}
      style={[styles.button, appearance, style]}
      {...props}
    >
      {loading && (
        <ActivityIndicator
          aria-hidden
          size="small"
          color={colors[foreground]}
        />
      )}
      {icon && !loading && <Icon as={icon} size={18} color={foreground} />}
      <Text
        size="sm"
        bold
        color={`$${foreground}`}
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
