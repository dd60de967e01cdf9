import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer
} from '@react-navigation/native'
import { useMemo } from 'react'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context'
import { Provider, useSelector } from 'react-redux'
import Toasts from 'src/components/Toasts'
import i18n from 'src/i18n'
import { navigationRef, openWaitingScreen } from 'src/navigation'
import { ThemeProvider, useColors, useScheme } from 'src/theme'

const documentTitle = {
  formatter: (options) =>
    [options?.title, i18n.t('common.appName')].filter(Boolean).join(' · ')
}

function Window({ children, ...navigation }) {
  const restored = useSelector((state) => state.session.restored)
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const { page } = useColors()
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page]
  )
  return (
    // Android draws edge to edge, so it no longer resizes for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: page }]}
    >
      {restored && (
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          documentTitle={documentTitle}
          onReady={openWaitingScreen}
          onStateChange={openWaitingScreen}
          {...navigation}
        >
          {children}
        </NavigationContainer>
      )}
      <Toasts />
    </KeyboardAvoidingView>
  )
}

/** Everything that a screen needs around it. Other props go to the navigation container. */
export default function Providers({ store, ...props }) {
  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <Window {...props} />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
