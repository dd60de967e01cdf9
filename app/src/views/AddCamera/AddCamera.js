import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { Awaiting, Screen } from 'src/components'
import SetupSteps from 'src/components/AddCamera/SetupSteps'
import OwnerOnly from 'src/layouts/OwnerOnly'

function ChangeWifi({ cameraId }) {
  const { t } = useTranslation()
  const query = useCamera(cameraId)
  if (query.data) return <SetupSteps camera={query.data} />
  return (
    <Screen narrow title={t('setup.change.title')}>
      <Awaiting query={query} />
    </Screen>
  )
}

/** Adds a camera or, given `cameraId`, moves an owned one to another network. */
export default function AddCamera({ route }) {
  const { cameraId, groupId } = route.params ?? {}
  if (!cameraId) return <SetupSteps groupId={groupId} />
  return (
    <OwnerOnly cameraId={cameraId}>
      <ChangeWifi cameraId={cameraId} />
    </OwnerOnly>
  )
}
