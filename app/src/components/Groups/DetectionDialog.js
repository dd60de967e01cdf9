import { HStack, Text, VStack } from '@gluestack-ui/themed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSwitchGroupDetectionMutation } from 'src/api/groups'
import { Button, Dialog, Note } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { useSave } from 'src/components/useSave'

function Results({ results, enabled }) {
  const { t } = useTranslation()
  const { cameras } = useArrangement()
  const state = enabled ? 'on' : 'off'
  return (
    <VStack role="list" space="sm">
      {results.map(({ cameraId, result }) => (
        <VStack role="listitem" key={cameraId}>
          <Text bold>{cameras.find(({ id }) => id === cameraId)?.name}</Text>
          <Text size="sm" color="$muted">
            {t(`groups.detection.${result}`, { context: state })}
          </Text>
        </VStack>
      ))}
    </VStack>
  )
}

/** Turns detection on or off across a group, then says what became of each camera. */
export default function DetectionDialog({ group, onClose }) {
  const { t } = useTranslation()
  const save = useSave()
  const [send, { data, isLoading, originalArgs }] =
    useSwitchGroupDetectionMutation()
  const [error, setError] = useState(null)

  function turn(enabled) {
    setError(null)
    save(() => send({ id: group.id, enabled }).unwrap(), {
      onError: setError
    })
  }

  const button = (enabled) => (
    <Button
      variant={enabled ? 'primary' : 'outline'}
      label={t(
        enabled ? 'groups.detection.turnOn' : 'groups.detection.turnOff'
      )}
      loading={isLoading && originalArgs.enabled === enabled}
      disabled={isLoading}
      onPress={() => turn(enabled)}
    />
  )
  return (
    <Dialog open title={t('groups.detection.title', group)} onClose={onClose}>
      {data ? (
        <VStack space="lg" aria-live="polite">
          <Results results={data} enabled={originalArgs.enabled} />
          <Button label={t('common.done')} onPress={onClose} />
        </VStack>
      ) : (
        <VStack space="lg">
          <Text>{t('groups.detection.help')}</Text>
          {error && <Note tone="error">{error.message}</Note>}
          <HStack space="sm" justifyContent="flex-end" flexWrap="wrap">
            {button(false)}
            {button(true)}
          </HStack>
        </VStack>
      )}
    </Dialog>
  )
}
