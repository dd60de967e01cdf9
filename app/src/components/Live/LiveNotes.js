import { Text } from '@gluestack-ui/themed'
import { PRACTICE_MODEL } from 'protocol'
import { useTranslation } from 'react-i18next'
import { Button, Note, SettingsButton } from 'src/components'
import { openSettings } from 'src/platform/permissions'

function hintsFor({ capabilities, role, model, video }, talk) {
  const { speaker } = capabilities
  // A camera learns whether its source has sound only once that sends video.
  const deaf = video && !capabilities.microphone
  if (role === 'guest') return deaf ? ['missing.microphone'] : []
  if (!speaker) return [deaf ? 'missing.both' : 'missing.speaker']
  return [
    talk.state === 'idle' ? 'talk.hint' : 'talk.stopHint',
    model === PRACTICE_MODEL && 'talk.practiceHint',
    deaf && 'missing.microphone'
  ].filter(Boolean)
}

export function Hint({ live: { camera, talk } }) {
  const { t } = useTranslation()
  const hints = hintsFor(camera, talk)
  if (talk.problem || !hints.length) return null
  return (
    <Text size="xs" color="$muted" textAlign="center">
      {hints.map((hint) => t(`live.${hint}`)).join(' ')}
    </Text>
  )
}

function TalkProblem({ problem }) {
  const { t } = useTranslation()
  if (problem !== 'denied')
    return <Note tone="warning">{t(`live.talk.${problem}`)}</Note>
  return (
    <Note
      tone="warning"
      title={t('live.talk.denied')}
      action={openSettings && <SettingsButton />}
    >
      {t(openSettings ? 'live.talk.deniedPhone' : 'live.talk.deniedBrowser')}
    </Note>
  )
}

/** What stands in the way of watching or talking. */
export function Warnings({ live }) {
  const { t } = useTranslation()
  const { camera, talk } = live
  return (
    <>
      {live.suggestSd && (
        <Note
          tone="warning"
          title={t('live.slow.title')}
          action={
            <Button
              label={t('live.slow.action')}
              onPress={() => live.setQuality('SD')}
            />
          }
        >
          {t('live.slow.text')}
        </Note>
      )}
      {Boolean(talk.problem) && <TalkProblem problem={talk.problem} />}
      {camera.speakerSilent && talk.state !== 'idle' && (
        <Note tone="warning" title={t('live.talk.silent')}>
          {t(camera.shared ? 'live.talk.silentShared' : 'live.talk.silentOwn')}
        </Note>
      )}
    </>
  )
}
