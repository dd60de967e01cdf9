import { useRoute } from '@react-navigation/native'
import { useCamera } from 'src/api/cameras'
import { QueryState } from 'src/components'
import SetupSteps from 'src/components/AddCamera/SetupSteps'
import OwnerOnly from 'src/layouts/OwnerOnly'

function ChangeWifi({ cameraId }) {
  return (
    <QueryState query={useCamera(cameraId)}>
      {(camera) => <SetupSteps camera={camera} />}
    </QueryState>
  )
}

/** Adds a camera or, given `cameraId`, moves an owned one to another network. */
export default function AddCamera() {
  const { cameraId, groupId } = useRoute().params ?? {}
  if (!cameraId) return <SetupSteps groupId={groupId} />
  return (
    <OwnerOnly cameraId={cameraId}>
      <ChangeWifi cameraId={cameraId} />
    </OwnerOnly>
  )
}
