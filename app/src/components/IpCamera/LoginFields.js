import { useFormikContext } from 'formik'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, PasswordField, TextField, VERBATIM } from 'src/components'

// This login is the camera's, so the phone must not fill in or save the account's.
const AS_TYPED = { ...VERBATIM, autoComplete: 'off' }

/** A camera's address and login. `focus` names the field to start in. */
export default function LoginFields({ focus, hasPassword }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ipCamera' })
  const { initialValues } = useFormikContext()
  const [more, setMore] = useState(Boolean(initialValues.subAddress))
  const field = (name) => ({
    name,
    label: t(name),
    helper: t(`${name}Help`),
    autoFocus: focus === name,
    ...AS_TYPED
  })

  return (
    <>
      <TextField {...field('address')} inputMode="url" />
      <TextField {...field('username')} />
      <PasswordField
        {...field('password')}
        autoComplete="new-password"
        helper={t(hasPassword ? 'passwordKept' : 'passwordHelp')}
      />
      {more ? (
        <TextField {...field('subAddress')} inputMode="url" />
      ) : (
        <Button
          variant="link"
          label={t('more')}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setMore(true)}
        />
      )}
    </>
  )
}
