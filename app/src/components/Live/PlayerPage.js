import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState
} from 'react'
import { StyleSheet } from 'react-native'
import { TIMEOUT_MS } from 'src/api/client'
import { WebPage } from 'src/platform/WebPage'

/** The player page. It is sent the props whenever they change. `ref.passTap()` starts what Safari holds back until a tap. */
export default function PlayerPage({
  ref,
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
  const [address] = useState(active ? url : `${url}&active=false`)
  // A page that has reloaded needs the props again.
  const [loads, setLoads] = useState(0)
  const fail = () => onState({ state: 'failed' })
  const giveUp = useEffectEvent(fail)
  useImperativeHandle(
    ref,
    () => ({ passTap: () => page.current.post({ type: 'set' }) }),
    []
  )

  useEffect(() => {
    if (loads) return
    const timer = setTimeout(() => giveUp(), TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [loads])

  useEffect(() => {
    if (loads) page.current.post({ type: 'set', quality, muted, active })
  }, [loads, quality, muted, active])

  useEffect(() => {
    if (loads) page.current.post({ type: 'talk', on: talking })
  }, [loads, talking])

  function receive({ type, ...fields }) {
    if (type === 'ready') setLoads((count) => count + 1)
    if (type === 'state') onState(fields)
    if (type === 'talk') onTalk?.(fields)
  }

  return (
    <WebPage
      ref={page}
      url={address}
      title={title}
      onMessage={receive}
      onError={fail}
      style={styles.page}
    />
  )
}

const styles = StyleSheet.create({
  // A page's height is rounded to whole pixels, and one that is a little short
  // narrows the video. The frame cuts off the spare rows.
  page: { position: 'absolute', top: -1, bottom: -1, left: 0, right: 0 }
})
