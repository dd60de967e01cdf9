import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'

const asScriptValue = (value) => JSON.stringify(value).replace(/</g, '\\u003c')

const page = (clip) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0;background:#000">
<video controls autoplay playsinline controlslist="nodownload" style="position:fixed;width:100%;height:100%"></video>
<script>
const clip = ${asScriptValue(clip)}
const video = document.querySelector('video')
const tell = (message) => ReactNativeWebView.postMessage(String(message))
video.setAttribute('aria-label', clip.label)
video.onerror = () => tell('error')
video.ontimeupdate = () => tell(video.currentTime)
video.src = clip.url + '#t=' + clip.from
</script>`

/**
 * Plays one MP4 with the system's controls, filling its parent. It starts at
 * `position.current`, in seconds, and keeps that up to date.
 */
export default function ClipVideo({ url, label, position, onError }) {
  // With the server as its origin, the page may load the clip from it.
  const [source] = useState(() => ({
    html: page({ url, label, from: position.current }),
    baseUrl: `${new URL(url).origin}/`
  }))

  function onMessage({ nativeEvent: { data } }) {
    if (data === 'error') onError()
    else position.current = Number(data)
  }

  return (
    <WebView
      source={source}
      // Any other address would be handed to the browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        [source.baseUrl, 'about:blank'].includes(request.url)
      }
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      cacheEnabled={false}
      onMessage={onMessage}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.video}
    />
  )
}

const styles = StyleSheet.create({
  video: { flex: 1, backgroundColor: 'transparent' }
})
