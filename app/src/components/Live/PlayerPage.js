import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { TIMEOUT_MS } from 'src/api/client'
import { WebPage } from 'src/platform/WebPage'

/** One load of the player page, kept in step with the props. */
export default function PlayerPage({
  url,
  title,
  quality,
  muted,
  active,
  talking,
  onState,
  onTalk
}) {
  const page = useRef()
  const [ready, setReady] = useState(false)
  const fail = () => onState({ state: 'failed' })
  const giveUp = useEffectEvent(fail)

  useEffect(() => {
    if (ready) return
    const timer = setTimeout(() => giveUp(), TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [ready])

  useEffect(() => {
    if (ready) page.current.post({ type: 'set', quality, muted, active })
  }, [ready, quality, muted, active])

  useEffect(() => {
    if (ready) page.current.post({ type: 'talk', on: talking })
  }, [ready, talking])

  function receive({ type, ...fields }) {
    if (type === 'ready') setReady(true)
    if (type === 'state') onState(fields)
    if (type === 'talk') onTalk?.(fields)
  }

  return (
    <WebPage
      ref={page}
      url={url}
      title={title}
      onMessage={receive}
      onError={fail}
      style={StyleSheet.absoluteFill}
    />
  )
}
