import { Box, VStack } from '@gluestack-ui/themed'
import { skipToken } from '@reduxjs/toolkit/query'
import CirclePlay from 'lucide-react-native/icons/circle-play'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useCamerasQuery } from 'src/api/cameras'
import { RENEW_URLS } from 'src/api/client'
import {
  useEventQuery,
  useEventsInfiniteQuery,
  useMarkEventsSeenMutation,
  useWatchUrlQuery
} from 'src/api/events'
import { EmptyState, Screen, Segmented } from 'src/components'
import DayCard from 'src/components/Events/DayCard'
import EventList from 'src/components/Events/EventList'
import Filters from 'src/components/Events/Filters'
import Playback from 'src/components/Events/Playback'
import { foldVisits, nextToPlay } from 'src/components/Events/visits'
import { useForeground } from 'src/components/useForeground'
import { dayOf } from 'src/dates'
import { useSideways } from 'src/theme'

const NO_FILTER = {
  cameraId: undefined,
  groupId: undefined,
  kind: undefined,
  day: undefined
}
const VIDEO_FIRST_MS = 1500
const CARD = { rounded: '$lg', borderWidth: 1, overflow: 'hidden' }
const BAND = { mb: '$2', borderBottomWidth: 1 }

/** Clears the unseen counts of the cameras whose events are in front of the user. */
function useMarkSeen({ cameraId, groupId, kind, day, wait }) {
  const foreground = useForeground()
  // A new alert may be of another kind or day than the list shows.
  const whole = !wait && !kind && (!day || day === dayOf(Date.now()))
  const { data: cameras = [] } = useCamerasQuery()
  const [markSeen] = useMarkEventsSeenMutation()
  const unseen = cameras
    .filter(
      (camera) =>
        (!cameraId || camera.id === cameraId) &&
        (!groupId || camera.groupId === groupId)
    )
    .reduce((sum, camera) => sum + camera.unseenAlerts, 0)

  useEffect(() => {
    if (foreground && whole && unseen) markSeen({ cameraId, groupId })
  }, [foreground, whole, unseen, cameraId, groupId, markSeen])
}

/** When the screen opens on an event, drawing the list would hold up its video. So it waits, briefly, for that to play. */
function useVideoFirst(eventId) {
  const [first, setFirst] = useState(Boolean(eventId))
  useEffect(() => {
    const timer = setTimeout(() => setFirst(false), VIDEO_FIRST_MS)
    return () => clearTimeout(timer)
  }, [])
  return [first && Boolean(eventId), () => setFirst(false)]
}

export default function Events({ route, navigation }) {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  // On a phone on its side, the picture leaves room for Live and Snooze.
  const sideways = useSideways()
  const { cameraId, groupId, eventId } = route.params ?? {}
  const [{ kind, day }, setLocalFilter] = useState({})
  const filter = { cameraId, groupId, kind, day }
  const [videoFirst, onPlaying] = useVideoFirst(eventId)
  const list = useEventsInfiniteQuery(
    videoFirst ? skipToken : filter,
    RENEW_URLS
  )
  const chosen = useEventQuery(eventId ?? skipToken, RENEW_URLS)
  // Asked for here, the player's address does not wait for the event.
  useWatchUrlQuery(eventId ?? skipToken, { selectFromResult: () => ({}) })

  // The camera or group was taken away, and its events must not stay on show.
  const lost = !list.isFetching && list.error?.status === 404
  useEffect(() => {
    if (lost) navigation.setParams({ cameraId: undefined, groupId: undefined })
  }, [lost, navigation])

  const { data: cameras } = useCamerasQuery()
  const pages = list.currentData?.pages
  const visits = useMemo(
    () =>
      pages &&
      foldVisits(
        pages.flatMap((page) => page.items),
        cameras ?? []
      ),
    [pages, cameras]
  )
  const isChosen = ({ id }) => id === eventId
  const visit = visits?.find((events) => events.some(isChosen)) ?? []
  const event = chosen.currentData ?? visit.find(isChosen)
  const next = nextToPlay(visit, eventId)
  // Whoever opens one camera's alert has not looked at the others.
  useMarkSeen(
    eventId
      ? { kind, day, cameraId: event?.cameraId, wait: !event || videoFirst }
      : filter
  )
  const select = useCallback(
    (id) => navigation.setParams({ eventId: id }),
    [navigation]
  )

  function changeFilter(changes) {
    const next = { ...filter, ...changes }
    setLocalFilter({ kind: next.kind, day: next.day })
    navigation.setParams({ cameraId: next.cameraId, groupId: next.groupId })
  }

  const sideBySide = width > height
  const dayCard = (
    <DayCard
      day={day ?? dayOf(event?.startedAt ?? Date.now())}
      filter={filter}
      selectedId={eventId}
      onChange={changeFilter}
      onSelect={select}
    />
  )
  const playback = Boolean(eventId) && (
    <Playback
      event={event}
      query={chosen}
      heightFraction={sideBySide ? (sideways ? 0.4 : 0.5) : 0.3}
      onClose={() => select(undefined)}
      onPlaying={onPlaying}
      onEnded={() => next && select(next.id)}
    />
  )

  // Turning the phone changes styles only, so the clip plays on and the list keeps its place.
  return (
    <Screen title={t('events.title')} scroll={false} padded={false}>
      <Box flex={1} flexDirection={sideBySide ? 'row-reverse' : 'column'}>
        <ScrollView
          style={sideBySide ? styles.beside : styles.above}
          contentContainerStyle={sideBySide && styles.stack}
        >
          {(sideBySide || playback) && (
            <Box
              role="region"
              aria-label={t('events.player.label')}
              bg="$card"
              borderColor="$border"
              {...(sideBySide ? CARD : BAND)}
            >
              {playback || (
                <EmptyState
                  icon={CirclePlay}
                  title={t('events.player.choose')}
                  description={t('events.player.chooseDescription')}
                />
              )}
              {visit.length > 1 && (
                <ScrollView horizontal contentContainerStyle={styles.steps}>
                  <Segmented
                    label={t('events.visitCameras')}
                    options={visit.map(({ id, cameraName }) => ({
                      value: id,
                      label: cameraName
                    }))}
                    value={eventId}
                    onChange={select}
                  />
                </ScrollView>
              )}
            </Box>
          )}
          {sideBySide && !videoFirst && dayCard}
        </ScrollView>
        <EventList
          query={videoFirst ? null : list}
          visits={visits}
          header={
            !videoFirst && (
              <VStack space="sm">
                <Filters
                  filter={filter}
                  onChange={changeFilter}
                  onErased={() =>
                    navigation.setParams({
                      cameraId: undefined,
                      eventId: undefined
                    })
                  }
                />
                {!sideBySide && dayCard}
              </VStack>
            )
          }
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

const styles = StyleSheet.create({
  beside: { flexGrow: 1.1, flexBasis: 0 },
  above: { flexGrow: 0, maxHeight: '60%' },
  steps: { paddingHorizontal: 16, paddingBottom: 8 },
  stack: { gap: 12, paddingRight: 16, paddingBottom: 16 }
})
