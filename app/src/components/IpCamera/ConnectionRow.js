import { IpCameraFields } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccountQuery } from 'src/api/account'
import { ipCamerasApi, useIpCameraLoginsQuery } from 'src/api/ipCameras'
import { useCall } from 'src/api/useCall'
import { FormDialog, Row } from 'src/components'
import LoginFields from 'src/components/IpCamera/LoginFields'
import { showToast } from 'src/toasts'

/** An IP camera's address and login, in Camera Settings. Other cameras have no such row. */
export default function ConnectionRow({ camera, disabled }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ipCamera.connection' })
  const call = useCall()
  const [editing, setEditing] = useState(false)
  const administrator = useAccountQuery().data?.administrator
  const { data: logins } = useIpCameraLoginsQuery(undefined, {
    skip: !administrator
  })
  const login = logins?.find(({ cameraId }) => cameraId === camera.id)

  if (administrator === false && camera.capabilities.onServer)
    return <Row title={t('title')} description={t('adminOnly')} />
  if (!login) return null

  const { cameraId, hasPassword, ...saved } = login
  const save = ({ password, ...fields }) =>
    call(ipCamerasApi.changeIpCamera, {
      id: cameraId,
      ...fields,
      ...(password && { password })
    })
  return (
    <>
      <Row
        title={t('title')}
        description={saved.address || t('missing')}
        disabled={disabled}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <FormDialog
          title={t('title')}
          schema={IpCameraFields}
          initialValues={{ ...saved, password: '' }}
          onSubmit={save}
          onDone={() => showToast({ title: t('saved') })}
          onClose={() => setEditing(false)}
        >
          <LoginFields hasPassword={hasPassword} />
        </FormDialog>
      )}
    </>
  )
}
