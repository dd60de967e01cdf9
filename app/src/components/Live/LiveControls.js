import { HStack, Text, VStack } from '@gluestack-ui/themed'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { Note, SettingsButton } from 'src/components'
import Control from 'src/components/Live/Control'
import SnapshotButton from 'src/components/Live/SnapshotButton'
import TalkButton from 'src/components/Live/TalkButton'
import { openSettings } from 'src/platform/permissions'

function hintsFor({ capabilities: { microphone, speaker }, role }, talk) {
  if (role === 'guest') return microphone ? [] : ['missing.microphone']
  if (!speaker) return [microphone ? 'missing.speaker' : 'missing.both']
  const hint = talk.state === 'idle' ? 'talk.hint' : 'talk.stopHint'
  return microphone ? [hint] : [hint, 'missing.microphone']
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

/** `reachable` is whether the camera can be heard and spoken to; `hasPicture`, whether it can be photographed. */
export default function LiveControls({
  camera,
  reachable,
  hasPicture,
  muted,
  onMute,
  talk
}) {
  const { t } = useTranslation()
  const { microphone, speaker } = camera.capabilities
  const silent = muted || !microphone
  return (
    <VStack space="md">
      <HStack justifyContent="center" space="md">
        <Control
          icon={silent ? VolumeX : Volume2}
          label={t(muted ? 'live.unmute' : 'live.mute')}
          disabled={!reachable || !microphone}
          onPress={() => onMute(!muted)}
        />
        {camera.role !== 'guest' && (
          <TalkButton talk={talk} disabled={!reachable || !speaker} />
        )}
        <SnapshotButton camera={camera} disabled={!hasPicture} />
      </HStack>
      {talk.problem ? (
        <TalkProblem problem={talk.problem} />
      ) : (
        <Text size="sm" color="$muted" textAlign="center">
          {hintsFor(camera, talk)
            .map((hint) => t(`live.${hint}`))
            .join(' ')}
        </Text>
      )}
    </VStack>
  )
}
