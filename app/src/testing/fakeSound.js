// react-native-sound's own JavaScript, over a native module that only keeps its calls.
const { NativeModules } = require('react-native')

const CALLS = [
  'addListener',
  'removeListeners',
  'play',
  'stop',
  'release',
  'setActive',
  'setCategory',
  'setCurrentTime',
  'setVolume',
  'setSystemVolume'
]

NativeModules.RNSound = {
  ...Object.fromEntries(CALLS.map((name) => [name, jest.fn()])),
  getDirectories: () => ({}),
  getSystemVolume: jest.fn((done) => done(0.4)),
  prepare: jest.fn((_path, _key, _options, done) =>
    Promise.resolve().then(() => done(null, {}))
  )
}

module.exports = jest.requireActual('react-native-sound')
