import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { QueryState, Screen } from 'src/components'
import LivePanel from 'src/components/Live/LivePanel'
import QualitySwitch from 'src/components/Live/QualitySwitch'
import { useOnline } from 'src/store/connection'

export default function Live({ route }) {
  const { t } = useTranslation()
  const online = useOnline()
  const query = useCamera(route.params.cameraId)
  return (
    <Screen
      title={query.data?.name ?? t('live.title')}
      padded={false}
      action={
        query.data && (
          <QualitySwitch label={t('live.quality')} disabled={!online} />
        )
      }
    >
      <QueryState query={query}>
        {(camera) => <LivePanel key={camera.id} camera={camera} />}
      </QueryState>
    </Screen>
  )
}
