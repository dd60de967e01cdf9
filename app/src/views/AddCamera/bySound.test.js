import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { MESSAGES, replyTag, SETUP_TONE_MS } from 'protocol'
import { NativeModules, Platform } from 'react-native'
import { checkMultiple, requestMultiple } from 'react-native-permissions'
import {
  fillWifi,
  HOUSE,
  listeningPage,
  renderAddCamera,
  shows,
  switchApp
} from 'src/components/AddCamera/testing'
import { press } from 'src/testing/actions'
import { info } from 'src/testing/fixtures'
import { refusal } from 'src/testing/standIn'
import NewRouter from 'src/views/AddCamera/NewRouter'

const ios = Platform.OS === 'ios'
const { RNSound } = NativeModules

afterEach(() => {
  jest.useRealTimers()
  jest.clearAllMocks()
})

const sounding = () =>
  RNSound.play.mock.calls.length - RNSound.release.mock.calls.length
const isSounding = (count) => waitFor(() => expect(sounding()).toBe(count))

async function playSound({ several, ...options } = {}) {
  jest.useFakeTimers()
  const view = await renderAddCamera(options)
  await press(/^Sound wave/)
  await fillWifi(HOUSE)
  if (several) await press(/^Several cameras/, 'switch')
  await press('Play sound')
  await isSounding(1)
  await screen.findByRole('button', { name: 'Stop' })
  return view
}

async function stop() {
  await press('Cancel')
  await isSounding(0)
}

test('before playing, an iPhone asks for volume and Android promises to set it', async () => {
  await renderAddCamera()
  await press(/^Sound wave/)
  await shows(/Disconnect headphones/)
  await shows(
    ios ? /The volume is at 40%/ : /The volume goes up while the sound plays/
  )
  // Reading the volume must not silence the user's music.
  expect(RNSound.setCategory.mock.lastCall).toEqual(
    ios ? ['Ambient', false] : undefined
  )
})

test('no pairing is fetched before the tap', async () => {
  jest.useFakeTimers()
  const view = await renderAddCamera()
  await press(/^Sound wave/)
  await act(() => jest.advanceTimersByTimeAsync(60_000))
  expect(view.server.calls('POST', '/pairings')).toEqual([])
})

test('one tone plays, and leaving ends it', async () => {
  await playSound()
  await shows('Playing the sound')
  expect(RNSound.play).toHaveBeenCalledTimes(1)
  await screen.unmount()
  await isSounding(0)
})

test('the tone stops once a camera has heard it, and the phone listens on', async () => {
  await playSound()
  const page = await listeningPage()
  expect(page.orders()[0].type).toBe(ios ? 'rest' : 'listen')
  await page.says({ type: 'reply', tag: 'NEW1', status: 'heard' })
  expect(sounding()).toBe(0)
  expect(page.orders().at(-1).type).toBe('listen')
  expect(screen.getAllByLabelText('Done')).toHaveLength(2)
})

test('Stop and a call silence the tone without ending the wait', async () => {
  const view = await playSound()
  await press('Stop')
  await isSounding(0)
  await press('Play again')
  await isSounding(1)

  const page = await listeningPage()
  await switchApp('inactive')
  expect(sounding()).toBe(0)
  expect(page.orders().at(-1).type).toBe('rest')
  await switchApp('active')
  await isSounding(1)
  expect(view.server.calls('POST', '/pairings')).toHaveLength(1)
  await stop()
})

test('after 30 seconds unheard there is advice, and a QR code needs no retyping', async () => {
  const view = await playSound()
  await act(() => jest.advanceTimersByTimeAsync(SETUP_TONE_MS + 2500))
  await shows('Nothing was heard from the camera')
  expect(sounding()).toBe(0)
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  await press('Use a QR code instead')
  await shows('Showing the code')
  expect(view.server.calls('POST', '/pairings')).toHaveLength(2)
})

test('Retry seals nothing for a camera that greeted during the wait, until its name is tapped', async () => {
  const view = await playSound()
  const publicKey = '11'.repeat(32)
  await (await listeningPage()).says({ type: 'greeting', publicKey })
  await act(() => jest.advanceTimersByTimeAsync(SETUP_TONE_MS + 2500))
  await press('Retry')
  await screen.findByRole('button', { name: /^Play sound for/ })
  expect(view.server.calls('POST', '/pairings')).toHaveLength(1)
})

