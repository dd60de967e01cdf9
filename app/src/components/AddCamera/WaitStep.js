import { useTranslation } from 'react-i18next'
import { Button, Note } from 'src/components'
import CameraChoice from 'src/components/AddCamera/CameraChoice'
import { GreetingList } from 'src/components/AddCamera/Greetings'
import QrSender from 'src/components/AddCamera/QrSender'
import { isChoosing, wantsTone } from 'src/components/AddCamera/setupState'
import Stages from 'src/components/AddCamera/Stages'
import ToneSender, { ChimeGuide } from 'src/components/AddCamera/ToneSender'
import { useKeepAwake } from 'src/platform/screen'

/** Shows the message on its way, and how far the cameras have come. */
export default function WaitStep({
  setup,
  moving,
  microphone,
  ssid,
  onChoose,
  onRetry
}) {
  const { t } = useTranslation()
  const { state, dispatch } = setup
  const { way, attempt, answers, tone } = state
  const { method, practice } = way
  const { sealed } = attempt
  // An attempt taken up again after a restart has nothing left to send.
  const sending = sealed && method
  const isForAny = !moving && !attempt.serial
  const repliesBySound = sealed && method !== 'bluetooth' && !practice
  useKeepAwake()

  return (
    <>
      {/* A blank camera cannot open a message for the home's cameras. */}
      {isForAny && repliesBySound && !answers.length && (
        <GreetingList
          greetings={state.chosen ? [] : state.greetings}
          onPress={(publicKey) => onChoose(way, publicKey)}
        />
      )}
      {sending === 'qr' && !answers.length && (
        <QrSender {...{ sealed, practice }} offerPractice={isForAny} />
      )}
      {wantsTone(state) && (
        <ToneSender {...{ setup, onRetry }} offerPractice={isForAny} />
      )}
      {sending === 'bluetooth' && (
        <Note>
          {t('setup.bluetooth.stayClose', {
            name: way.device.name ?? t('setup.bluetooth.unnamed')
          })}
        </Note>
      )}
      {!sending && <Note>{t('setup.resumed')}</Note>}

      {isChoosing(state) ? (
        <CameraChoice setup={setup} />
      ) : (
        <Stages
          {...{ method, ssid }}
          deadline={attempt.deadline}
          status={answers[0]?.status}
          idle={!sending || tone !== 'playing'}
          paced={practice}
        />
      )}
      {state.step !== 'done' && (
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={() => dispatch({ type: 'wentBack' })}
        />
      )}
      {repliesBySound && <ChimeGuide microphone={microphone} />}
    </>
  )
}
