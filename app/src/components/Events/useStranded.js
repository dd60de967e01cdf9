import { useCamerasQuery } from 'src/api/cameras'

/** Whether the event's clip waits on a camera that is offline, as when someone pulled its plug. */
export function useStranded({ cameraId, clipStatus }) {
  const { stranded } = useCamerasQuery(undefined, {
    selectFromResult: ({ data = [] }) => ({
      stranded:
        clipStatus === 'uploading' &&
        data.some(({ id, online }) => id === cameraId && !online)
    })
  })
  return stranded
}
