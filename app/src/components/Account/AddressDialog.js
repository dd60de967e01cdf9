import { AlertAddressBody, AlertAddressKind } from 'protocol'
import { useTranslation } from 'react-i18next'
import { forwardingApi } from 'src/api/forwarding'
import { useCall } from 'src/api/useCall'
import {
  FormDialog,
  PasswordField,
  Segmented,
  TextField,
  VERBATIM
} from 'src/components'
import { showSuccess } from 'src/toasts'

/** The administrator's form. The server saves it only once it has taken a test message. */
export default function AddressDialog({ user, onClose }) {
  const { t } = useTranslation()
  const call = useCall()

  async function save({ token, ...values }) {
    await call(forwardingApi.addAlertAddress, {
      ...values,
      token: values.kind === 'webhook' ? '' : token
    })
    showSuccess(t('forwarding.address.sent'), t('forwarding.address.check'))
  }

  return (
    <FormDialog
      title={t('forwarding.address.add')}
      submitLabel={t('forwarding.testAndSave')}
      schema={AlertAddressBody}
      initialValues={{
        kind: 'ntfy',
        url: '',
        token: '',
        contact: user.email ?? user.phone
      }}
      onSubmit={save}
      onClose={onClose}
    >
      {({ values: { kind }, setFieldValue }) => (
        <>
          <Segmented
            fill
            label={t('forwarding.address.kind')}
            options={AlertAddressKind.options.map((value) => ({
              value,
              label: t(`forwarding.kinds.${value}.name`)
            }))}
            value={kind}
            onChange={(value) => setFieldValue('kind', value)}
          />
          <TextField
            name="url"
            label={t('forwarding.address.url')}
            helper={t(`forwarding.kinds.${kind}.url`)}
            inputMode="url"
            {...VERBATIM}
          />
          {kind !== 'webhook' && (
            <PasswordField
              name="token"
              label={t('forwarding.address.token')}
              helper={t(`forwarding.kinds.${kind}.token`)}
              autoComplete="off"
            />
          )}
          <TextField
            name="contact"
            label={t('forwarding.address.contact')}
            helper={t('forwarding.address.contactHelper')}
            inputMode="email"
            {...VERBATIM}
          />
        </>
      )}
    </FormDialog>
  )
}
