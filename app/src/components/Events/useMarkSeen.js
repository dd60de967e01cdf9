import { useEffect } from 'react'
import { useCamerasQuery } from 'src/api/cameras'
import { useMarkEventsSeenMutation } from 'src/api/events'
import { useForeground } from 'src/components/useForeground'

/** Clears the unseen counts of the cameras whose events are in front of the user. */
export function useMarkSeen({ cameraId, groupId }) {
  const foreground = useForeground()
  const { data: cameras = [] } = useCamerasQuery()
  const [markSeen] = useMarkEventsSeenMutation()
  const unseen = cameras
    .filter(
      (camera) =>
        (!cameraId || camera.id === cameraId) &&
        (!groupId || camera.groupId === groupId)
    )
    .reduce((sum, camera) => sum + camera.unseenAlerts, 0)

  useEffect(() => {
    if (foreground && unseen) markSeen({ cameraId, groupId })
  }, [foreground, unseen, cameraId, groupId, markSeen])
}
