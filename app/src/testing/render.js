import AsyncStorage from '@react-native-async-storage/async-storage'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, cleanup, configure, render } from '@testing-library/react-native'
import { cloneElement } from 'react'
import { io } from 'socket.io-client'
import { api } from 'src/api/api'
import App from 'src/App'
import Providers from 'src/layouts/Providers'
import { navigationRef } from 'src/navigation'
import { routes } from 'src/routes'
import { createStore } from 'src/store'
import { signedOut } from 'src/store/session'
import { ORIGIN, TOKEN } from 'src/testing/fixtures'
import { startStandIn } from 'src/testing/standIn'
import { clearToasts } from 'src/toasts'

// Replies of the stand-in arrive on its own timers, and tests wait for what they
// show. React would warn about each one that comes between two waits.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false
})

configure({ asyncUtilTimeout: 60_000 })

/** So long that no poll comes by itself, in the middle of a slow test. */
export const POLL_MS = 3_600_000

const Stack = createNativeStackNavigator()
const Blank = () => null
let running

afterEach(async () => {
  cleanup()
  running?.store.dispatch(signedOut())
  running?.store.dispatch(api.util.resetApiState())
  running?.server.shutdown()
  running = undefined
  clearToasts()
  await AsyncStorage.clear()
})

const latestSocket = () => io.mock.results.at(-1).value

const socket = {
  open: () => act(async () => latestSocket().open()),
  drop: () => act(async () => void latestSocket().disconnect()),
  receive: (name, payload) =>
    act(async () => latestSocket().anyHandler(name, payload)),
  sent: () => latestSocket().emit.mock.calls
}

/** `stored` is what the phone's storage holds beforehand; `before(server)` changes the stand-in. */
async function start(
  tree,
  { signedIn = true, prefs, stored, before, storeOptions } = {}
) {
  const values = {
    prefs: {
      serverAddress: ORIGIN,
      askedToNotify: true,
      toldOfLockedPhone: true,
      ...prefs
    },
    token: signedIn ? TOKEN : null,
    ...stored
  }
  await AsyncStorage.multiSet(
    Object.entries(values).map(([name, value]) => [
      `smartcam.${name}`,
      JSON.stringify(value)
    ])
  )
  const server = startStandIn()
  before?.(server)
  const store = createStore({ pollMs: POLL_MS, ...storeOptions })
  running = { store, server }
  const view = render(tree(store))
  await act(async () => {
    while (!store.getState().session.restored) await Promise.resolve()
  })
  return {
    ...view,
    store,
    server,
    socket,
    currentRoute: () => navigationRef.getCurrentRoute()
  }
}

export const renderApp = (options) =>
  start((store) => <App store={store} />, options)

/** Shows one view or component. Every other route is blank, so `currentRoute()` tells where it led. */
export const renderScreen = (element, { params, ...options } = {}) =>
  start(
    (store) => (
      <Providers store={store}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="UnderTest" initialParams={params}>
            {(props) => cloneElement(element, props)}
          </Stack.Screen>
          {routes.map(({ name }) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
        </Stack.Navigator>
      </Providers>
    ),
    options
  )
