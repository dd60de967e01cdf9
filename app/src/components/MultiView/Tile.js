import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { OnlineDot, Touchable } from 'src/components'
import CameraPlayer from 'src/components/Live/CameraPlayer'
import { useColors } from 'src/theme'

export const CAPTION_HEIGHT = 36

export default function Tile({ camera }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const colors = useColors()
  const { id: cameraId, name } = camera
  return (
    <View
      testID="tile"
      style={[
        styles.tile,
        { backgroundColor: colors.card, borderColor: colors.border }
      ]}
    >
      <CameraPlayer
        cameraId={cameraId}
        quality="SD"
        muted
        active={useIsFocused()}
      />
      <View style={styles.caption}>
        <OnlineDot camera={camera} />
        <Text
          testID="tile-name"
          numberOfLines={1}
          style={[styles.name, { color: colors.heading }]}
        >
          {name}
        </Text>
      </View>
      {/* It lies over the player, whose page would otherwise take the tap. */}
      <Touchable
        aria-label={t('multiView.open', { name })}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: colors.backdrop }
        ]}
        onPress={() => navigation.navigate('Live', { cameraId })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { borderRadius: 6, borderWidth: 1, overflow: 'hidden' },
  caption: {
    minHeight: CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10
  },
  name: { flexShrink: 1, fontSize: 14, fontWeight: 'bold' }
})
