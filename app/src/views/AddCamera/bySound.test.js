import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { MESSAGES, SETUP_TONE_MS } from 'protocol'
import { NativeModules, Platform } from 'react-native'
import { checkMultiple, requestMultiple } from 'react-native-permissions'
import {
  fillWifi,
  HOUSE,
  listeningPage,
  renderAddCamera,
  shows,
  switchApp,
  tokenNumber
} from 'src/components/AddCamera/testing'
import { press } from 'src/testing/actions'
import { refusal } from 'src/testing/standIn'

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
  // The pairing that is fetched ahead arrives.
  await act(() => jest.advanceTimersByTimeAsync(100))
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

describe('a pairing is fetched before the tap', () => {
  async function fillForm() {
    jest.useFakeTimers()
    const view = await renderAddCamera()
    const pairings = () => view.server.calls('POST', '/pairings').length
    await press(/^Sound wave/)
    await fillWifi(HOUSE)
    await waitFor(() => expect(pairings()).toBe(1))
    async function play() {
      await act(() => jest.advanceTimersByTimeAsync(100))
      await press('Play sound')
      await shows('Playing the sound')
      const { token } = view.store.getState().prefs.pendingSetup
      await stop()
      return token
    }
    return { pairings, play }
  }

  test('and seals one message only', async () => {
    const { pairings, play } = await fillForm()
    expect(await play()).toBe(tokenNumber(1))
    await waitFor(() => expect(pairings()).toBe(2))
    expect(await play()).toBe(tokenNumber(2))
  })

  test('and is passed over once it is old', async () => {
    const { play } = await fillForm()
    jest.setSystemTime(Date.now() + 31_000)
    expect(await play()).not.toBe(tokenNumber(1))
  })
})

test('the tone that began before its screen is the only one, and leaving ends it', async () => {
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
  checkMultiple.mockResolvedValueOnce({ microphone: 'blocked' })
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
