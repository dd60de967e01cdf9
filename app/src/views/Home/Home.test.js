import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { selectArrangement } from 'src/api/arrangement'
import { camerasApi } from 'src/api/cameras'
import {
  aShare,
  fromMenu,
  namesOf,
  renderHousehold,
  sees,
  serve,
  textsOf
} from 'src/components/Groups/testing'
import { camerasOf, currentChoice } from 'src/components/MultiView/choice'
import { serverSilent } from 'src/store/connection'
import { press } from 'src/testing/actions'
import { aCamera, aGroup } from 'src/testing/fixtures'
import { refusal } from 'src/testing/standIn'
import Home from 'src/views/Home/Home'

const open = (options) => renderHousehold(<Home />, options)
const seesCards = (names) => sees('camera-name', names)
const onFarm = { prefs: { lastTab: 'farm' } }

afterEach(() => jest.useRealTimers())

test('with no cameras it offers to add one', async () => {
  const { currentRoute } = await open({ holds: { cameras: [] } })
  await screen.findByText('No cameras yet')
  await press('Add camera')
  expect(currentRoute().name).toBe('AddCamera')
})

test('a card shows its state and opens Live View', async () => {
  const { currentRoute } = await open()
  await seesCards(['Attic', 'Barn', 'Cottage'])
  expect(screen.getAllByLabelText('Offline')).toHaveLength(1)
  expect(screen.getAllByText('Shared')).toHaveLength(1)
  expect(screen.getAllByLabelText('2 new alerts')).toHaveLength(2)
  fireEvent.press(screen.getByText('Attic'))
  expect(currentRoute()).toMatchObject({
    name: 'Live',
    params: { cameraId: 'attic' }
  })
})

test.each([
  [{ guard: 'off', video: false }, /^Off · /, '1 turned off'],
  [{ guard: 'live' }, /^Not recording · Live only/, '1 not recording'],
  [{ notDetecting: 'no-kinds' }, /its detection is off/, '1 not recording'],
  [{ guard: 'record' }, 'Record quietly', '1 recording quietly'],
  [
    { video: false, videoLostAt: '2026-03-14T09:30:00.000Z' },
    /^No video since .*9:30/,
    '1 without video'
  ],
  [
    {
      guard: 'off',
      guardPending: true,
      online: false,
      firmwareVersion: '0.2.0'
    },
    /Changes to Off when it is back/,
    '1 offline'
  ],
  [
    { guard: 'off', guardPending: true },
    /firmware needs an update/,
    '1 turned off'
  ]
])('a card and its tab show %j', async (fields, text, count) => {
  await open({
    holds: { cameras: [aCamera({ id: 'hall', name: 'Hall', ...fields })] }
  })
  await screen.findByText(text)
  expect(screen.getByLabelText(count)).toBeOnTheScreen()
  if (fields.video === false)
    expect(screen.queryByLabelText('Online')).toBeNull()
})

test('a mode is switched with one tap, and goes back when it is refused', async () => {
  const { server, held, settled } = await open()
  server.put('/mode', (_, { requestBody }) =>
    Object.assign(held.modes[0], JSON.parse(requestBody))
  )
  await press('Away', 'radio')
  expect(screen.getByRole('radio', { name: 'Away' })).toBeChecked()
  await settled()
  expect(held.modes[0].mode).toBe('away')

  server.put('/mode', () => refusal(507, 'The disk is full.'))
  await press('Night', 'radio')
  await screen.findByText('The disk is full.')
  expect(screen.getByRole('radio', { name: 'Away' })).toBeChecked()
})

test('moving a camera out of a group that is off says that it alerts now', async () => {
  const modes = { home: 'off', away: 'alert', night: 'record' }
  await open({
    holds: { groups: [aGroup({ id: 'farm', name: 'Farm', modes })] }
  })
  await fromMenu('Attic', 'Move to group')
  await press('No group', 'radio')
  await screen.findByText('Attic now has other modes')
  expect(
    screen.getByText('Home: Alert · Away: Alert · Night: Alert')
  ).toBeOnTheScreen()
})

test('All can be snoozed, which shows on every card and tab', async () => {
  const { held, settled } = await open()
  await press('Snooze alerts')
  await press(/For 1 hour/)
  await settled()
  expect(screen.getAllByText('Snoozed')).toHaveLength(3)
  expect(screen.getAllByLabelText('snoozed')).toHaveLength(4)
  await press('End snooze')
  await settled()
  expect(held.snooze.snoozedUntil).toBeNull()
})

