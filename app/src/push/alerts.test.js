import notifee, { EventType } from '@notifee/react-native'
import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import {
  checkNotifications,
  requestNotifications
} from 'react-native-permissions'
import { openWhenReady } from 'src/navigation'
import { onNotificationTap } from 'src/platform/notifications'
import { signedOut } from 'src/store/session'
import { press } from 'src/testing/actions'
import { onRequest } from 'src/testing/fakeBlobUtil'
import { ORIGIN, seeds } from 'src/testing/fixtures'
import { anAlert, createLocalPushChannel } from 'src/testing/localPushChannel'
import { renderApp } from 'src/testing/render'
import { showToast } from 'src/toasts'

jest.mock('react-native-webview', () =>
  require('src/testing/fakeWebView').fakeWebView(() => {})
)

const EARLIER = '2026-03-14T08:00:00.000Z'
const LATER = '2026-03-14T10:00:00.000Z'
const WALK = { name: 'Events', params: { eventId: 'walk' } }

const displayed = () =>
  notifee.displayNotification.mock.calls.map(([notification]) => notification)
const alertsShown = () => displayed().filter(({ data }) => data)
const titles = () => alertsShown().map(({ title }) => title)
const catchUps = (socket) =>
  socket.sent().filter(([name]) => name === 'seen-alerts')
const acknowledge = (socket, reply) =>
  act(async () => catchUps(socket).at(-1)[2](reply))

async function expectEventOpen(currentRoute) {
  await screen.findAllByText(/Person/)
  expect(currentRoute()).toMatchObject(WALK)
}

beforeEach(() => {
  jest.clearAllMocks()
  checkNotifications.mockResolvedValue({ status: 'granted' })
})

test('an alert becomes a notification, and a tap opens its event', async () => {
  const { socket, currentRoute } = await renderApp()
  onNotificationTap(openWhenReady)
  await socket.receive('alert', anAlert())
  await waitFor(() => expect(titles()).toEqual(['Motion at Porch']))
  expect(onRequest.mock.lastCall[0].url).toBe(`${ORIGIN}/media/walk.jpg`)

  const [onEvent] = notifee.onBackgroundEvent.mock.lastCall
  await act(() =>
    onEvent({
      type: EventType.PRESS,
      detail: { notification: alertsShown()[0] }
    })
  )
  await expectEventOpen(currentRoute)
})

test("an alert's event is loaded before the tap, which then waits for no request", async () => {
  const { server, socket, currentRoute } = await renderApp()
  const calls = () =>
    ['', '/watch-url'].map(
      (path) => server.calls('GET', `/events/walk${path}`).length
    )
  AppState.currentState = 'active'
  await socket.receive('alert', anAlert())
  await waitFor(() => expect(calls()).toEqual([1, 1]))
  await act(async () => openWhenReady(WALK))
  await screen.findByTestId('webview')
  expect(currentRoute()).toMatchObject(WALK)
  expect(calls()).toEqual([1, 1])
})

test('a tap that starts the app opens its event once the screens exist', async () => {
  const notification = { data: { screen: JSON.stringify(WALK) } }
  notifee.getInitialNotification.mockResolvedValueOnce({ notification })
  onNotificationTap(openWhenReady)
  if (Platform.OS === 'ios')
    await notifee.onForegroundEvent.mock.lastCall[0]({
      type: EventType.PRESS,
      detail: { notification }
    })
  const { currentRoute } = await renderApp()
  await expectEventOpen(currentRoute)
})

test('with notifications blocked, the alert shows inside the app', async () => {
  checkNotifications.mockResolvedValue({ status: 'blocked' })
  const pushChannel = createLocalPushChannel()
  const { currentRoute } = await renderApp({ storeOptions: { pushChannel } })
  await act(async () => pushChannel.emit({ alert: anAlert() }))
  await act(async () =>
    pushChannel.emit({ alert: anAlert({ type: 'human', silent: true }) })
  )
  await screen.findByText('Person at Porch')
  expect(screen.queryByText('Motion at Porch')).toBeNull()
  await press('View')
  await expectEventOpen(currentRoute)
})

test('signing out ends delivery and clears the notifications', async () => {
  const pushChannel = createLocalPushChannel({ everyMs: 50 })
  const { store } = await renderApp({ storeOptions: { pushChannel } })
  await waitFor(() => expect(titles()).toContain('Motion at Porch'))
  await act(async () => store.dispatch(signedOut()))
  await waitFor(() => expect(notifee.cancelAllNotifications).toHaveBeenCalled())
  await act(async () => pushChannel.emit({ alert: anAlert({ type: 'sound' }) }))
  expect(titles()).not.toContain('Sound at Porch')
})

/** Sends an alert, and resolves to the request for its picture, which the server has not answered. */
async function alertWithSlowPicture(socket) {
  const asked = new Promise((resolve) =>
    onRequest.mockImplementationOnce(resolve)
  )
  await socket.receive('alert', anAlert())
  return asked
}

test('an alert that waits for its picture does not replace its own update', async () => {
  const { socket } = await renderApp()
  const picture = await alertWithSlowPicture(socket)
  await socket.receive('alert', anAlert({ type: 'human', silent: true }))
  picture.answered(200)
  await waitFor(() =>
    expect(titles()).toEqual(['Motion at Porch', 'Person at Porch'])
  )
})

