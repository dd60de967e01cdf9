import { runInNewContext } from 'node:vm'
import { render, screen } from '@testing-library/react-native'
import ClipVideo from 'src/platform/ClipVideo'

const URL = 'https://home.test/clips/grant/clip.mp4'

/** Runs the page's script against a stand-in for its video element. */
function open(props) {
  const position = { current: 4 }
  const onError = jest.fn()
  render(
    <ClipVideo
      url={URL}
      label="Clip"
      position={position}
      onError={onError}
      {...props}
    />
  )
  const webView = screen.root.props
  const video = { setAttribute: jest.fn() }
  runInNewContext(/<script>([^]*?)<\/script>/.exec(webView.source.html)[1], {
    document: { querySelector: () => video },
    ReactNativeWebView: {
      postMessage: (data) => webView.onMessage({ nativeEvent: { data } })
    }
  })
  return { webView, video, position, onError }
}

test('the clip plays in place, with controls, from where it was', () => {
  const { webView, video, position } = open()
  expect(webView).toMatchObject({
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false
  })
  expect(webView.source.html).toContain('<video controls autoplay playsinline')
  expect(video.src).toBe(`${URL}#t=4`)
  video.currentTime = 7.5
  video.ontimeupdate()
  expect(position.current).toBe(7.5)
})

test('a clip that fails is reported', () => {
  const { video, onError } = open()
  video.onerror()
  expect(onError).toHaveBeenCalledTimes(1)
})

test('text stays text, and no other page may load', () => {
  const label = '</script>"'
  const { webView, video } = open({ label })
  expect(video.setAttribute).toHaveBeenCalledWith('aria-label', label)
  expect(
    webView.onShouldStartLoadWithRequest({ url: webView.source.baseUrl })
  ).toBe(true)
  expect(
    webView.onShouldStartLoadWithRequest({ url: 'https://other.test/' })
  ).toBe(false)
})
