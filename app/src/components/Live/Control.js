import { Text } from '@gluestack-ui/themed'
import { StyleSheet, View } from 'react-native'
import { Icon, Touchable } from 'src/components'
import { useColors } from 'src/theme'

const TONES = {
  quiet: ['selected', 'heading'],
  main: ['primary', 'onPrimary'],
  on: ['error', 'onPrimary']
}

/** A round button with its label below. */
export default function Control({ icon, label, tone = 'quiet', ...props }) {
  const colors = useColors()
  const [background, foreground] = TONES[tone]
  const size = tone === 'quiet' ? 52 : 72
  return (
    <Touchable style={styles.control} {...props}>
      <View style={styles.slot}>
        <View
          style={[
            styles.disc,
            { width: size, height: size, backgroundColor: colors[background] }
          ]}
        >
          <Icon as={icon} size={size * 0.4} color={foreground} />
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
    paddingVertical: 4,
    borderRadius: 8,
    userSelect: 'none'
  },
  slot: { height: 72, justifyContent: 'center' },
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' }
})
