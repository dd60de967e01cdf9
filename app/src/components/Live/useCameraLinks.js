import { useNavigation } from '@react-navigation/native'
import Film from 'lucide-react-native/icons/film'
import Radar from 'lucide-react-native/icons/radar'
import Settings from 'lucide-react-native/icons/settings'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'
import { useOnline } from 'src/store/connection'

const OWNER_LINKS = [
  { screen: 'Events', icon: Film },
  { screen: 'Detection', icon: Radar },
  { screen: 'Sharing', icon: UserPlus },
  { screen: 'CameraSettings', icon: Settings }
]
const FAMILY_LINKS = [OWNER_LINKS[0], { ...OWNER_LINKS[1], name: 'alerts' }]

/** The screens about `camera` that this user may open, as menu items. */
export function useCameraLinks(camera) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  return (camera.shared ? FAMILY_LINKS : OWNER_LINKS).map(
    ({ screen, icon, name = screen }) => ({
      label: t(`live.links.${name}`),
      icon,
      disabled: !online,
      onPress: () => navigation.navigate(screen, { cameraId: camera.id })
    })
  )
}
