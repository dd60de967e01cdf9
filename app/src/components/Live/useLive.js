import { useEffect, useRef, useState } from 'react'
import { shallowEqual } from 'react-redux'
import { client, useServer } from 'src/api/client'
import { useTalk } from 'src/components/Live/useTalk'
import { usePref } from 'src/store/prefs'

const WITH_PICTURE = ['playing', 'stalled']
const REACHABLE = [...WITH_PICTURE, 'noVideo']
const CONNECTING = { state: 'connecting', slow: false, soundNeedsTap: false }

/** True once the server has answered during a `stall`. One that has hung stalls SD just as much. */
function useLinkIsToBlame(stall) {
  const { origin } = useServer()
  const [answered, setAnswered] = useState(false)
  useEffect(() => {
    if (!stall) return undefined
    const asking = new AbortController()
    client('/health', { baseURL: origin, signal: asking.signal }).then(
      () => setAnswered(true),
      () => setAnswered(false)
    )
    return () => {
      asking.abort()
      setAnswered(false)
    }
  }, [stall, origin])
  return stall && answered
}

/** All that Live View's controls show and change. `playerProps(id)` joins a camera's player to it. */
export function useLive(camera) {
  const [quality, setQuality] = usePref('quality')
  const [muted, setMuted] = usePref('muted')
  // By camera, since the next one starts while the swipe is still under way.
  const [statuses, setStatuses] = useState({})
  const status = statuses[camera.id] ?? CONNECTING
  const reachable = REACHABLE.includes(status.state)
  const talk = useTalk(camera.id, reachable)
  const page = useRef()

  const playerProps = (cameraId) => ({
    cameraId,
    quality,
    onStatus: (next) =>
      setStatuses((all) =>
        shallowEqual(all[cameraId] ?? CONNECTING, next)
          ? all
          : { ...all, [cameraId]: next }
      ),
    ...(cameraId === camera.id && {
      detailed: true,
      pageRef: page,
      muted: muted || !camera.capabilities.microphone,
      talking: talk.on,
      onTalk: talk.onChange
    })
  })

  return {
    camera,
    status,
    reachable,
    hasPicture: WITH_PICTURE.includes(status.state),
    suggestSd: useLinkIsToBlame(Boolean(status.slow) && quality === 'HD'),
    talk,
    quality,
    muted,
    setMuted,
    setQuality,
    passTap: () => page.current?.passTap(),
    playerProps
  }
}
