import { HStack } from '@gluestack-ui/themed'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useTranslation } from 'react-i18next'
import { Button, Note, Row, Section } from 'src/components'
import NearbyCameras from 'src/components/AddCamera/NearbyCameras'
import { usePractice } from 'src/components/AddCamera/usePractice'

const METHODS = { qr: QrCode, sound: AudioLines, bluetooth: Bluetooth }

/** `camera` is the owned camera whose Wi-Fi is being changed, if any. */
export default function MethodStep({ camera, onChoose, add, onAdded }) {
  const { t } = useTranslation()
  const practice = usePractice()
  const tryWith = (method, variant) => (
    <Button
      variant={variant}
      icon={METHODS[method]}
      label={t(`setup.practice.try.${method}`)}
      onPress={() => onChoose({ method, practice: true })}
    />
  )
  const lacksMicrophone = (method) =>
    method === 'sound' && camera?.capabilities.microphone === false

  return (
    <>
      {practice && !camera && (
        <Note
          icon={FlaskConical}
          title={t('setup.practice.title')}
          action={
            <HStack space="sm" flexWrap="wrap">
              {tryWith('qr', 'primary')}
              {tryWith('sound', 'outline')}
            </HStack>
          }
        >
          {t('setup.practice.description')}
        </Note>
      )}
      {camera?.capabilities.wifi === false && (
        <Note tone="warning">{t('setup.change.noWifi')}</Note>
      )}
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
      {!camera && <NearbyCameras {...{ practice, add, onAdded }} />}
    </>
  )
}
