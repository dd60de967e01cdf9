import { DisplayName, RegisterBody } from 'protocol'
import { useTranslation } from 'react-i18next'
import { PasswordField, TextField } from 'src/components'
import AuthForm from 'src/components/Auth/AuthForm'
import { z } from 'zod'

const Fields = RegisterBody.extend({
  displayName: z.preprocess(
    (name) => name.trim() || undefined,
    DisplayName.optional()
  )
})

export default function NewAccountForm({ initialValues, ...props }) {
  const { t } = useTranslation()
  return (
    <AuthForm
      schema={Fields}
      initialValues={{ password: '', displayName: '', ...initialValues }}
      {...props}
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
  )
}
