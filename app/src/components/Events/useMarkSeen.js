import { useEffect } from 'react'
import { useCamerasQuery } from 'src/api/cameras'
import { useMarkEventsSeenMutation } from 'src/api/events'
import { useForeground } from 'src/components/useForeground'
import { dayOf } from 'src/dates'

/** Clears the unseen counts of the cameras whose events are in front of the user. */
export function useMarkSeen({ cameraId, groupId, type, day }) {
  const foreground = useForeground()
  // A new alert may be of another type or day than the list shows.
  const whole = !type && (!day || day === dayOf(Date.now()))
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
    if (foreground && whole && unseen) markSeen({ cameraId, groupId })
  }, [foreground, whole, unseen, cameraId, groupId, markSeen])
}
