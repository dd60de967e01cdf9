import FolderMinus from 'lucide-react-native/icons/folder-minus'
import Hand from 'lucide-react-native/icons/hand'
import LayoutList from 'lucide-react-native/icons/layout-list'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton, Picker, Sheet } from 'src/components'
import CameraChecklist from 'src/components/Groups/CameraChecklist'
import { groupOption } from 'src/components/Groups/useGroupChoice'
import { ALL, NO_GROUP } from 'src/components/Home/tabs'
import { BY_HAND } from 'src/components/MultiView/choice'
import { toggled } from 'src/components/toggled'

export default function SourcePicker({ groups, choice, onChange }) {
  const { t } = useTranslation()
  const [choosing, setChoosing] = useState(false)
  const close = () => setChoosing(false)
  const options = [
    { value: ALL, label: t('multiView.all'), icon: LayoutList },
    { value: BY_HAND, label: t('multiView.byHand'), icon: Hand },
    ...groups.map(groupOption),
    (groups.length > 0 || choice.source === NO_GROUP) && {
      value: NO_GROUP,
      label: t('groups.noGroup'),
      icon: FolderMinus
    }
  ].filter(Boolean)
  function pick(source) {
    onChange({ ...choice, source })
    setChoosing(source === BY_HAND && !choice.cameraIds.length)
  }
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <Picker
          label={t('multiView.show')}
          hideLabel
          options={options}
          value={choice.source}
          onChange={pick}
        />
      </View>
      {choice.source === BY_HAND && (
        <IconButton
          icon={ListChecks}
          label={t('multiView.choose')}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <Sheet open title={t('multiView.choose')} onClose={close}>
          <CameraChecklist
            hint={t('multiView.chooseHelp')}
            isChecked={({ id }) => choice.cameraIds.includes(id)}
            onToggle={({ id }) =>
              onChange({ ...choice, cameraIds: toggled(choice.cameraIds, id) })
            }
            onDone={close}
          />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    width: '55%',
    maxWidth: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4
  },
  picker: { flex: 1 }
})
