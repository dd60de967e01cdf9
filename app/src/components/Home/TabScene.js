import SearchX from 'lucide-react-native/icons/search-x'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState } from 'src/components'
import { groupIcon } from 'src/components/Groups/icons'
import { laterOf } from 'src/components/Groups/snooze'
import SnoozeNote from 'src/components/Groups/SnoozeNote'
import CameraCard from 'src/components/Home/CameraCard'
import CameraGrid from 'src/components/Home/CameraGrid'
import { ALL, searchCameras } from 'src/components/Home/tabs'
import ModeBars from 'src/components/Modes/ModeBars'
import Invites from 'src/components/Sharing/Invites'
import ShareOffers from 'src/components/Sharing/ShareOffers'
import { useOnline } from 'src/store/connection'
import { usePref } from 'src/store/prefs'

function Notes({ group, modeBars }) {
  return (
    <>
      {modeBars && (
        <View style={styles.modes}>
          <ModeBars />
        </View>
      )}
      <View style={styles.notes}>
        <Invites />
        <SnoozeNote />
        {group && <SnoozeNote group={group} />}
        {group && <ShareOffers group={group} />}
        {/* Adds one more gap, between the last note and the cards. */}
        <View />
      </View>
    </>
  )
}

function Empty({ tab, search, handlers }) {
  const { t } = useTranslation()
  const online = useOnline()
  if (tab.group && !tab.cameras.length)
    return (
      <EmptyState
        icon={groupIcon(tab.group.icon)}
        title={t('home.emptyGroup', { name: tab.group.name })}
        description={t('home.emptyGroupHelp')}
        action={
          <Button
            label={t('home.fillGroup')}
            disabled={!online}
            onPress={() => handlers.onFill(tab.group)}
          />
        }
      />
    )
  return (
    <EmptyState
      icon={SearchX}
      title={t('home.noMatch', { search: search.trim() })}
      description={t('home.noMatchHelp')}
      action={
        tab.key !== ALL && (
          <Button
            variant="outline"
            label={t('home.searchAll')}
            onPress={handlers.onSearchAll}
          />
        )
      }
    />
  )
}

/** The cameras of one tab. `groups` maps ids to groups; `allSnoozedUntil` is the snooze of every camera. */
function TabScene({
  tab,
  width,
  search,
  selection,
  groups,
  allSnoozedUntil,
  modeBars,
  reveal,
  handlers
}) {
  const [compact] = usePref('compact')
  return (
    <CameraGrid
      cameras={search ? searchCameras(tab.cameras, search) : tab.cameras}
      width={width}
      compact={compact}
      reveal={reveal}
      onRevealed={handlers.onRevealed}
      header={<Notes group={tab.group} modeBars={modeBars} />}
      empty={<Empty tab={tab} search={search} handlers={handlers} />}
      renderCard={(camera, inset) => {
        const group = groups.get(camera.groupId)
        return (
          <CameraCard
            camera={camera}
            groupName={tab.key === ALL ? group?.name : undefined}
            snoozedUntil={laterOf(group?.snoozedUntil, allSnoozedUntil)}
            selected={selection?.includes(camera.id)}
            {...{ inset, compact, handlers }}
          />
        )
      }}
    />
  )
}

export default memo(TabScene)

const styles = StyleSheet.create({
  modes: { paddingBottom: 8 },
  notes: { paddingHorizontal: 16, gap: 8 }
})
