import { fork } from 'node:child_process'
import { waitFor } from '@testing-library/react-native'
import { BLUETOOTH } from 'protocol'
import { DeviceEventEmitter, NativeModules } from 'react-native'
import { BleErrorCode, ScanMode } from 'react-native-ble-plx'
import {
  readPublicKey,
  sendByBluetooth
} from 'src/components/AddCamera/sending'
import { connectToCamera, scanForCameras } from 'src/platform/bluetooth'
import { startRadio } from '../../../camera/bluetooth/testing/controller.cjs'

const { BlePlx } = NativeModules
const sealed = Uint8Array.from({ length: 121 }, (_, index) => 255 - index)
const PUBLIC_KEY = '0a5c'.repeat(16)
let radio
let camera

beforeAll(async () => {
  radio = await startRadio()
  camera = fork(
    require.resolve('../../../camera/bluetooth/testing/camera.js'),
    ['SC-NEW1', PUBLIC_KEY],
    { env: radio.env, execArgv: [], serialization: 'advanced' }
  )
  await waitFor(() => expect(radio.scan()).not.toBeNull(), { timeout: 50_000 })
})

afterAll(() => {
  camera.kill()
  radio.stop()
})

test.each([
  [23, [20, 20, 20, 20, 20, 20, 8]],
  [185, [122]]
])(
  "at an MTU of %i the camera's real stack gives its key, gets the whole message, and gives its result",
  async (mtu, writes) => {
    const link = await radio.connect({ mtu })
    BlePlx.discoverAllServicesAndCharacteristicsForDevice.mockResolvedValue({
      id: 'a',
      mtu: link.mtu
    })
    BlePlx.writeCharacteristicForDevice.mockImplementation(
      (_id, _service, uuid, base64) =>
        link.write(uuid, Buffer.from(base64, 'base64'))
    )
    BlePlx.readCharacteristicForDevice.mockImplementation(
      async (_id, _service, uuid) => ({
        value: (await link.read(uuid)).toString('base64')
      })
    )
    BlePlx.cancelDeviceConnection.mockClear()

    let received
    camera.once('message', (bytes) => (received = bytes))
    const control = new AbortController()
    const results = []
    const onResult = (result) =>
      results.push(result) && result !== 'heard' && control.abort()
    const connected = await connectToCamera({ id: 'a' })
    expect(await readPublicKey(connected)).toBe(PUBLIC_KEY)
    await sendByBluetooth(connected, sealed, {
      signal: control.signal,
      onResult
    })
    await connected.close()

    expect(received).toEqual([...sealed])
    expect(link.writes).toEqual(writes)
    expect(results.at(-1)).toBe('wrong-password')
    expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('a')
  }
)

/** An error as the native module words it. */
const bleError = (errorCode) => JSON.stringify({ errorCode })

test('a scan is for cameras only, follows the radio, and ends when it is told to', async () => {
  const [onCamera, onProblem] = [jest.fn(), jest.fn()]
  const stop = scanForCameras({ onCamera, onProblem })
  await new Promise((resolve) => onProblem.mockImplementationOnce(resolve))
  expect(BlePlx.startDeviceScan.mock.calls).toEqual([
    [
      [BLUETOOTH.service],
      { allowDuplicates: true, scanMode: ScanMode.LowLatency }
    ]
  ])

  const advertise = () =>
    DeviceEventEmitter.emit('ScanEvent', [
      null,
      { id: 'a', name: 'old', localName: 'SC-NEW1', rssi: -50 }
    ])
  advertise()
  DeviceEventEmitter.emit('ScanEvent', [
    bleError(BleErrorCode.LocationServicesDisabled)
  ])
  for (const state of ['PoweredOff', 'Unauthorized', 'PoweredOn'])
    DeviceEventEmitter.emit('StateChangeEvent', state)
  expect(onProblem.mock.calls.flat()).toEqual([
    null,
    'location',
    'off',
    'blocked',
    null
  ])
  expect(BlePlx.startDeviceScan).toHaveBeenCalledTimes(2)

  stop()
  advertise()
  expect(onCamera.mock.calls).toEqual([
    [{ id: 'a', name: 'SC-NEW1', rssi: -50 }]
  ])
})

test('a link that drops is reported as that, not as a failure to close it', async () => {
  BlePlx.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(
    new Error(bleError(BleErrorCode.DeviceDisconnected))
  )
  BlePlx.cancelDeviceConnection.mockRejectedValueOnce(
    new Error(bleError(BleErrorCode.DeviceNotConnected))
  )
  await expect(connectToCamera({ id: 'a' })).rejects.toMatchObject({
    errorCode: BleErrorCode.DeviceDisconnected
  })
})
