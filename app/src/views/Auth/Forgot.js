import { ForgotBody, ResetBody } from 'protocol'
import { useTranslation } from 'react-i18next'
import { authApi } from 'src/api/auth'
import { useCall } from 'src/api/useCall'
import { Button, PasswordField } from 'src/components'
import AuthForm from 'src/components/Auth/AuthForm'
import CodeForm, { usePendingCode } from 'src/components/Auth/CodeForm'
import SignedOut from 'src/layouts/SignedOut'

export default function Forgot({ navigation }) {
  const { t } = useTranslation()
  const call = useCall()
  const [pending, setSent] = usePendingCode()
  const sent = pending?.purpose === 'reset' && pending

  async function ask({ contact }) {
    setSent({
      purpose: 'reset',
      contact,
      ...(await call(authApi.forgotPassword, { contact }))
    })
  }

  return (
    <SignedOut
      title={t('auth.reset.title')}
      description={t(sent ? 'auth.reset.ifKnown' : 'auth.reset.how')}
    >
      {sent ? (
        <CodeForm
          sent={sent}
          endpoint={authApi.resetPassword}
          schema={ResetBody}
          initialValues={{ newPassword: '' }}
          submitLabel={t('auth.reset.save')}
        >
          <PasswordField
            name="newPassword"
            label={t('auth.newPassword')}
            helper={t('auth.passwordRule')}
            autoComplete="new-password"
          />
        </CodeForm>
      ) : (
        <AuthForm
          schema={ForgotBody}
          submitLabel={t('auth.reset.send')}
          onSubmit={ask}
        />
      )}
      <Button
        variant="link"
        label={t('auth.backToSignIn')}
        onPress={() => {
          setSent(null)
          navigation.popTo('SignIn')
        }}
      />
    </SignedOut>
  )
}
