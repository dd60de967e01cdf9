import { useCamerasQuery } from 'src/api/cameras'

/** Whether the event's clip waits on a camera that is offline, as when someone pulled its plug. */
export function useWaitsForCamera({ cameraId, clipStatus }) {
  const { waitsForCamera } = useCamerasQuery(undefined, {
    selectFromResult: ({ data = [] }) => ({
      waitsForCamera:
        clipStatus === 'uploading' &&
        data.some(({ id, online }) => id === cameraId && !online)
    })
  })
  return waitsForCamera
}
