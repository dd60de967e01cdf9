import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useColors } from 'src/theme'

/** Filled when online and hollow when not, so that colour is not the only sign. */
export default function OnlineDot({ online }) {
  const { t } = useTranslation()
  const colors = useColors()
  const colorStyle = online
    ? { backgroundColor: colors.online, borderColor: colors.online }
    : { borderColor: colors.muted }
  return (
    <View
      role="img"
      aria-label={t(online ? 'common.online' : 'common.offline')}
      style={[styles.dot, colorStyle]}
    />
  )
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 }
})
