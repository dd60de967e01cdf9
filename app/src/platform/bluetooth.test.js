import { fork } from 'node:child_process'
import { waitFor } from '@testing-library/react-native'
import { NativeModules } from 'react-native'
import { sendByBluetooth } from 'src/components/AddCamera/sendByBluetooth'
import { startRadio } from '../../../camera/bluetooth/testing/controller.cjs'

const { BlePlx } = NativeModules
const sealed = Uint8Array.from({ length: 121 }, (_, index) => 255 - index)
let radio
let camera

beforeAll(async () => {
  radio = await startRadio()
  camera = fork(
    require.resolve('../../../camera/bluetooth/radio.js'),
    ['SC-NEW1'],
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
  "at an MTU of %i the camera's real stack gets the whole message, and the phone its result",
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
    camera.once('message', (news) => {
      received = [...news.sealed]
      camera.send({ connection: news.connection, result: 'wrong-password' })
    })
    const control = new AbortController()
    const onResult = jest.fn(() => control.abort())
    await sendByBluetooth({ id: 'a' }, sealed, {
      signal: control.signal,
      onResult
    })

    expect(received).toEqual([...sealed])
    expect(link.writes).toEqual(writes)
    expect(onResult.mock.calls).toEqual([['wrong-password']])
    expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('a')
  }
)
