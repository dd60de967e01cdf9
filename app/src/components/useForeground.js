import { useIsFocused } from '@react-navigation/native'
import { useAppState } from 'src/platform/appState'

/** False during a call, and while the user is in another app, tab or screen. */
export function useForeground() {
  const state = useAppState()
  return useIsFocused() && state !== 'background' && state !== 'inactive'
}
