import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Button, IconButton } from 'src/components'
import { useOnline } from 'src/store/connection'

export default function AddCameraButton({ groupId, iconOnly }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const Control = iconOnly ? IconButton : Button
  return (
    <Control
      icon={Plus}
      label={t('home.add')}
      disabled={!online}
      onPress={() => navigation.navigate('AddCamera', groupId && { groupId })}
    />
  )
}
