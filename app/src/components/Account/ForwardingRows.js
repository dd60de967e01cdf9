import { useTranslation } from 'react-i18next'
import { useEditableAccount, useInfoQuery } from 'src/api/account'
import { useForwardingQuery } from 'src/api/forwarding'
import { Button, Note, Row, SwitchRow } from 'src/components'
import ConfirmContact from 'src/components/Account/ConfirmContact'
import { useOnline } from 'src/store/connection'

function findWhyNoMail(user, info) {
  if (!user.email) return 'phoneOnly'
  if (!info.mail) return user.administrator ? 'setUp' : 'ask'
  return user.contactConfirmed ? null : 'unconfirmed'
}

/** A person's switches for the alerts that go by mail, or to their alert address. */
export default function ForwardingRows({ onSetUpMail }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [{ data: user }, change] = useEditableAccount()
  const { data: info } = useInfoQuery()
  const { data: { address, mailProblem } = {} } = useForwardingQuery()
  if (!user || !info) return null

  const switchFor = (field, values, problem) => (
    <SwitchRow
      title={t(`forwarding.${field}.title`, values)}
      description={t(`forwarding.${field}.description`, values)}
      value={user[field]}
      disabled={!online}
      onChange={(on) => change(field, on)}
    >
      {user[field] && problem ? <Note tone="warning">{problem}</Note> : null}
    </SwitchRow>
  )
  const whyNoMail = findWhyNoMail(user, info)
  const byMail = !whyNoMail && user.emailAlerts
  const byAddress = Boolean(address) && user.addressAlerts

  return (
    <>
      {!whyNoMail ? (
        switchFor('emailAlerts', { email: user.email }, mailProblem)
      ) : (
        <Row
          title={t('forwarding.emailAlerts.title')}
          description={t(`forwarding.noMail.${whyNoMail}`)}
          trailing={
            whyNoMail === 'setUp' && (
              <Button
                variant="outline"
                label={t('forwarding.setUp')}
                disabled={!online}
                onPress={onSetUpMail}
              />
            )
          }
        >
          {whyNoMail === 'unconfirmed' && <ConfirmContact user={user} />}
        </Row>
      )}
      {byMail && switchFor('mailPictures')}
      {address &&
        switchFor(
          'addressAlerts',
          {
            kind: t(`forwarding.kinds.${address.kind}.name`),
            host: address.host
          },
          address.problem
        )}
      {(byMail || byAddress) && switchFor('forwardAll')}
    </>
  )
}
