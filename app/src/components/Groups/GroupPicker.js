import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Picker } from 'src/components'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import { useGroupChoice } from 'src/components/Groups/useGroupChoice'

/** A field whose `value` is a group's id or null. It can create the group on the spot. */
export default function GroupPicker({ value = null, onChange }) {
  const { t } = useTranslation()
  const { data } = useArrangementQuery()
  const { picker, dialog } = useGroupChoice(value, (group) =>
    onChange(group?.id ?? null)
  )

  // The chosen group may be deleted on another phone while the form is open.
  const gone = Boolean(
    value && data && !data.groups.some(({ id }) => id === value)
  )
  useEffect(() => {
    if (gone) onChange(null)
  }, [gone, onChange])

  return (
    <>
      <Picker label={t('groups.group')} {...picker} />
      {dialog}
    </>
  )
}