test('an alert that waits for its picture is not shown after sign-out', async () => {
  const { socket, store } = await renderApp()
  const picture = await alertWithSlowPicture(socket)
  act(() => {
    store.dispatch(signedOut())
    notifee.displayNotification.mockClear()
  })
  picture.answered(200)
  await waitFor(() => expect(BlobUtil.fs.unlink).toHaveBeenCalled())
  expect(titles()).toEqual([])
})

test('a phone that reconnects is shown what it missed, and remembers how far it got', async () => {
  const { socket } = await renderApp({ prefs: { alertsSeenUntil: EARLIER } })
  await socket.open()
  await socket.receive('alert', anAlert({ missed: true }))
  await socket.receive('notice', {
    id: 'n',
    kind: 'offline',
    cameraId: 'garage',
    cameraName: 'Garage',
    at: LATER,
    alertedAt: LATER,
    missed: true
  })
  await acknowledge(socket, { until: LATER, missed: 2 })
  await waitFor(() =>
    expect(titles().sort()).toEqual(['Garage is offline', 'Motion at Porch'])
  )

  await socket.drop()
  await socket.open()
  expect(catchUps(socket).map(([, { until }]) => until)).toEqual([
    EARLIER,
    LATER
  ])
})

test('a catch-up that is cut off is asked for again from the same point', async () => {
  const { socket } = await renderApp({ prefs: { alertsSeenUntil: EARLIER } })
  await socket.open()
  await socket.receive('alert', anAlert({ alertedAt: LATER }))
  await socket.drop()
  await socket.open()
  expect(catchUps(socket).at(-1)[1]).toEqual({ until: EARLIER })
})

test('many missed alerts sound once', async () => {
  const { socket } = await renderApp({ prefs: { alertsSeenUntil: EARLIER } })
  await socket.open()
  for (const id of 'abcde')
    await socket.receive('alert', anAlert({ id, missed: true }))
  await acknowledge(socket, { until: LATER, missed: 31 })
  await waitFor(() =>
    expect(titles()).toEqual(['31 alerts while you were away'])
  )
})

test('nothing is asked until there is a camera', async () => {
  checkNotifications.mockResolvedValue({ status: 'denied' })
  const { server, socket } = await renderApp({
    prefs: { askedToNotify: false },
    before: (server) => server.db.cameras.remove()
  })
  await screen.findByText('No cameras yet')
  expect(requestNotifications).not.toHaveBeenCalled()

  server.db.cameras.insert(seeds().cameras[0])
  await socket.receive('changed', { topics: ['cameras'] })
  await waitFor(() => expect(requestNotifications).toHaveBeenCalledTimes(1))
})

const confirmed = (socket) =>
  socket
    .sent()
    .filter(([name]) => name === 'alerts-shown')
    .flatMap(([, { ids }]) => ids)

test('an alert is confirmed only if someone could see it', async () => {
  const { socket } = await renderApp()
  const before = AppState.currentState
  AppState.currentState = 'background'
  checkNotifications.mockResolvedValue({ status: 'blocked' })
  await socket.receive('alert', anAlert({ alertId: 'hidden' }))
  await screen.findByText('Motion at Porch')
  checkNotifications.mockResolvedValue({ status: 'granted' })
  await socket.receive('alert', anAlert({ alertId: 'shown' }))
  await waitFor(() => expect(confirmed(socket)).toEqual(['shown']))
  AppState.currentState = before
})

test('a visit is one notification, which names each camera and opens the person', async () => {
  const { socket } = await renderApp()
  const first = anAlert({ type: 'human' })
  await socket.receive('alert', first)
  const cameras = [
    { id: 'porch', name: 'Porch' },
    { id: 'garage', name: 'Garage' }
  ]
  await socket.receive(
    'alert',
    anAlert({
      id: 'next',
      silent: true,
      visit: { id: 'walk', cameras, event: first }
    })
  )
  await waitFor(() =>
    expect(titles()).toEqual([
      'Person at Porch',
      'Person at Porch, then Garage'
    ])
  )
  expect(
    alertsShown().map(({ id, data }) => [id, JSON.parse(data.screen)])
  ).toEqual([
    ['walk', WALK],
    ['walk', WALK]
  ])
})

test('alerts never push out an Undo, and go with their camera', async () => {
  checkNotifications.mockResolvedValue({ status: 'blocked' })
  const { server, socket } = await renderApp()
  await screen.findByText('Porch')
  act(() => showToast({ title: 'Deleted', action: { label: 'Undo' } }))
  for (const type of ['motion', 'sound', 'human'])
    await socket.receive('alert', anAlert({ id: type, type }))
  await screen.findByText('Person at Porch')
  expect(screen.getByText('Undo')).toBeOnTheScreen()

  const notification = { data: { cameraIds: '["porch"]' } }
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { id: 'walk', notification }
  ])
  server.db.cameras.remove('porch')
  await socket.receive('changed', { topics: ['cameras'] })
  await waitFor(() =>
    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('walk')
  )
  await waitFor(() => expect(screen.queryByText('Person at Porch')).toBeNull())
})

if (Platform.OS === 'ios')
  test('an iPhone is told that it gets no alerts when locked, and is offered mail', async () => {
    const { server, store } = await renderApp({
      prefs: { toldOfLockedPhone: false }
    })
    await screen.findByText('No alerts while this phone is locked')
    await press('Get e-mail')
    await press(/Alerts by e-mail/, 'switch')
    await press(/Put the picture/, 'switch')
    await waitFor(() =>
      expect(server.db.users[0]).toMatchObject({
        emailAlerts: true,
        mailPictures: true
      })
    )
    expect(store.getState().prefs.toldOfLockedPhone).toBe(true)
  })
