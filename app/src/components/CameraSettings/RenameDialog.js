import { CameraPatch } from 'protocol'
import { useTranslation } from 'react-i18next'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import { FormDialog, TextField } from 'src/components'

export default function RenameDialog({ camera: { id, name }, onClose }) {
  const { t } = useTranslation()
  const call = useCall()
  return (
    <FormDialog
      title={t('cameraSettings.rename')}
      schema={CameraPatch}
      initialValues={{ name }}
      onSubmit={(values) => call(camerasApi.updateCamera, { id, ...values })}
      onClose={onClose}
    >
      <TextField autoFocus name="name" label={t('setup.name.label')} />
    </FormDialog>
  )
}
