import { useTranslation } from 'react-i18next'
import { Note } from 'src/components'
import { useOnline } from 'src/store/connection'

/** Says why a change to this camera cannot be made, has to wait, or has no effect now. */
export default function StateNote({ camera }) {
  const { t } = useTranslation()
  const online = useOnline()
  if (camera.revoked)
    return <Note tone="warning">{t('cameraSettings.revoke.note')}</Note>
  if (camera.status === 'updating')
    return camera.online ? (
      <Note>{t('cameraSettings.updating')}</Note>
    ) : (
      <Note tone="warning">{t('cameraSettings.offlineUpdating')}</Note>
    )
  if (online && !camera.online)
    return <Note tone="warning">{t('cameraSettings.offline')}</Note>
  if (['record', 'live', 'off'].includes(camera.guard))
    return <Note>{t(`modes.note.${camera.guard}`)}</Note>
  return null
}
