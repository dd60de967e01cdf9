import { useNavigation, useRoute } from '@react-navigation/native'
import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useAllSnooze } from 'src/api/groups'
import CameraOrderPanel from 'src/components/Groups/CameraOrderPanel'
import { useGroupActions } from 'src/components/Groups/useGroupActions'
import CameraMenu from 'src/components/Home/CameraMenu'
import MoveSheet from 'src/components/Home/MoveSheet'
import SelectionBar from 'src/components/Home/SelectionBar'
import TabPager from 'src/components/Home/TabPager'
import { ALL, searchCameras, tabsOf } from 'src/components/Home/tabs'
import TabScene from 'src/components/Home/TabScene'
import TabStrip from 'src/components/Home/TabStrip'
import Toolbar from 'src/components/Home/Toolbar'
import ModeBars from 'src/components/Modes/ModeBars'
import { toggled } from 'src/components/toggled'
import { useOnline } from 'src/store/connection'
import { usePref } from 'src/store/prefs'

const MIN_HEIGHT = 540
const MODE_BAR_HEIGHT = 80

/** The open tab's index, and a function that opens one by key. It is remembered; a link may ask for another. */
function useOpenTab(tabs) {
  const navigation = useNavigation()
  const asked = useRoute().params?.tab
  const [remembered, open] = usePref('lastTab')
  const index = tabs.findIndex(({ key }) => key === (asked ?? remembered))

  useEffect(() => {
    if (index < 0) open(ALL)
    else if (asked) open(asked)
    if (asked) navigation.setParams({ tab: undefined })
  }, [asked, index, navigation, open])

  return [Math.max(index, 0), open]
}

/** Home for someone who has cameras: the tabs, their toolbar and the cards. */
function CameraBrowser({ arrangement }) {
  const navigation = useNavigation()
  const online = useOnline()
  const tabs = useMemo(() => tabsOf(arrangement), [arrangement])
  const groups = useMemo(
    () => new Map(arrangement.groups.map((group) => [group.id, group])),
    [arrangement.groups]
  )
  const allSnoozedUntil = useAllSnooze()[0].data?.snoozedUntil
  // The mode scrolls away with the cards where it would leave them too little room.
  const homes = useMemo(
    () => new Set(arrangement.cameras.map(({ ownerId }) => ownerId)).size,
    [arrangement.cameras]
  )
  const modesScroll =
    useWindowDimensions().height < MIN_HEIGHT + homes * MODE_BAR_HEIGHT
  const [index, openTab] = useOpenTab(tabs)
  const { actionsFor, dialog, openMembers } = useGroupActions()
  const [typed, setTyped] = useState('')
  const search = useDeferredValue(typed)
  const [ordering, setOrdering] = useState(false)
  const [picked, setPicked] = useState(null)
  const [menuId, setMenuId] = useState(null)
  const [menuOpen, setMenuOpen] = useState(false)
  const [moving, setMoving] = useState(false)
  const selection = online ? picked : null
  const selecting = selection !== null

  const handlers = useMemo(
    () => ({
      onPress: ({ id }) =>
        selecting
          ? setPicked((ids) => toggled(ids, id))
          : navigation.navigate('Live', { cameraId: id }),
      onHold: ({ id }) => online && setPicked((ids) => toggled(ids ?? [], id)),
      onMenu: ({ id }) => {
        setMenuId(id)
        setMenuOpen(true)
      },
      onAlerts: ({ id }) => navigation.navigate('Events', { cameraId: id }),
      onFill: openMembers,
      onRevealed: () => navigation.setParams({ reveal: undefined }),
      onSearchAll: () => openTab(ALL)
    }),
    [selecting, online, navigation, openMembers, openTab]
  )

  const reveal = useRoute().params?.reveal
  const tab = tabs[index]
  const subjectIds = selection ?? [menuId]
  const subjects = arrangement.cameras.filter(({ id }) =>
    subjectIds.includes(id)
  )
  const selectShown = () => {
    const shown = searchCameras(tab.cameras, search).map(({ id }) => id)
    setPicked([...new Set([...selection, ...shown])])
  }

  if (ordering && online)
    return (
      <CameraOrderPanel
        cameras={tab.cameras}
        onDone={() => setOrdering(false)}
      />
    )
  return (
    <View style={styles.fill}>
      {!modesScroll && <ModeBars />}
      <TabStrip {...{ tabs, index, allSnoozedUntil }} onSelect={openTab} />
      {selecting ? (
        <SelectionBar
          count={subjects.length}
          onSelectAll={selectShown}
          onMove={() => setMoving(true)}
          onCancel={() => setPicked(null)}
        />
      ) : (
        <Toolbar
          tab={tab}
          search={typed}
          onSearch={setTyped}
          actionsFor={actionsFor}
          onSelectMany={() => setPicked([])}
          onReorder={() => setOrdering(true)}
        />
      )}
      <TabPager
        tabs={tabs}
        index={index}
        onSelect={openTab}
        renderTab={(shown, width) => (
          <TabScene
            {...{ width, search, selection, groups, allSnoozedUntil, handlers }}
            tab={shown}
            modeBars={modesScroll}
            reveal={shown === tab ? reveal : undefined}
          />
        )}
      />
      {!selecting && subjects[0] && (
        <CameraMenu
          open={menuOpen}
          camera={subjects[0]}
          onMove={() => setMoving(true)}
          onClose={() => setMenuOpen(false)}
        />
      )}
      <MoveSheet
        open={moving}
        cameras={subjects}
        onMoved={() => setPicked(null)}
        onClose={() => setMoving(false)}
      />
      {dialog}
    </View>
  )
}

export default memo(CameraBrowser)

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
