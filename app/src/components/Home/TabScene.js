import SearchX from 'lucide-react-native/icons/search-x'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState } from 'src/components'
import { groupIcon } from 'src/components/Groups/icons'
import { useSnoozed } from 'src/components/Groups/snooze'
import SnoozeNote from 'src/components/Groups/SnoozeNote'
import CameraCard from 'src/components/Home/CameraCard'
import CameraGrid from 'src/components/Home/CameraGrid'
import { ALL, searchCameras } from 'src/components/Home/tabs'
import Invites from 'src/components/Sharing/Invites'
import ShareOffers from 'src/components/Sharing/ShareOffers'
import { useOnline } from 'src/store/connection'

function Notes({ group }) {
  const snoozed = useSnoozed(group)
  return (
    <View style={styles.notes}>
      <Invites />
      {snoozed && <SnoozeNote group={group} />}
      {group && <ShareOffers group={group} />}
      {/* Adds one more gap, between the last note and the cards. */}
      <View />
    </View>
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

/** The cameras of one tab. `groupNames` is given where cards should name their group. */
function TabScene({ tab, width, search, selection, groupNames, handlers }) {
  return (
    <CameraGrid
      cameras={search ? searchCameras(tab.cameras, search) : tab.cameras}
      width={width}
      header={<Notes group={tab.group} />}
      empty={<Empty tab={tab} search={search} handlers={handlers} />}
      renderCard={(camera, inset) => (
        <CameraCard
          camera={camera}
          groupName={groupNames?.get(camera.groupId)}
          selected={selection?.includes(camera.id)}
          inset={inset}
          handlers={handlers}
        />
      )}
    />
  )
}

export default memo(TabScene)

const styles = StyleSheet.create({ notes: { paddingHorizontal: 16, gap: 8 } })
