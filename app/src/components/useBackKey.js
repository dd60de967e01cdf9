import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While the caller is on screen, Android's Back calls `onBack` and does not leave the screen. */
export function useBackKey(onBack) {
  const focused = useIsFocused()
  useEffect(() => {
    if (!focused || Platform.OS !== 'android') return undefined
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => listener.remove()
  }, [focused, onBack])
}
