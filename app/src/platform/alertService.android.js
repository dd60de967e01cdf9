import { AppRegistry, NativeModules } from 'react-native'

// AlertService.kt keeps this task pending, so that timers go on with no screen.
AppRegistry.registerHeadlessTask(
  'ListenForAlerts',
  () => () => new Promise(() => {})
)

/** Keeps the app running in the background, also after a kill, an update or a reboot. */
export const setAlertServiceWanted = (wanted) =>
  NativeModules.AlertService.setWanted(wanted)
