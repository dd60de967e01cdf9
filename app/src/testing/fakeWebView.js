import { useImperativeHandle } from 'react'
import { View } from 'react-native'

/** A stand-in for react-native-webview whose `postMessage` is the test's. */
export const fakeWebView = (postMessage) => ({
  WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage }))
    return <View testID="webview" {...props} />
  }
})
