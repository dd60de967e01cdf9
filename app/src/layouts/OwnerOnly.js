import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { Button, EmptyState, Screen } from 'src/components'

/** Stands in for an owner's screen when a family member reaches it by link. */
export default function OwnerOnly({ cameraId, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: camera } = useCamera(cameraId)
  if (!camera?.shared) return children
  return (
    <Screen narrow title={camera.name}>
      <EmptyState
        icon={Lock}
        title={t('shell.ownerOnly')}
        description={t('shell.ownerOnlyWhy', {
          owner: camera.ownerName,
          camera: camera.name
        })}
        action={
          <Button
            label={t('shell.watch')}
            onPress={() => navigation.popTo('Live', { cameraId })}
          />
        }
      />
    </Screen>
  )
}
