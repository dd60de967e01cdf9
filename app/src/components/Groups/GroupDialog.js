import { GroupBody, nameConflict } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import uuid from 'react-native-uuid'
import { useDispatch } from 'react-redux'
import { arrange } from 'src/api/arrangement'
import { FormDialog } from 'src/components'
import GroupFields from 'src/components/Groups/GroupFields'
import { useArrangement } from 'src/components/Groups/useArrangement'

const formSchema = (arrangement, id) =>
  GroupBody.superRefine(({ name }, context) => {
    const message = nameConflict(arrangement, { id, name })
    if (message) context.addIssue({ code: 'custom', path: ['name'], message })
  })

/** Only edited fields are sent, so that another phone's change to the others is kept. */
const editedFields = (values, initial) =>
  Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initial[field])
  )

/** Edits `group`, or creates one when there is none. Mount it to open it. */
export default function GroupDialog({ group, onSaved, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const arrangement = useArrangement()
  const [{ id, name, icon }] = useState(
    () => group ?? { id: uuid.v4(), name: '', icon: 'folder' }
  )

  async function save(values) {
    const change = group
      ? { type: 'editGroup', id, ...editedFields(values, { name, icon }) }
      : { type: 'createGroup', id, ...values }
    await dispatch(arrange(change))
    return { id, ...values }
  }

  return (
    <FormDialog
      title={t(group ? 'groups.edit' : 'groups.new')}
      submitLabel={t(group ? 'common.save' : 'groups.create')}
      initialValues={{ name, icon }}
      schema={formSchema(arrangement, id)}
      onSubmit={save}
      onDone={onSaved}
      onClose={onClose}
    >
      <GroupFields groupId={id} suggest={!group} />
    </FormDialog>
  )
}
