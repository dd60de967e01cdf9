import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync
} from 'expo-brightness'
import { Platform } from 'react-native'

export { useKeepAwake } from 'expo-keep-awake'

/** Turns the screen fully up. Resolves to a function that undoes it. */
export async function brighten() {
  const former = await getBrightnessAsync()
  await setBrightnessAsync(1)
  // Android overrides only this window's brightness; iOS changes the phone's.
  return () =>
    Platform.OS === 'android'
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(former)
}
