import { HStack } from '@gluestack-ui/themed'
import { useTranslation } from 'react-i18next'
import { sharesApi, useInvitesQuery } from 'src/api/shares'
import { Button, Note } from 'src/components'
import { describeTerms } from 'src/components/Sharing/describe'
import { useOnline } from 'src/store/connection'
import { showError } from 'src/toasts'

function InviteNote({ invite }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [send, { isLoading, isSuccess, originalArgs }] =
    sharesApi.answerInvite.useMutation()
  const { id, ownerName, groupName, cameras } = invite
  const names = cameras.map(({ name }) => name).join(', ')
  const busy = isLoading || isSuccess
  const button = (answer, variant) => (
    <Button
      variant={variant}
      label={t(`sharing.${answer}`)}
      loading={busy && originalArgs.answer === answer}
      disabled={busy || !online}
      onPress={() => send({ id, answer }).unwrap().catch(showError)}
    />
  )
  return (
    <Note
      tone="info"
      title={t(groupName ? 'sharing.groupInvite' : 'sharing.cameraInvite', {
        owner: ownerName,
        name: groupName ?? names
      })}
      action={
        <HStack gap="$2">
          {button('accept', 'primary')}
          {button('decline', 'outline')}
        </HStack>
      }
    >
      {`${describeTerms(invite)}. ${groupName ? t('sharing.groupInviteHelp', { names }) : t(`sharing.offers.${invite.role}`)}`}
    </Note>
  )
}

export default function Invites() {
  const { data: invites = [] } = useInvitesQuery()
  return invites.map((invite) => <InviteNote key={invite.id} invite={invite} />)
}
