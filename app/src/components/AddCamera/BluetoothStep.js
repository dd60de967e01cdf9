import AudioLines from 'lucide-react-native/icons/audio-lines'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import SignalHigh from 'lucide-react-native/icons/signal-high'
import SignalLow from 'lucide-react-native/icons/signal-low'
import SignalMedium from 'lucide-react-native/icons/signal-medium'
import { useTranslation } from 'react-i18next'
import {
  Button,
  EmptyState,
  Note,
  Row,
  Section,
  SettingsButton
} from 'src/components'
import QrInstead from 'src/components/AddCamera/QrInstead'
import { useBluetoothScan } from 'src/components/AddCamera/useBluetoothScan'
import { usePermission } from 'src/components/usePermission'
import { chooseCamera } from 'src/platform/bluetooth'
import { openSettings } from 'src/platform/permissions'
import { showError } from 'src/toasts'

const SIGNALS = [
  { least: -60, name: 'strong', icon: SignalHigh },
  { least: -80, name: 'fair', icon: SignalMedium },
  { least: -Infinity, name: 'weak', icon: SignalLow }
]

function Problem({ problem, onChoose }) {
  const { t } = useTranslation()
  const refused = problem === 'denied' || problem === 'blocked'
  return (
    <>
      <Note
        tone="warning"
        action={refused && openSettings && <SettingsButton />}
      >
        {t(`setup.bluetooth.problems.${refused ? 'refused' : problem}`)}
      </Note>
      <QrInstead onPress={() => onChoose({ method: 'qr' })} />
      <Button
        variant="outline"
        icon={AudioLines}
        label={t('setup.sound.instead')}
        onPress={() => onChoose({ method: 'sound' })}
      />
    </>
  )
}

export default function BluetoothStep({ onChoose }) {
  const { t } = useTranslation()
  const { cameras, problem } = useBluetoothScan(
    usePermission('bluetooth', true)
  )
  const pick = (device) => device && onChoose({ method: 'bluetooth', device })

  if (problem) return <Problem problem={problem} onChoose={onChoose} />
  if (!cameras.length) {
    return (
      <EmptyState
        icon={Bluetooth}
        title={t(
          chooseCamera ? 'setup.bluetooth.find' : 'setup.bluetooth.looking'
        )}
        description={t('setup.bluetooth.lookingHelp')}
        action={
          chooseCamera && (
            <Button
              label={t('setup.bluetooth.choose')}
              onPress={() => chooseCamera().then(pick, showError)}
            />
          )
        }
      />
    )
  }
  return (
    <Section title={t('setup.bluetooth.found')}>
      {cameras.map((camera) => {
        const signal = SIGNALS.find(({ least }) => camera.rssi >= least)
        return (
          <Row
            key={camera.id}
            icon={signal.icon}
            title={camera.name ?? t('setup.bluetooth.unnamed')}
            description={t(`setup.bluetooth.signal.${signal.name}`, {
              rssi: camera.rssi
            })}
            onPress={() => pick(camera)}
          />
        )
      })}
    </Section>
  )
}
