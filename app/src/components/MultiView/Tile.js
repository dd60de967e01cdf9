import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { OnlineDot, Touchable } from 'src/components'
import CameraPlayer from 'src/components/Live/CameraPlayer'
import { useColors } from 'src/theme'

export default function Tile({ camera, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const colors = useColors()
  const [state, setState] = useState()
  const { id: cameraId, name } = camera
  return (
    <View testID="tile" style={[styles.tile, style]}>
      <CameraPlayer
        cameraId={cameraId}
        quality="SD"
        muted
        active={useIsFocused()}
        onStatus={(status) => setState(status.state)}
      />
      <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
        <OnlineDot camera={camera} />
        <Text
          testID="tile-name"
          numberOfLines={1}
          style={[styles.name, { color: colors.white }]}
        >
          {name}
        </Text>
      </View>
      {/* It covers the whole tile, unless the player itself waits for a tap. */}
      {state !== 'needsTap' && (
        <Touchable
          aria-label={t('multiView.open', { name })}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            pressed && { backgroundColor: colors.backdrop }
          ]}
          onPress={() => navigation.navigate('Live', { cameraId })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { borderRadius: 4, overflow: 'hidden' },
  caption: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8
  },
  name: { flexShrink: 1, fontSize: 13, fontWeight: 'bold' }
})
