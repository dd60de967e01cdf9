import {
  useEffectEvent,
  useLayoutEffect,
  useImperativeHandle,
  useRef,
  useState
} from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useCamera } from 'src/api/cameras'
import KeepAwake from 'src/components/KeepAwake'
import { useAspects } from 'src/components/Live/aspects'
import PlayerPage from 'src/components/Live/PlayerPage'
import PlayerStatus from 'src/components/Live/PlayerStatus'
import Still from 'src/components/Live/Still'
import { canStream, useStream } from 'src/components/Live/useStream'
import { useTrueAfter } from 'src/components/Live/useTrueAfter'
import { useAppState } from 'src/platform/appState'
import { useOnline } from 'src/store/connection'
import { useColors } from 'src/theme'

// An answer that comes at once would otherwise look as if Retry had done nothing.
const SHOW_RETRY_MS = 1000
// The page's first frame reaches the screen a moment after the page reports it.
const STILL_STAYS_MS = 50

function stateOf({ online, camera, stream, report }) {
  if (!online) return 'phoneOffline'
  if (camera?.revoked) return 'revoked'
  if (camera?.guard === 'off') return 'off'
  if (camera?.online === false || stream.error?.status === 409) return 'offline'
  if (stream.error) return 'failed'
  // A camera that is turning on has no video yet.
  if (camera?.guardPending && report?.state === 'noVideo') return 'connecting'
  if (report?.state === 'paused' && !report.aspect) return 'connecting'
  return !report || report.state === 'expired' ? 'connecting' : report.state
}

/**
 * Fills its parent with a camera's live picture, and its status over it. Unless it `streams`, it shows a still picture;
 * one that `standsBy` has its page loaded behind that, with no video moving.
 * `onStatus({state, slow, soundNeedsTap})` follows that status, which is `playing` only while the picture is live.
 * `detailed` adds remedies and buttons, so it must not be inside a button.
 */
export default function CameraPlayer({
  cameraId,
  quality = 'SD',
  muted = true,
  active = true,
  streams = true,
  standsBy = false,
  talking = false,
  detailed,
  zoomStyle,
  pageRef,
  onStatus,
  onTalk
}) {
  const { t } = useTranslation()
  const colors = useColors()
  const online = useOnline()
  // An iPhone is `inactive` behind a permission prompt, which should not stop the video.
  const foreground = useAppState() !== 'background'
  const { data: camera, refetch } = useCamera(cameraId)
  const { remember } = useAspects()
  const stream = useStream({
    cameraId,
    quality,
    enabled: (streams || standsBy) && online && canStream(camera)
  })
  const page = useRef()
  const passTap = () => page.current?.passTap()
  useImperativeHandle(pageRef, () => ({ passTap }))

  const [retrying, setRetrying] = useState(false)
  const [lastReport, setReport] = useState(null)
  const report =
    stream.url && lastReport?.url === stream.url ? lastReport : null
  const state = stateOf({ online, camera, stream, report })
  const { slow = false, soundNeedsTap = false, aspect, reason } = report ?? {}

  const reportStatus = useEffectEvent(() =>
    onStatus?.({ state, slow, soundNeedsTap })
  )
  // Before the next paint, or LIVE would stand for a moment beside a stall's notice.
  useLayoutEffect(() => void reportStatus(), [state, slow, soundNeedsTap])

  // A page that has played holds a decoder and an old picture, and one that failed while it stood by gets another try.
  const [streamed, setStreamed] = useState(streams)
  if (streamed !== streams) {
    setStreamed(streams)
    if (streamed || stream.error || state === 'failed') stream.renew()
  }

  function onPageState(next) {
    if (next.state === 'failed' && stream.spare) return stream.renew()
    setReport({ ...next, url: stream.url })
    if (next.aspect) remember(cameraId, next.aspect)
    if (next.state === 'expired') stream.renew()
  }

  async function retry() {
    setRetrying(true)
    stream.renew()
    const noticed = new Promise((resolve) => setTimeout(resolve, SHOW_RETRY_MS))
    await Promise.all([refetch(), noticed])
    setRetrying(false)
  }

  const hasVideo = useTrueAfter(
    Boolean(aspect) && state !== 'connecting',
    STILL_STAYS_MS
  )
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.black }]}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        {Boolean(stream.url) && (
          <PlayerPage
            key={stream.url}
            ref={page}
            url={stream.url}
            title={t('live.picture', { name: camera?.name ?? '' })}
            quality={quality}
            muted={muted}
            active={streams && active && foreground}
            talking={talking}
            onState={onPageState}
            onTalk={onTalk}
          />
        )}
        {camera && !hasVideo && <Still camera={camera} refresh={standsBy} />}
      </Animated.View>
      {(streams || state !== 'connecting') && (
        <PlayerStatus
          state={state}
          reason={state === 'noVideo' && reason}
          detailed={detailed}
          retrying={retrying}
          onRetry={retry}
          onPlay={passTap}
        />
      )}
      {(state === 'playing' || state === 'stalled') && <KeepAwake />}
    </View>
  )
}
