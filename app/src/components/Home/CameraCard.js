import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Users from 'lucide-react-native/icons/users'
import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import { mainKind } from 'protocol'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { useCardSnapshotQuery } from 'src/api/snapshots'
import {
  Badge,
  Icon,
  IconButton,
  OnlineDot,
  Thumbnail,
  Touchable
} from 'src/components'
import { RENEW_URLS } from 'src/components/renewUrls'
import { useTimeAgo } from 'src/components/useTimeAgo'
import { useColors } from 'src/theme'

/** The latest event's thumbnail, or what the camera sees now if it has had no event. */
function CameraPicture({ camera }) {
  const thumbnail = camera.latestEvent?.thumbnailUrl
  const { currentData: snapshot } = useCardSnapshotQuery(camera.id, {
    ...RENEW_URLS,
    skip: Boolean(thumbnail) || !camera.online || !camera.video
  })
  return (
    <Thumbnail
      url={thumbnail ?? snapshot ?? null}
      icon={camera.online ? Video : VideoOff}
      style={{ borderRadius: 0, opacity: camera.online ? 1 : 0.45 }}
    />
  )
}

function statusOf({ status, online, video, lastSeen, latestEvent }) {
  if (status === 'updating') return { key: 'updating' }
  if (!online) return { key: 'offline', at: lastSeen }
  if (!video) return { key: 'noVideo' }
  if (!latestEvent) return { key: 'quiet' }
  return {
    key: 'event',
    kind: mainKind(latestEvent),
    at: latestEvent.startedAt
  }
}

/** The one line under a camera's name: what is wrong with it, or else what it last saw. */
function CameraStatus({ camera }) {
  const { t } = useTranslation()
  const colors = useColors()
  const { key, kind, at } = statusOf(camera)
  const ago = useTimeAgo(at)
  return (
    <Text numberOfLines={1} style={{ fontSize: 14, color: colors.muted }}>
      {t(`home.status.${key}`, { ago, noun: kind && t(`kinds.${kind}.noun`) })}
    </Text>
  )
}

/**
 * `selected` is undefined unless cameras are being selected. Plain views keep a
 * tab of cards quick to draw.
 */
function CameraCard({ camera, groupName, selected, inset, handlers }) {
  const { onPress, onHold, onMenu, onAlerts } = handlers
  const { t } = useTranslation()
  const colors = useColors()
  const { name, unseenAlerts: count } = camera
  const selecting = selected !== undefined
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: selected ? colors.tab : colors.border
  }
  return (
    <View
      testID="camera-card"
      style={[styles.card, inset && styles.inset, colorStyle]}
    >
      <Touchable
        // Changing its role would make a browser replace the element in the middle of a long press.
        aria-pressed={selected}
        accessibilityState={{ selected }}
        onPress={() => onPress(camera)}
        onLongPress={() => onHold(camera)}
      >
        <CameraPicture camera={camera} />
        <View style={styles.caption}>
          <View style={styles.title}>
            <OnlineDot online={camera.online} />
            <Text
              testID="camera-name"
              numberOfLines={1}
              style={[styles.name, { color: colors.heading }]}
            >
              {name}
            </Text>
          </View>
          <CameraStatus camera={camera} />
        </View>
        <View style={styles.badges}>
          {camera.shared && <Badge label={t('home.shared')} icon={Users} />}
          {groupName && <Badge label={groupName} />}
        </View>
        {selecting && (
          <View style={[styles.corner, styles.tick]}>
            <Icon as={selected ? SquareCheck : Square} size={24} />
          </View>
        )}
      </Touchable>
      {!selecting && count > 0 && (
        <Touchable
          aria-label={t('home.newAlertsOn', { count, name })}
          style={styles.alerts}
          onPress={() => onAlerts(camera)}
        >
          <Badge tone="error" label={t('home.newAlerts', { count })} />
        </Touchable>
      )}
      {!selecting && (
        <View style={styles.corner}>
          <IconButton
            icon={EllipsisVertical}
            label={t('home.cameraMenu', { name })}
            onPress={() => onMenu(camera)}
          />
        </View>
      )}
    </View>
  )
}

export default memo(CameraCard)

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', borderBottomWidth: 1 },
  inset: { borderRadius: 6, borderWidth: 1 },
  caption: { paddingVertical: 10, paddingLeft: 16, paddingRight: 56, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1, fontSize: 16, fontWeight: 'bold' },
  badges: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 96,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6
  },
  alerts: { position: 'absolute', top: 0, right: 0, padding: 10 },
  corner: { position: 'absolute', right: 6, bottom: 8 },
  tick: { padding: 10 }
})
