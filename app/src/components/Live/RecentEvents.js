import { VStack } from '@gluestack-ui/themed'
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { RENEW_URLS } from 'src/api/client'
import { useRecentEventsQuery } from 'src/api/events'
import { Caption, Heading, QueryState } from 'src/components'
import EventRow from 'src/components/Events/EventRow'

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
            <Caption>{t('live.noEvents')}</Caption>
          )
        }
      </QueryState>
    </VStack>
  )
}

export default memo(RecentEvents)