test('a double tap on Retry plays one tone', async () => {
  await playSound()
  await act(() => jest.advanceTimersByTimeAsync(SETUP_TONE_MS + 2500))
  const retry = await screen.findByRole('button', { name: 'Retry' })
  const before = RNSound.play.mock.calls.length
  await act(async () => [1, 2].forEach(() => fireEvent.press(retry)))
  await screen.findByRole('button', { name: 'Stop' })
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(RNSound.play).toHaveBeenCalledTimes(before + 1)
  await stop()
})

test('with the microphone denied, the chimes are explained and nothing listens', async () => {
  requestMultiple.mockResolvedValueOnce({ microphone: 'blocked' })
  // Asked as the screen opens, and again after the refusal.
  checkMultiple
    .mockResolvedValueOnce({ microphone: 'denied' })
    .mockResolvedValueOnce({ microphone: 'blocked' })
  await playSound()
  await shows('Two falling notes')
  await shows('Allow the microphone in system settings')
  expect(
    screen.queryByLabelText('Listening for the camera', {
      includeHiddenElements: true
    })
  ).toBeNull()
  await stop()
})

test('a microphone that will not open falls back on the chimes too', async () => {
  await playSound()
  await (await listeningPage()).says({ type: 'deaf' })
  await shows('Two falling notes')
  await stop()
})

test('with several cameras the tone plays on, each shows its own outcome, and one refusal loses none', async () => {
  const view = await playSound({
    several: true,
    refuse: { 'SC-BBBB': refusal(409, MESSAGES.otherAccount) }
  })
  const page = await listeningPage()
  await page.says({ type: 'reply', tag: 'AAAA', status: 'heard' })
  await page.says({ type: 'reply', tag: 'DDDD', status: 'not-found' })
  await shows('It has the details and is joining.')
  await shows('It cannot find the network.')
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen()

  await view.report('SC-AAAA', 'SC-BBBB', 'SC-CCCC')
  await press('Add 3 cameras')
  await shows(MESSAGES.otherAccount)
  await press('Continue')
  await waitFor(() =>
    expect(view.currentRoute().params).toEqual({
      cameraId: 'AAAA',
      more: 'CCCC'
    })
  )
  await isSounding(0)
})

test('when a second camera answers unasked, neither is added without the user', async () => {
  const view = await playSound()
  await (
    await listeningPage()
  ).says({ type: 'reply', tag: 'BBBB', status: 'heard' })
  await view.report('SC-AAAA')
  await shows('Add 1 camera')
  expect(view.server.calls('POST', '/cameras/bind')).toEqual([])
})

test('a walk ticks each camera, and plays on under fresh pairings until all are back', async () => {
  jest.useFakeTimers()
  const view = await renderAddCamera({ View: NewRouter })
  await screen.findByLabelText('Network name')
  await fillWifi(HOUSE)
  await press('Play sound')
  await isSounding(1)
  const named = () =>
    view.server.calls('POST', '/pairings').at(-1).body.cameraIds
  const [first, ...rest] = named().map((id) => view.server.db.cameras.find(id))
  expect(rest.length).toBeGreaterThan(0)

  const page = await listeningPage()
  await page.says({
    type: 'reply',
    tag: replyTag(first.serial),
    status: 'heard'
  })
  await shows('It has the details and is joining.')
  await view.report(first.serial)
  await shows(`1 of ${rest.length + 1} moved`)

  for (let tone = 0; tone < 7; tone++)
    await act(() => jest.advanceTimersByTimeAsync(SETUP_TONE_MS + 2500))
  expect(view.server.calls('POST', '/pairings').length).toBeGreaterThan(6)
  expect(named().sort()).toEqual(rest.map(({ id }) => id).sort())
  await view.report(...rest.map(({ serial }) => serial))
  await shows(`All are on “${HOUSE.ssid}”`)
  await isSounding(0)
})

test("a practice camera's stages pass slowly enough to read", async () => {
  jest.useFakeTimers()
  const view = await renderAddCamera({
    before(server) {
      server.get('/info', () => ({ ...info, practice: true }))
      server.get('/practice', () => ({ serial: 'SC-NEW1', setupCode: 'A' }))
    }
  })
  await press('Try with QR code')
  await press('Show QR code')
  await shows('Showing the code')
  await view.report('SC-NEW1')
  const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
  await pass(300)
  expect(screen.queryAllByLabelText('Done')).toHaveLength(0)
  for (let stage = 1; stage <= 4; stage++) await pass(700)
  expect(screen.getAllByLabelText('Done')).toHaveLength(4)
  await pass(1000)
  await waitFor(() => expect(view.currentRoute().name).toBe('NameCamera'))
})
