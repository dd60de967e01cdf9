import { HStack, Text, VStack } from '@gluestack-ui/themed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { groupsApi } from 'src/api/groups'
import { useModes } from 'src/api/modes'
import { Button, Caption, Dialog, Note } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { GUARD_ICONS } from 'src/components/Modes/icons'
import { useSave } from 'src/components/useSave'

function Results({ results, enabled }) {
  const { t } = useTranslation()
  const { cameras } = useArrangement()
  return (
    <VStack role="list" space="sm">
      {results.map(({ cameraId, result }) => {
        const camera = cameras.find(({ id }) => id === cameraId)
        const ownReason =
          enabled && result !== 'not-owner' && camera?.notDetecting
        return (
          <VStack role="listitem" key={cameraId}>
            <Text bold>{camera?.name}</Text>
            <Caption>
              {ownReason
                ? t(`home.status.notRecording.${ownReason}`)
                : t(`groups.detection.${result}`, {
                    context: enabled ? 'on' : 'off'
                  })}
            </Caption>
          </VStack>
        )
      })}
    </VStack>
  )
}

/** Sets a group to Alert or Live only in the present mode, then says what became of each camera. */
export default function DetectionDialog({ group, onClose }) {
  const { t } = useTranslation()
  const save = useSave()
  const [send, { data, isLoading, originalArgs }] =
    groupsApi.switchGroupDetection.useMutation()
  const [[{ mode } = {}]] = useModes()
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
    <Dialog title={t('groups.detection.title', group)} onClose={onClose}>
      {data ? (
        <VStack space="lg" aria-live="polite">
          <Results results={data} enabled={originalArgs.enabled} />
          <Button label={t('common.done')} onPress={onClose} />
        </VStack>
      ) : (
        <VStack space="lg">
          {mode && (
            <Note
              icon={GUARD_ICONS[group.modes[mode]]}
              title={t('groups.detection.now', {
                mode: t(`modes.mode.${mode}`),
                guard: t(`modes.guard.${group.modes[mode] ?? 'unknown'}`)
              })}
            />
          )}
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
