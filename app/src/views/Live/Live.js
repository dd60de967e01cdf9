import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { QueryState, Screen, Segmented } from 'src/components'
import LivePanel from 'src/components/Live/LivePanel'
import { useOnline } from 'src/store/connection'
import { usePref } from 'src/store/prefs'

export default function Live({ route }) {
  const { t } = useTranslation()
  const online = useOnline()
  const query = useCamera(route.params.cameraId)
  const [quality, setQuality] = usePref('quality')
  const qualities = [
    { value: 'SD', label: t('live.sd') },
    { value: 'HD', label: t('live.hd') }
  ]
  return (
    <Screen
      title={query.data?.name ?? t('live.title')}
      padded={false}
      action={
        query.data && (
          <Segmented
            label={t('live.quality')}
            options={qualities}
            value={quality}
            onChange={setQuality}
            disabled={!online}
          />
        )
      }
    >
      <QueryState query={query}>
        {(camera) => (
          <LivePanel
            key={camera.id}
            camera={camera}
            quality={quality}
            onQuality={setQuality}
          />
        )}
      </QueryState>
    </Screen>
  )
}
