import { act, screen, waitFor } from '@testing-library/react-native'
import { BLUETOOTH } from 'protocol'
import { DeviceEventEmitter, NativeModules } from 'react-native'
import { checkMultiple, requestMultiple } from 'react-native-permissions'
import {
  fillWifi,
  HOUSE,
  renderAddCamera,
  shows
} from 'src/components/AddCamera/testing'
import { press } from 'src/testing/actions'

const { BlePlx } = NativeModules
const emit = (name, payload) =>
  act(async () => DeviceEventEmitter.emit(name, payload))
const scanning = () =>
  waitFor(() => expect(BlePlx.startDeviceScan).toHaveBeenCalled())

afterEach(() => jest.clearAllMocks())

test('with Bluetooth denied nothing scans, and QR and sound stay available', async () => {
  requestMultiple.mockResolvedValueOnce({ bluetooth: 'blocked' })
  checkMultiple
    .mockResolvedValueOnce({ microphone: 'denied' })
    .mockResolvedValueOnce({ bluetooth: 'blocked' })
  await renderAddCamera()
  expect(requestMultiple).not.toHaveBeenCalled()
  await press(/^Bluetooth/)
  await shows(/may not scan/)
  expect(
    screen.getByRole('button', { name: 'Use a QR code instead' })
  ).toBeOnTheScreen()
  await press('Use sound instead')
  await shows('Play sound')
  expect(BlePlx.createClient).not.toHaveBeenCalled()
})

test('the scan waits for Bluetooth to be turned on, and says when it needs Location', async () => {
  BlePlx.state.mockResolvedValueOnce('PoweredOff')
  await renderAddCamera()
  await press(/^Bluetooth/)
  await shows(/Bluetooth is off/)
  await emit('StateChangeEvent', 'PoweredOn')
  await shows('Looking for cameras')
  await emit('ScanEvent', [JSON.stringify({ errorCode: 601 }), null])
  await shows(/only while Location is on/)
})

test('cameras are listed with name and signal, and a lost link offers Retry', async () => {
  await renderAddCamera()
  await press(/^Bluetooth/)
  await scanning()
  expect(BlePlx.startDeviceScan.mock.lastCall[0]).toEqual([BLUETOOTH.service])
  await emit('ScanEvent', [
    null,
    { id: 'a', localName: 'Camera SC-NEW1', rssi: -70 }
  ])
  await emit('ScanEvent', [
    null,
    { id: 'a', localName: null, name: null, rssi: -48 }
  ])
  await shows('Strong signal (-48 dBm)')

  BlePlx.stopDeviceScan.mockClear()
  await press(/Camera SC-NEW1/)
  expect(BlePlx.stopDeviceScan).toHaveBeenCalled()
  BlePlx.connectToDevice.mockRejectedValueOnce(
    new Error(JSON.stringify({ errorCode: 201 }))
  )
  await fillWifi(HOUSE)
  await press('Send to camera')
  await shows('The Bluetooth connection was lost')
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})
