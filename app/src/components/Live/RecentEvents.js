import { Text, VStack } from '@gluestack-ui/themed'
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useRecentEventsQuery } from 'src/api/events'
import { Heading, QueryState } from 'src/components'
import EventRow from 'src/components/Events/EventRow'
import { RENEW_URLS } from 'src/components/renewUrls'

function RecentEvents({ cameraId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useRecentEventsQuery(cameraId, RENEW_URLS)
  const open = (eventId) => navigation.navigate('Events', { cameraId, eventId })
  return (
    <VStack role="region" aria-label={t('live.recent')}>
      <Heading mb="$2">{t('live.recent')}</Heading>
      <QueryState query={query}>
        {(events) =>
          events.length ? (
            events.map((event) => (
              <EventRow dated key={event.id} visit={[event]} onSelect={open} />
            ))
          ) : (
            <Text size="sm" color="$muted">
              {t('live.noEvents')}
            </Text>
          )
        }
      </QueryState>
    </VStack>
  )
}

export default memo(RecentEvents)
