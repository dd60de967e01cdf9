import { useNavigation, useRoute } from '@react-navigation/native'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { EmptyState, QueryState, Screen } from 'src/components'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import AddCameraButton from 'src/components/Home/AddCameraButton'
import { camerasOf, currentChoice } from 'src/components/MultiView/choice'
import SourcePicker from 'src/components/MultiView/SourcePicker'
import TileGrid from 'src/components/MultiView/TileGrid'
import { useFullScreen } from 'src/layouts/useFullScreen'
import { usePref } from 'src/store/prefs'

/** The remembered choice, and its setter. A group that a link asks for becomes the choice. */
function useChoice() {
  const navigation = useNavigation()
  const asked = useRoute().params?.groupId
  const [choice, setChoice] = usePref('multiView')
  useEffect(() => {
    if (!asked) return
    navigation.setParams({ groupId: undefined })
    if (choice?.source !== asked)
      setChoice({ cameraIds: [], ...choice, source: asked })
  }, [asked, choice, navigation, setChoice])
  return [asked ? { ...choice, source: asked } : choice, setChoice]
}

function NoTiles({ hasNone }) {
  const { t } = useTranslation()
  return (
    <ScrollView>
      <EmptyState
        icon={LayoutGrid}
        title={t('multiView.empty')}
        description={t(hasNone ? 'home.emptyHelp' : 'multiView.emptyHelp')}
        action={hasNone && <AddCameraButton />}
      />
    </ScrollView>
  )
}

export default function MultiView() {
  const { t } = useTranslation()
  const query = useArrangementQuery()
  const [remembered, setChoice] = useChoice()
  const choice = query.data && currentChoice(remembered, query.data)
  const cameras = choice ? camerasOf(choice, query.data) : []
  const fullScreen = useFullScreen({ toShow: cameras.length > 0, wide: true })
  return (
    <Screen
      title={t('multiView.title')}
      padded={false}
      scroll={false}
      bare={fullScreen.on}
      action={
        query.data?.cameras.length > 0 && (
          <SourcePicker
            groups={query.data.groups}
            choice={choice}
            onChange={setChoice}
          />
        )
      }
    >
      <QueryState query={query}>
        {(arrangement) =>
          cameras.length ? (
            <TileGrid key={choice.source} {...{ cameras, fullScreen }} />
          ) : (
            <NoTiles hasNone={!arrangement.cameras.length} />
          )
        }
      </QueryState>
    </Screen>
  )
}
