import { useTranslation } from 'react-i18next'
import { useSettings } from 'src/api/cameras'
import { QueryState, Row, Section } from 'src/components'
import CameraScreen from 'src/components/CameraScreen'
import Controls from 'src/components/CameraSettings/Controls'
import FirmwareRow from 'src/components/CameraSettings/FirmwareRow'
import General from 'src/components/CameraSettings/General'
import Maintenance from 'src/components/CameraSettings/Maintenance'
import StateNote from 'src/components/CameraSettings/StateNote'
import { useOnline } from 'src/store/connection'

function Sections({ camera }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const [settings, change] = useSettings(camera.id)
  const online = useOnline()
  const common = { camera, disabled: camera.status === 'updating' || !online }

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
      <Maintenance camera={camera} />
    </>
  )
}

export default function CameraSettings({ route }) {
  const { t } = useTranslation()
  const { cameraId } = route.params
  return (
    <CameraScreen cameraId={cameraId} title={t('cameraSettings.title')}>
      {(camera) => <Sections camera={camera} />}
    </CameraScreen>
  )
}
