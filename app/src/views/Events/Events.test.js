import {
  act,
  fireEvent,
  screen,
  waitFor,
  within
} from '@testing-library/react-native'
import { Response } from 'miragejs'
import { dayOf, deviceTimeZone } from 'src/dates'
import { saveToLibrary } from 'src/platform/photoLibrary'
import { lastCall, press } from 'src/testing/actions'
import { anEvent, ORIGIN } from 'src/testing/fixtures'
import { renderScreen } from 'src/testing/render'
import { refusal } from 'src/testing/standIn'
import Events from 'src/views/Events/Events'

jest.mock('src/platform/photoLibrary')
const mockPost = jest.fn()
jest.mock('react-native-webview', () =>
  require('src/testing/fakeWebView').fakeWebView((text) => mockPost(text))
)

const open = (params, change) =>
  renderScreen(<Events />, {
    params,
    before(server) {
      server.get('/events/markers', ({ db }, { queryParams }) =>
        db.events.where(({ startedAt }) => dayOf(startedAt) === queryParams.day)
      )
      server.get('/events/:id/clip-url', ({ db }, { params: { id } }) => ({
        url: `/clips/${db.events.find(id).clipKey}`,
        downloadUrl: `/downloads/${id}`,
        fileName: 'Porch.mp4',
        expiresAt: '2099-01-01T00:00:00.000Z'
      }))
      server.post('/events/seen', ({ db }) =>
        db.cameras.update({ unseenAlerts: 0 })
      )
      change?.(server)
    }
  })

const player = () => screen.queryByTestId('webview')
const playing = (path) =>
  waitFor(() =>
    expect(player()?.props.source.uri).toBe(`${ORIGIN}/watch/${path}`)
  )
const hear = (message) =>
  fireEvent(player(), 'message', {
    nativeEvent: { data: JSON.stringify(message) }
  })
const listed = (...types) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByTestId('event-row')
        .map(
          (row) =>
            within(row).getAllByText(/^(Motion|Human|Sound)$/)[0].props.children
        )
    ).toEqual(types)
  )

async function changeEvent({ server, socket }, id, changes) {
  server.db.events.update(id, changes)
  await socket.receive('changed', { topics: ['events'] })
}

test('the list spans several days, and narrows by type and camera', async () => {
  await open()
  await listed('Human', 'Sound', 'Motion')
  await press('Sound', 'radio')
  await listed('Sound')
  await press('Camera: All cameras')
  await press('Garage', 'radio')
  await screen.findByText('No matching events')
  await press('Clear filters')
  await listed('Human', 'Sound', 'Motion')
})

test("a group replaces the camera, and a day is asked for in the phone's time zone", async () => {
  const { server } = await open({ cameraId: 'garage', eventId: 'car' })
  await playing('car')
  await press('Group: All groups')
  await press('Outside', 'radio')
  await press('Next day')
  const day = dayOf('2026-03-14T18:00Z')
  await waitFor(() =>
    expect(server.calls('GET', '/events').at(-1).query).toEqual({
      groupId: 'outside',
      day,
      tz: deviceTimeZone(),
      limit: '50'
    })
  )
})

const inTwoPages = (schema, { queryParams: { cursor } }) =>
  cursor
    ? [anEvent({ id: 'older', type: 'sound' })]
    : new Response(200, { link: `<${ORIGIN}/events?cursor=1.a>; rel="next"` }, [
        anEvent({ id: 'newer' })
      ])

test('earlier events are fetched by the link that the server gave', async () => {
  await open({}, (server) => server.get('/events', inTwoPages))
  await press('Show earlier events')
  await listed('Motion', 'Sound')
  expect(screen.queryByText('Show earlier events')).toBeNull()
})

test('earlier events also come when the end is reached during a reload', async () => {
  const { server, socket } = await open({}, (server) =>
    server.get('/events', inTwoPages)
  )
  await listed('Motion')
  let answer
  server.get(
    '/events',
    (...call) =>
      new Promise((resolve) => (answer = () => resolve(inTwoPages(...call))))
  )
  await socket.receive('changed', { topics: ['events'] })
  await waitFor(() => expect(answer).toBeDefined())
  fireEvent(screen.getByTestId('event-row'), 'endReached')
  server.get('/events', inTwoPages)
  answer()
  await listed('Motion', 'Sound')
})

test('an alert plays its event while it goes on, with a spinner beside it, and leads to Live', async () => {
  const view = await open({ eventId: 'walk' }, ({ db }) =>
    db.events.update('walk', {
      clipStatus: 'uploading',
      clipKey: null,
      durationSec: 0
    })
  )
  await playing('walk')
  expect(screen.getByText('Person at Porch')).toBeTruthy()
  expect(screen.getByText(/The video is on its way/)).toBeTruthy()
  hear({ type: 'playing' })
  expect(screen.queryByLabelText('Picture of the event')).toBeNull()
  expect(screen.getByLabelText('Saving the clip')).toBeTruthy()
  expect(screen.queryByLabelText('Download clip')).toBeNull()
  await press('Live')
  await waitFor(() =>
    expect(view.currentRoute()).toMatchObject({
      name: 'Live',
      params: { cameraId: 'porch' }
    })
  )
})

