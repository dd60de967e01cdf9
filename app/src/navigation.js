import { createNavigationContainerRef } from '@react-navigation/native'
import uuid from 'react-native-uuid'
import { menuKeepsHistory } from 'src/platform/history'

/** For code outside the screens, such as the menu and notifications. */
export const navigationRef = createNavigationContainerRef()

/** Shows a screen with only Home behind it, so that screens do not pile up. */
export function openFromHome(name, params) {
  const [first] = navigationRef.getRootState().routes
  const home = first.name === 'Home' ? first : { name: 'Home' }
  const routes = name === 'Home' ? [home] : [home, { name, params }]
  navigationRef.reset({ index: routes.length - 1, routes })
}

const FROM_MENU = 'menu-'

export const cameFromMenu = (route) => route.key.startsWith(FROM_MENU)

/** True for a screen that the user left through the menu. It stays in the stack, undrawn, for Back. */
export function isHiddenByMenu({ routes }, key) {
  const index = routes.findIndex((route) => route.key === key)
  return index >= 0 && routes.slice(index + 1).some(cameFromMenu)
}

export function openFromMenu(name) {
  if (!menuKeepsHistory) return openFromHome(name)
  const state = navigationRef.getRootState()
  const shown = state.routes.at(-1)
  if (shown.name === name && !shown.params) return
  // The browser's history gains an entry only when the stack grows.
  const routes = [...state.routes, { name, key: FROM_MENU + uuid.v4() }]
  navigationRef.reset({ ...state, index: routes.length - 1, routes })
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
