import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync
} from 'expo-brightness'
import { useKeepAwake } from 'expo-keep-awake'
import { Response } from 'miragejs'
import { MESSAGES, openSetup, pairingKey, replyTag } from 'protocol'
import { Platform } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { nameOfKey } from 'src/components/AddCamera/setupState'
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
      { type: 'listen', key: [pairingKey(HOME_KEY, tokenNumber(1))] }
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

test('the 120 seconds run on while the app is away, and the time-out says what to do', async () => {
  await showCode()
  await returnAfter(121_000)
  await shows('No camera connected within 2 minutes')
  await shows(/Switch the camera off and on/)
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
  // The first pairing only makes the camera listen.
  expect(
    view.server.calls('POST', '/pairings').map(({ body }) => body.cameraIds)
  ).toEqual([['porch'], ['porch']])
  expect(view.server.calls('POST', '/cameras/bind')).toEqual([])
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

test('an owned camera that answers is neither shown nor changed', async () => {
  const view = await showCode()
  const page = await listeningPage()
  await page.says({ type: 'reply', tag: replyTag('SC-PORCH'), status: 'heard' })
  await view.report('SC-PORCH')
  await view.report('SC-NEW1')
  await reaches(view, 'NameCamera')
  expect(view.server.calls('POST', '/pairings')[0].body.newOnly).toBe(true)
  expect(
    view.server.calls('POST', '/cameras/bind').map(({ body }) => body.serial)
  ).toEqual(['SC-NEW1'])
})

test('a bind whose reply is lost still leads to Name & Group', async () => {
  const view = await showCode()
  view.server.post('/cameras/bind', () => {
    view.reported[0].cameraId = 'NEW1'
    return new Response(502, {}, 'Bad gateway')
  })
  await view.report('SC-NEW1')
  await waitFor(() => expect(view.reported[0].cameraId).toBe('NEW1'))
  await view.report()
  await reaches(view, 'NameCamera')
  expect(view.currentRoute().params).toEqual({ cameraId: 'NEW1' })
})

test('a server that stops during the wait is named as the cause', async () => {
  const view = await showCode()
  view.server.get('/pairings/:token', () => new Response(502, {}, ''))
  await returnAfter(121_000)
  await shows('The server stopped answering')
})

test('cameras that were left waiting for three minutes lead back to Retry', async () => {
  const view = await showCode()
  await view.report('SC-NEW1', 'SC-NEW2')
  await shows('Add 2 cameras')
  await returnAfter(121_000)
  await shows('Add 2 cameras')
  view.server.get('/pairings/:token', () => refusal(410, 'Expired.'))
  await view.report()
  await shows('The cameras stopped waiting to be added')
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

describe('a stock camera', () => {
  const [FIRST, SECOND] = ['11', '22'].map((byte) => byte.repeat(32))
  const bodies = (view) =>
    view.server.calls('POST', '/pairings').map(({ body }) => body)
  async function pressWhenReady(name) {
    await waitFor(() =>
      expect(screen.getByRole('button', { name })).toBeEnabled()
    )
    await press(name)
  }

  test('is listed when it greets, and is the only one that the message is sealed for', async () => {
    const view = await renderAddCamera()
    await press(/^QR code/)
    await fillWifi(HOUSE)
    await (await listeningPage()).says({ type: 'greeting', publicKey: FIRST })
    await shows(`Camera ${nameOfKey(FIRST)} is here`)
    await pressWhenReady(`Show QR code for ${nameOfKey(FIRST)}`)
    await shows('Showing the code')
    expect(bodies(view)).toMatchObject([{ publicKey: FIRST }])
  })

  test('among several gets nothing until the person has chosen', async () => {
    const view = await renderAddCamera()
    await press(/^QR code/)
    await fillWifi(HOUSE)
    const page = await listeningPage()
    for (const publicKey of [FIRST, SECOND])
      await page.says({ type: 'greeting', publicKey })
    expect(screen.getByRole('button', { name: 'Show QR code' })).toBeDisabled()
    await pressWhenReady('Show QR code')
    await shows('Choose a camera at the top first.')
    await press(new RegExp(nameOfKey(SECOND)), 'radio')
    await pressWhenReady(/^Show QR code for/)
    await shows('Showing the code')
    expect(bodies(view)).toMatchObject([{ publicKey: SECOND }])
  })

  test('with no speaker takes its setup code, and a slip shows beside the field', async () => {
    const message = 'That setup code is not right.'
    const view = await renderAddCamera({
      before: (server) =>
        server.post(
          '/pairings',
          () => new Response(400, {}, { message, field: 'setupCode' })
        )
    })
    await press(/^QR code/)
    await press('Type its setup code instead')
    await fillIn({ 'Setup code': 'abcd efgh' })
    await fillWifi(HOUSE)
    await press('Show QR code')
    await shows(message)
    expect(bodies(view)).toMatchObject([{ setupCode: 'abcd efgh' }])
  })
})
