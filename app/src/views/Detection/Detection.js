import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { useDetection } from 'src/api/detection'
import { QueryState } from 'src/components'
import CameraScreen from 'src/components/CameraScreen'
import StateNote from 'src/components/CameraSettings/StateNote'
import Kinds from 'src/components/Detection/Kinds'
import OwnAlerts from 'src/components/Detection/OwnAlerts'
import Schedule from 'src/components/Detection/Schedule'
import Zones from 'src/components/Detection/Zones'
import { useOnline } from 'src/store/connection'

function Rules(props) {
  return (
    <>
      <StateNote camera={props.camera} />
      <Kinds {...props} />
      <Zones {...props} />
      <Schedule {...props} />
    </>
  )
}

function Settings({ camera }) {
  const online = useOnline()
  const [query, onChange, onSave] = useDetection(camera.id)
  const updating = camera.status === 'updating'
  const common = { camera, config: query.data, onChange, onSave }
  return (
    <QueryState query={query}>
      {() => (
        <>
          {!camera.shared && (
            <Rules {...common} disabled={updating || !online} />
          )}
          <OwnAlerts {...common} disabled={!online} />
        </>
      )}
    </QueryState>
  )
}

export default function Detection({ route }) {
  const { t } = useTranslation()
  const { cameraId } = route.params
  const shared = useCamera(cameraId).data?.shared
  const title = t(shared ? 'live.links.alerts' : 'detection.title')
  return (
    <CameraScreen cameraId={cameraId} title={title}>
      {(camera) => <Settings key={camera.id} camera={camera} />}
    </CameraScreen>
  )
}
