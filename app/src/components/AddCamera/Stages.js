import { Center, HStack, Text, VStack } from '@gluestack-ui/themed'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { Caption, Icon, Section } from 'src/components'
import { useCountdown } from 'src/components/AddCamera/useSetup'
import { useColors } from 'src/theme'

const STAGES_DONE = { heard: 2, connected: 3, adding: 3, unsure: 3, added: 4 }
const PACE_MS = 700
/** A practice camera is through at once, and this long to watch. */
export const PRACTICE_MS = 5 * PACE_MS

const asClock = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

function Stage({ label, state, trailing }) {
  const { t } = useTranslation()
  const colors = useColors()
  const done = state === 'done'
  return (
    <HStack role="listitem" space="md" alignItems="center">
      <Center w="$5" h="$5" role="img" aria-label={t(`setup.stages.${state}`)}>
        {state === 'current' ? (
          <ActivityIndicator aria-hidden size="small" color={colors.primary} />
        ) : (
          <Icon
            as={done ? CircleCheck : Circle}
            color={done ? 'success' : 'offline'}
          />
        )}
      </Center>
      <Text
        flex={1}
        bold={state === 'current'}
        color={
          { done: '$success', current: '$heading', later: '$muted' }[state]
        }
      >
        {label}
      </Text>
      {state === 'current' && trailing}
    </HStack>
  )
}

/** The four stages of one camera's setup, each turning green in turn. */
export default function Stages({
  method,
  ssid,
  status,
  idle,
  deadline,
  paced
}) {
  const { t } = useTranslation()
  const secondsLeft = useCountdown(deadline)
  const reached = STAGES_DONE[status] ?? 0
  const [shown, setShown] = useState(0)
  const isBehind = paced && shown < reached
  useEffect(() => {
    if (!isBehind) return
    const timer = setTimeout(setShown, PACE_MS, shown + 1)
    return () => clearTimeout(timer)
  }, [isBehind, shown])

  const done = isBehind ? shown : reached
  const unsent = idle ? 'setup.stages.waiting' : `setup.${method}.sending`
  const labels = [
    t(done ? `setup.${method}.sent` : unsent),
    t(`setup.${method}.received`),
    t('setup.stages.joining', { ssid }),
    t('setup.stages.connected')
  ]
  const stateAt = (index) =>
    index < done ? 'done' : index === done ? 'current' : 'later'
  const clock = (
    <Caption role="timer" aria-live="off">
      {t('setup.stages.left', { time: asClock(secondsLeft) })}
    </Caption>
  )
  return (
    <Section>
      <VStack role="list" aria-live="polite" p="$4" space="md">
        {labels.map((label, index) => (
          <Stage
            key={index}
            label={label}
            state={stateAt(index)}
            trailing={clock}
          />
        ))}
      </VStack>
    </Section>
  )
}
