import NetInfo from '@react-native-community/netinfo'
import { onNetworkChange } from 'src/platform/network'

test("NetInfo's own check of the internet is off", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})

test('only another kind of network is a change', () => {
  const handler = jest.fn()
  const stop = onNetworkChange(handler)
  const [listener] = NetInfo.addEventListener.mock.lastCall
  const counts = ['wifi', 'wifi', 'none', 'cellular'].map((type) => {
    listener({ type })
    return handler.mock.calls.length
  })
  expect(counts).toEqual([0, 0, 1, 2])
  expect(stop).toBe(NetInfo.addEventListener.mock.results[0].value)
})
