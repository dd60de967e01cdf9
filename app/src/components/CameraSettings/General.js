import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Row, Section } from 'src/components'
import RenameDialog from 'src/components/CameraSettings/RenameDialog'
import ConnectionRow from 'src/components/IpCamera/ConnectionRow'

export default function General({ camera, disabled }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const navigation = useNavigation()
  const [renaming, setRenaming] = useState(false)
  const open = (screen) => () =>
    navigation.navigate(screen, { cameraId: camera.id })

  return (
    <Section>
      <Row
        title={t('name')}
        value={camera.name}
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
      <ConnectionRow camera={camera} disabled={disabled} />
      {camera.capabilities.wifi && !camera.revoked && (
        <Row
          title={t('wifi')}
          description={t('wifiWhy')}
          disabled={disabled}
          onPress={open('AddCamera')}
        />
      )}
      {renaming && (
        <RenameDialog camera={camera} onClose={() => setRenaming(false)} />
      )}
    </Section>
  )
}
