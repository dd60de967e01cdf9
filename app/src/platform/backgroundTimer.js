import BackgroundTimer from 'react-native-background-timer'

/** A timer that also runs while the app is away, as long as the system allows. Returns its cancel. */
export function startTimer(callback, ms) {
  const id = BackgroundTimer.setTimeout(callback, ms)
  return () => BackgroundTimer.clearTimeout(id)
}
