import { Text } from '@gluestack-ui/themed'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import { DeleteAccountBody } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { send } from 'src/api/client'
import {
  ConfirmDialog,
  FormDialog,
  PasswordField,
  Row,
  Section
} from 'src/components'
import i18n from 'src/i18n'
import { useOnline } from 'src/store/connection'
import { selectToken, signedOut } from 'src/store/session'
import { showSuccess, showToast } from 'src/toasts'

// These two bypass RTK Query, which cancels its calls when the session ends.

/** Signs this device out at once, whether or not the server can be told. */
const signOut = () => (dispatch, getState) => {
  const state = getState()
  dispatch(signedOut())
  send(state, { url: '/auth/logout', method: 'POST' }).catch(({ status }) => {
    if (status !== 401)
      showToast({
        tone: 'warning',
        title: i18n.t('account.untold'),
        body: i18n.t('account.untoldBody')
      })
  })
}

const deleteAccount = (data) => async (dispatch, getState) => {
  const token = selectToken(getState())
  // The server ends the session before it replies, and someone else may sign in meanwhile.
  const endSession = (how) =>
    [token, null].includes(selectToken(getState())) && dispatch(signedOut(how))
  try {
    await send(getState(), { url: '/account', method: 'DELETE', data })
  } catch (error) {
    if (error.status !== 401 && token === selectToken(getState())) throw error
    return endSession({ expired: true })
  }
  endSession()
  showSuccess(i18n.t('account.deleted'))
}

export default function Leaving() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const online = useOnline()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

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
        onSubmit={(values) => dispatch(deleteAccount(values))}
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
