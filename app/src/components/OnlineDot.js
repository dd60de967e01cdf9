import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useUpToDate } from 'src/store/connection'
import { useColors } from 'src/theme'

// Only a camera with a picture has a filled dot, so that colour is not the only sign.
const DOTS = {
  online: { color: 'online', filled: true },
  noVideo: { color: 'error' },
  off: { color: 'muted' },
  offline: { color: 'muted' },
  unknown: { color: 'inputBorder' }
}

function dotOf({ online, guard, video }) {
  if (!online) return 'offline'
  if (guard === 'off') return 'off'
  return video ? 'online' : 'noVideo'
}

export default function OnlineDot({ camera }) {
  const { t } = useTranslation()
  const name = useUpToDate() ? dotOf(camera) : 'unknown'
  const color = useColors()[DOTS[name].color]
  return (
    <View
      role="img"
      aria-label={t(`common.dot.${name}`)}
      style={[
        styles.dot,
        { borderColor: color },
        DOTS[name].filled && { backgroundColor: color }
      ]}
    />
  )
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 }
})
