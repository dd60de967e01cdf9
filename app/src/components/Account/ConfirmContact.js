import { ConfirmContactBody } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { accountApi } from 'src/api/account'
import { useCall } from 'src/api/useCall'
import { Button, FormDialog, Note } from 'src/components'
import CodeInput from 'src/components/Auth/CodeInput'
import { useOnline } from 'src/store/connection'
import { showError } from 'src/toasts'

/** A button with which someone who joined by a link proves their contact. */
export default function ConfirmContact({ user }) {
  const { t } = useTranslation()
  const call = useCall()
  const online = useOnline()
  const [sent, setSent] = useState(null)
  const contact = user.email ?? user.phone
  return (
    <>
      <Button
        variant="outline"
        label={t('account.confirm', { contact })}
        disabled={!online}
        onPress={() => call(accountApi.askToConfirm).then(setSent, showError)}
      />
      {sent && (
        <FormDialog
          title={t('account.confirm', { contact })}
          submitLabel={t('account.confirmCode')}
          schema={ConfirmContactBody}
          initialValues={{ code: '' }}
          onSubmit={(values) =>
            call(accountApi.confirmContact, {
              ...values,
              attempt: sent.attempt
            })
          }
          onClose={() => setSent(null)}
        >
          {(form) => (
            <>
              <Note>{t(`auth.code.${sent.delivery}`, { contact })}</Note>
              <CodeInput onComplete={form.submitForm} />
            </>
          )}
        </FormDialog>
      )}
    </>
  )
}
