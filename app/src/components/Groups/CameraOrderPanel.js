import { useTranslation } from 'react-i18next'
import ReorderPanel from 'src/components/Groups/ReorderPanel'
import { useArrange } from 'src/components/Groups/useArrangement'

export default function CameraOrderPanel({ cameras, onDone }) {
  const { t } = useTranslation()
  const arrange = useArrange()
  return (
    <ReorderPanel
      title={t('groups.order.cameras')}
      items={cameras}
      onReorder={(cameraIds) => arrange({ type: 'orderCameras', cameraIds })}
      onDone={onDone}
    />
  )
}
