import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { authApi } from 'src/api/auth'
import { useCall } from 'src/api/useCall'
import { Button, Form, Note, SubmitButton } from 'src/components'
import CodeInput from 'src/components/Auth/CodeInput'
import { signedIn } from 'src/store/session'
import { showError, showToast } from 'src/toasts'

/**
 * Trades a code for a session. `sent` is the server's CodeSent with the contact.
 * Without further fields, the last digit sends the form.
 */
export default function CodeForm({
  sent: first,
  endpoint,
  schema,
  initialValues,
  submitLabel,
  children
}) {
  const { t } = useTranslation()
  const call = useCall()
  const dispatch = useDispatch()
  const [{ contact, attempt, delivery, invitedOnly }, setSent] = useState(first)

  async function submit(values) {
    const { token } = await call(endpoint, { ...values, contact, attempt })
    dispatch(signedIn(token))
  }

  async function resend(form) {
    setSent({
      contact,
      ...(await call(authApi.endpoints.resendCode, { contact, attempt }))
    })
    form.resetForm({ values: { ...form.values, code: '' } })
    showToast({ id: 'resent', tone: 'success', title: t('auth.code.resent') })
  }

  return (
    <Form
      schema={schema.omit({ contact: true })}
      initialValues={{ code: '', ...initialValues }}
      onSubmit={submit}
    >
      {(form) => (
        <>
          <Note>
            {t(`auth.code.${delivery}`, { contact })}
            {invitedOnly &&
              delivery !== 'console' &&
              ` ${t('auth.code.invitedOnly')}`}
          </Note>
          <CodeInput onComplete={children ? undefined : form.submitForm} />
          {children}
          <SubmitButton pill variant="accent" label={submitLabel} />
          <Button
            variant="link"
            label={t('auth.code.resend')}
            onPress={() => resend(form).catch(showError)}
          />
        </>
      )}
    </Form>
  )
}
