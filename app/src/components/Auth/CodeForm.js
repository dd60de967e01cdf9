import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { authApi } from 'src/api/auth'
import { useCall } from 'src/api/useCall'
import { Button, Form, Note, SubmitButton } from 'src/components'
import CodeInput from 'src/components/Auth/CodeInput'
import { usePref } from 'src/store/prefs'
import { signedIn } from 'src/store/session'
import { showError, showToast } from 'src/toasts'

// For this long, the server can send a new code for the same attempt.
const ATTEMPT_KEPT_MS = 70 * 60_000

/**
 * The code that this device waits for, which outlasts a reload: the server's CodeSent with
 * `contact` and `purpose` (register or reset), or null.
 */
export function usePendingCode() {
  const [pending, setPending] = usePref('pendingCode')
  return [
    pending && Date.now() - pending.askedAt < ATTEMPT_KEPT_MS ? pending : null,
    (sent) => setPending(sent && { ...sent, askedAt: Date.now() })
  ]
}

/** Trades the pending code for a session. Without further fields, the last digit sends the form. */
export default function CodeForm({
  sent,
  endpoint,
  schema,
  initialValues,
  submitLabel,
  children
}) {
  const { t } = useTranslation()
  const call = useCall()
  const dispatch = useDispatch()
  const [, setSent] = usePendingCode()
  const { contact, attempt, delivery, invitedOnly } = sent

  async function submit(values) {
    const { token } = await call(endpoint, { ...values, contact, attempt })
    dispatch(signedIn(token))
  }

  async function resend(form) {
    setSent({
      ...sent,
      ...(await call(authApi.resendCode, { contact, attempt }))
    })
    form.resetForm({ values: { ...form.values, code: '' } })
    showToast({
      id: 'resent',
      title: t('auth.code.resent'),
      body: t('auth.code.resentBody')
    })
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
            {delivery !== 'console' &&
              ` ${t(invitedOnly ? 'auth.code.invitedOnly' : 'auth.code.nothingCame')}`}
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
