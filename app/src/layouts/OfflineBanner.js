import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Note } from 'src/components'
import { useOnline } from 'src/store/connection'

export default function OfflineBanner() {
  const { t } = useTranslation()
  if (useOnline()) return null
  return (
    <Note role="alert" tone="warning" icon={WifiOff} px="$4" rounded="$none">
      {t('shell.offline')}
    </Note>
  )
}
