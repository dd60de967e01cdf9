import { DisplayName, RegisterBody } from 'protocol'
import { useTranslation } from 'react-i18next'
import { authApi } from 'src/api/auth'
import { useCall } from 'src/api/useCall'
import { Button, PasswordField, TextField } from 'src/components'
import AuthForm from 'src/components/Auth/AuthForm'
import { usePendingCode } from 'src/components/Auth/CodeForm'
import SignedOut from 'src/layouts/SignedOut'
import { z } from 'zod'

const Fields = RegisterBody.extend({
  displayName: z.preprocess(
    (name) => name.trim() || undefined,
    DisplayName.optional()
  )
})

export default function Register({ navigation }) {
  const { t } = useTranslation()
  const call = useCall()
  const [, setSent] = usePendingCode()

  async function register(values) {
    const sent = await call(authApi.endpoints.register, values)
    setSent({ ...sent, purpose: 'register', contact: values.contact })
    navigation.navigate('Verify')
  }

  return (
    <SignedOut title={t('auth.createAccount')}>
      <AuthForm
        schema={Fields}
        initialValues={{ password: '', displayName: '' }}
        submitLabel={t('auth.register')}
        onSubmit={register}
      >
        <PasswordField
          name="password"
          label={t('auth.password')}
          helper={t('auth.passwordRule')}
          autoComplete="new-password"
        />
        <TextField
          name="displayName"
          label={t('auth.name')}
          helper={t('auth.nameHelper')}
          autoComplete="name"
        />
      </AuthForm>
      <Button
        variant="link"
        label={t('auth.backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </SignedOut>
  )
}
