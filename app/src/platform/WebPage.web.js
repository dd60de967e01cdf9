import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'

const FRAME = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0
}

export function WebPage({
  ref,
  url,
  title,
  interactive,
  onMessage,
  onError,
  style
}) {
  const frame = useRef()
  const post = (message) =>
    frame.current?.contentWindow?.postMessage(
      JSON.stringify(message),
      location.origin
    )
  useImperativeHandle(ref, () => ({ post }), [])

  const receive = useEffectEvent(({ source, origin, data }) => {
    if (
      source === frame.current?.contentWindow &&
      origin === location.origin &&
      typeof data === 'string'
    )
      onMessage(JSON.parse(data))
  })
  useEffect(() => {
    const listener = (event) => receive(event)
    window.addEventListener('message', listener)
    return () => window.removeEventListener('message', listener)
  }, [])

  // A frame has no error event. A refusal loads as JSON, and the browser's own error page is closed to us.
  const checkLoaded = ({ target }) =>
    target.contentDocument?.contentType === 'text/html' || onError?.()

  return (
    <View style={style}>
      <iframe
        ref={frame}
        src={url}
        title={title}
        allow="autoplay; fullscreen; microphone"
        tabIndex={interactive ? undefined : -1}
        onLoad={checkLoaded}
        style={{ ...FRAME, pointerEvents: interactive ? 'auto' : 'none' }}
      />
    </View>
  )
}
