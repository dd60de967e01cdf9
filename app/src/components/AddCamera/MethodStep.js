import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useTranslation } from 'react-i18next'
import { Button, Note, Row, Section } from 'src/components'
import { GreetingList } from 'src/components/AddCamera/Greetings'
import NearbyCameras from 'src/components/AddCamera/NearbyCameras'
import { PracticeOffer, usePractice } from 'src/components/AddCamera/Practice'
import IpCameraList from 'src/components/IpCamera/IpCameraList'

const METHODS = { qr: QrCode, sound: AudioLines, bluetooth: Bluetooth }

/** A way out of a method that is not working. */
export function OtherMethod({ method, onPress }) {
  const { t } = useTranslation()
  return (
    <Button
      variant="outline"
      icon={METHODS[method]}
      label={t(`setup.${method}.instead`)}
      onPress={onPress}
    />
  )
}

/** `onAdded(cameraIds)` goes on to Name & Group. */
export default function MethodStep({ setup, moving, onChoose, onAdded }) {
  const { t } = useTranslation()
  const practice = usePractice()
  const camera = moving?.[0]
  const lacksMicrophone = (method) =>
    method === 'sound' && camera?.capabilities.microphone === false

  return (
    <>
      <GreetingList
        greetings={setup.state.greetings}
        onPress={(publicKey) => onChoose({ method: 'sound' }, publicKey)}
      />
      {practice && !camera && <PracticeOffer onChoose={onChoose} />}
      {camera?.capabilities.wifi === false && (
        <Note tone="warning">{t('setup.change.noWifi')}</Note>
      )}
      {!camera && <IpCameraList />}
      <Section
        title={t('setup.methods.title')}
        description={t(
          camera ? 'setup.change.keeps' : 'setup.methods.description'
        )}
      >
        {Object.entries(METHODS).map(([method, icon]) => (
          <Row
            key={method}
            icon={icon}
            title={t(`setup.${method}.title`)}
            description={t(
              lacksMicrophone(method)
                ? 'setup.change.noMicrophone'
                : `setup.${method}.description`
            )}
            disabled={lacksMicrophone(method)}
            onPress={() => onChoose({ method })}
          />
        ))}
      </Section>
      {!camera && <NearbyCameras {...{ practice, onAdded }} />}
    </>
  )
}
