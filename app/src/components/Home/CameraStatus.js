import { useEffect, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native'
import { useColors } from 'src/theme'
import { format } from 'timeago.js'

const REFRESH_MS = 30_000

function statusOf({ status, online, video, lastSeen, latestEvent }) {
  if (status === 'updating') return { key: 'updating' }
  if (!online) return { key: 'offline', at: lastSeen }
  if (!video) return { key: 'noVideo' }
  if (!latestEvent) return { key: 'quiet' }
  return { key: latestEvent.type, at: latestEvent.startedAt }
}

/** The one line under a camera's name: what is wrong with it, or else what it last saw. */
export function CameraStatus({ camera }) {
  const { t } = useTranslation()
  const colors = useColors()
  const [, refresh] = useReducer((ticks) => ticks + 1, 0)
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_MS)
    return () => clearInterval(timer)
  }, [])
  const { key, at } = statusOf(camera)
  // A phone whose clock is behind would otherwise say "in 20 seconds".
  const ago = at && format(Math.min(Date.parse(at), Date.now()))
  return (
    <Text numberOfLines={1} style={{ fontSize: 14, color: colors.muted }}>
      {t(`home.status.${key}`, { ago })}
    </Text>
  )
}
