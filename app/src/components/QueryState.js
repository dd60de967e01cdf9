import { Center } from '@gluestack-ui/themed'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { messageOf } from 'src/api/errors'
import Button from 'src/components/Button'
import EmptyState from 'src/components/EmptyState'
import { openFromHome } from 'src/navigation'
import { useColors } from 'src/theme'

function Loading() {
  const { t } = useTranslation()
  return (
    <Center py="$12">
      <ActivityIndicator
        size="large"
        color={useColors().primary}
        aria-label={t('common.loading')}
      />
    </Center>
  )
}

function CameraGone({ error }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={VideoOff}
      title={t('common.cameraGone')}
      description={messageOf(error)}
      action={
        <Button
          label={t('common.goHome')}
          onPress={() => openFromHome('Home')}
        />
      }
    />
  )
}

/** A spinner or an error, for a query that has no data to show. */
export function Awaiting({ query: { error, refetch, isFetching, gone } }) {
  const { t } = useTranslation()
  if (!error) return <Loading />
  if (gone) return <CameraGone error={error} />
  const canRetry = ![403, 404].includes(error.status)
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('common.couldNotLoad')}
      description={messageOf(error)}
      action={
        canRetry && (
          <Button
            label={t('common.retry')}
            loading={isFetching}
            onPress={() => refetch()}
          />
        )
      }
    />
  )
}

/** Data from earlier stays on screen when a reload fails, unless the server refused it. */
export function QueryState({ query, children }) {
  const { data, error } = query
  if (data !== undefined && error?.status !== 403) return children(data)
  return <Awaiting query={query} />
}
