import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While the caller is on screen, Android's Back calls `onBack`, if there is one, and does not leave the screen. */
export function useBackKey(onBack) {
  const focused = useIsFocused()
  useEffect(() => {
    if (!onBack || !focused || Platform.OS !== 'android') return undefined
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => listener.remove()
  }, [focused, onBack])
}
