import { useNavigation } from '@react-navigation/native'
import Film from 'lucide-react-native/icons/film'
import FolderInput from 'lucide-react-native/icons/folder-input'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import Radar from 'lucide-react-native/icons/radar'
import Settings from 'lucide-react-native/icons/settings'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useLeaveCameraMutation } from 'src/api/shares'
import { ConfirmDialog, MenuSheet } from 'src/components'
import RenameDialog from 'src/components/CameraSettings/RenameDialog'
import { useOnline } from 'src/store/connection'

function LeaveDialog({ camera, onClose }) {
  const { t } = useTranslation()
  const [leave] = useLeaveCameraMutation()
  return (
    <ConfirmDialog
      open
      danger
      title={t('sharing.leaveTitle', { name: camera.name })}
      message={t('sharing.leaveMessage', { owner: camera.ownerName })}
      confirmLabel={t('sharing.leave')}
      onConfirm={() => leave(camera.id).unwrap()}
      onClose={onClose}
    />
  )
}

export default function CameraMenu({ open, camera, onMove, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const [dialog, setDialog] = useState(null)
  const item = (name, icon, onPress) => ({
    label: t(`home.menu.${name}`),
    icon,
    onPress,
    disabled: !online
  })
  const go = (screen) => () =>
    navigation.navigate(screen, { cameraId: camera.id })
  const owned = !camera.shared
  const items = [
    item('move', FolderInput, onMove),
    item('events', Film, go('Events')),
    item(owned ? 'detection' : 'alerts', Radar, go('Detection')),
    owned && item('rename', Pencil, () => setDialog('rename')),
    owned && item('sharing', UserPlus, go('Sharing')),
    owned && item('settings', Settings, go('CameraSettings')),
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
