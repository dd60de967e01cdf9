import { VStack } from '@gluestack-ui/themed'
import {
  GroupShareBody,
  isLiveShare,
  membersOf,
  sharesByPerson
} from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useInvite, useSharesQuery } from 'src/api/shares'
import { Caption, ChoiceRow, FieldError, FormDialog } from 'src/components'
import { useFormField } from 'src/components/Form'
import { useArrangement } from 'src/components/Groups/useArrangement'
import InviteFields, {
  NEW_INVITATION
} from 'src/components/Sharing/InviteFields'
import LinkDialog from 'src/components/Sharing/LinkDialog'
import { toggled } from 'src/components/toggled'
import { showSuccess } from 'src/toasts'

function CameraChoices({ cameras }) {
  const { t } = useTranslation()
  const { value: chosen, setValue, error } = useFormField('cameraIds')
  return (
    <VStack mx={-16}>
      {cameras.map(({ id, name, keepPrivate }) => (
        <ChoiceRow
          multiple
          key={id}
          title={name}
          description={keepPrivate && t('sharing.keptPrivate')}
          checked={chosen.includes(id)}
          onPress={() => setValue(toggled(chosen, id))}
        />
      ))}
      <FieldError px="$4" pt="$2">
        {error && t('sharing.chooseCamera')}
      </FieldError>
    </VStack>
  )
}

/** Who has which of these cameras already, and who has yet to answer. */
function Holders({ cameras }) {
  const { t } = useTranslation()
  const { data: shares = [] } = useSharesQuery()
  const names = new Map(cameras.map(({ id, name }) => [id, name]))
  const live = shares.filter(
    (share) => isLiveShare(share) && names.has(share.cameraId)
  )
  return ['accepted', 'pending'].flatMap((status) =>
    sharesByPerson(live.filter((share) => share.status === status)).map(
      (theirs) => (
        <Caption key={theirs[0].id}>
          {t(`sharing.holder.${status}`, {
            contact: theirs[0].inviteeContact,
            names: cameras
              .filter(({ id }) =>
                theirs.some(({ cameraId }) => cameraId === id)
              )
              .map(({ name }) => name)
              .join(', ')
          })}
        </Caption>
      )
    )
  )
}

/** Invites someone to a `group`, or to one `camera`, and then shows the link. */
export default function InviteDialog({ group, camera, onClose }) {
  const { t } = useTranslation()
  const invite = useInvite()
  const arrangement = useArrangement()
  const [invited, setInvited] = useState(null)
  const members = group ? membersOf(arrangement, group.id) : [camera]
  const own = members.filter(({ shared }) => !shared)

  function finish(shares) {
    const pending = shares.find(({ invitation }) => invitation)
    if (pending) return setInvited(pending)
    showSuccess(t('sharing.hasAll', { people: shares[0].inviteeContact }))
    onClose()
  }

  if (invited) return <LinkDialog share={invited} onClose={onClose} />
  return (
    <FormDialog
      staysOpen
      title={t('sharing.groupTitle', { name: (group ?? camera).name })}
      submitLabel={t('sharing.invite')}
      initialValues={{
        ...NEW_INVITATION,
        // Naming the cameras shares what the dialog showed, whatever another phone just moved.
        cameraIds: own
          .filter(({ keepPrivate }) => !group || !keepPrivate)
          .map(({ id }) => id)
      }}
      schema={GroupShareBody}
      onSubmit={(values) => invite({ groupId: group?.id, ...values })}
      onDone={finish}
      onClose={onClose}
    >
      <InviteFields />
      {group && (
        <>
          <CameraChoices cameras={own} />
          <Caption>
            {t('sharing.groupLater')}
            {own.length < members.length && ` ${t('sharing.groupOthers')}`}
          </Caption>
        </>
      )}
      <Holders cameras={own} />
    </FormDialog>
  )
}
