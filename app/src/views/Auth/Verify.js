import { VerifyBody } from 'protocol'
import { useTranslation } from 'react-i18next'
import { authApi } from 'src/api/auth'
import { Button, Note } from 'src/components'
import CodeForm, { usePendingCode } from 'src/components/Auth/CodeForm'
import SignedOut from 'src/layouts/SignedOut'

export default function Verify({ navigation }) {
  const { t } = useTranslation()
  const [sent, setSent] = usePendingCode()
  return (
    <SignedOut title={t('auth.code.title')}>
      {sent?.purpose === 'register' ? (
        <CodeForm
          sent={sent}
          endpoint={authApi.verify}
          schema={VerifyBody}
          submitLabel={t('auth.code.verify')}
        />
      ) : (
        <Note>{t('auth.code.lost')}</Note>
      )}
      <Button
        variant="link"
        label={t('common.back')}
        onPress={() => {
          setSent(null)
          navigation.popTo('Register')
        }}
      />
    </SignedOut>
  )
}
