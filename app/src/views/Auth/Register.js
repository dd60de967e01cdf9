import { useTranslation } from 'react-i18next'
import { authApi } from 'src/api/auth'
import { useCall } from 'src/api/useCall'
import { Button } from 'src/components'
import { usePendingCode } from 'src/components/Auth/CodeForm'
import NewAccountForm from 'src/components/Auth/NewAccountForm'
import SignedOut from 'src/layouts/SignedOut'

export default function Register({ navigation }) {
  const { t } = useTranslation()
  const call = useCall()
  const [, setSent] = usePendingCode()

  async function register(values) {
    const sent = await call(authApi.register, values)
    setSent({ ...sent, purpose: 'register', contact: values.contact })
    navigation.navigate('Verify')
  }

  return (
    <SignedOut title={t('auth.createAccount')}>
      <NewAccountForm submitLabel={t('auth.register')} onSubmit={register} />
      <Button
        variant="link"
        label={t('auth.backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </SignedOut>
  )
}
