import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useCamera } from 'src/api/cameras'
import PlayerPage from 'src/components/Live/PlayerPage'
import PlayerStatus from 'src/components/Live/PlayerStatus'
import { useStream } from 'src/components/Live/useStream'
import { useAppState } from 'src/platform/appState'
import { useOnline } from 'src/store/connection'
import { useColors } from 'src/theme'

function stateOf({ online, camera, stream, report }) {
  if (!online) return 'phoneOffline'
  if (camera?.revoked) return 'revoked'
  if (camera?.guard === 'off') return 'off'
  if (camera?.online === false || stream.error?.status === 409) return 'offline'
  if (stream.error) return 'failed'
  // A camera that is turning on has no video yet.
  if (camera?.guardPending && report?.state === 'noVideo') return 'connecting'
  return !report || report.state === 'expired' ? 'connecting' : report.state
}

/**
 * A camera's live picture, with its own status over it. `onState(state, {slow})` follows that status, which is
 * `playing` only while the picture is live. `detailed` adds remedies and Retry, so it must not be inside a button.
 */
export default function CameraPlayer({
  cameraId,
  quality = 'SD',
  muted = true,
  active = true,
  talking = false,
  detailed,
  onState,
  onTalk,
  style
}) {
  const { t } = useTranslation()
  const colors = useColors()
  const online = useOnline()
  // An iPhone is `inactive` behind a permission prompt, which should not stop the video.
  const foreground = useAppState() !== 'background'
  const { data: camera, refetch } = useCamera(cameraId)
  const stream = useStream({
    cameraId,
    quality,
    enabled: online && camera?.online !== false && camera?.guard !== 'off'
  })
  const [lastReport, setReport] = useState(null)
  const report =
    stream.url && lastReport?.url === stream.url ? lastReport : null
  const state = stateOf({ online, camera, stream, report })
  const slow = Boolean(report?.slow)

  const reportState = useEffectEvent(() => onState?.(state, { slow }))
  useEffect(() => void reportState(), [state, slow])

  function onPageState(next) {
    setReport({ ...next, url: stream.url })
    if (next.state === 'expired') stream.renew()
  }

  function retry() {
    refetch()
    stream.renew()
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.black }, style]}>
      {Boolean(stream.url) && (
        <PlayerPage
          key={stream.url}
          url={stream.url}
          title={t('live.picture', { name: camera?.name ?? '' })}
          quality={quality}
          muted={muted}
          active={active && foreground}
          talking={talking}
          onState={onPageState}
          onTalk={onTalk}
        />
      )}
      <PlayerStatus
        state={state}
        reason={state === 'noVideo' && report.reason}
        onRetry={detailed ? retry : undefined}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden' }
})
