import { Box, HStack } from '@gluestack-ui/themed'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Folder from 'lucide-react-native/icons/folder'
import Plus from 'lucide-react-native/icons/plus'
import { membersOf } from 'protocol'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { Button, EmptyState } from 'src/components'
import { CameraOrderPanel } from 'src/components/Groups/CameraOrderPanel'
import { GroupDialog } from 'src/components/Groups/GroupDialog'
import { groupIcon } from 'src/components/Groups/icons'
import { GroupRow } from 'src/components/Groups/GroupRow'
import { ReorderPanel } from 'src/components/Groups/ReorderPanel'
import { useArrange } from 'src/components/Groups/useArrangement'
import { useGroupActions } from 'src/components/Groups/useGroupActions'
import { useOnline } from 'src/store/connection'

export const GroupList = memo(function GroupList({ arrangement }) {
  const { t } = useTranslation()
  const online = useOnline()
  const arrange = useArrange()
  const { actionsFor, dialog } = useGroupActions()
  const [creating, setCreating] = useState(false)
  const [expandedId, setExpandedId] = useState(null)
  const [ordering, setOrdering] = useState(null)
  const { groups } = arrangement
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
            members={membersOf(arrangement, group.id)}
            expanded={group.id === expandedId}
            actionsFor={actionsFor}
            onToggle={() =>
              setExpandedId(group.id === expandedId ? null : group.id)
            }
            onReorder={() => setOrdering('cameras')}
          />
        )}
      />
      {dialog}
      {creating && (
        <GroupDialog
          onSaved={({ id }) => setExpandedId(id)}
          onClose={() => setCreating(false)}
        />
      )}
    </Box>
  )
})
