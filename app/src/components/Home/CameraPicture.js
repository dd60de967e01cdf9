import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import { Thumbnail } from 'src/components'

export function CameraPicture({ camera }) {
  return (
    <Thumbnail
      url={camera.latestEvent?.thumbnailUrl ?? null}
      icon={camera.online ? Video : VideoOff}
      style={{ borderRadius: 0, opacity: camera.online ? 1 : 0.45 }}
    />
  )
}
