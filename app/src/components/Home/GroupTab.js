import BellOff from 'lucide-react-native/icons/bell-off'
import VideoOff from 'lucide-react-native/icons/video-off'
import { memo, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { Icon, Touchable } from 'src/components'
import { groupIcon } from 'src/components/Groups/icons'
import { useSnoozed } from 'src/components/Groups/snooze'
import { useColors } from 'src/theme'

function GroupTab({
  tabKey,
  name,
  group,
  offline,
  unseen,
  open,
  onSelect,
  onShown
}) {
  const { t } = useTranslation()
  const colors = useColors()
  const ref = useRef(null)
  const snoozed = useSnoozed(group)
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
      {offline > 0 && (
        <View
          role="img"
          aria-label={t('home.offlineCount', { count: offline })}
          style={[styles.pill, { backgroundColor: colors.badge }]}
        >
          <Icon as={VideoOff} size={12} color="heading" />
          <Text style={[styles.count, { color: colors.heading }]}>
            {offline}
          </Text>
        </View>
      )}
      {unseen > 0 && (
        <View
          role="img"
          aria-label={t('home.unseenCount', { count: unseen })}
          style={[styles.pill, { backgroundColor: colors.error }]}
        >
          <Text style={[styles.count, { color: colors.card }]}>
            {unseen > 99 ? '99+' : unseen}
          </Text>
        </View>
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
