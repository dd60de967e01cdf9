import { Text } from '@gluestack-ui/themed'
import { ShareBody, membersOf } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useShareGroupMutation, useSharesQuery } from 'src/api/shares'
import { FormDialog } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import ContactField from 'src/components/Sharing/ContactField'
import { groupContacts } from 'src/components/Sharing/shareGaps'
import { showToast } from 'src/toasts'

export default function ShareGroupDialog({ group, onClose }) {
  const { t } = useTranslation()
  const { data: shares = [] } = useSharesQuery()
  const [shareGroup] = useShareGroupMutation()
  const members = membersOf(useArrangement(), group.id)
  const own = members.filter(({ shared }) => !shared)
  const people = groupContacts(shares, group.id).join(', ')

  async function invite({ inviteeContact }) {
    // Naming the cameras shares what the dialog showed, whatever another phone just moved.
    const cameraIds = own.map(({ id }) => id)
    const made = await shareGroup({
      id: group.id,
      inviteeContact,
      cameraIds
    }).unwrap()
    const invited = made.some(({ status }) => status === 'pending')
    showToast({
      tone: 'success',
      title: t(invited ? 'sharing.invited' : 'sharing.hasAll', {
        people: inviteeContact
      })
    })
  }

  return (
    <FormDialog
      open
      title={t('sharing.groupTitle', { name: group.name })}
      submitLabel={t('sharing.invite')}
      initialValues={{ inviteeContact: '' }}
      schema={ShareBody}
      onSubmit={invite}
      onClose={onClose}
    >
      <Text>
        {t('sharing.groupCameras', {
          names: own.map(({ name }) => name).join(', ')
        })}
      </Text>
      <Text size="sm" color="$muted">
        {[
          t('sharing.groupLater'),
          own.length < members.length && t('sharing.groupOthers'),
          people && t('sharing.groupPeople', { people })
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <ContactField />
    </FormDialog>
  )
}
