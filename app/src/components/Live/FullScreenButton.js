import Maximize from 'lucide-react-native/icons/maximize'
import Minimize from 'lucide-react-native/icons/minimize'
import { useTranslation } from 'react-i18next'
import { IconButton } from 'src/components'

export default function FullScreenButton({ fullScreen, ...props }) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={fullScreen.on ? Minimize : Maximize}
      label={t(fullScreen.on ? 'live.leaveFullScreen' : 'live.fullScreen')}
      onPress={fullScreen.toggle}
      {...props}
    />
  )
}
