import notifee from '@notifee/react-native'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, screen, waitFor } from '@testing-library/react-native'
import { AxiosError, getAdapter } from 'axios'
import { Response } from 'miragejs'
import { IDLE_SOCKET_PATH } from 'protocol'
import { AppState } from 'react-native'
import { io } from 'socket.io-client'
import { camerasApi } from 'src/api/cameras'
import { client } from 'src/api/client'
import { press } from 'src/testing/actions'
import { ORIGIN, seeds, TOKEN } from 'src/testing/fixtures'
import { POLL_MS, renderApp } from 'src/testing/render'
import { refusal } from 'src/testing/standIn'

const { adapter } = client.defaults
const failWith = (code) =>
  (client.defaults.adapter = () => Promise.reject(new AxiosError('', code)))
const mend = () => (client.defaults.adapter = adapter)
const intervals = jest.spyOn(global, 'setInterval')
const poll = () =>
  act(async () =>
    intervals.mock.calls.findLast(([, ms]) => ms === POLL_MS)[0]()
  )

afterEach(mend)

test('a change announced on the socket reloads its topic', async () => {
  const { server, socket } = await renderApp()
  expect(io).toHaveBeenLastCalledWith(
    ORIGIN,
    expect.objectContaining({ auth: { token: TOKEN } })
  )
  await socket.open()
  await screen.findByText('Porch')
  server.db.cameras.update('porch', { name: 'Gate' })
  await socket.receive('changed', { topics: ['cameras', 'something-newer'] })
  await screen.findByText('Gate')
})

/** Holds back the replies to `path` until `release`; `held` counts them. */
function holdReplies(path) {
  const send = getAdapter(adapter)
  const gate = { held: 0 }
  const released = new Promise((resolve) => (gate.release = resolve))
  client.defaults.adapter = async (request) => {
    const reply = await send(request)
    if (request.url === path) {
      gate.held++
      await released
    }
    return reply
  }
  return gate
}

test('a slow call does not delay the reload of another topic', async () => {
  const { server, socket } = await renderApp()
  await screen.findByText('Porch')
  const gate = holdReplies('/invites')
  await socket.receive('changed', { topics: ['invites'] })
  await waitFor(() => expect(gate.held).toBe(1))
  server.db.cameras.update('porch', { name: 'Gate' })
  await socket.receive('changed', { topics: ['cameras'] })
  await screen.findByText('Gate')
  await act(async () => gate.release())
})

test('a change during a reload of its topic is not missed', async () => {
  const { server, socket } = await renderApp()
  await screen.findByText('Porch')
  const gate = holdReplies('/cameras')
  await socket.receive('changed', { topics: ['cameras'] })
  await waitFor(() => expect(gate.held).toBe(1))
  server.db.cameras.update('porch', { name: 'Gate' })
  await socket.receive('changed', { topics: ['cameras'] })
  await act(async () => gate.release())
  await screen.findByText('Gate')
})

test('while the socket is down, the data is polled', async () => {
  const { server } = await renderApp()
  await screen.findByText('Porch')
  server.db.cameras.update('porch', { name: 'Gate' })
  await poll()
  await screen.findByText('Gate')
})

test('offline, the cached list shows under a banner, which goes when the server returns', async () => {
  const { cameras, groups } = seeds()
  failWith('ERR_NETWORK')
  await renderApp({
    stored: { cameras: [{ ...cameras[0], name: 'Kept' }], groups }
  })
  await screen.findByText(/You are offline/)
  expect(screen.getByText('Kept')).toBeOnTheScreen()

  mend()
  await poll()
  await screen.findByText('Porch')
  expect(screen.queryByText(/You are offline/)).toBeNull()
})

test('in the background the socket moves to the idle path, and back, with no banner', async () => {
  AppState.addEventListener.mockClear()
  const { socket, store } = await renderApp()
  const onChange = (state) =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state)
    )
  const { io: manager, connect } = io.mock.results.at(-1).value
  await socket.open()

  await act(async () => onChange('background'))
  expect(manager.opts.path).toBe(IDLE_SOCKET_PATH)
  await act(async () => onChange('inactive'))
  await act(async () => onChange('active'))
  expect(manager.opts.path).toBe('/socket.io/')
  expect(connect).toHaveBeenCalledTimes(2)
  await screen.findByText('Porch')
  expect(store.getState().connection.online).toBe(true)
})

