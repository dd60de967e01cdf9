import { useTranslation } from 'react-i18next'
import { Text } from 'react-native'
import { useTimeAgo } from 'src/components/useTimeAgo'
import { useColors } from 'src/theme'

function statusOf({ status, online, video, lastSeen, latestEvent }) {
  if (status === 'updating') return { key: 'updating' }
  if (!online) return { key: 'offline', at: lastSeen }
  if (!video) return { key: 'noVideo' }
  if (!latestEvent) return { key: 'quiet' }
  return { key: latestEvent.type, at: latestEvent.startedAt }
}

/** The one line under a camera's name: what is wrong with it, or else what it last saw. */
export default function CameraStatus({ camera }) {
  const { t } = useTranslation()
  const colors = useColors()
  const { key, at } = statusOf(camera)
  const ago = useTimeAgo(at)
  return (
    <Text numberOfLines={1} style={{ fontSize: 14, color: colors.muted }}>
      {t(`home.status.${key}`, { ago })}
    </Text>
  )
}
