import Bluetooth from 'lucide-react-native/icons/bluetooth'
import SignalHigh from 'lucide-react-native/icons/signal-high'
import SignalLow from 'lucide-react-native/icons/signal-low'
import SignalMedium from 'lucide-react-native/icons/signal-medium'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Button,
  EmptyState,
  Note,
  Row,
  Section,
  SettingsButton
} from 'src/components'
import { OtherMethod } from 'src/components/AddCamera/MethodStep'
import { useForeground } from 'src/components/useForeground'
import { usePermission } from 'src/components/usePermission'
import { chooseCamera, scanForCameras } from 'src/platform/bluetooth'
import { openSettings } from 'src/platform/permissions'
import { showError } from 'src/toasts'

const REFRESH_MS = 500
const SIGNALS = [
  { least: -60, name: 'strong', icon: SignalHigh },
  { least: -80, name: 'fair', icon: SignalMedium },
  { least: -Infinity, name: 'weak', icon: SignalLow }
]

/** `{cameras, problem}`; `problem` is the status of a missing permission, or the adapter's word. */
function useBluetoothScan(permission) {
  const foreground = useForeground()
  const [problem, setProblem] = useState(null)
  const [cameras, setCameras] = useState([])
  const granted = permission === 'granted'

  useEffect(() => {
    if (!granted || !foreground || !scanForCameras) return
    // A camera advertises ten times a second, and not always with its name.
    const seen = new Map()
    const onCamera = (camera) =>
      seen.set(camera.id, {
        ...camera,
        name: camera.name ?? seen.get(camera.id)?.name
      })
    const stop = scanForCameras({ onCamera, onProblem: setProblem })
    const timer = setInterval(() => setCameras([...seen.values()]), REFRESH_MS)
    return () => {
      clearInterval(timer)
      stop()
    }
  }, [granted, foreground])

  return { cameras, problem: granted ? problem : permission }
}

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
      <OtherMethod method="qr" onPress={() => onChoose({ method: 'qr' })} />
      <OtherMethod
        method="sound"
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
