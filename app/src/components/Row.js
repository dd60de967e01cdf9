import { Text } from '@gluestack-ui/themed'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import Caption from 'src/components/Caption'
import Icon from 'src/components/Icon'
import Touchable, { DIMMED } from 'src/components/Touchable'
import { useColors } from 'src/theme'

/**
 * With `onPress`, the label is the button and `trailing` stands beside it, so
 * that it may hold buttons of its own. `mark` goes inside the button.
 */
export default function Row({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  onPress,
  danger,
  disabled,
  children,
  mark = onPress && !trailing && (
    <Icon as={ChevronRight} size={16} color="muted" />
  ),
  ...props
}) {
  const colors = useColors()
  // The description often says why the row is disabled, so it stays readable.
  const dim = disabled && onPress ? DIMMED : undefined
  const label = (
    <>
      {leading}
      {icon && (
        <View style={dim}>
          <Icon as={icon} color={danger ? 'error' : 'muted'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text color={dim ? '$muted' : danger ? '$error' : '$heading'}>
          {title}
        </Text>
        <Caption>{description}</Caption>
      </View>
      {value != null && (
        <Text size="sm" color="$muted" style={styles.value}>
          {value}
        </Text>
      )}
      {mark && <View style={dim}>{mark}</View>}
    </>
  )
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <View style={styles.line}>
        {onPress ? (
          <Touchable
            onPress={onPress}
            disabled={disabled}
            dimmed={false}
            style={styles.label}
            {...props}
          >
            {label}
          </Touchable>
        ) : (
          <View style={styles.label} {...props}>
            {label}
          </View>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  label: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12
  },
  texts: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
  trailing: {
    paddingRight: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4
  },
  below: { paddingHorizontal: 16, paddingBottom: 12, gap: 8 }
})
