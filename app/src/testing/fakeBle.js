// react-native-ble-plx's own JavaScript, over a native module that tests script.
const { NativeModules } = require('react-native')

const CALLS = [
  'addListener',
  'removeListeners',
  'createClient',
  'startDeviceScan',
  'stopDeviceScan',
  'isDeviceConnected',
  'connectToDevice',
  'cancelDeviceConnection',
  'discoverAllServicesAndCharacteristicsForDevice',
  'servicesForDevice',
  'readCharacteristicForDevice',
  'writeCharacteristicForDevice'
]

NativeModules.BlePlx = {
  ...Object.fromEntries(
    CALLS.map((name) => [name, jest.fn(async () => undefined)])
  ),
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  state: jest.fn(async () => 'PoweredOn')
}

module.exports = jest.requireActual('react-native-ble-plx')
