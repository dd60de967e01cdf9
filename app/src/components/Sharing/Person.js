import { HStack, Text } from '@gluestack-ui/themed'
import { isLiveShare, ShareTerms } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { sharesApi } from 'src/api/shares'
import { useCall } from 'src/api/useCall'
import { Button, Caption, ConfirmDialog, FormDialog, Row } from 'src/components'
import { useArrangement } from 'src/components/Groups/useArrangement'
import { describeStatus, describeTerms } from 'src/components/Sharing/describe'
import { TermsFields } from 'src/components/Sharing/InviteFields'
import LinkButton from 'src/components/Sharing/LinkButton'
import { useOnline } from 'src/store/connection'

/** One line for the shares that have the same group, state and terms. */
function linesOf(shares, { cameras, groups }) {
  const lines = new Map()
  const inHomeOrder = cameras.flatMap((camera) =>
    shares
      .filter(({ cameraId }) => cameraId === camera.id)
      .map((share) => [camera, share])
  )
  for (const [camera, share] of inHomeOrder) {
    const { status, role, until, groupId } = share
    const group =
      camera.groupId === groupId && groups.find(({ id }) => id === groupId)
    const key = [
      group?.id,
      status,
      role,
      until,
      status === 'pending' && (groupId ?? share.id)
    ].join()
    if (!lines.has(key)) lines.set(key, { group, first: share, names: [] })
    lines.get(key).names.push(camera.name)
  }
  return [...lines.values()]
}

/** Someone on the People screen, with all of the user's `shares` with them. */
export default function Person({ shares }) {
  const { t } = useTranslation()
  const online = useOnline()
  const arrangement = useArrangement()
  const call = useCall()
  const [dialog, setDialog] = useState(null)
  const live = shares.find(isLiveShare)
  const { id, inviteeContact } = live ?? shares[0]
  const name =
    shares.find(({ inviteeName }) => inviteeName)?.inviteeName ?? inviteeContact
  const close = () => setDialog(null)
  const button = (action) => (
    <Button
      variant="outline"
      label={t(`sharing.person.${action}`)}
      aria-label={t(`sharing.person.${action}Label`, { name })}
      disabled={!online}
      onPress={() => setDialog(action)}
    />
  )

  return (
    <Row title={name} description={name !== inviteeContact && inviteeContact}>
      {linesOf(shares, arrangement).map(({ group, names, first }) => (
        <HStack key={first.id} alignItems="center" space="sm">
          <Text flex={1} size="sm">
            <Text size="sm" bold>
              {group ? `${group.name}: ` : ''}
            </Text>
            {names.join(', ')}
            {'\n'}
            <Caption>
              {[
                isLiveShare(first) && describeTerms(first),
                first.status !== 'accepted' && describeStatus(first)
              ]
                .filter(Boolean)
                .join(' · ')}
            </Caption>
          </Text>
          {first.status === 'pending' && <LinkButton share={first} />}
        </HStack>
      ))}
      <HStack space="sm">
        {live && button('change')}
        {button('remove')}
      </HStack>
      {dialog === 'change' && live && (
        <FormDialog
          title={name}
          initialValues={{ role: live.role, until: live.until }}
          schema={ShareTerms}
          onSubmit={(terms) => call(sharesApi.changePerson, { id, ...terms })}
          onClose={close}
        >
          <TermsFields />
        </FormDialog>
      )}
      <ConfirmDialog
        danger
        open={dialog === 'remove'}
        title={t('sharing.person.removeTitle', { name })}
        message={t('sharing.person.removeMessage')}
        confirmLabel={t('sharing.person.remove')}
        onConfirm={() => call(sharesApi.removePerson, id)}
        onClose={close}
      />
    </Row>
  )
}
