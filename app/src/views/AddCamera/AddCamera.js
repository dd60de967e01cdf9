import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { Awaiting, Screen } from 'src/components'
import SetupSteps from 'src/components/AddCamera/SetupSteps'
import OwnerOnly from 'src/layouts/OwnerOnly'

function ChangeWifi({ cameraId }) {
  const { t } = useTranslation()
  const query = useCamera(cameraId)
  const title = t('setup.change.title')
  return query.data ? (
    <SetupSteps
      screen={{ name: 'AddCamera', params: { cameraId } }}
      title={title}
      subject={query.data.name}
      moving={[query.data]}
    />
  ) : (
    <Screen narrow title={title}>
      <Awaiting query={query} />
    </Screen>
  )
}

/** Adds a camera or, given `cameraId`, moves an owned one to another network. */
export default function AddCamera({ route }) {
  const { t } = useTranslation()
  const { cameraId, groupId } = route.params ?? {}
  if (!cameraId) {
    const screen = { name: 'AddCamera', params: groupId ? { groupId } : {} }
    return <SetupSteps screen={screen} title={t('setup.title')} />
  }
  return (
    <OwnerOnly cameraId={cameraId}>
      <ChangeWifi cameraId={cameraId} />
    </OwnerOnly>
  )
}
