import { useNavigation } from '@react-navigation/native'
import { CameraPatch } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import { FormDialog, Row, Section, TextField } from 'src/components'

export default function General({
  camera: { id, name, capabilities },
  disabled
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const call = useCall()
  const navigation = useNavigation()
  const [renaming, setRenaming] = useState(false)
  const open = (screen) => () => navigation.navigate(screen, { cameraId: id })

  return (
    <Section>
      <Row
        title={t('name')}
        value={name}
        disabled={disabled}
        onPress={() => setRenaming(true)}
      />
      <Row
        title={t('detection')}
        description={t('detectionWhy')}
        onPress={open('Detection')}
      />
      <Row
        title={t('sharing')}
        description={t('sharingWhy')}
        onPress={open('Sharing')}
      />
      {capabilities.wifi ? (
        <Row
          title={t('wifi')}
          description={t('wifiWhy')}
          disabled={disabled}
          onPress={open('AddCamera')}
        />
      ) : (
        <Row title={t('wifi')} description={t('noWifi')} />
      )}
      <FormDialog
        open={renaming}
        title={t('rename')}
        schema={CameraPatch}
        initialValues={{ name }}
        onSubmit={(values) =>
          call(camerasApi.endpoints.updateCamera, { id, ...values })
        }
        onClose={() => setRenaming(false)}
      >
        <TextField autoFocus name="name" label={t('name')} />
      </FormDialog>
    </Section>
  )
}
