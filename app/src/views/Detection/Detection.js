import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { useDetection } from 'src/api/detection'
import { QueryState, Screen } from 'src/components'
import StateNote from 'src/components/CameraSettings/StateNote'
import Kinds from 'src/components/Detection/Kinds'
import OwnAlerts from 'src/components/Detection/OwnAlerts'
import Schedule from 'src/components/Detection/Schedule'
import Zones from 'src/components/Detection/Zones'
import { useOnline } from 'src/store/connection'

function Rules({ camera, config, online, change }) {
  const updating = camera.status === 'updating'
  const common = { camera, disabled: updating || !online }
  return (
    <>
      <StateNote camera={camera} />
      <Kinds {...common} config={config} onChange={change} />
      <Zones
        {...common}
        zones={config.zones}
        onChange={(zones) => change('zones', zones)}
      />
      <Schedule
        {...common}
        schedule={config.schedule}
        onChange={(schedule) => change('schedule', schedule)}
      />
    </>
  )
}

function Settings({ camera }) {
  const online = useOnline()
  const [query, change] = useDetection(camera.id)
  return (
    <QueryState query={query}>
      {(config) => (
        <>
          {!camera.shared && <Rules {...{ camera, config, online, change }} />}
          <OwnAlerts
            camera={camera}
            config={config}
            disabled={!online}
            onChange={change}
          />
        </>
      )}
    </QueryState>
  )
}

export default function Detection({ route }) {
  const { t } = useTranslation()
  const query = useCamera(route.params.cameraId)
  return (
    <Screen
      narrow
      title={t(query.data?.shared ? 'live.links.alerts' : 'detection.title')}
      description={query.data?.name}
    >
      <QueryState query={query}>
        {(camera) => <Settings key={camera.id} camera={camera} />}
      </QueryState>
    </Screen>
  )
}
