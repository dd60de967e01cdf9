import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Note } from 'src/components'
import BluetoothSender from 'src/components/AddCamera/BluetoothSender'
import CameraChoice from 'src/components/AddCamera/CameraChoice'
import ChimeGuide from 'src/components/AddCamera/ChimeGuide'
import { hasFailed } from 'src/components/AddCamera/progress'
import QrSender from 'src/components/AddCamera/QrSender'
import ReplyListener from 'src/components/AddCamera/ReplyListener'
import Stages from 'src/components/AddCamera/Stages'
import ToneSender from 'src/components/AddCamera/ToneSender'
import { useAnswers } from 'src/components/AddCamera/useAnswers'
import { useTone } from 'src/components/AddCamera/useTone'
import { useKeepAwake } from 'src/platform/screen'

/** What ends the attempt without the user: `{serial}` to add, or `{reason}`. */
function outcomeOf({ cameras, choosing, playingOn, timedOut }) {
  const connected = cameras.find(({ status }) => status === 'connected')
  if (connected) return choosing ? {} : { serial: connected.serial }
  if (cameras.length && cameras.every(hasFailed) && !playingOn)
    return { reason: cameras[0].status }
  if (timedOut) return { reason: cameras.length ? 'stalled' : 'timeout' }
  return {}
}

/** Sends the sealed message, follows the answers and adds the camera. */
export default function Attempt({
  attempt,
  ssid,
  onlySerial,
  microphone,
  add,
  onAdded,
  onFail,
  onRetry,
  onCancel
}) {
  const { t } = useTranslation()
  const { method, sealed, key, token, several, practice } = attempt
  const { cameras, onReply, secondsLeft, timedOut } = useAnswers(
    attempt,
    onlySerial
  )
  const [deaf, setDeaf] = useState(false)
  const answered = cameras.length > 0
  const choosing = several || cameras.length > 1
  // An attempt taken up again after a reload has nothing left to send.
  const sending = sealed && method
  const tone = useTone(attempt, sending === 'sound' && (several || !answered))
  const repliesBySound = sealed && method !== 'bluetooth' && !practice
  useKeepAwake()

  const { serial, reason } = outcomeOf({
    cameras,
    choosing,
    playingOn: tone.sounding,
    timedOut
  })
  const conclude = useEffectEvent(() => {
    if (reason) onFail({ reason })
    if (serial) {
      add({ serial, token }).then(
        (added) => onAdded([added]),
        (error) => onFail({ reason: 'server', error })
      )
    }
  })
  useEffect(() => conclude(), [serial, reason])

  return (
    <>
      {sending === 'qr' && !answered && (
        <QrSender
          sealed={sealed}
          offerPractice={!onlySerial}
          practice={practice}
        />
      )}
      {sending === 'sound' && (several || !answered) && (
        <ToneSender
          {...{ sealed, tone, practice, answered, onRetry }}
          offerPractice={!onlySerial}
        />
      )}
      {sending === 'bluetooth' && (
        <BluetoothSender
          {...{ sealed, answered, onReply, onFail }}
          device={attempt.device}
        />
      )}
      {!sending && <Note>{t('setup.resumed')}</Note>}

      {choosing ? (
        <CameraChoice {...{ cameras, token, add, onAdded }} />
      ) : (
        <Stages
          {...{ method, ssid, secondsLeft }}
          status={cameras[0]?.status}
          idle={!sending || tone.state !== 'playing'}
        />
      )}
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />

      {repliesBySound && (!microphone || deaf) && (
        <ChimeGuide denied={microphone === false} />
      )}
      {repliesBySound && microphone && (
        <ReplyListener
          pairingKey={key}
          listening={tone.mayListen}
          onReply={onReply}
          onDeaf={setDeaf}
        />
      )}
    </>
  )
}
