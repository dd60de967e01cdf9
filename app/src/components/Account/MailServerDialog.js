import { Text } from '@gluestack-ui/themed'
import { MailServerBody } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useAccountQuery } from 'src/api/account'
import { forwardingApi, useMailServerQuery } from 'src/api/forwarding'
import { useCall } from 'src/api/useCall'
import { FormDialog, PasswordField, TextField, VERBATIM } from 'src/components'
import i18n from 'src/i18n'
import { showToast } from 'src/toasts'

/** An account with only a phone number has no address for a test mail, so only the login is tried. */
export const showMailWorks = ({ email }) =>
  showToast({
    id: 'mail-works',
    tone: 'success',
    title: i18n.t(`forwarding.mail.${email ? 'sent' : 'loginWorks'}`, { email })
  })

/** The administrator's form. The server saves it only once a test mail has gone through. */
export default function MailServerDialog({ onClose }) {
  const { t } = useTranslation()
  const call = useCall()
  const { data: user } = useAccountQuery()
  const { data: saved } = useMailServerQuery()
  if (!saved || !user) return null

  const field = (name) => ({
    name,
    label: t(`forwarding.mail.${name}.label`),
    helper: t(`forwarding.mail.${name}.helper`)
  })
  const { host, port, username, from, dailyLimit } = saved

  return (
    <FormDialog
      title={t('forwarding.mail.title')}
      submitLabel={t('forwarding.testAndSave')}
      schema={MailServerBody}
      initialValues={{
        host,
        port: String(port),
        username,
        password: '',
        from,
        dailyLimit: String(dailyLimit)
      }}
      onSubmit={(values) => call(forwardingApi.saveMailServer, values)}
      onDone={() => showMailWorks(user)}
      onClose={onClose}
    >
      <Text size="sm">{t('forwarding.mail.how')}</Text>
      <TextField {...field('host')} inputMode="url" {...VERBATIM} />
      <TextField {...field('port')} inputMode="numeric" />
      <TextField
        {...field('username')}
        inputMode="email"
        autoComplete="off"
        {...VERBATIM}
      />
      <PasswordField
        {...field('password')}
        {...(username && { helper: t('forwarding.mail.password.kept') })}
        autoComplete="off"
      />
      <TextField {...field('from')} inputMode="email" {...VERBATIM} />
      <TextField {...field('dailyLimit')} inputMode="numeric" />
    </FormDialog>
  )
}
