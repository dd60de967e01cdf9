import { useTranslation } from 'react-i18next'
import { Sheet } from 'src/components'
import CameraChecklist from 'src/components/Groups/CameraChecklist'
import {
  useArrange,
  useArrangement
} from 'src/components/Groups/useArrangement'

/** Each tick is saved by itself, so two phones can fill one group together. */
export default function MembersSheet({ group, onClose }) {
  const { t } = useTranslation()
  const { cameras } = useArrangement()
  const arrange = useArrange()
  const isMember = (camera) => camera.groupId === group.id
  const toggle = (camera) =>
    arrange({
      type: 'moveCameras',
      cameraIds: [camera.id],
      groupId: isMember(camera) ? null : group.id
    })
  return (
    <Sheet title={t('groups.membersOf', group)} onClose={onClose}>
      <CameraChecklist
        hint={t(cameras.length ? 'groups.membersHelp' : 'home.empty')}
        isChecked={isMember}
        onToggle={toggle}
        onDone={onClose}
      />
    </Sheet>
  )
}
