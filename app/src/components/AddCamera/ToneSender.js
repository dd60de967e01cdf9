import { Center, Text, VStack } from '@gluestack-ui/themed'
import { fromByteArray } from 'base64-js'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Play from 'lucide-react-native/icons/play'
import Volume2 from 'lucide-react-native/icons/volume-2'
import {
  chime,
  REPLY_MS,
  REPLY_STATUSES,
  SETUP_TONE_MS,
  setupWav,
  soundWav
} from 'protocol'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Button,
  Icon,
  IconButton,
  Note,
  ProgressBar,
  Row,
  Section,
  SettingsButton
} from 'src/components'
import { OtherMethod } from 'src/components/AddCamera/MethodStep'
import { PracticeHandOver } from 'src/components/AddCamera/Practice'
import { wait } from 'src/components/AddCamera/sending'
import { useForeground } from 'src/components/useForeground'
import { loadSound } from 'src/platform/sound'
import { showError } from 'src/toasts'

const STEP_MS = 200

function Progress() {
  const { t } = useTranslation()
  const [percent, setPercent] = useState(0)
  useEffect(() => {
    const start = Date.now()
    const timer = setInterval(
      () =>
        setPercent(Math.min(100, (100 * (Date.now() - start)) / SETUP_TONE_MS)),
      STEP_MS
    )
    return () => clearInterval(timer)
  }, [])
  return <ProgressBar label={t('setup.sound.progress')} percent={percent} />
}

function Player({ tone, practice, onChange }) {
  const { t } = useTranslation()
  const foreground = useForeground()
  const playing = tone === 'playing'
  return (
    <Section>
      <VStack p="$4" space="lg">
        <Center w="$16" h="$16" rounded="$full" bg="$badge" alignSelf="center">
          <Icon as={AudioLines} size={32} color="onBadge" />
        </Center>
        <Text size="sm" textAlign="center">
          {t(`setup.sound.${playing && practice ? 'practising' : tone}`)}
        </Text>
        {playing && foreground && <Progress />}
        <Button
          icon={playing ? CircleStop : Play}
          label={t(playing ? 'setup.sound.stop' : 'setup.sound.playAgain')}
          onPress={() => onChange(playing ? 'stopped' : 'playing')}
        />
      </VStack>
    </Section>
  )
}

export default function ToneSender({
  setup: { state, dispatch },
  offerPractice,
  onRetry
}) {
  const { t } = useTranslation()
  const { tone, attempt, answers } = state
  const { practice } = state.way
  const answered = answers.length > 0

  // The wait goes on: a camera whose answer went unheard may still be joining.
  if (tone === 'ended' && !answered) {
    return (
      <VStack space="md">
        <Note tone="warning" title={t('setup.sound.unheard')}>
          {t('setup.sound.unheardAdvice')}
        </Note>
        <Button label={t('common.retry')} onPress={() => onRetry('sound')} />
        <OtherMethod method="qr" onPress={() => onRetry('qr')} />
      </VStack>
    )
  }
  return (
    <>
      <Player
        {...{ tone, practice }}
        onChange={(next) => dispatch({ type: 'toneChanged', tone: next })}
      />
      {offerPractice && !answered && (
        <PracticeHandOver
          kind="sound"
          getBytes={() => setupWav(attempt.sealed)}
          chosen={practice}
          atOnce={practice}
        />
      )}
    </>
  )
}

async function preview(status) {
  const sound = await loadSound(fromByteArray(soundWav(chime(status))))
  try {
    const stop = await sound.play()
    await wait(REPLY_MS)
    stop()
  } finally {
    await sound.unload()
  }
}

/** For a phone that cannot listen: its user tells the camera's answers apart by ear. */
export function ChimeGuide({ microphone }) {
  const { t } = useTranslation()
  if (microphone === 'granted') return null
  return (
    <>
      <Section
        title={t('setup.chimes.title')}
        description={t('setup.chimes.description')}
      >
        {REPLY_STATUSES.map((status) => {
          const sound = t(`setup.chimes.${status}`)
          return (
            <Row
              key={status}
              title={sound}
              description={t(`setup.statuses.${status}`)}
              trailing={
                <IconButton
                  icon={Volume2}
                  label={t('setup.chimes.preview', { sound })}
                  onPress={() => preview(status).catch(showError)}
                />
              }
            />
          )
        })}
      </Section>
      {microphone === 'denied' && (
        <SettingsButton variant="link" label={t('setup.chimes.allow')} />
      )}
    </>
  )
}
