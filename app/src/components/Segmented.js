import { Text } from '@gluestack-ui/themed'
import { StyleSheet, View } from 'react-native'
import Icon from 'src/components/Icon'
import Touchable from 'src/components/Touchable'
import i18n from 'src/i18n'
import { TOUCH_SIZE, useColors } from 'src/theme'

/** Options whose labels are the texts `prefix.value`. */
export const optionsOf = (values, prefix) =>
  values.map((value) => ({ value, label: i18n.t(`${prefix}.${value}`) }))

export default function Segmented({
  label,
  options,
  value,
  onChange,
  disabled,
  fill,
  dense
}) {
  const colors = useColors()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { borderColor: colors.inputBorder },
        !fill && styles.snug,
        dense && styles.wrapping
      ]}
    >
      {options.map((option) => {
        const checked = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            onPress={() => checked || onChange(option.value)}
            style={[
              styles.segment,
              dense && styles.dense,
              checked && { backgroundColor: colors.primary }
            ]}
          >
            {option.icon && (
              <Icon
                as={option.icon}
                size={16}
                color={checked ? 'onPrimary' : 'link'}
              />
            )}
            <Text
              flexShrink={1}
              size="sm"
              bold
              textAlign="center"
              color={checked ? '$onPrimary' : '$link'}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden'
  },
  wrapping: { flexWrap: 'wrap' },
  dense: { paddingHorizontal: 4 },
  snug: { alignSelf: 'flex-start' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6
  }
})
