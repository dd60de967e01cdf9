import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useCardSnapshotQuery } from 'src/api/snapshots'
import { Thumbnail } from 'src/components'
import { RENEW_URLS } from 'src/components/renewUrls'

/** The latest event's thumbnail, or what the camera sees now if it has had no event. */
export default function CameraPicture({ camera }) {
  const thumbnail = camera.latestEvent?.thumbnailUrl
  const { currentData: snapshot } = useCardSnapshotQuery(camera.id, {
    ...RENEW_URLS,
    skip: Boolean(thumbnail) || !camera.online || !camera.video
  })
  return (
    <Thumbnail
      url={thumbnail ?? snapshot ?? null}
      icon={camera.online ? Video : VideoOff}
      style={{ borderRadius: 0, opacity: camera.online ? 1 : 0.45 }}
    />
  )
}
