import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor
} from '@testing-library/react-native'
import { Response } from 'miragejs'
import { AppState } from 'react-native'
import { openSettings, requestMultiple } from 'react-native-permissions'
import { WebPage } from 'src/platform/WebPage'
import { ORIGIN } from 'src/testing/fixtures'
import { renderScreen } from 'src/testing/render'
import Live from 'src/views/Live/Live'

const mockPosted = []
jest.mock('react-native-webview', () =>
  require('src/testing/fakeWebView').fakeWebView((text) =>
    mockPosted.push(JSON.parse(text))
  )
)

const posted = (type) => mockPosted.findLast((message) => message.type === type)
const button = (name) => screen.getByRole('button', { name })
const pageSays = (message) =>
  act(async () =>
    screen
      .getByTestId('webview')
      .props.onMessage({ nativeEvent: { data: JSON.stringify(message) } })
  )

function open(cameraId = 'porch') {
  const counts = {}
  mockPosted.length = 0
  return renderScreen(<Live />, {
    params: { cameraId },
    before: (server) =>
      server.get(
        '/cameras/:id/stream',
        (_, { params: { id }, queryParams }) => {
          counts[id] = (counts[id] ?? 0) + 1
          return {
            url: `https://public.test/live/${counts[id]}?quality=${queryParams.quality}`
          }
        }
      )
  })
}

async function play(cameraId) {
  const view = await open(cameraId)
  await screen.findByTestId('webview')
  await pageSays({ type: 'ready' })
  await pageSays({ type: 'state', state: 'playing' })
  return view
}
const pageUrl = () => screen.getByTestId('webview').props.source.uri

test('switches quality and mutes inside the one page, and renews a link that has expired', async () => {
  await play()
  await pageSays({ type: 'state', state: 'stalled', slow: true })
  expect(screen.queryByText('Live')).toBeNull()
  fireEvent.press(await screen.findByRole('button', { name: 'Switch to SD' }))
  fireEvent.press(button('Mute'))
  expect(posted('set')).toEqual({
    type: 'set',
    quality: 'SD',
    muted: true,
    active: true
  })
  expect(pageUrl()).toBe(`${ORIGIN}/live/1?quality=HD`)
  await pageSays({ type: 'state', state: 'expired' })
  await waitFor(() => expect(pageUrl()).toBe(`${ORIGIN}/live/2?quality=SD`))
})

test('a stall is not blamed on HD unless the server answers', async () => {
  const { server } = await play()
  const asked = jest.fn(() => new Response(504))
  server.get('/health', asked)
  await pageSays({ type: 'state', state: 'stalled', slow: true })
  await waitFor(() => expect(asked).toHaveBeenCalled())
  await screen.findByText('Waiting for video…')
  expect(screen.queryByText('Switch to SD')).toBeNull()
})

test('a camera that has no video yet is not said to lack a microphone', async () => {
  const { server, socket } = await play()
  const change = async (video, name) => {
    server.db.cameras.update('porch', {
      name,
      video,
      capabilities: { speaker: true }
    })
    await socket.receive('changed', { topics: ['cameras'] })
    await screen.findByText(name)
  }
  await change(false, 'Returning')
  expect(screen.queryByText(/no microphone/)).toBeNull()
  await change(true, 'Back')
  expect(screen.getByText(/no microphone/)).toBeOnTheScreen()
})

test('the microphone does not follow to the next camera', async () => {
  const { server, socket, currentRoute } = await play()
  server.db.cameras.update({ groupId: null, online: true })
  await socket.receive('changed', { topics: ['cameras'] })
  fireEvent.press(button('Talk'))
  await waitFor(() => expect(posted('talk').on).toBe(true))
  fireEvent.press(await screen.findByRole('button', { name: /^Next camera/ }))
  await waitFor(() => expect(currentRoute().params.cameraId).not.toBe('porch'))
  await screen.findByTestId('webview')
  await pageSays({ type: 'ready' })
  expect(posted('talk').on).toBe(false)
})

test('a recent event opens in Playback', async () => {
  const { currentRoute } = await play()
  fireEvent.press((await screen.findAllByTestId('event-row'))[0])
  expect(currentRoute()).toMatchObject({
    name: 'Events',
    params: { cameraId: 'porch', eventId: expect.any(String) }
  })
})

