import { Center } from '@gluestack-ui/themed'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { messageOf } from 'src/api/errors'
import Button from 'src/components/Button'
import EmptyState from 'src/components/EmptyState'
import { useColors } from 'src/theme'

export function Loading() {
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

export function ErrorState({ error, onRetry, retrying }) {
  const { t } = useTranslation()
  const canRetry = onRetry && ![403, 404].includes(error?.status)
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('common.couldNotLoad')}
      description={messageOf(error)}
      action={
        canRetry && (
          <Button
            label={t('common.retry')}
            loading={retrying}
            onPress={() => onRetry()}
          />
        )
      }
    />
  )
}

/** Data from earlier stays on screen when a reload fails, unless the server refused it. */
export function QueryState({ query, children }) {
  const { data, error, refetch, isFetching } = query
  if (data !== undefined && error?.status !== 403) return children(data)
  if (!error) return <Loading />
  return <ErrorState error={error} onRetry={refetch} retrying={isFetching} />
}
