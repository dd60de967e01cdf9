import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { QueryState, Screen } from 'src/components'
import NameForm from 'src/components/AddCamera/NameForm'
import { nameParams } from 'src/components/AddCamera/useAdding'
import { ALL } from 'src/components/Home/tabs'

export default function NameCamera({ route, navigation }) {
  const { t } = useTranslation()
  const { cameraId, groupId, more } = route.params
  const [next, ...rest] = more?.split(',') ?? []

  function goOn(saved) {
    // Cameras that are added together tend to share a group.
    if (next)
      navigation.replace('NameCamera', nameParams(next, rest, saved.groupId))
    else navigation.popTo('Home', { tab: saved.groupId ?? ALL })
  }

  return (
    <Screen
      narrow
      title={t('setup.name.title')}
      description={next && t('setup.name.more', { count: rest.length + 1 })}
    >
      <QueryState query={useCamera(cameraId)}>
        {(camera) => (
          <NameForm
            camera={camera}
            groupId={groupId}
            submitLabel={t(next ? 'setup.name.next' : 'common.save')}
            onSaved={goOn}
          />
        )}
      </QueryState>
    </Screen>
  )
}
