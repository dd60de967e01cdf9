import { Box } from '@gluestack-ui/themed'
import { ShareBody } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useCamera } from 'src/api/cameras'
import { useShareCameraMutation, useSharesQuery } from 'src/api/shares'
import { Form, QueryState, Screen, Section, SubmitButton } from 'src/components'
import ContactField from 'src/components/Sharing/ContactField'
import ShareList from 'src/components/Sharing/ShareList'
import { useOnline } from 'src/store/connection'

export default function Sharing({ route }) {
  const { t } = useTranslation()
  const { cameraId } = route.params
  const online = useOnline()
  const cameraQuery = useCamera(cameraId)
  const sharesQuery = useSharesQuery()
  const [share] = useShareCameraMutation()

  async function invite(values, { resetForm }) {
    await share({ id: cameraId, ...values }).unwrap()
    resetForm()
  }

  return (
    <Screen
      title={t('sharing.title')}
      description={cameraQuery.data?.name}
      narrow
    >
      <QueryState query={cameraQuery}>
        {(camera) => (
          <>
            <Section
              title={t('sharing.inviteTitle')}
              description={t('sharing.rights')}
            >
              <Box p="$4">
                <Form
                  initialValues={{ inviteeContact: '' }}
                  schema={ShareBody}
                  onSubmit={invite}
                >
                  <ContactField />
                  <SubmitButton
                    label={t('sharing.invite')}
                    disabled={!online}
                  />
                </Form>
              </Box>
            </Section>
            <Section title={t('sharing.people')}>
              <QueryState query={sharesQuery}>
                {(shares) => <ShareList camera={camera} shares={shares} />}
              </QueryState>
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  )
}
