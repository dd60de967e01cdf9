import { useNavigation } from '@react-navigation/native'
import Circle from 'lucide-react-native/icons/circle'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Play from 'lucide-react-native/icons/play'
import { MAX_SPARE_KEYS, replyTag } from 'protocol'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Icon, Note, Row, Section } from 'src/components'
import { AnswerMark } from 'src/components/AddCamera/CameraChoice'
import { ChimeGuide } from 'src/components/AddCamera/ToneSender'
import { useKeepAwake } from 'src/platform/screen'

const RETRY_MS = 3000

/** The walk round the house. Tone follows tone, each under a fresh pairing, until every camera is back. */
export default function WalkStep({ setup, moving, microphone, details }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { state, dispatch, start } = setup
  const { tone } = state
  const answerOf = ({ serial }) =>
    state.answers.find((answer) =>
      answer.serial ? answer.serial === serial : answer.tag === replyTag(serial)
    )
  const left = moving.filter((camera) => answerOf(camera)?.status !== 'added')
  const done = state.step === 'done'
  const rounds = useRef(0)
  useKeepAwake()

  // After a revocation one tone may reach only the first few cameras, so they take turns.
  function playNext() {
    const first = (++rounds.current * MAX_SPARE_KEYS) % left.length
    const inTurn = [...left.slice(first), ...left.slice(0, first)]
    return start(details, { cameraIds: inTurn.map(({ id }) => id) })
  }
  const goOn = useEffectEvent(playNext)
  useEffect(() => {
    if (done) return
    if (tone === 'ended') goOn()
    if (tone !== 'offline') return
    const timer = setInterval(goOn, RETRY_MS)
    return () => clearInterval(timer)
  }, [tone, done])

  function row(camera) {
    const answer = answerOf(camera)
    const isLeft = left.includes(camera)
    return (
      <Row
        key={camera.id}
        title={camera.name}
        description={t([
          `setup.walk.statuses.${answer?.status ?? 'waiting'}`,
          `setup.statuses.${answer?.status}`
        ])}
        mark={
          answer ? (
            <AnswerMark answer={answer} />
          ) : (
            <Icon as={Circle} color="offline" />
          )
        }
        onPress={
          isLeft ? () => start(details, { cameraIds: [camera.id] }) : undefined
        }
      />
    )
  }

  const silent = tone === 'stopped' || tone === 'failed'
  const count = { moved: moving.length - left.length, count: moving.length }
  return (
    <>
      {done ? (
        <Note tone="success" title={t('setup.walk.done', details)} />
      ) : (
        <Note
          tone={tone === 'failed' || tone === 'offline' ? 'warning' : 'info'}
          action={
            <Button
              icon={silent ? Play : CircleStop}
              label={t(silent ? 'setup.sound.playAgain' : 'setup.sound.stop')}
              onPress={
                silent
                  ? playNext
                  : () => dispatch({ type: 'toneChanged', tone: 'stopped' })
              }
            />
          }
        >
          {t([`setup.walk.tones.${tone}`, 'setup.walk.tones.playing'])}
        </Note>
      )}
      <Section title={t('setup.walk.progress', count)}>
        {moving.map(row)}
      </Section>
      <Button
        variant={done ? 'primary' : 'outline'}
        label={t(done ? 'setup.walk.finish' : 'setup.walk.leave')}
        onPress={() => navigation.popTo('Home')}
      />
      {!done && <ChimeGuide microphone={microphone} />}
    </>
  )
}
