import { useNavigation } from '@react-navigation/native'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import GalleryVertical from 'lucide-react-native/icons/gallery-vertical'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import List from 'lucide-react-native/icons/list'
import Router from 'lucide-react-native/icons/router'
import Search from 'lucide-react-native/icons/search'
import SquareCheck from 'lucide-react-native/icons/square-check'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, IconButton, Input, Menu } from 'src/components'
import { isOnOwnWifi } from 'src/components/AddCamera/setupState'
import SnoozeSheet from 'src/components/Groups/SnoozeSheet'
import { useSnooze } from 'src/components/Groups/useSnooze'
import AddCameraButton from 'src/components/Home/AddCameraButton'
import { ALL, tabName } from 'src/components/Home/tabs'
import { useOnline } from 'src/store/connection'
import { usePref } from 'src/store/prefs'
import { useWide } from 'src/theme'

export default function Toolbar({
  tab,
  search,
  onSearch,
  actionsFor,
  onSelectMany,
  onReorder
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const wide = useWide()
  const { group, cameras } = tab
  const [compact, setCompact] = usePref('compact')
  const [snoozed, setSnooze] = useSnooze(group)
  const [snoozingAll, setSnoozingAll] = useState(false)
  const snoozeAll = tab.key === ALL && {
    icon: snoozed ? Bell : BellOff,
    label: t(snoozed ? 'groups.actions.endSnooze' : 'groups.actions.snooze'),
    disabled: !online,
    onPress: () => (snoozed ? setSnooze(null) : setSnoozingAll(true))
  }
  const actions = group ? actionsFor(group, snoozed) : { snooze: snoozeAll }
  const name = tabName(tab, t)

  const multiView = {
    icon: LayoutGrid,
    label: t('multiView.title'),
    disabled: !online,
    onPress: () => navigation.navigate('MultiView', { groupId: tab.key })
  }
  const items = [
    {
      icon: compact ? GalleryVertical : List,
      label: t(compact ? 'home.largeCards' : 'home.compactList'),
      onPress: () => setCompact(!compact)
    },
    cameras.length > 0 && {
      icon: SquareCheck,
      label: t('home.selectMany'),
      disabled: !online,
      onPress: onSelectMany
    },
    cameras.length > 1 && {
      icon: ArrowUpDown,
      label: t('groups.order.cameras'),
      disabled: !online,
      onPress: onReorder
    },
    cameras.some(isOnOwnWifi) && {
      icon: Router,
      label: t('setup.walk.menu'),
      disabled: !online,
      onPress: () =>
        navigation.navigate('NewRouter', group && { groupId: group.id })
    },
    ...Object.values(actions)
  ]
  return (
    <View style={styles.bar}>
      <View style={styles.searchRoom}>
        <View style={styles.search}>
          <Input
            label={t('home.search')}
            hideLabel
            placeholder={t('home.searchHint')}
            icon={Search}
            value={search}
            onChangeText={onSearch}
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              search !== '' && (
                <IconButton
                  icon={X}
                  label={t('home.clearSearch')}
                  onPress={() => onSearch('')}
                />
              )
            }
          />
        </View>
      </View>
      {/* This icon shows the present state. The menu's icon shows the action. */}
      {actions.snooze && (
        <IconButton {...actions.snooze} icon={snoozed ? BellOff : Bell} />
      )}
      {wide ? (
        <View style={styles.buttons}>
          <Button variant="outline" {...multiView} />
          <AddCameraButton groupId={group?.id} />
        </View>
      ) : (
        <>
          <IconButton {...multiView} />
          <AddCameraButton iconOnly groupId={group?.id} />
        </>
      )}
      <Menu label={t('groups.menu', { name })} title={name} items={items} />
      {snoozingAll && <SnoozeSheet onClose={() => setSnoozingAll(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 6
  },
  searchRoom: { flex: 1, paddingRight: 8 },
  search: { maxWidth: 360 },
  buttons: { flexDirection: 'row', gap: 8, paddingHorizontal: 8 }
})
