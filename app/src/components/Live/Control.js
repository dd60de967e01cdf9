import { Text } from '@gluestack-ui/themed'
import { StyleSheet, View } from 'react-native'
import { Icon, Touchable } from 'src/components'
import { useColors } from 'src/theme'

const TONES = {
  quiet: ['selected', 'heading'],
  main: ['primary', 'onPrimary'],
  on: ['error', 'onPrimary']
}
const LARGE = 60

/** A round button with its label below, or beside it when it lies `overPicture`. */
export default function Control({
  icon,
  label,
  tone = 'quiet',
  overPicture,
  ...props
}) {
  const colors = useColors()
  const [background, foreground] = TONES[tone]
  if (overPicture) {
    const [fill, ink] = tone === 'on' ? TONES.on : ['scrim', 'white']
    return (
      <Touchable
        style={[styles.pill, { backgroundColor: colors[fill] }]}
        {...props}
      >
        <Icon as={icon} color={ink} />
        <Text size="sm" color={`$${ink}`}>
          {label}
        </Text>
      </Touchable>
    )
  }
  const size = tone === 'quiet' ? 48 : LARGE
  return (
    <Touchable style={styles.control} {...props}>
      <View style={styles.slot}>
        <View
          style={[
            styles.disc,
            { width: size, height: size, backgroundColor: colors[background] }
          ]}
        >
          <Icon as={icon} size={size * 0.42} color={foreground} />
        </View>
      </View>
      <Text size="sm" textAlign="center">
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    maxWidth: 112,
    alignItems: 'center',
    gap: 4,
    borderRadius: 8,
    userSelect: 'none'
  },
  slot: { height: LARGE, justifyContent: 'center' },
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  pill: {
    minHeight: 48,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 999,
    userSelect: 'none'
  }
})
