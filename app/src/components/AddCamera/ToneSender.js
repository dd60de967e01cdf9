import { Center, Text, VStack } from '@gluestack-ui/themed'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Play from 'lucide-react-native/icons/play'
import { SETUP_TONE_MS, setupWav } from 'protocol'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Icon, Note, ProgressBar, Section } from 'src/components'
import PracticeHandOver from 'src/components/AddCamera/PracticeHandOver'
import QrInstead from 'src/components/AddCamera/QrInstead'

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

function Player({ tone, practice }) {
  const { t } = useTranslation()
  const playing = tone.state === 'playing'
  return (
    <Section>
      <VStack p="$4" space="lg">
        <Center w="$16" h="$16" rounded="$full" bg="$badge" alignSelf="center">
          <Icon as={AudioLines} size={32} color="onBadge" />
        </Center>
        <Text size="sm" textAlign="center">
          {t(`setup.sound.${playing && practice ? 'practising' : tone.state}`)}
        </Text>
        {tone.sounding && <Progress />}
        <Button
          icon={playing ? CircleStop : Play}
          label={t(playing ? 'setup.sound.stop' : 'setup.sound.playAgain')}
          onPress={playing ? tone.stop : tone.play}
        />
      </VStack>
    </Section>
  )
}

export default function ToneSender({
  sealed,
  tone,
  practice,
  offerPractice,
  answered,
  onRetry
}) {
  const { t } = useTranslation()

  // The wait goes on: a camera whose answer went unheard may still be joining.
  if (tone.state === 'ended' && !answered) {
    return (
      <VStack space="md">
        <Note tone="warning" title={t('setup.sound.unheard')}>
          {t('setup.sound.unheardAdvice')}
        </Note>
        <Button label={t('common.retry')} onPress={() => onRetry('sound')} />
        <QrInstead onPress={() => onRetry('qr')} />
      </VStack>
    )
  }
  return (
    <>
      <Player tone={tone} practice={practice} />
      {offerPractice && !answered && (
        <PracticeHandOver
          kind="sound"
          getBytes={() => setupWav(sealed)}
          chosen={practice}
          atOnce={practice}
        />
      )}
    </>
  )
}
