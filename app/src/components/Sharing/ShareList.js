import Users from 'lucide-react-native/icons/users'
import { isLiveShare } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { sharesApi } from 'src/api/shares'
import { useCall } from 'src/api/useCall'
import { Button, ConfirmDialog, EmptyState, Row } from 'src/components'
import {
  describeStatus,
  describeTerms,
  isListed
} from 'src/components/Sharing/describe'
import LinkButton from 'src/components/Sharing/LinkButton'
import { useOnline } from 'src/store/connection'

export default function ShareList({ camera, shares }) {
  const { t } = useTranslation()
  const online = useOnline()
  const call = useCall()
  const [revoking, setRevoking] = useState(null)
  const listed = shares.filter(
    (share) => share.cameraId === camera.id && isListed(share)
  )
  const action = (share) =>
    t(isLiveShare(share) ? 'sharing.revoke' : 'sharing.remove')
  const standing = revoking && isLiveShare(revoking) ? revoking.status : 'ended'
  return (
    <>
      {!listed.length && (
        <EmptyState
          icon={Users}
          title={t('sharing.nobody')}
          description={t('sharing.nobodyHelp')}
        />
      )}
      {listed.map((share) => (
        <Row
          key={share.id}
          title={share.inviteeContact}
          description={[
            describeStatus(share),
            isLiveShare(share) && describeTerms(share)
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Button
              variant="outline"
              label={action(share)}
              disabled={!online}
              onPress={() => setRevoking(share)}
            />
          }
        >
          {share.status === 'pending' && <LinkButton share={share} />}
        </Row>
      ))}
      {revoking && (
        <ConfirmDialog
          danger
          title={t(`sharing.revokeTitle.${standing}`)}
          message={t(`sharing.revokeMessage.${standing}`, {
            contact: revoking.inviteeContact,
            name: camera.name
          })}
          confirmLabel={action(revoking)}
          onConfirm={() => call(sharesApi.revokeShare, revoking.id)}
          onClose={() => setRevoking(null)}
        />
      )}
    </>
  )
}