test("Snooze beside an event snoozes its camera's group, and can be ended there", async () => {
  const { server } = await open({ eventId: 'walk' }, (each) =>
    each.patch('/groups/:id', ({ db }, { params, requestBody }) =>
      db.groups.update(params.id, JSON.parse(requestBody))
    )
  )
  await screen.findByRole('button', { name: 'Group: All groups' })
  await press('Snooze')
  await press(/For 1 hour/)
  await press('End snooze')
  await waitFor(() =>
    expect(
      server
        .calls('PATCH', '/groups/outside')
        .map(({ body }) => Boolean(body.snoozedUntil))
    ).toEqual([true, false])
  )
})

test('the owner deletes an event, also when the first reply was lost', async () => {
  const view = await open({ eventId: 'walk' }, (server) =>
    server.delete('/events/:id', () => refusal(404, 'No such event.'))
  )
  await press('Delete event')
  await press('Delete')
  await screen.findByText('The event was deleted')
  expect(view.server.calls('DELETE', '/events/walk')).toHaveLength(1)
  expect(player()).toBeNull()
})

test('a family member is not offered Delete', async () => {
  await open({ eventId: 'walk' }, ({ db }) =>
    db.cameras.update('porch', { shared: true })
  )
  await screen.findByRole('button', { name: 'Live' })
  expect(screen.queryByLabelText('Delete event')).toBeNull()
})

test('a bark just after movement is found under Sound', async () => {
  await open({}, ({ db }) => db.events.update('car', { labels: ['sound'] }))
  await press('Sound', 'radio')
  await listed('Sound', 'Motion')
})

test('an event whose camera went offline does not pass for one that is going on', async () => {
  const view = await open({ eventId: 'car' }, ({ db }) =>
    db.events.update('car', {
      clipStatus: 'uploading',
      clipKey: null,
      durationSec: 0
    })
  )
  await screen.findByText(/Its clip arrives when it is back/)
  await waitFor(() =>
    expect(screen.getAllByText(/Camera offline/)).toHaveLength(2)
  )
  expect(screen.queryByText(/Happening now/)).toBeNull()
  view.server.db.cameras.update('garage', { online: true, status: 'online' })
  await view.socket.receive('changed', { topics: ['cameras'] })
  await screen.findByText(/The video is on its way/)
})

test('changes leave the player in place, and it hears of a longer clip', async () => {
  const view = await open({ eventId: 'walk' })
  await playing('walk')
  mockPost.mockClear()
  await changeEvent(view, 'walk', { durationSec: 75, clipKey: 'longer.mp4' })
  await screen.findAllByText(/1 min 15 s/)
  expect(view.server.calls('GET', '/events/walk/watch-url')).toHaveLength(1)
  expect(mockPost.mock.calls).toEqual([['{"type":"changed"}']])
})

test('a damaged clip says so', async () => {
  await open({ eventId: 'walk' }, ({ db }) =>
    db.events.update('walk', { clipStatus: 'failed', clipDamaged: true })
  )
  await screen.findByText(/The clip is damaged/)
})

test('a failed clip leaves the thumbnail alone', async () => {
  await open({ eventId: 'walk' }, ({ db }) =>
    db.events.update('walk', { clipStatus: 'failed', durationSec: 0 })
  )
  await screen.findByText(/The clip could not be saved/)
  expect(screen.getByText(/· Cut short$/)).toBeTruthy()
  expect(screen.getByLabelText('Picture of the event')).toBeTruthy()
  expect(player()).toBeNull()
})

test('a clip that will not play can be tried again', async () => {
  await open({ eventId: 'walk' })
  await playing('walk')
  hear({ type: 'time', sec: 6 })
  hear({ type: 'failed' })
  await screen.findByText('The clip could not be played.')
  await press('Retry')
  await playing('walk?t=6')
})

test('an event that is deleted while open stops playing', async () => {
  const { server, socket } = await open({ eventId: 'walk' })
  await playing('walk')
  server.db.events.remove('walk')
  await socket.receive('changed', { topics: ['events'] })
  await screen.findByText('This event is no longer available')
  expect(player()).toBeNull()
})

test('a screen reader steps along the timeline', async () => {
  await open({ eventId: 'bark' })
  await screen.findByText('2 events on this day')
  fireEvent(screen.getByLabelText('Timeline'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' }
  })
  await playing('walk')
})

