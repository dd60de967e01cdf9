import { fromByteArray, toByteArray } from 'base64-js'
import { BLUETOOTH, SMALLEST_PIECE } from 'protocol'
import { BleErrorCode, BleManager, ScanMode } from 'react-native-ble-plx'

const WANTED_MTU = 185
const ATT_HEADER = 3
const CONNECT_MS = 15_000
const PROBLEMS = {
  PoweredOff: 'off',
  Unauthorized: 'blocked',
  Unsupported: 'unavailable'
}

// Made at first use, since making it is what asks an iPhone's user for permission.
let shared
const manager = () => (shared ??= new BleManager())

/**
 * Reports each advertisement as `{id, name, rssi}`, until the result is called. `onProblem`
 * gets `off`, `blocked`, `unavailable`, `location` or `failed`, and null once it is over.
 */
export function scanForCameras({ onCamera, onProblem }) {
  const fail = (error) =>
    onProblem(
      error.errorCode === BleErrorCode.LocationServicesDisabled
        ? 'location'
        : 'failed'
    )
  const stopScan = () => manager().stopDeviceScan().catch(fail)

  const states = manager().onStateChange((state) => {
    stopScan()
    onProblem(PROBLEMS[state] ?? null)
    if (state !== 'PoweredOn') return
    manager()
      .startDeviceScan(
        [BLUETOOTH.service],
        // By default, iOS reports a camera once, and Android listens a tenth of the time.
        { allowDuplicates: true, scanMode: ScanMode.LowLatency },
        (error, device) =>
          error
            ? fail(error)
            : onCamera({
                id: device.id,
                name: device.localName ?? device.name,
                rssi: device.rssi
              })
      )
      .catch(fail)
  }, true)

  return () => {
    states.remove()
    stopScan()
  }
}

// A phone lists the cameras itself.
export const chooseCamera = null

/** Resolves to `{pieceSize, write(bytes), read(characteristic), close()}`. */
export async function connectToCamera({ id }) {
  const ble = manager()
  const close = () =>
    ble.cancelDeviceConnection(id).catch((error) => {
      // A link that the camera has dropped is closed too, and this must not hide why.
      if (error.errorCode !== BleErrorCode.DeviceNotConnected) throw error
    })
  await ble.connectToDevice(id, { requestMTU: WANTED_MTU, timeout: CONNECT_MS })
  // iOS agrees on the packet size by itself, so it is known only after discovery.
  const { mtu } = await ble
    .discoverAllServicesAndCharacteristicsForDevice(id)
    .catch(async (error) => {
      await close()
      throw error
    })
  return {
    pieceSize: Math.max(SMALLEST_PIECE, mtu - ATT_HEADER),
    write: (bytes) =>
      ble.writeCharacteristicWithResponseForDevice(
        id,
        BLUETOOTH.service,
        BLUETOOTH.message,
        fromByteArray(bytes)
      ),
    read: async (characteristic) =>
      toByteArray(
        (
          await ble.readCharacteristicForDevice(
            id,
            BLUETOOTH.service,
            characteristic
          )
        ).value ?? ''
      ),
    close
  }
}
