import { useTranslation } from 'react-i18next'
import { useCamera, useSettings } from 'src/api/cameras'
import { QueryState, Row, Screen, Section } from 'src/components'
import Controls from 'src/components/CameraSettings/Controls'
import FirmwareRow from 'src/components/CameraSettings/FirmwareRow'
import General from 'src/components/CameraSettings/General'
import Maintenance from 'src/components/CameraSettings/Maintenance'
import Revoke from 'src/components/CameraSettings/Revoke'
import StateNote from 'src/components/CameraSettings/StateNote'
import { useOnline } from 'src/store/connection'

function Sections({ camera }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const [settings, change] = useSettings(camera.id)
  const online = useOnline()
  const updating = camera.status === 'updating'
  const common = { camera, disabled: updating || !online }

  return (
    <>
      <StateNote camera={camera} />
      <General {...common} />
      <QueryState query={settings}>
        {(data) => <Controls settings={data} onChange={change} {...common} />}
      </QueryState>
      <Section title={t('about')}>
        <Row title={t('model')} value={camera.model} />
        <Row title={t('serial')} value={camera.serial} />
        {!camera.capabilities.onServer && <FirmwareRow camera={camera} />}
      </Section>
      {/* A camera that has died during its update can still be removed. */}
      <Maintenance
        camera={camera}
        disabled={(updating && camera.online) || !online}
      />
      <Revoke camera={camera} />
    </>
  )
}

export default function CameraSettings({ route }) {
  const { t } = useTranslation()
  const camera = useCamera(route.params.cameraId)
  return (
    <Screen
      narrow
      title={t('cameraSettings.title')}
      description={camera.data?.name}
    >
      <QueryState query={camera}>
        {(data) => <Sections camera={data} />}
      </QueryState>
    </Screen>
  )
}
