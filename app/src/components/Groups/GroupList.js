import { Box, HStack } from '@gluestack-ui/themed'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Folder from 'lucide-react-native/icons/folder'
import Plus from 'lucide-react-native/icons/plus'
import { membersOf } from 'protocol'
import { memo, useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { Button, EmptyState, MenuSheet } from 'src/components'
import CameraOrderPanel from 'src/components/Groups/CameraOrderPanel'
import GroupDialog from 'src/components/Groups/GroupDialog'
import GroupRow from 'src/components/Groups/GroupRow'
import { groupIcon } from 'src/components/Groups/icons'
import ReorderPanel from 'src/components/Groups/ReorderPanel'
import { useSnoozed } from 'src/components/Groups/snooze'
import { useArrange } from 'src/components/Groups/useArrangement'
import { useGroupActions } from 'src/components/Groups/useGroupActions'
import { useOnline } from 'src/store/connection'

const SETTLE_MS = 2000

/**
 * Scrolls a FlatList to its end. Rows that are not drawn yet have no height, so
 * the end is followed for as long as it takes them to appear.
 */
function useShowLast() {
  const ref = useRef(null)
  const followUntil = useRef(0)
  function follow() {
    if (Date.now() < followUntil.current)
      ref.current?.getNativeScrollRef().scrollToEnd({ animated: false })
  }
  function showLast() {
    followUntil.current = Date.now() + SETTLE_MS
    follow()
  }
  return { list: { ref, onContentSizeChange: follow }, showLast }
}

function GroupList({ arrangement }) {
  const { t } = useTranslation()
  const online = useOnline()
  const arrange = useArrange()
  const { actionsFor, dialog, openMembers } = useGroupActions()
  const [creating, setCreating] = useState(false)
  const [expandedId, setExpandedId] = useState(null)
  const [ordering, setOrdering] = useState(null)
  const [menuId, setMenuId] = useState(null)
  const orderCameras = useCallback(() => setOrdering('cameras'), [])
  const { groups } = arrangement
  const menuGroup = groups.find(({ id }) => id === menuId)
  const snoozed = useSnoozed(menuGroup)
  const { list, showLast } = useShowLast()
  const done = () => setOrdering(null)

  if (online && ordering === 'groups')
    return (
      <ReorderPanel
        title={t('groups.order.groups')}
        items={groups.map((group) => ({
          ...group,
          icon: groupIcon(group.icon)
        }))}
        onReorder={(groupIds) => arrange({ type: 'orderGroups', groupIds })}
        onDone={done}
      />
    )
  if (online && ordering === 'cameras')
    return (
      <CameraOrderPanel
        cameras={membersOf(arrangement, expandedId)}
        onDone={done}
      />
    )

  const create = (
    <Button
      icon={Plus}
      label={t('groups.new')}
      disabled={!online}
      onPress={() => setCreating(true)}
    />
  )
  const toolbar = (
    <HStack px="$4" pb="$4" gap="$2" flexWrap="wrap">
      {create}
      {groups.length > 1 && (
        <Button
          variant="outline"
          icon={ArrowUpDown}
          label={t('groups.order.groups')}
          disabled={!online}
          onPress={() => setOrdering('groups')}
        />
      )}
    </HStack>
  )
  return (
    <Box flex={1}>
      {groups.length > 0 && toolbar}
      <FlatList
        {...list}
        data={groups}
        initialNumToRender={14}
        ListEmptyComponent={
          <EmptyState
            icon={Folder}
            title={t('groups.empty')}
            description={t('groups.emptyHelp')}
            action={create}
          />
        }
        renderItem={({ item: group }) => (
          <GroupRow
            group={group}
            count={membersOf(arrangement, group.id).length}
            guard={
              membersOf(arrangement, group.id).find(({ shared }) => !shared)
                ?.guard
            }
            expanded={group.id === expandedId}
            onToggle={setExpandedId}
            onMenu={setMenuId}
            onFill={openMembers}
            onReorder={orderCameras}
          />
        )}
      />
      {menuGroup && (
        <MenuSheet
          title={menuGroup.name}
          items={Object.values(actionsFor(menuGroup, snoozed))}
          onClose={() => setMenuId(null)}
        />
      )}
      {dialog}
      {creating && (
        <GroupDialog
          onSaved={({ id }) => {
            setExpandedId(id)
            showLast()
          }}
          onClose={() => setCreating(false)}
        />
      )}
    </Box>
  )
}

export default memo(GroupList)
