import { useImperativeHandle, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'

/** One of the server's pages (player/), which takes `ref.post(object)` and calls `onMessage(object)`. Only an `interactive` one gets touches. */
export function WebPage({
  ref,
  url,
  title,
  interactive,
  onMessage,
  onError,
  style
}) {
  const view = useRef()
  useImperativeHandle(
    ref,
    () => ({
      post: (message) => view.current?.postMessage(JSON.stringify(message))
    }),
    []
  )
  const picture = {
    accessible: true,
    role: 'img',
    'aria-label': title,
    pointerEvents: 'none'
  }
  const fail = () => onError?.()
  return (
    <View {...(!interactive && picture)} style={style}>
      <WebView
        ref={view}
        source={{ uri: url }}
        // Android gives the microphone to whatever page is loaded, so no other may load. An origin that is
        // missing from the list would open in the phone's browser instead of being refused.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) => request.url === url}
        mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        allowsFullscreenVideo={interactive}
        allowsPictureInPictureMediaPlayback={false}
        allowsLinkPreview={false}
        scrollEnabled={false}
        onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
        onError={fail}
        onHttpError={fail}
        onContentProcessDidTerminate={fail}
        onRenderProcessGone={fail}
        style={styles.page}
      />
    </View>
  )
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } })
