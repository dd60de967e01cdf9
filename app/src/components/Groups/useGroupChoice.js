import FolderMinus from 'lucide-react-native/icons/folder-minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import GroupDialog from 'src/components/Groups/GroupDialog'
import { groupIcon } from 'src/components/Groups/icons'
import { useArrangement } from 'src/components/Groups/useArrangement'

// Neither can be an id.
const NO_GROUP = ':none'
const NEW_GROUP = ':new'

export const groupOption = ({ id, name, icon }) => ({
  value: id,
  label: name,
  icon: groupIcon(icon)
})

/**
 * The props of a picker among the user's groups, "No group" and a group made on
 * the spot, and the `dialog` that makes it. `onChoose` gets the group or null.
 */
export function useGroupChoice(groupId, onChoose) {
  const { t } = useTranslation()
  const arrangement = useArrangement()
  const groups = arrangement?.groups ?? []
  const [creating, setCreating] = useState(false)
  const find = (id) => groups.find((group) => group.id === id) ?? null

  const picker = {
    value: groupId === undefined ? undefined : (find(groupId)?.id ?? NO_GROUP),
    options: [
      arrangement && {
        value: NEW_GROUP,
        label: t('groups.newOption'),
        icon: Plus
      },
      ...groups.map(groupOption),
      { value: NO_GROUP, label: t('groups.noGroup'), icon: FolderMinus }
    ].filter(Boolean),
    onChange: (value) =>
      value === NEW_GROUP ? setCreating(true) : onChoose(find(value))
  }
  const dialog = creating && (
    <GroupDialog onSaved={onChoose} onClose={() => setCreating(false)} />
  )
  return { picker, dialog }
}
