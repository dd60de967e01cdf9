import { useField } from 'formik'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { authApi } from 'src/api/auth'
import { useCall } from 'src/api/useCall'
import { Form, SubmitButton, TextField, VERBATIM } from 'src/components'
import i18n from 'src/i18n'
import { fixedOrigin } from 'src/platform/origin'
import { usePref } from 'src/store/prefs'
import { contactTyped } from 'src/store/session'
import { z } from 'zod'

// 10.0.2.2 is the computer that an Android emulator runs on.
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2']

const withScheme = (text) =>
  /^[a-z]+:\/\//i.test(text) ? text : `https://${text}`

function isEncryptedOrLocal(address) {
  const { protocol, hostname } = new URL(address)
  return protocol === 'https:' || LOOPBACK.includes(hostname)
}

/** Whatever was typed or pasted, reduced to the server's origin. */
export const ServerAddress = z
  .string()
  .trim()
  .transform(withScheme)
  .pipe(
    z.url({ protocol: /^https?$/, error: () => i18n.t('auth.server.format') })
  )
  .transform((address) => new URL(address).origin)
  .refine(isEncryptedOrLocal, { error: () => i18n.t('auth.server.plain') })

function ContactField() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [{ value }] = useField('contact')
  useEffect(() => void dispatch(contactTyped(value)), [dispatch, value])
  return (
    <TextField
      name="contact"
      label={t('auth.contact')}
      inputMode="email"
      autoComplete="username"
      {...VERBATIM}
    />
  )
}

/** A form that begins with the contact, and on phones with the server's address. */
export default function AuthForm({
  schema,
  initialValues,
  submitLabel,
  onSubmit,
  children
}) {
  const { t } = useTranslation()
  const call = useCall()
  const [address, setAddress] = usePref('serverAddress')
  const contact = useSelector((state) => state.session.typedContact)

  // No password goes to an address until it has answered as our server. On iOS
  // this first call also raises the question about the local network.
  async function checkServer(server) {
    try {
      await call(authApi.probeServer, server)
    } catch ({ status }) {
      const silent = status === 'offline' || status === 'timeout'
      throw {
        status,
        field: 'server',
        message: t(silent ? 'auth.server.silent' : 'auth.server.other', {
          server
        })
      }
    }
    setAddress(server)
  }

  async function submit({ server, ...values }) {
    if (server) await checkServer(server)
    await onSubmit(values)
  }

  return (
    <Form
      schema={fixedOrigin ? schema : schema.extend({ server: ServerAddress })}
      initialValues={{ server: address, contact, ...initialValues }}
      onSubmit={submit}
    >
      {!fixedOrigin && (
        <TextField
          name="server"
          label={t('auth.server.label')}
          helper={t('auth.server.helper')}
          inputMode="url"
          {...VERBATIM}
        />
      )}
      <ContactField />
      {children}
      <SubmitButton pill variant="accent" label={submitLabel} />
    </Form>
  )
}
