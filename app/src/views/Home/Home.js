import { VStack } from '@gluestack-ui/themed'
import Cctv from 'lucide-react-native/icons/cctv'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { EmptyState, Heading, QueryState, Screen } from 'src/components'
import PendingSetup from 'src/components/AddCamera/PendingSetup'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import AddCameraButton from 'src/components/Home/AddCameraButton'
import CameraBrowser from 'src/components/Home/CameraBrowser'
import { currentChoice } from 'src/components/MultiView/choice'
import Invites from 'src/components/Sharing/Invites'
import { usePref } from 'src/store/prefs'

function NoCameras() {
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

/** Takes cameras that are gone out of this phone's preferences. */
function usePrunePrefs(arrangement) {
  const [choice, setChoice] = usePref('multiView')
  useEffect(() => {
    if (!arrangement) return
    // Its source stays, since a deleted group may be brought back.
    const { cameraIds } = currentChoice(choice, arrangement)
    if (choice && cameraIds.length !== choice.cameraIds.length)
      setChoice({ ...choice, cameraIds })
  }, [arrangement, choice, setChoice])
}

export default function Home() {
  const { t } = useTranslation()
  const query = useArrangementQuery()
  usePrunePrefs(query.data)
  return (
    <Screen scroll={false} padded={false}>
      <View style={styles.unseen}>
        <Heading level={1}>{t('shell.home')}</Heading>
      </View>
      <PendingSetup />
      <QueryState query={query}>
        {(arrangement) =>
          arrangement.cameras.length ? (
            <CameraBrowser arrangement={arrangement} />
          ) : (
            <NoCameras />
          )
        }
      </QueryState>
    </Screen>
  )
}

const styles = StyleSheet.create({
  // The tabs are the title that people see; this one is for screen readers.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' }
})
