import { render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { WebPage } from 'src/platform/WebPage'

const mockPost = jest.fn()
jest.mock('react-native-webview', () =>
  require('src/testing/fakeWebView').fakeWebView((text) => mockPost(text))
)

const URL = 'https://home.test/live/grant?quality=HD'

function show(props) {
  render(<WebPage url={URL} title="Porch" {...props} />)
  return screen.getByTestId('webview')
}

test('plays inline without a tap, and lets no other page load', () => {
  const { props } = show()
  expect(props).toMatchObject({
    source: { uri: URL },
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
    mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny'
  })
  const allowed = [
    URL,
    'https://home.test/app/',
    'https://elsewhere.test/'
  ].map((url) => props.onShouldStartLoadWithRequest({ url }))
  expect(allowed).toEqual([true, false, false])
})

test('carries objects both ways, and reports every kind of failure', () => {
  const [ref, onMessage, onError] = [createRef(), jest.fn(), jest.fn()]
  const { props } = show({ ref, onMessage, onError })
  ref.current.post({ type: 'set' })
  expect(mockPost).toHaveBeenCalledWith('{"type":"set"}')
  props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } })
  expect(onMessage).toHaveBeenCalledWith({ type: 'ready' })
  for (const name of [
    'onError',
    'onHttpError',
    'onContentProcessDidTerminate',
    'onRenderProcessGone'
  ])
    props[name]()
  expect(onError).toHaveBeenCalledTimes(4)
})
