import { AppState } from 'react-native'
import { camerasApi } from 'src/api/cameras'
import { setAlertServiceWanted } from 'src/platform/alertService'
import { checkPermission } from 'src/platform/permissions'
import { showError } from 'src/toasts'

/** Undefined until the stored session and the list of cameras are known. */
function needsService(state) {
  const { session, prefs } = state
  if (!session.restored) return undefined
  if (!session.token || !prefs.backgroundAlerts) return false
  const { data: cameras } = camerasApi.cameras.select()(state)
  return cameras && cameras.length > 0
}

/**
 * Runs Android's service while there is a camera that could raise an alert. This is outside
 * React, since the system also starts the app with no screen.
 */
export function listenInBackground({ getState, subscribe }) {
  let needed

  async function apply() {
    // With notifications refused, it would use the battery for alerts that nobody sees.
    const allowed = (await checkPermission('notifications')) === 'granted'
    if (needed !== undefined) setAlertServiceWanted(needed && allowed)
  }

  subscribe(() => {
    const before = needed
    needed = needsService(getState())
    if (needed !== before) apply().catch(showError)
  })
  // The permission may have changed meanwhile, and only a visible app is sure to get the service.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') apply().catch(showError)
  })
}
