import { useCamera } from 'src/api/cameras'
import { QueryState, Screen } from 'src/components'

/** A screen about one camera, with its name under the title. `children` is `(camera) => …`. */
export default function CameraScreen({ cameraId, children, ...props }) {
  const query = useCamera(cameraId)
  return (
    <Screen narrow description={query.data?.name} {...props}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  )
}
