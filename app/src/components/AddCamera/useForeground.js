import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

const isInFront = () =>
  !['background', 'inactive'].includes(AppState.currentState)

/** False during a call, and while the user is in another app or tab. */
export const useForeground = () => useSyncExternalStore(subscribe, isInFront)
