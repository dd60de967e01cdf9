import FolderInput from 'lucide-react-native/icons/folder-input'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { sharesApi } from 'src/api/shares'
import { useCall } from 'src/api/useCall'
import { ConfirmDialog, MenuSheet } from 'src/components'
import RenameDialog from 'src/components/CameraSettings/RenameDialog'
import { useCameraLinks } from 'src/components/Live/useCameraLinks'
import { useOnline } from 'src/store/connection'

function LeaveDialog({ camera, onClose }) {
  const { t } = useTranslation()
  const call = useCall()
  return (
    <ConfirmDialog
      danger
      title={t('sharing.leaveTitle', { name: camera.name })}
      message={t('sharing.leaveMessage', { owner: camera.ownerName })}
      confirmLabel={t('sharing.leave')}
      onConfirm={() => call(sharesApi.leaveCamera, camera.id)}
      onClose={onClose}
    />
  )
}

export default function CameraMenu({ open, camera, onMove, onClose }) {
  const { t } = useTranslation()
  const links = useCameraLinks(camera)
  const online = useOnline()
  const [dialog, setDialog] = useState(null)
  const item = (name, icon, onPress) => ({
    label: t(`home.menu.${name}`),
    icon,
    onPress,
    disabled: !online
  })
  const owned = !camera.shared
  const items = [
    item('move', FolderInput, onMove),
    owned && item('rename', Pencil, () => setDialog('rename')),
    ...links,
    !owned && {
      ...item('leave', LogOut, () => setDialog('leave')),
      danger: true
    }
  ]
  const closeDialog = () => setDialog(null)
  return (
    <>
      <MenuSheet
        open={open}
        title={camera.name}
        items={items}
        onClose={onClose}
      />
      {dialog === 'rename' && (
        <RenameDialog camera={camera} onClose={closeDialog} />
      )}
      {dialog === 'leave' && (
        <LeaveDialog camera={camera} onClose={closeDialog} />
      )}
    </>
  )
}
