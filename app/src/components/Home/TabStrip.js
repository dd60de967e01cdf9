import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import FolderCog from 'lucide-react-native/icons/folder-cog'
import FolderMinus from 'lucide-react-native/icons/folder-minus'
import LayoutList from 'lucide-react-native/icons/layout-list'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button, IconButton, PickerSheet, Row } from 'src/components'
import { GroupDialog } from 'src/components/Groups/GroupDialog'
import { groupIcon } from 'src/components/Groups/icons'
import { GroupTab } from 'src/components/Home/GroupTab'
import { ALL, tabName } from 'src/components/Home/tabs'
import { useOnline } from 'src/store/connection'
import { useColors } from 'src/theme'

/** Keeps the open tab in the middle of the strip, and lets the arrow, Home and End keys move along it. */
function useStripScroll(tabs, index, onSelect) {
  const scroller = useRef(null)
  const row = useRef(null)
  const state = useRef({ width: 0, tab: null, byKeyboard: false })

  const onShown = useCallback((tab) => {
    state.current.tab = tab
    if (state.current.byKeyboard) tab.focus()
    state.current.byKeyboard = false
    if (!state.current.width) return
    tab?.measureLayout(row.current, (x, _, width) =>
      scroller.current?.scrollTo({ x: x + (width - state.current.width) / 2 })
    )
  }, [])
  function onLayout({ nativeEvent }) {
    state.current.width = nativeEvent.layout.width
    onShown(state.current.tab)
  }
  function onKeyDown(event) {
    const place = {
      ArrowLeft: index - 1,
      ArrowRight: index + 1,
      Home: 0,
      End: tabs.length - 1
    }[event.key]
    const next = tabs[place]
    if (!next || place === index) return
    event.preventDefault()
    state.current.byKeyboard = true
    onSelect(next.key)
  }
  return { scroller, row, onShown, onLayout, onKeyDown }
}

function TabList({ tabs, value, onSelect, onCreate, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const plainIcon = (key) => (key === ALL ? LayoutList : FolderMinus)
  const options = tabs.map((tab) => ({
    value: tab.key,
    label: tabName(tab, t),
    description: t('groups.cameraCount', { count: tab.cameras.length }),
    icon: tab.group ? groupIcon(tab.group.icon) : plainIcon(tab.key)
  }))
  const manage = () => {
    onClose()
    navigation.navigate('Groups')
  }
  return (
    <PickerSheet
      open
      title={t('groups.title')}
      {...{ options, value, onClose }}
      onChange={onSelect}
    >
      <Row
        icon={Plus}
        title={t('groups.new')}
        disabled={!online}
        onPress={onCreate}
      />
      <Row icon={FolderCog} title={t('home.manageGroups')} onPress={manage} />
    </PickerSheet>
  )
}

export function TabStrip({ tabs, index, onSelect }) {
  const { t } = useTranslation()
  const colors = useColors()
  const online = useOnline()
  const [shown, setShown] = useState(null)
  const { scroller, row, onShown, onLayout, onKeyDown } = useStripScroll(
    tabs,
    index,
    onSelect
  )
  const close = () => setShown(null)
  const create = () => setShown('new')
  return (
    <View style={[styles.strip, { borderColor: colors.border }]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={onLayout}
      >
        <View
          ref={row}
          role="tablist"
          aria-label={t('groups.title')}
          collapsable={false}
          style={styles.row}
          onKeyDown={onKeyDown}
        >
          {tabs.map((tab, place) => (
            <GroupTab
              key={tab.key}
              tabKey={tab.key}
              name={tabName(tab, t)}
              group={tab.group}
              offline={tab.offline}
              unseen={tab.unseen}
              open={place === index}
              onSelect={onSelect}
              onShown={onShown}
            />
          ))}
        </View>
      </ScrollView>
      {tabs.length > 1 ? (
        <IconButton
          icon={ChevronDown}
          label={t('home.listGroups')}
          onPress={() => setShown('list')}
        />
      ) : (
        <Button
          variant="link"
          icon={Plus}
          label={t('groups.new')}
          disabled={!online}
          onPress={create}
        />
      )}
      {shown === 'list' && (
        <TabList
          tabs={tabs}
          value={tabs[index].key}
          onSelect={onSelect}
          onCreate={create}
          onClose={close}
        />
      )}
      {shown === 'new' && (
        <GroupDialog onSaved={({ id }) => onSelect(id)} onClose={close} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderBottomWidth: 1
  },
  row: { flexDirection: 'row' }
})
