import Eraser from 'lucide-react-native/icons/eraser'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Unlink from 'lucide-react-native/icons/unlink'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import { ConfirmDialog, Row, Section } from 'src/components'
import RemoveDialog from 'src/components/CameraSettings/RemoveDialog'
import { showToast } from 'src/toasts'

export default function Maintenance({ camera, disabled }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const call = useCall()
  const [action, setAction] = useState(null)
  const close = () => setAction(null)
  const row = (name) => ({
    title: t(`${name}.title`),
    disabled,
    onPress: () => setAction(name)
  })

  async function restart() {
    await call(camerasApi.restartCamera, camera.id)
    showToast({ title: t('restart.done', { name: camera.name }) })
  }

  return (
    <Section>
      <Row
        icon={RotateCw}
        {...row('restart')}
        disabled={disabled || !camera.online}
      />
      <Row danger icon={Unlink} {...row('unbind')} />
      {!camera.capabilities.onServer && (
        <Row danger icon={Eraser} {...row('reset')} />
      )}
      <ConfirmDialog
        open={action === 'restart'}
        title={t('restart.question', { name: camera.name })}
        message={t('restart.why')}
        confirmLabel={t('restart.title')}
        onConfirm={restart}
        onClose={close}
      />
      {(action === 'unbind' || action === 'reset') && (
        <RemoveDialog camera={camera} action={action} onClose={close} />
      )}
    </Section>
  )
}
