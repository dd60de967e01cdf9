import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useCamerasQuery } from 'src/api/cameras'
import { useMarkEventsSeenMutation } from 'src/api/events'

/** Clears the unseen counts of the cameras whose events are in front of the user. */
export function useMarkSeen({ cameraId, groupId }) {
  const focused = useIsFocused()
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
    if (!focused || !unseen) return
    const markIfShown = (state) =>
      state === 'background' || markSeen({ cameraId, groupId })
    markIfShown(AppState.currentState)
    const subscription = AppState.addEventListener('change', markIfShown)
    return () => subscription.remove()
  }, [focused, unseen, cameraId, groupId, markSeen])
}
