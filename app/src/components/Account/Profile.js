import { AccountPatch, ChangePasswordBody } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { accountApi } from 'src/api/account'
import { useCall } from 'src/api/useCall'
import {
  FormDialog,
  PasswordField,
  Row,
  Section,
  TextField
} from 'src/components'
import ConfirmContact from 'src/components/Account/ConfirmContact'
import { useOnline } from 'src/store/connection'
import { showSuccess } from 'src/toasts'

export default function Profile({ user }) {
  const { t } = useTranslation()
  const call = useCall()
  const online = useOnline()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

  async function changePassword(values) {
    await call(accountApi.changePassword, values)
    showSuccess(t('account.passwordChanged'), t('account.othersSignedOut'))
  }

  return (
    <Section>
      <Row
        title={t('account.name')}
        value={user.displayName}
        disabled={!online}
        onPress={() => setDialog('name')}
      />
      <Row
        title={t(user.email ? 'account.email' : 'account.phone')}
        value={user.email ?? user.phone}
        description={!user.contactConfirmed && t('account.unconfirmed')}
      >
        {!user.contactConfirmed && <ConfirmContact user={user} />}
      </Row>
      <Row
        title={t('account.changePassword')}
        disabled={!online}
        onPress={() => setDialog('password')}
      />
      <FormDialog
        open={dialog === 'name'}
        title={t('account.changeName')}
        schema={AccountPatch}
        initialValues={{ displayName: user.displayName }}
        onSubmit={(values) => call(accountApi.updateAccount, values)}
        onClose={close}
      >
        <TextField
          autoFocus
          name="displayName"
          label={t('account.name')}
          helper={t('auth.nameHelper')}
          autoComplete="name"
        />
      </FormDialog>
      <FormDialog
        open={dialog === 'password'}
        title={t('account.changePassword')}
        schema={ChangePasswordBody}
        initialValues={{ currentPassword: '', newPassword: '' }}
        onSubmit={changePassword}
        onClose={close}
      >
        <PasswordField
          autoFocus
          name="currentPassword"
          label={t('account.currentPassword')}
          autoComplete="current-password"
        />
        <PasswordField
          name="newPassword"
          label={t('auth.newPassword')}
          helper={`${t('auth.passwordRule')} ${t('account.signsOutOthers')}`}
          autoComplete="new-password"
        />
      </FormDialog>
    </Section>
  )
}