test('a page that reloads is told again to stay muted', async () => {
  await play()
  fireEvent.press(button('Mute'))
  mockPosted.length = 0
  await pageSays({ type: 'ready' })
  expect(posted('set')).toMatchObject({ muted: true })
})

test('pauses in the background, which also closes the microphone', async () => {
  await play()
  fireEvent.press(button('Talk'))
  await waitFor(() => expect(posted('talk').on).toBe(true))
  const moveTo = (state) =>
    act(async () => {
      AppState.currentState = state
      AppState.addEventListener.mock.calls.forEach(
        ([name, listener]) => name === 'change' && listener(state)
      )
    })
  await moveTo('background')
  expect(posted('set').active).toBe(false)
  await pageSays({ type: 'state', state: 'paused' })
  await moveTo('active')
  expect([posted('set').active, posted('talk').on]).toEqual([true, false])
})

describe('the talk button', () => {
  // React Native reports a release late.
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())
  const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

  test('stays on from one tap until the next', async () => {
    await play()
    await userEvent.press(button('Talk'))
    await pass(1000)
    await pageSays({ type: 'talk', state: 'talking' })
    expect(posted('talk').on).toBe(true)
    await userEvent.press(button('Talking'))
    await pass(1000)
    expect(posted('talk').on).toBe(false)
  })

  test.each([
    ['goes off after a hold', 2000, ['pressOut', 'press'], false],
    ['goes off after a touch that became a scroll', 100, ['pressOut'], false],
    [
      'stays on after a tap that is handled late',
      100,
      ['pressOut', 'press'],
      true
    ]
  ])('%s', async (_, heldMs, ending, on) => {
    const at = (timestamp) => ({ nativeEvent: { timestamp } })
    await play()
    fireEvent(button('Talk'), 'pressIn', at(0))
    await pass(2000)
    expect(posted('talk').on).toBe(true)
    for (const event of ending)
      fireEvent(button(/Talk|Starting/), event, at(heldMs))
    await pass(1000)
    expect(posted('talk').on).toBe(on)
  })
})

test('a denied microphone leads to system settings', async () => {
  await play()
  requestMultiple.mockResolvedValueOnce({ microphone: 'blocked' })
  fireEvent.press(button('Talk'))
  fireEvent.press(
    await screen.findByRole('button', { name: 'Open system settings' })
  )
  expect(openSettings).toHaveBeenCalled()
  expect(posted('talk').on).toBe(false)
})

test('a family member has Playback, and no Settings or Sharing', async () => {
  const { currentRoute } = await play('cottage')
  expect(screen.queryByText(/^(Settings|Sharing)$/)).toBeNull()
  fireEvent.press(button('Playback'))
  expect(currentRoute()).toMatchObject({
    name: 'Events',
    params: { cameraId: 'cottage' }
  })
})

test('an offline camera offers Retry, which finds it again', async () => {
  const { server } = await open('garage')
  await screen.findByText('Camera offline')
  fireEvent.press(button('Retry'))
  expect(button('Trying…')).toBeBusy()
  await screen.findByRole('button', { name: 'Retry' })
  server.db.cameras.update('garage', { online: true, status: 'online' })
  await userEvent.press(button('Retry'))
  await screen.findByTestId('webview')
})

test('an offline phone has no video, talk or settings', async () => {
  const { server, socket } = await play()
  // A proxy's answer for a server that is down. Any other answer would show that it is up.
  for (const path of ['/cameras', '/cameras/:id/stream', '/groups', '/events'])
    server.get(path, () => new Response(502))
  await socket.receive('changed', { topics: ['cameras'] })
  await screen.findByText('No connection')
  expect(screen.queryByTestId('webview')).toBeNull()
  for (const name of ['Talk', 'Snapshot', 'Settings'])
    expect(button(name)).toBeDisabled()
})

test('a camera whose share has ended says so, and leads to Home', async () => {
  const { server, socket, currentRoute } = await play('cottage')
  server.db.cameras.remove('cottage')
  await socket.receive('changed', { topics: ['cameras'] })
  await screen.findByText('This camera is not available')
  expect(screen.queryByTestId('webview')).toBeNull()
  await userEvent.press(button('Go to Home'))
  expect(currentRoute().name).toBe('Home')
})

test('the page overlaps its frame, so that rounding leaves no line beside the video', async () => {
  await play()
  expect(screen.UNSAFE_getByType(WebPage).props.style).toMatchObject({
    top: -1,
    bottom: -1,
    left: 0,
    right: 0
  })
})
