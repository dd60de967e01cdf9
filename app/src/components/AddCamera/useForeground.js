import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

const isInFront = () =>
  !['background', 'inactive'].includes(AppState.currentState)

/** False during a call, and while the user is in another app, tab or screen. */
export function useForeground() {
  const focused = useIsFocused()
  return useSyncExternalStore(subscribe, isInFront) && focused
}
