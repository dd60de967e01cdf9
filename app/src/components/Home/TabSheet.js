import { useNavigation } from '@react-navigation/native'
import FolderCog from 'lucide-react-native/icons/folder-cog'
import FolderMinus from 'lucide-react-native/icons/folder-minus'
import LayoutList from 'lucide-react-native/icons/layout-list'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { PickerSheet, Row } from 'src/components'
import { groupIcon } from 'src/components/Groups/icons'
import { ALL, tabName } from 'src/components/Home/tabs'
import { useOnline } from 'src/store/connection'

/** Lists every tab, since the strip may hold more than fit. */
export default function TabSheet({ tabs, value, onSelect, onCreate, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const plainIcon = (key) => (key === ALL ? LayoutList : FolderMinus)
  const options = tabs.map((tab) => ({
    value: tab.key,
    label: tabName(tab, t),
    description: t('groups.cameraCount', { count: tab.cameras.length }),
    icon: tab.group ? groupIcon(tab.group.icon) : plainIcon(tab.key)
  }))
  const manage = () => {
    onClose()
    navigation.navigate('Groups')
  }
  return (
    <PickerSheet
      title={t('groups.title')}
      {...{ options, value, onClose }}
      onChange={onSelect}
    >
      <Row
        icon={Plus}
        title={t('groups.new')}
        disabled={!online}
        onPress={onCreate}
      />
      <Row icon={FolderCog} title={t('home.manageGroups')} onPress={manage} />
    </PickerSheet>
  )
}
