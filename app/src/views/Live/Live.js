import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { QueryState, Screen } from 'src/components'
import { useAspects } from 'src/components/Live/aspects'
import LivePanel from 'src/components/Live/LivePanel'
import QualitySwitch from 'src/components/Live/QualitySwitch'
import { useFullScreen } from 'src/layouts/useFullScreen'
import { useOnline } from 'src/store/connection'

export default function Live({ route }) {
  const { t } = useTranslation()
  const online = useOnline()
  const { cameraId } = route.params
  const query = useCamera(cameraId)
  const aspect = useAspects().aspectOf(cameraId)
  const fullScreen = useFullScreen({
    toShow: Boolean(query.data),
    wide: aspect > 1
  })
  return (
    <Screen
      title={query.data?.name ?? t('live.title')}
      padded={false}
      bare={fullScreen.on}
      scrollKey={fullScreen.on}
      action={
        query.data && (
          <QualitySwitch label={t('live.quality')} disabled={!online} />
        )
      }
    >
      <QueryState query={query}>
        {(camera) => <LivePanel {...{ camera, aspect, fullScreen }} />}
      </QueryState>
    </Screen>
  )
}
