import QrCode from 'lucide-react-native/icons/qr-code'
import { useTranslation } from 'react-i18next'
import { Button } from 'src/components'

export default function QrInstead({ onPress }) {
  const { t } = useTranslation()
  return (
    <Button
      variant="outline"
      icon={QrCode}
      label={t('setup.qr.instead')}
      onPress={onPress}
    />
  )
}
