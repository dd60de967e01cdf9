import { CameraPatch } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useUpdateCameraMutation } from 'src/api/cameras'
import { FormDialog, TextField } from 'src/components'

export default function RenameDialog({ camera: { id, name }, onClose }) {
  const { t } = useTranslation()
  const [update] = useUpdateCameraMutation()
  return (
    <FormDialog
      open
      title={t('cameraSettings.rename')}
      schema={CameraPatch}
      initialValues={{ name }}
      onSubmit={(values) => update({ id, ...values }).unwrap()}
      onClose={onClose}
    >
      <TextField autoFocus name="name" label={t('setup.name.label')} />
    </FormDialog>
  )
}
