/* global ErrorUtils */
import { onUncaughtError } from 'src/platform/crashes'

test("an uncaught error is reported before React Native's own handler ends the app", () => {
  jest.useFakeTimers()
  const [own, report] = [jest.fn(), jest.fn()]
  ErrorUtils.setGlobalHandler(own)
  const stop = onUncaughtError(report)

  const error = new TypeError()
  ErrorUtils.reportFatalError(error)
  expect(report).toHaveBeenCalledWith(error)
  expect(own).not.toHaveBeenCalled()
  jest.runAllTimers()
  expect(own).toHaveBeenCalledWith(error, true)

  stop()
  expect(ErrorUtils.getGlobalHandler()).toBe(own)
})
