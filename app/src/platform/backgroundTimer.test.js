import { DeviceEventEmitter, NativeModules } from 'react-native'
import { startTimer } from 'src/platform/backgroundTimer'

// The library's own JavaScript, over a native module that only keeps its calls.
jest.mock('react-native-background-timer', () => {
  require('react-native').NativeModules.RNBackgroundTimer = {
    setTimeout: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn()
  }
  return jest.requireActual('react-native-background-timer')
})

test('the phone keeps the time, and a cancelled timer stays silent', () => {
  const [kept, cancelled] = [jest.fn(), jest.fn()]
  startTimer(kept, 120_000)
  startTimer(cancelled, 1000)()
  const { calls } = NativeModules.RNBackgroundTimer.setTimeout.mock
  expect(calls.map(([, ms]) => ms)).toEqual([120_000, 1000])

  for (const [id] of calls)
    DeviceEventEmitter.emit('backgroundTimer.timeout', id)
  expect(kept).toHaveBeenCalledTimes(1)
  expect(cancelled).not.toHaveBeenCalled()
})
