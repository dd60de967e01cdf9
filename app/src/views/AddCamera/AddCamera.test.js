import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync
} from 'expo-brightness'
import { useKeepAwake } from 'expo-keep-awake'
import { MESSAGES, openSetup, pairingKey } from 'protocol'
import { Platform } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import {
  fillWifi,
  HOME_KEY,
  HOUSE,
  listeningPage,
  renderAddCamera,
  shows,
  switchApp,
  tokenNumber
} from 'src/components/AddCamera/testing'
import { fillIn, press } from 'src/testing/actions'
import { refusal } from 'src/testing/standIn'

afterEach(() => {
  jest.clearAllMocks()
  Date.now.mockRestore?.()
})

async function showCode(wifi = HOUSE, options) {
  const view = await renderAddCamera(options)
  await press(/^QR code/)
  await fillWifi(wifi)
  await press('Show QR code')
  await shows('Showing the code')
  return view
}

const codeOnScreen = () =>
  openSetup(screen.UNSAFE_getByType(QRCode).props.value[0].data, HOME_KEY)
const reaches = (view, name) =>
  waitFor(() => expect(view.currentRoute().name).toBe(name))

async function returnAfter(ms) {
  await switchApp('background')
  const now = Date.now
  jest.spyOn(Date, 'now').mockImplementation(() => now() + ms)
  await switchApp('active')
}

test('the code is shown bright and awake, and the camera that reads it is bound with the time zone', async () => {
  const view = await showCode(HOUSE, { params: { groupId: 'outside' } })
  expect(codeOnScreen()).toMatchObject(HOUSE)
  expect(useKeepAwake).toHaveBeenCalled()
  await waitFor(() => expect(setBrightnessAsync).toHaveBeenCalledWith(1))

  await view.report('SC-NEW1')
  await reaches(view, 'NameCamera')
  expect(view.currentRoute().params).toEqual({
    cameraId: 'NEW1',
    groupId: 'outside'
  })
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  expect(
    view.server.calls('POST', '/cameras/bind').map(({ body }) => body)
  ).toEqual([{ serial: 'SC-NEW1', token: tokenNumber(1), timeZone }])
  if (Platform.OS === 'ios')
    expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.4)
  else expect(restoreSystemBrightnessAsync).toHaveBeenCalled()
})

test('the name is remembered; the password and its key reach no store, route or request', async () => {
  const view = await showCode()
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  const sent = view.server.pretender.handledRequests.map(
    ({ url, requestBody }) => [url, requestBody]
  )
  const kept = JSON.stringify([
    view.store.getState(),
    view.currentRoute(),
    stored,
    sent
  ])
  expect(view.store.getState().prefs.wifiName).toBe(HOUSE.ssid)
  expect(kept).not.toContain(HOUSE.password)
  expect(kept).not.toContain(pairingKey(HOME_KEY, tokenNumber(1)))
})

test('spaces are pointed out and sent unchanged, and nine houses are too long', async () => {
  const view = await renderAddCamera({ prefs: { wifiName: 'Orchard ' } })
  await press(/^QR code/)
  await shows(/This ends with a space/)

  await fillWifi({ ssid: '🏠'.repeat(9), password: 'x'.repeat(64) })
  await press('Show QR code')
  await shows(/at most 32 bytes/)
  await shows(/at most 63 characters/)
  expect(view.server.calls('POST', '/pairings')).toEqual([])

  const spaced = { ssid: 'Orchard ', password: ' pear tree 9 ' }
  await fillWifi(spaced)
  await shows(/starts and ends with a space/)
  await press('Show QR code')
  await shows('Showing the code')
  expect(codeOnScreen()).toMatchObject(spaced)
})

test.each([
  ['wrong-password', 'The Wi-Fi password is wrong', /Check this password/],
  ['not-found', 'The camera cannot find this network', /Check this name/],
  ['unreachable', 'The camera cannot reach your server', /guest network/]
])(
  'the reply %s gives its reason, and Retry sends the same form with a fresh token',
  async (status, title, remedy) => {
    const view = await showCode()
    const page = await listeningPage()
    expect(page.orders()).toEqual([
      { type: 'listen', key: pairingKey(HOME_KEY, tokenNumber(1)) }
    ])
    await page.says({ type: 'reply', tag: 'NEW1', status: 'heard' })
    expect(screen.getAllByLabelText('Done')).toHaveLength(2)
    await page.says({ type: 'reply', tag: 'NEW1', status })
    await shows(title)
    await shows(remedy)

    await press('Retry')
    await shows('Showing the code')
    expect(codeOnScreen()).toMatchObject({ ...HOUSE, token: tokenNumber(2) })
    expect(
      view.server.calls('DELETE', `/pairings/${tokenNumber(1)}`)
    ).toHaveLength(1)
  }
)

test("another account's camera gets the server's message", async () => {
  const view = await showCode(HOUSE, {
    refuse: { 'SC-NEW1': refusal(409, MESSAGES.otherAccount) }
  })
  await view.report('SC-NEW1')
  await shows(MESSAGES.otherAccount)
  expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue(
    HOUSE.password
  )
})

test('a server that cannot start a pairing says so, and the form is kept', async () => {
  await renderAddCamera({
    before: (server) =>
      server.post('/pairings', () => refusal(429, 'Too many setups.'))
  })
  await press(/^QR code/)
  await fillWifi(HOUSE)
  await press('Show QR code')
  await shows('Too many setups.')
  expect(screen.getByLabelText('Network name')).toHaveDisplayValue(HOUSE.ssid)
})

test('the 120 seconds run on while the app is away, and the time-out mentions the setup button', async () => {
  await showCode()
  await returnAfter(121_000)
  await shows('No camera connected within 2 minutes')
  await shows(/setup button/)
})

test('a camera that connected while the app was away is added on return', async () => {
  const view = await showCode()
  view.reported.push({ serial: 'SC-NEW1', model: 'Linux camera' })
  await returnAfter(121_000)
  await reaches(view, 'NameCamera')
})

test('Change Wi-Fi heeds only its own camera, and skips the naming', async () => {
  const view = await showCode(HOUSE, { params: { cameraId: 'porch' } })
  await (
    await listeningPage()
  ).says({ type: 'reply', tag: 'NEW1', status: 'not-found' })
  await view.report('SC-NEW2', 'SC-PORCH')
  await reaches(view, 'CameraSettings')
  expect(
    view.server.calls('POST', '/cameras/bind').map(({ body }) => body.serial)
  ).toEqual(['SC-PORCH'])
})

test('a camera on the network is added with its setup code', async () => {
  const nearby = [{ serial: 'SC-NEW1', model: 'Linux camera' }]
  const view = await renderAddCamera({
    before: (server) => server.get('/cameras/nearby', () => nearby)
  })
  await press(/SC-NEW1/)
  await press('Add camera')
  await shows('Enter the setup code.')
  await fillIn({ 'Setup code': 'ABCD-EFGH' })
  await press('Add camera')
  await reaches(view, 'NameCamera')
  expect(view.server.calls('POST', '/cameras/bind')[0].body.token).toBe(
    'ABCD-EFGH'
  )
})
