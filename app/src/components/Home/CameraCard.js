import BellOff from 'lucide-react-native/icons/bell-off'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Users from 'lucide-react-native/icons/users'
import { records } from 'protocol'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { Badge, Icon, IconButton, OnlineDot, Touchable } from 'src/components'
import { useSnoozed } from 'src/components/Groups/snooze'
import CameraPicture from 'src/components/Home/CameraPicture'
import {
  describePending,
  describeState,
  isFault,
  stateOf,
  timeOf
} from 'src/components/Home/cameraState'
import SpareStream from 'src/components/Live/SpareStream'
import { GUARD_ICONS } from 'src/components/Modes/icons'
import { useTimeAgo } from 'src/components/useTimeAgo'
import { TOUCH_SIZE, useColors } from 'src/theme'

function Status({ camera, compact }) {
  const { t } = useTranslation()
  const colors = useColors()
  const state = stateOf(camera)
  const ago = useTimeAgo(timeOf(camera))
  const lines = [
    describeState(camera, ago, t),
    !camera.online && describePending(camera, t)
  ]
  const attention = camera.guardPending || state === 'notRecording'
  const color = isFault(state) ? 'error' : attention ? 'warning' : 'muted'
  return (
    <Text style={{ fontSize: compact ? 12 : 14, color: colors[color] }}>
      {lines.filter(Boolean).join('\n')}
    </Text>
  )
}

function useBadges(camera, snoozedUntil) {
  const { t } = useTranslation()
  const snoozed = useSnoozed({ snoozedUntil })
  const { guard, guardPending } = camera
  // A camera that cannot record must not be labelled as recording.
  const showGuard = records(guard) ? stateOf(camera) === 'quiet' : !guardPending
  return [
    camera.shared && { label: t('home.shared'), icon: Users },
    showGuard && {
      label: t(`modes.guard.${guard}`),
      icon: GUARD_ICONS[guard],
      tone: 'info'
    },
    snoozed && { label: t('home.snoozedBadge'), icon: BellOff, tone: 'warning' }
  ].filter(Boolean)
}

/**
 * A picture over a caption, or with `compact` a row. `selected` is undefined unless
 * cameras are being selected. Plain views keep a tab of cards quick to draw.
 */
function CameraCard({
  camera,
  groupName,
  snoozedUntil,
  selected,
  inset,
  compact,
  handlers
}) {
  const { onPress, onHold, onMenu, onAlerts } = handlers
  const { t } = useTranslation()
  const colors = useColors()
  const badges = useBadges(camera, snoozedUntil)
  const { name, unseenAlerts: count } = camera
  const selecting = selected !== undefined
  const alerts = !selecting && count > 0
  const layout = compact ? row : tall
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: selected ? colors.tab : colors.border
  }
  return (
    <View
      testID="camera-card"
      style={[styles.card, inset && styles.inset, layout.card, colorStyle]}
    >
      <Touchable
        // Changing its role would make a browser replace the element in the middle of a long press.
        aria-pressed={selected}
        accessibilityState={{ selected }}
        style={layout.body}
        onPress={() => onPress(camera)}
        onLongPress={() => onHold(camera)}
      >
        <CameraPicture camera={camera} style={layout.picture} />
        <View style={layout.caption}>
          <View style={styles.title}>
            <OnlineDot camera={camera} />
            <Text
              testID="camera-name"
              numberOfLines={1}
              style={[styles.name, { color: colors.heading }]}
            >
              {name}
            </Text>
            {compact &&
              badges.map(
                ({ label, icon, tone }) =>
                  icon && (
                    <View key={label} role="img" aria-label={label}>
                      <Icon as={icon} size={14} color={tone ?? 'muted'} />
                    </View>
                  )
              )}
          </View>
          <Status camera={camera} compact={compact} />
        </View>
        {!compact && (
          <View style={tall.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
            {groupName && <Badge label={groupName} />}
          </View>
        )}
        {selecting && (
          <View style={[layout.menu, styles.tick]}>
            <Icon as={selected ? SquareCheck : Square} size={24} />
          </View>
        )}
      </Touchable>
      <SpareStream camera={camera} />
      {alerts && (
        <Touchable
          aria-label={t('home.newAlertsOn', { count, name })}
          style={layout.alerts}
          onPress={() => onAlerts(camera)}
        >
          <Badge
            tone="error"
            label={compact ? String(count) : t('home.newAlerts', { count })}
          />
        </Touchable>
      )}
      {!selecting && (
        <View style={layout.menu}>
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
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1, fontSize: 16, fontWeight: 'bold' },
  tick: { padding: 10 }
})

const tall = StyleSheet.create({
  caption: { paddingVertical: 10, paddingLeft: 16, paddingRight: 56, gap: 2 },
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
  menu: { position: 'absolute', right: 6, bottom: 8 }
})

const row = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  picture: { width: 108 },
  caption: { flex: 1, paddingVertical: 2, paddingLeft: 12, gap: 1 },
  alerts: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center'
  },
  menu: { marginRight: 6 }
})
