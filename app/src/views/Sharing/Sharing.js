import { Box } from '@gluestack-ui/themed'
import { ShareBody } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useInvite, useSharesQuery } from 'src/api/shares'
import { Form, QueryState, Section, SubmitButton } from 'src/components'
import CameraScreen from 'src/components/CameraScreen'
import InviteFields, {
  NEW_INVITATION
} from 'src/components/Sharing/InviteFields'
import LinkDialog from 'src/components/Sharing/LinkDialog'
import ShareList from 'src/components/Sharing/ShareList'
import { useOnline } from 'src/store/connection'

export default function Sharing({ route }) {
  const { t } = useTranslation()
  const { cameraId } = route.params
  const online = useOnline()
  const sharesQuery = useSharesQuery()
  const invite = useInvite()
  const [invited, setInvited] = useState(null)

  async function submit(values, { resetForm }) {
    const [share] = await invite({ cameraIds: [cameraId], ...values })
    resetForm()
    if (share.invitation) setInvited(share)
  }

  return (
    <CameraScreen cameraId={cameraId} title={t('sharing.title')}>
      {(camera) => (
        <>
          <Section title={t('sharing.inviteTitle')}>
            <Box p="$4">
              <Form
                initialValues={NEW_INVITATION}
                schema={ShareBody}
                onSubmit={submit}
              >
                <InviteFields />
                <SubmitButton label={t('sharing.invite')} disabled={!online} />
              </Form>
            </Box>
          </Section>
          <Section title={t('sharing.people')}>
            <QueryState query={sharesQuery}>
              {(shares) => <ShareList camera={camera} shares={shares} />}
            </QueryState>
          </Section>
          {invited && (
            <LinkDialog share={invited} onClose={() => setInvited(null)} />
          )}
        </>
      )}
    </CameraScreen>
  )
}
