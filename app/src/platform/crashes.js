/* global ErrorUtils */

// React Native's own handler ends the app. This is long enough to save a report.
const GRACE_MS = 250

export function onUncaughtError(handler) {
  const former = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    setTimeout(() => former(error, isFatal), GRACE_MS)
    handler(error)
  })
  return () => ErrorUtils.setGlobalHandler(former)
}
