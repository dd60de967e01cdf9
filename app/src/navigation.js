import { createNavigationContainerRef } from '@react-navigation/native'

/** For code outside the screens, such as the menu and notifications. */
export const navigationRef = createNavigationContainerRef()

/** Shows a screen with only Home behind it, so that screens do not pile up. */
export function openFromHome(name, params) {
  const [first] = navigationRef.getRootState().routes
  const home = first.name === 'Home' ? first : { name: 'Home' }
  const routes = name === 'Home' ? [home] : [home, { name, params }]
  navigationRef.reset({ index: routes.length - 1, routes })
}

let waiting = null

/** The navigation container calls this whenever its screens may have changed. */
export function openWaitingScreen() {
  if (!waiting || !navigationRef.isReady()) return
  const { name, params } = waiting
  if (!navigationRef.getRootState().routeNames.includes(name)) return
  waiting = null
  openFromHome(name, params)
}

/** Opens `{name, params}` now, or once the app has started and is signed in. */
export function openWhenReady(screen) {
  waiting = screen
  openWaitingScreen()
}
