import { VStack } from '@gluestack-ui/themed'
import Cctv from 'lucide-react-native/icons/cctv'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { EmptyState } from 'src/components'
import AddCameraButton from 'src/components/Home/AddCameraButton'
import Invites from 'src/components/Sharing/Invites'

export default function NoCameras() {
  const { t } = useTranslation()
  return (
    <ScrollView>
      <VStack p="$4" space="sm">
        <Invites />
        <EmptyState
          icon={Cctv}
          title={t('home.empty')}
          description={t('home.emptyHelp')}
          action={<AddCameraButton />}
        />
      </VStack>
    </ScrollView>
  )
}
