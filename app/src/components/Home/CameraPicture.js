import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { RENEW_URLS } from 'src/api/client'
import { useCardSnapshotQuery } from 'src/api/snapshots'
import { Thumbnail } from 'src/components'
import { isFault, stateOf } from 'src/components/Home/cameraState'
import { GUARD_ICONS } from 'src/components/Modes/icons'
import { DIMMED } from 'src/components/Touchable'
import { useTimeAgo } from 'src/components/useTimeAgo'
import { useOnline } from 'src/store/connection'
import { useColors } from 'src/theme'

const RETRY = { pollingInterval: 10_000 }

/** What the camera sees, and when that was. A picture that fails is soon asked for again. */
function useSnapshot({ id, rotation }, wanted) {
  const online = useOnline()
  const [failed, setFailed] = useState(false)
  const { currentData, error, fulfilledTimeStamp } = useCardSnapshotQuery(
    { id, rotation },
    { ...(failed ? RETRY : RENEW_URLS), skip: !wanted || !online }
  )
  if (failed !== Boolean(error)) setFailed(!failed)
  return currentData
    ? { url: currentData, at: new Date(fulfilledTimeStamp).toISOString() }
    : {}
}

function Age({ at }) {
  const { scrim, white } = useColors()
  return (
    <Text
      testID="picture-age"
      numberOfLines={1}
      style={[styles.age, { backgroundColor: scrim, color: white }]}
    >
      {useTimeAgo(at)}
    </Text>
  )
}

/** The latest event's thumbnail, or a snapshot if there is none, with its age. A camera that is off shows neither. */
export default function CameraPicture({ camera, style }) {
  const state = stateOf(camera)
  const off = camera.guard === 'off'
  const { thumbnailUrl, startedAt } = camera.latestEvent ?? {}
  const snapshot = useSnapshot(camera, !thumbnailUrl && camera.video && !off)
  const { url, at } =
    thumbnailUrl && !off ? { url: thumbnailUrl, at: startedAt } : snapshot
  const icon = isFault(state) ? VideoOff : off ? GUARD_ICONS.off : Video
  return (
    <View style={style}>
      <Thumbnail
        url={url}
        icon={icon}
        style={[styles.picture, isFault(state) && DIMMED]}
      />
      {Boolean(url) && <Age at={at} />}
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { borderRadius: 0 },
  age: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 5,
    paddingVertical: 1,
    fontSize: 11
  }
})
