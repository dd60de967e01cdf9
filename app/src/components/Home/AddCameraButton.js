import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Button } from 'src/components'
import { useOnline } from 'src/store/connection'

export default function AddCameraButton({ groupId, pill }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  return (
    <Button
      icon={Plus}
      label={t('home.add')}
      pill={pill}
      disabled={!online}
      onPress={() => navigation.navigate('AddCamera', groupId && { groupId })}
    />
  )
}
