import { HStack, Text, VStack } from '@gluestack-ui/themed'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { membersOf } from 'protocol'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  Caption,
  CARD,
  Icon,
  IconButton,
  OnlineDot,
  Touchable
} from 'src/components'
import { groupIcon } from 'src/components/Groups/icons'
import { useSnoozed } from 'src/components/Groups/snooze'
import { useArrangement } from 'src/components/Groups/useArrangement'
import ShareOffers from 'src/components/Sharing/ShareOffers'
import { formatMoment } from 'src/dates'
import { useOnline } from 'src/store/connection'

function Members({ group, onFill, onReorder }) {
  const { t } = useTranslation()
  const online = useOnline()
  const members = membersOf(useArrangement(), group.id)
  return (
    <VStack p="$4" pt="$2" space="md">
      {members.length > 0 && (
        <VStack
          role="list"
          aria-label={t('groups.membersOf', group)}
          space="sm"
        >
          {members.map((camera) => (
            <HStack
              key={camera.id}
              role="listitem"
              alignItems="center"
              gap="$5"
              pl="$1.5"
            >
              <OnlineDot camera={camera} />
              <Text flex={1}>{camera.name}</Text>
            </HStack>
          ))}
        </VStack>
      )}
      <ShareOffers group={group} />
      <HStack flexWrap="wrap" gap="$2">
        <Button
          variant="outline"
          icon={ListChecks}
          label={t('groups.actions.members')}
          disabled={!online}
          onPress={() => onFill(group)}
        />
        {members.length > 1 && (
          <Button
            variant="outline"
            icon={ArrowUpDown}
            label={t('groups.order.cameras')}
            disabled={!online}
            onPress={() => onReorder()}
          />
        )}
      </HStack>
    </VStack>
  )
}

/** A group on the Groups screen; it opens to show its members. */
function GroupRow({
  group,
  count,
  guard,
  expanded,
  onToggle,
  onMenu,
  onFill,
  onReorder
}) {
  const { t } = useTranslation()
  const snoozed = useSnoozed(group)
  const summary = [
    t('groups.cameraCount', { count }),
    guard && guard !== 'alert' && t(`modes.guard.${guard}`),
    snoozed &&
      t('groups.snooze.until', { time: formatMoment(group.snoozedUntil) })
  ]
  return (
    <VStack mx="$4" mb="$2" {...CARD}>
      <HStack alignItems="center" pr="$1">
        <Touchable
          style={styles.head}
          aria-expanded={expanded}
          onPress={() => onToggle(expanded ? null : group.id)}
        >
          <Icon as={groupIcon(group.icon)} />
          <VStack flex={1}>
            <Text bold color="$heading">
              {group.name}
            </Text>
            <Caption>{summary.filter(Boolean).join(' · ')}</Caption>
          </VStack>
          <Icon as={expanded ? ChevronUp : ChevronDown} color="muted" />
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={t('groups.menu', group)}
          onPress={() => onMenu(group.id)}
        />
      </HStack>
      {expanded && <Members {...{ group, onFill, onReorder }} />}
    </VStack>
  )
}

export default memo(GroupRow)

const styles = StyleSheet.create({
  head: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: 8
  }
})