test('a tap on the timeline keeps to its lane, and zooms in where events crowd', async () => {
  const at = (clock) => new Date(`2026-03-10T${clock}`).toISOString()
  await open({ eventId: 'first' }, ({ db }) =>
    db.events.insert([
      anEvent({ id: 'first', startedAt: at('12:05') }),
      anEvent({ id: 'second', startedAt: at('12:30') }),
      anEvent({ id: 'person', type: 'human', startedAt: at('11:00') })
    ])
  )
  await screen.findByText('3 events on this day')
  const send = (name, nativeEvent) =>
    screen.getByLabelText('Timeline').props[name]({ nativeEvent })
  const tap = (locationX, locationY) =>
    act(() => send('onResponderRelease', { locationX, locationY }))
  act(() => send('onLayout', { layout: { width: 240 } }))
  tap(121, 36)
  await playing('person')
  tap(121, 12)
  await screen.findByText(/^2 events in the hour from 12/)
  tap(121, 12)
  await playing('second')
  await press('Whole day')
  await screen.findByText('3 events on this day')
})

test("one camera's alert clears that camera's count alone", async () => {
  const { server } = await open({ eventId: 'walk' }, ({ db }) =>
    db.cameras.update({ unseenAlerts: 2 })
  )
  await waitFor(() =>
    expect(
      server.calls('POST', '/events/seen').map(({ body }) => body)
    ).toEqual([{ cameraId: 'porch' }])
  )
})

test('a download goes to the photo library, and a denied one leads to the settings', async () => {
  await open({ eventId: 'walk' })
  saveToLibrary
    .mockResolvedValueOnce('Saved')
    .mockRejectedValueOnce({ status: 'denied', message: 'Allow access' })
  await press('Download clip')
  await screen.findByText('Saved')
  expect(saveToLibrary).toHaveBeenCalledWith({
    url: `${ORIGIN}/downloads/walk`,
    kind: 'video',
    name: 'Porch.mp4'
  })
  await press('Download clip')
  await screen.findByRole('button', { name: 'Open system settings' })
})

test('a download waits until the server has converted the clip', async () => {
  let asked = 0
  await open({ eventId: 'walk' }, (server) =>
    server.get('/events/:id/clip-url', (_, { queryParams }) => ({
      url: '/clips/walk',
      downloadUrl: `/downloads/${++asked}`,
      fileName: 'Porch.mp4',
      expiresAt: '2099-01-01T00:00:00.000Z',
      preparing: queryParams.prepare === 'true' && asked < 3
    }))
  )
  saveToLibrary.mockResolvedValueOnce('Saved')
  await press('Download clip')
  await screen.findByText('Saved')
  expect(saveToLibrary.mock.lastCall[0].url).toBe(`${ORIGIN}/downloads/3`)
})

test('the alerts of the cameras on show are marked as seen', async () => {
  const { server } = await open({ cameraId: 'porch' }, ({ db }) =>
    db.cameras.update('porch', { unseenAlerts: 2 })
  )
  await waitFor(() =>
    expect(
      server.calls('POST', '/events/seen').map(({ body }) => body)
    ).toEqual([{ cameraId: 'porch' }])
  )
})

test.each([
  ['type', ['Sound', 'radio'], ['All', 'radio']],
  ['day', ['Previous day'], ['Show all days']]
])(
  'an alert stays unseen while a filter by %s may hide it',
  async (_, narrow, widen) => {
    const { server, socket } = await open()
    await listed('Human', 'Sound', 'Motion')
    await press(...narrow)
    server.db.cameras.update('porch', { unseenAlerts: 1, name: 'Gate' })
    await socket.receive('changed', { topics: ['cameras'] })
    await press('Camera: All cameras')
    await press('Gate', 'radio')
    await screen.findByRole('button', { name: 'Camera: Gate' })
    expect(server.calls('POST', '/events/seen')).toEqual([])

    await press(...widen)
    await lastCall(server, 'POST', '/events/seen')
  }
)

test.each([{ cameraId: 'porch' }, { groupId: 'outside' }])(
  'the filter %j and its events go once the server no longer knows it',
  async (params) => {
    const { server, socket } = await open(params)
    await screen.findAllByTestId('event-row')
    server.get('/events', (_, { queryParams: { cameraId, groupId } }) =>
      cameraId || groupId ? refusal(404, 'Not found.') : []
    )
    await socket.receive('changed', { topics: ['events'] })
    await screen.findByText('No events yet')
  }
)

test('a list that fails offers Retry', async () => {
  const { server } = await open({}, (each) =>
    each.get('/events', () => refusal(500, 'The database is busy.'))
  )
  await screen.findByText('The database is busy.')
  server.get('/events', () => [])
  await press('Retry')
  await screen.findByText('No events yet')
})

test('a visit is one entry, which plays its clips in order', async () => {
  await open({}, ({ db }) => {
    db.cameras.update('garage', { groupId: 'outside' })
    const startedAt = new Date(
      Date.parse(db.events.find('walk').startedAt) - 20_000
    ).toISOString()
    const [walk, ...older] = db.events
    db.events.remove()
    db.events.insert([
      walk,
      anEvent({
        id: 'in',
        cameraId: 'garage',
        cameraName: 'Garage',
        startedAt
      }),
      ...older
    ])
  })
  await screen.findByText('2 clips')
  await listed('Human', 'Sound', 'Motion')
  await press(/Garage, then Porch/)
  await playing('in')
  hear({ type: 'ended' })
  await playing('walk')
  await press('Garage', 'radio')
  await playing('in')
})