test('the open tab is remembered, and a new camera starts in it', async () => {
  const { store, currentRoute } = await open(onFarm)
  await seesCards(['Attic', 'Barn'])
  await press(/Town/, 'tab')
  await screen.findByText('Town has no cameras')
  expect(store.getState().prefs.lastTab).toBe('town')
  await press('Add camera')
  expect(currentRoute().params).toEqual({ groupId: 'town' })
})

test('a move shows at once, and goes back with the reason when it is refused', async () => {
  let answer
  const { server, settled } = await open(onFarm)
  server.post(
    '/cameras/move',
    () => new Promise((resolve) => (answer = resolve))
  )
  await fromMenu('Attic', 'Move to group')
  await press('Town', 'radio')
  expect(textsOf('camera-name')).toEqual(['Barn'])

  await waitFor(() => expect(answer).toBeDefined())
  answer(refusal(507, 'The disk is full.'))
  await screen.findByText('The disk is full.')
  await settled()
  expect(textsOf('camera-name')).toEqual(['Attic', 'Barn'])
})

test("a reload during a save shows the other phone's change and keeps this one", async () => {
  let answer
  const { server, held, store, settled } = await open(onFarm)
  server.post(
    '/cameras/move',
    () => new Promise((resolve) => (answer = resolve))
  )
  await fromMenu('Attic', 'Move to group')
  await press('Town', 'radio')
  held.cameras[2].groupId = 'farm'
  await act(async () =>
    store.dispatch(
      camerasApi.cameras.initiate(undefined, { forceRefetch: true })
    )
  )
  await seesCards(['Barn', 'Cottage'])

  held.cameras[0].groupId = 'town'
  await waitFor(() => expect(answer).toBeDefined())
  answer({})
  await settled()
  expect(textsOf('camera-name')).toEqual(['Barn', 'Cottage'])
})

test('selected cameras move in one call', async () => {
  const { server, settled } = await open()
  await fromMenu('All', 'Select cameras to move')
  await press(/Attic/)
  await press(/Cottage/)
  await press('Move')
  await press('Town', 'radio')
  await screen.findByText('Moved 2 cameras to Town')
  await settled()
  expect(server.calls('POST', '/cameras/move').map(({ body }) => body)).toEqual(
    [{ cameraIds: ['attic', 'cottage'], groupId: 'town' }]
  )
})

test("holding a card selects it, and Android's Back key ends the selection", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  await open()
  const card = await screen.findByText('Attic')
  listen.mockClear()
  fireEvent(card, 'longPress')
  expect(screen.getByRole('button', { name: /Attic/ })).toBeSelected()

  const android = Platform.OS === 'android'
  expect(listen).toHaveBeenCalledTimes(android ? 1 : 0)
  if (android) act(() => void expect(listen.mock.calls[0][1]()).toBe(true))
  else await press('Stop selecting')
  expect(screen.queryByRole('button', { selected: true })).toBeNull()
})

test('a camera that joins a shared group is offered, and can be kept private', async () => {
  const { server, held } = await open({
    ...onFarm,
    holds: { shares: [aShare({ groupId: 'farm' })] }
  })
  server.patch('/cameras/barn', (_, { requestBody }) =>
    Object.assign(held.cameras[1], JSON.parse(requestBody))
  )
  await screen.findByText(/Barn is in a shared group/)
  await press('Keep private')
  await waitFor(() =>
    expect(screen.queryByText(/Barn is in a shared group/)).toBeNull()
  )
  expect(held.cameras[1].keepPrivate).toBe(true)
  expect(server.calls('POST', '/groups/farm/shares')).toEqual([])
})

test("Undo outlasts a failed request, and keeps Multi-View's choice", async () => {
  jest.useFakeTimers()
  const multiView = { source: 'farm', cameraIds: [] }
  const farm = aGroup({
    id: 'farm',
    name: 'Farm',
    sourceId: 'theirs',
    modes: { home: 'off', away: 'alert', night: 'live' },
    cameraIds: ['attic', 'barn']
  })
  const { server, held, store, settled } = await open({
    holds: { groups: [farm] },
    prefs: { lastTab: 'farm', multiView }
  })
  await fromMenu('Farm', 'Delete group')
  await screen.findByText('Deleted Farm')
  server.post('/groups', () => refusal(507, 'The disk is full.'))
  await press('Undo')
  await screen.findByText('The disk is full.')
  await settled()
  await act(async () => jest.advanceTimersByTime(60_000))
  serve(server, held)
  await press('Retry')
  await settled()
  expect(held.groups).toMatchObject([{ sourceId: 'theirs', modes: farm.modes }])
  expect(store.getState().prefs.multiView).toEqual(multiView)
})

