import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { StatusBar } from 'react-native'

/** While `on`, hides the system's bars. With `turn` it also puts the app on its side, as the user asked. */
export function useSystemFullScreen({ on, turn }) {
  const navigation = useNavigation()
  useEffect(() => {
    if (!on) return undefined
    const hide = (hidden) =>
      navigation.setOptions({
        orientation: hidden && turn ? 'landscape' : 'default',
        autoHideHomeIndicator: hidden,
        navigationBarHidden: hidden,
        // An iPhone's swipe to go back would take the swipe between cameras.
        gestureEnabled: !hidden
      })
    const statusBar = StatusBar.pushStackEntry({ hidden: true })
    hide(true)
    return () => {
      StatusBar.popStackEntry(statusBar)
      hide(false)
    }
  }, [navigation, on, turn])
}
