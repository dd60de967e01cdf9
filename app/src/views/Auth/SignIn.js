import { LoginBody } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { authApi } from 'src/api/auth'
import { useCall } from 'src/api/useCall'
import { Button, Note, PasswordField } from 'src/components'
import AuthForm from 'src/components/Auth/AuthForm'
import { usePendingCode } from 'src/components/Auth/CodeForm'
import SignedOut from 'src/layouts/SignedOut'
import { signedIn } from 'src/store/session'

export default function SignIn({ navigation, route }) {
  const { t } = useTranslation()
  const call = useCall()
  const dispatch = useDispatch()
  const expired = useSelector((state) => state.session.expired)
  const [pending] = usePendingCode()

  async function signIn(values) {
    const { token } = await call(authApi.login, values)
    // In the address, an invitation outlasts a reload.
    if (route.params?.invitation) navigation.popTo('Join', route.params)
    dispatch(signedIn(token))
  }

  return (
    <SignedOut title={t('auth.signIn')}>
      {expired && <Note>{t('auth.expired')}</Note>}
      {pending && (
        <Note
          action={
            <Button
              variant="outline"
              label={t('auth.code.title')}
              onPress={() =>
                navigation.navigate(
                  pending.purpose === 'reset' ? 'Forgot' : 'Verify'
                )
              }
            />
          }
        >
          {t('auth.code.waiting', { contact: pending.contact })}
        </Note>
      )}
      <AuthForm
        schema={LoginBody}
        initialValues={{ password: '' }}
        submitLabel={t('auth.signIn')}
        onSubmit={signIn}
      >
        <PasswordField
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
        />
      </AuthForm>
      <Button
        pill
        variant="outline"
        label={t('auth.createAccount')}
        onPress={() => navigation.navigate('Register')}
      />
      <Button
        variant="link"
        label={t('auth.forgot')}
        onPress={() => navigation.navigate('Forgot')}
      />
    </SignedOut>
  )
}