test('Retry after an Undo whose reply was lost keeps the cameras in the group', async () => {
  const { server, held, store, settled } = await open(onFarm)
  const before = { ...held }
  await fromMenu('Farm', 'Delete group')
  await screen.findByText('Deleted Farm')
  await settled()
  server.post('/groups', () => {
    Object.assign(held, before)
    return refusal(500, 'No reply.')
  })
  await press('Undo')
  await screen.findByText('No reply.')
  await waitFor(() =>
    expect(selectArrangement(store.getState()).cameras[0].groupId).toBe('farm')
  )
  serve(server, held)
  await press('Retry')
  await settled()
  expect(held.cameras.map(({ groupId }) => groupId)).toEqual([
    'farm',
    'farm',
    null
  ])
})

test('a snooze lasts an hour, and one tap ends it', async () => {
  const { held, settled } = await open(onFarm)
  await press('Snooze alerts')
  await press(/For 1 hour/)
  await settled()
  const minutes =
    (Date.parse(held.groups[0].snoozedUntil) - Date.now()) / 60_000
  expect(minutes).toBeGreaterThan(55)
  expect(minutes).toBeLessThanOrEqual(60)
  expect(screen.getByLabelText('snoozed')).toBeTruthy()
  await press('End snooze')
  await settled()
  expect(held.groups[0].snoozedUntil).toBeNull()
})

test("a shared camera's menu has none of the owner's controls", async () => {
  await open()
  await press('More for Cottage')
  await screen.findByText('Leave this camera')
  expect(screen.queryByText(/^(Settings|Sharing|Rename)$/)).toBeNull()
})

test('an invitation can be declined', async () => {
  const cameras = [{ id: 'dock', name: 'Dock' }]
  const invite = aShare({ ownerName: 'Gran', groupName: 'Lake', cameras })
  const { server, held } = await open({
    holds: { cameras: [], invites: [invite] }
  })
  server.post('/shares/share/decline', () => held.invites.pop())
  await screen.findByText('Gran invites you to the group Lake')
  await press('Decline')
  await waitFor(() =>
    expect(screen.queryByText(/Gran invites/)).not.toBeOnTheScreen()
  )
})

test.each([
  ['farm', ['Attic', 'Barn']],
  ['all', ['Attic', 'Barn', 'Cottage']],
  ['none', ['Cottage']]
])('Multi-View opens on the cameras of the tab "%s"', async (tab, names) => {
  const { currentRoute, held } = await open({ prefs: { lastTab: tab } })
  await press('Multi-View')
  const choice = currentChoice({ source: currentRoute().params.groupId }, held)
  expect(namesOf(camerasOf(choice, held))).toEqual(names)
})

test('preferences forget the cameras and groups that are gone', async () => {
  const multiView = { source: 'gone', cameraIds: ['attic', 'gone'] }
  const { store } = await open({
    prefs: { lastTab: 'gone', multiView }
  })
  await seesCards(['Attic', 'Barn', 'Cottage'])
  expect(store.getState().prefs).toMatchObject({
    lastTab: 'all',
    multiView: { cameraIds: ['attic'] }
  })
})

test('offline, the tabs come from the cache and cannot be changed', async () => {
  const never = () => new Promise(() => undefined)
  const { store } = await open({
    ...onFarm,
    stored: {
      cameras: [aCamera({ id: 'loft', name: 'Loft', groupId: 'farm' })],
      groups: [aGroup({ id: 'farm', name: 'Farm' })]
    },
    before: (server) =>
      [
        '/cameras',
        '/groups',
        '/invites',
        '/shares',
        '/modes',
        '/snooze'
      ].forEach((path) => server.get(path, never))
  })
  await seesCards(['Loft'])
  expect(screen.queryByLabelText('Online')).toBeNull()
  act(() => void store.dispatch(serverSilent()))
  fireEvent.press(screen.getByRole('button', { name: 'More for Farm' }))
  for (const name of ['Delete group', 'Share group', 'Add camera'])
    expect(screen.getByRole('button', { name })).toBeDisabled()
})
