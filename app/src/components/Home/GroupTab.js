import BellOff from 'lucide-react-native/icons/bell-off'
import VideoOff from 'lucide-react-native/icons/video-off'
import { memo, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { Icon, Touchable } from 'src/components'
import { groupIcon } from 'src/components/Groups/icons'
import { useSnoozed } from 'src/components/Groups/snooze'
import { GUARD_ICONS } from 'src/components/Modes/icons'
import { useColors } from 'src/theme'

// A tab counts its cameras in these states, of which the first two are faults.
const PILLS = [
  {
    states: ['offline', 'noVideo'],
    icon: VideoOff,
    color: 'error',
    fill: 'errorTint'
  },
  { states: ['off'], icon: GUARD_ICONS.off },
  { states: ['notRecording'], icon: GUARD_ICONS.live },
  { states: ['quiet'], icon: GUARD_ICONS.record },
  { states: ['unseen'], color: 'card', fill: 'error' }
]

function Pill({ counts, states, icon, color = 'heading', fill = 'badge' }) {
  const { t } = useTranslation()
  const colors = useColors()
  const total = states.reduce((sum, state) => sum + counts[state], 0)
  const label = states
    .filter((state) => counts[state])
    .map((state) => t(`home.count.${state}`, { count: counts[state] }))
    .join(', ')
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      {icon && <Icon as={icon} size={12} color={color} />}
      <Text style={[styles.count, { color: colors[color] }]}>
        {total > 99 ? '99+' : total}
      </Text>
    </View>
  )
}

function GroupTab({
  tabKey,
  name,
  group,
  snoozedUntil,
  open,
  onSelect,
  onShown,
  ...counts
}) {
  const { t } = useTranslation()
  const colors = useColors()
  const ref = useRef(null)
  const snoozed = useSnoozed({ snoozedUntil })
  useEffect(() => {
    if (open) onShown(ref.current)
  }, [open, onShown])

  const color = open ? 'heading' : 'text'
  return (
    <Touchable
      ref={ref}
      role="tab"
      aria-selected={open}
      tabIndex={open ? 0 : -1}
      style={[styles.tab, { borderColor: open ? colors.tab : 'transparent' }]}
      onPress={() => onSelect(tabKey)}
    >
      {group && <Icon as={groupIcon(group.icon)} size={16} color={color} />}
      <Text
        style={[styles.name, open && styles.bold, { color: colors[color] }]}
      >
        {name}
      </Text>
      {snoozed && (
        <View role="img" aria-label={t('home.snoozed')}>
          <Icon as={BellOff} size={14} color="warning" />
        </View>
      )}
      {PILLS.filter(({ states }) => states.some((state) => counts[state])).map(
        (pill) => (
          <Pill key={pill.states[0]} counts={counts} {...pill} />
        )
      )}
    </Touchable>
  )
}

export default memo(GroupTab)

const styles = StyleSheet.create({
  tab: {
    minHeight: 48,
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 3,
    borderBottomWidth: 3
  },
  name: { fontSize: 14 },
  bold: { fontWeight: 'bold' },
  pill: {
    minWidth: 18,
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 5,
    borderRadius: 9
  },
  count: { fontSize: 11, fontWeight: 'bold' }
})
