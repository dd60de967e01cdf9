import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription?.remove()
}

/** `active`, `background`, or on an iPhone `inactive`, as during a call or a prompt. */
export const useAppState = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState)
