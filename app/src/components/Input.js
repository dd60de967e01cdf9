import { Text, VStack } from '@gluestack-ui/themed'
import { useId, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import Caption from 'src/components/Caption'
import Icon from 'src/components/Icon'
import Touchable from 'src/components/Touchable'
import { TOUCH_SIZE, useColors } from 'src/theme'

export function FieldError(props) {
  if (!props.children) return null
  return (
    <Text role="alert" aria-live="polite" size="sm" color="$error" {...props} />
  )
}

/** The label above a field, and its error or helper below. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  helper,
  hintId,
  children
}) {
  return (
    <VStack space="xs">
      {!hideLabel && (
        <Text size="sm" fontWeight="$medium" color="$heading">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <FieldError id={hintId}>{error}</FieldError>
      ) : (
        <Caption id={hintId}>{helper}</Caption>
      )}
    </VStack>
  )
}

/** A field that shows `text`, and is changed in what its `onPress` opens. */
export function FieldButton({ label, hideLabel, text, icon, onPress }) {
  const { inputBorder } = useColors()
  return (
    <FieldFrame label={label} hideLabel={hideLabel}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.box, styles.button, { borderColor: inputBorder }]}
      >
        <Text flexGrow={1} flexShrink={1} color="$heading" numberOfLines={1}>
          {text}
        </Text>
        {icon && <Icon as={icon} size={16} color="muted" />}
      </Touchable>
    </FieldFrame>
  )
}

export default function Input({
  label,
  hideLabel,
  error,
  helper,
  icon,
  trailing,
  onBlur,
  ...props
}) {
  const colors = useColors()
  const hintId = useId()
  const [focused, setFocused] = useState(false)
  const borderColor = focused ? colors.focus : colors.inputBorder
  return (
    <FieldFrame {...{ label, hideLabel, error, helper, hintId }}>
      <View
        style={[
          styles.box,
          { borderColor: error ? colors.error : borderColor },
          focused && {
            boxShadow: `0 0 0 1px ${error ? colors.error : colors.focus}`
          }
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon as={icon} size={16} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || helper ? hintId : undefined}
          accessibilityHint={error || helper}
          placeholderTextColor={colors.muted}
          style={[styles.input, { color: colors.heading }]}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {trailing}
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: 4,
    flexDirection: 'row',
    alignItems: 'center'
  },
  button: { paddingHorizontal: 12, gap: 8 },
  icon: { paddingLeft: 12 },
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
})
