import { Text } from '@gluestack-ui/themed'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import { DeleteAccountBody } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { accountApi } from 'src/api/account'
import { useCall } from 'src/api/useCall'
import {
  ConfirmDialog,
  FormDialog,
  PasswordField,
  Row,
  Section
} from 'src/components'
import { signOut } from 'src/components/Account/signOut'
import { useOnline } from 'src/store/connection'
import { signedOut } from 'src/store/session'
import { showToast } from 'src/toasts'

export default function Leaving() {
  const { t } = useTranslation()
  const call = useCall()
  const dispatch = useDispatch()
  const online = useOnline()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

  async function deleteAccount(values) {
    await call(accountApi.endpoints.deleteAccount, values)
    dispatch(signedOut())
    showToast({ tone: 'success', title: t('account.deleted') })
  }

  return (
    <Section>
      <Row
        icon={LogOut}
        title={t('account.signOut')}
        onPress={() => setDialog('signOut')}
      />
      <Row
        danger
        icon={Trash}
        title={t('account.delete')}
        disabled={!online}
        onPress={() => setDialog('delete')}
      />
      <ConfirmDialog
        open={dialog === 'signOut'}
        title={t('account.signOutQuestion')}
        message={t('account.signOutWhy')}
        confirmLabel={t('account.signOut')}
        onConfirm={() => dispatch(signOut())}
        onClose={close}
      />
      <FormDialog
        danger
        open={dialog === 'delete'}
        title={t('account.deleteQuestion')}
        submitLabel={t('account.delete')}
        schema={DeleteAccountBody}
        initialValues={{ password: '' }}
        onSubmit={deleteAccount}
        onClose={close}
      >
        <Text>{t('account.deleteWhy')}</Text>
        <PasswordField
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
        />
      </FormDialog>
    </Section>
  )
}
