import { Text } from '@gluestack-ui/themed'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useColors } from 'src/theme'

export default function LiveMark() {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <View style={[styles.mark, { backgroundColor: colors.scrim }]}>
      <View style={[styles.dot, { backgroundColor: colors.online }]} />
      <Text size="2xs" bold color="$white" textTransform="uppercase">
        {t('live.live')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  mark: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6
  },
  dot: { width: 8, height: 8, borderRadius: 4 }
})
