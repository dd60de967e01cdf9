import { Box, VStack } from '@gluestack-ui/themed'
import { skipToken } from '@reduxjs/toolkit/query'
import CirclePlay from 'lucide-react-native/icons/circle-play'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useEventQuery, useEventsInfiniteQuery } from 'src/api/events'
import { EmptyState, Screen } from 'src/components'
import DayCard from 'src/components/Events/DayCard'
import EventList from 'src/components/Events/EventList'
import Filters from 'src/components/Events/Filters'
import Playback from 'src/components/Events/Playback'
import { useMarkSeen } from 'src/components/Events/useMarkSeen'
import { dayOf } from 'src/dates'

// Thumbnail URLs last fifteen minutes.
const RENEW = { pollingInterval: 5 * 60_000 }
const NO_FILTER = {
  cameraId: undefined,
  groupId: undefined,
  type: undefined,
  day: undefined
}
const BESIDE = {
  flex: 1.3,
  alignSelf: 'flex-start',
  mr: '$4',
  rounded: '$lg',
  borderWidth: 1,
  overflow: 'hidden'
}
const ABOVE = { mb: '$2', borderBottomWidth: 1 }

export default function Events({ route, navigation }) {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const { cameraId, groupId, eventId } = route.params ?? {}
  const [{ type, day }, setNarrowing] = useState({})
  const filter = { cameraId, groupId, type, day }
  const list = useEventsInfiniteQuery(filter, RENEW)
  const chosen = useEventQuery(eventId ?? skipToken)
  useMarkSeen(filter)

  const events = list.currentData?.pages.flatMap((page) => page.items)
  const event = chosen.currentData ?? events?.find(({ id }) => id === eventId)
  const select = useCallback(
    (id) => navigation.setParams({ eventId: id }),
    [navigation]
  )

  function changeFilter(changes) {
    const next = { ...filter, ...changes }
    setNarrowing({ type: next.type, day: next.day })
    navigation.setParams({ cameraId: next.cameraId, groupId: next.groupId })
  }

  const sideBySide = width > height
  const header = (
    <VStack space="sm">
      <Filters filter={filter} onChange={changeFilter} />
      <DayCard
        day={day ?? dayOf(event?.startedAt ?? Date.now())}
        filter={filter}
        selectedId={eventId}
        onChange={changeFilter}
        onSelect={select}
      />
    </VStack>
  )

  return (
    <Screen title={t('events.title')} scroll={false} padded={false}>
      <Box flex={1} flexDirection={sideBySide ? 'row-reverse' : 'column'}>
        {(sideBySide || Boolean(eventId)) && (
          <Box
            role="region"
            aria-label={t('events.player.label')}
            bg="$card"
            borderColor="$border"
            {...(sideBySide ? BESIDE : ABOVE)}
          >
            {eventId ? (
              <Playback
                event={event}
                query={chosen}
                share={sideBySide ? 0.55 : 0.3}
                onClose={() => select(undefined)}
              />
            ) : (
              <EmptyState
                icon={CirclePlay}
                title={t('events.player.choose')}
                description={t('events.player.chooseDescription')}
              />
            )}
          </Box>
        )}
        <EventList
          query={list}
          events={events}
          header={header}
          selectedId={eventId}
          onSelect={select}
          onClear={
            Object.values(filter).some(Boolean)
              ? () => changeFilter(NO_FILTER)
              : undefined
          }
        />
      </Box>
    </Screen>
  )
}
