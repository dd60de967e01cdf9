import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription?.remove()
}

/** An iPhone is `inactive` behind a permission prompt, which should not stop the video. */
export const useForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background')
