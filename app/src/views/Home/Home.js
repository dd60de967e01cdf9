import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Heading, QueryState, Screen } from 'src/components'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import CameraBrowser from 'src/components/Home/CameraBrowser'
import NoCameras from 'src/components/Home/NoCameras'
import { useForgetLost } from 'src/components/Home/useForgetLost'

export default function Home() {
  const { t } = useTranslation()
  const query = useArrangementQuery()
  useForgetLost(query.data)
  return (
    <Screen scroll={false} padded={false}>
      <View style={styles.unseen}>
        <Heading level={1}>{t('shell.home')}</Heading>
      </View>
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
