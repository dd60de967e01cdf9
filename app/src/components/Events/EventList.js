import { Box, HStack } from '@gluestack-ui/themed'
import Inbox from 'lucide-react-native/icons/inbox'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { Awaiting, Button, EmptyState, Heading } from 'src/components'
import EventRow from 'src/components/Events/EventRow'
import { addDays, dayOf, formatDay } from 'src/dates'

function DayDivider({ day }) {
  const { t } = useTranslation()
  const today = dayOf(Date.now())
  const names = {
    [today]: t('events.today'),
    [addDays(today, -1)]: t('events.yesterday')
  }
  return (
    <HStack pt="$4" pb="$2" alignItems="center" space="sm">
      <Heading size="xs" color="$muted">
        {names[day] ?? formatDay(day)}
      </Heading>
      <Box flex={1} h={1} bg="$inputBorder" />
    </HStack>
  )
}

function NoEvents({ onClear }) {
  const { t } = useTranslation()
  if (!onClear)
    return (
      <EmptyState
        icon={Inbox}
        title={t('events.empty.title')}
        description={t('events.empty.description')}
      />
    )
  return (
    <EmptyState
      icon={Inbox}
      title={t('events.empty.filteredTitle')}
      description={t('events.empty.filteredDescription')}
      action={
        <Button
          variant="outline"
          label={t('events.empty.clear')}
          onPress={onClear}
        />
      }
    />
  )
}

function ListFooter({ query, visits, onClear }) {
  const { t } = useTranslation()
  if (!query) return null
  if (!visits) return <Awaiting query={query} />
  if (!visits.length) return <NoEvents onClear={onClear} />
  if (!query.hasNextPage) return null
  return (
    <Button
      variant="outline"
      label={t(query.isFetchNextPageError ? 'common.retry' : 'events.more')}
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  )
}

/** Gives the function that asks for the next page. A query that is reloading would ignore it, so the wish waits. */
function useNextPage(query) {
  const [wanted, setWanted] = useState(false)
  useEffect(() => {
    if (!wanted || query?.isFetching) return
    setWanted(false)
    if (query?.hasNextPage && !query.isError) query.fetchNextPage()
  }, [wanted, query])
  return () =>
    setWanted(Boolean(query?.hasNextPage && !query.isFetchingNextPage))
}

/** Rows under day dividers. `onClear` is given while a filter is on. Without a `query` it only holds its place. */
export default function EventList({
  query,
  visits,
  header,
  selectedId,
  onSelect,
  onClear
}) {
  const askForNextPage = useNextPage(query)

  function renderItem({ item, index }) {
    const day = dayOf(item[0].startedAt)
    const isFirstOfDay =
      index === 0 || day !== dayOf(visits[index - 1][0].startedAt)
    return (
      <>
        {isFirstOfDay && <DayDivider day={day} />}
        <EventRow
          visit={item}
          selected={item.some(({ id }) => id === selectedId)}
          onSelect={onSelect}
        />
      </>
    )
  }

  return (
    <FlatList
      data={visits ?? []}
      keyExtractor={([first]) => first.id}
      renderItem={renderItem}
      windowSize={7}
      onEndReached={askForNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListFooterComponent={
        <ListFooter query={query} visits={visits} onClear={onClear} />
      }
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  )
}

const styles = StyleSheet.create({
  list: { flex: 1, minWidth: 320 },
  content: { paddingHorizontal: 16, paddingBottom: 16 }
})