test('in the background nothing is polled, until the server refuses the socket', async () => {
  const { server, store } = await renderApp()
  await screen.findByText('Porch')
  server.get('/cameras', () => refusal(401, 'Sign in to go on.'))
  const { currentState } = AppState
  AppState.currentState = 'background'
  try {
    await poll()
    expect(camerasApi.cameras.select()(store.getState()).isSuccess).toBe(true)

    io.mock.results.at(-1).value.active = false
    await poll()
    await waitFor(() => expect(store.getState().session.expired).toBe(true))
  } finally {
    AppState.currentState = currentState
  }
})

test('fields and values that only a newer server knows do not fail the list', async () => {
  const [porch] = seeds().cameras
  const latestEvent = { id: 'van', type: 'parcel', startedAt: porch.lastSeen }
  const newer = { ...porch, status: 'charging', battery: 80, latestEvent }
  await renderApp({
    before: (server) => server.get('/cameras', () => [newer])
  })
  await screen.findByText('Porch')
  expect(screen.getByText(/^Event · /)).toBeOnTheScreen()
})

test('what another release stored is read with defaults', async () => {
  const older = { ...seeds().cameras[0], name: 'Cached', capabilities: {} }
  delete older.latestEvent
  failWith('ERR_NETWORK')
  const { store } = await renderApp({
    stored: { cameras: [older], groups: [] },
    prefs: { quality: '4K', multiView: 7, muted: true, theme: 'sepia' }
  })
  await screen.findByText('Cached')
  expect(store.getState().prefs).toMatchObject({
    quality: 'HD',
    multiView: null,
    muted: true,
    theme: 'sepia'
  })
})

test('an alert and a notice of unknown kinds are still shown', async () => {
  const { socket } = await renderApp()
  await screen.findByText('Porch')
  const [event] = seeds().events
  const sent = { ...event, alertedAt: event.startedAt, missed: false }
  const parcel = { type: 'parcel', labels: [], silent: false }
  await socket.receive('alert', { ...sent, ...parcel })
  await socket.receive('notice', {
    ...sent,
    id: 'low',
    kind: 'battery',
    at: event.startedAt
  })
  await waitFor(() =>
    expect(
      notifee.displayNotification.mock.calls.map(([{ title }]) => title)
    ).toEqual(
      expect.arrayContaining(['Event at Porch', 'A message about Porch'])
    )
  )
})

test('a damaged cached list is ignored', async () => {
  await renderApp({ stored: { cameras: [{ id: 7 }] } })
  await screen.findByText('Porch')
})

test('a call that takes 15 seconds ends in Retry', async () => {
  expect(client.defaults.timeout).toBe(15_000)
  failWith('ETIMEDOUT')
  await renderApp()
  await screen.findByText(/took too long/)
  mend()
  await press('Retry')
  await screen.findByText('Porch')
})

test.each([
  ['a reply that breaks its schema', [{ id: 'porch' }], /did not understand/],
  [
    "a proxy's error page",
    new Response(502, {}, '<h1>Bad Gateway</h1>'),
    /cannot be reached/
  ]
])('%s gets a plain message', async (_, reply, message) => {
  await renderApp({ before: (server) => server.get('/cameras', () => reply) })
  await screen.findByText(message)
})

test('a 401 leads to Sign in and empties the phone', async () => {
  const { server, socket } = await renderApp({
    prefs: { wifiName: 'Maple House' }
  })
  await socket.open()
  await screen.findByText('Porch')
  expect(await AsyncStorage.getItem('smartcam.cameras')).toContain('Porch')

  server.get('/cameras', () => refusal(401, 'Sign in to go on.'))
  await socket.drop()
  await screen.findByText(/This device was signed out/)
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(['smartcam.prefs'])
  )
  expect(await AsyncStorage.getItem('smartcam.prefs')).not.toContain(
    'Maple House'
  )
})

test('a new network gets a new connection', async () => {
  await renderApp()
  const [listener] = NetInfo.addEventListener.mock.lastCall
  const { connect } = io.mock.results.at(-1).value
  listener({ type: 'wifi' })
  expect(connect).not.toHaveBeenCalled()
  listener({ type: 'cellular' })
  expect(connect).toHaveBeenCalledTimes(1)
})

test('a check that times out raises the banner, unless the socket was pinged meanwhile', async () => {
  const { socket, store } = await renderApp()
  await socket.open()
  await screen.findByText('Porch')
  const [check] = intervals.mock.calls.findLast(([, ms]) => ms === POLL_MS / 4)
  const [, pinged] = io.mock.results.at(-1).value.io.on.mock.calls[0]
  failWith(AxiosError.ETIMEDOUT)
  await act(() => Promise.all([check(), pinged()]))
  expect(store.getState().connection.online).toBe(true)
  await act(check)
  await screen.findByText(/You are offline/)
})
