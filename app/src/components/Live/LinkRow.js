import { Text } from '@gluestack-ui/themed'
import { StyleSheet, View } from 'react-native'
import { Icon, Touchable } from 'src/components'
import { useCameraLinks } from 'src/components/Live/useCameraLinks'
import { useColors } from 'src/theme'

/** The screens about a camera, side by side. */
export default function LinkRow({ camera }) {
  const { card, border } = useColors()
  return (
    <View style={[styles.row, { backgroundColor: card, borderColor: border }]}>
      {useCameraLinks(camera).map(({ label, icon, ...link }) => (
        <Touchable key={label} style={styles.link} {...link}>
          <Icon as={icon} size={18} color="link" />
          <Text size="xs" color="$link" textAlign="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderWidth: 1, borderRadius: 6 },
  link: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2
  }
})
