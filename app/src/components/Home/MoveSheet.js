import { useTranslation } from 'react-i18next'
import { PickerSheet } from 'src/components'
import { useArrange } from 'src/components/Groups/useArrangement'
import { useGroupChoice } from 'src/components/Groups/useGroupChoice'
import { useShareOffer } from 'src/components/Sharing/useShareOffer'
import { showToast } from 'src/toasts'

/** Moves `cameras` to a group. It stays mounted while closed, since a new group is made after it closes. */
export default function MoveSheet({ open, cameras, onMoved, onClose }) {
  const { t } = useTranslation()
  const arrange = useArrange()
  const offerFor = useShareOffer()
  const [first] = cameras
  const words = { count: cameras.length, name: first?.name }

  async function move(group) {
    onMoved()
    const groupId = group?.id ?? null
    const cameraIds = cameras.map(({ id }) => id)
    if (!(await arrange({ type: 'moveCameras', cameraIds, groupId }))) return
    const offer = group && offerFor(groupId, cameras)
    showToast({
      tone: 'success',
      title: t(group ? 'home.moved' : 'home.ungrouped', {
        ...words,
        group: group?.name
      }),
      body: offer?.text,
      action: offer?.action
    })
  }

  const together = cameras.every(({ groupId }) => groupId === first.groupId)
  const { picker, dialog } = useGroupChoice(
    together ? first?.groupId : undefined,
    move
  )
  return (
    <>
      {open && first && (
        <PickerSheet
          title={t('home.moveTitle', words)}
          onClose={onClose}
          {...picker}
        />
      )}
      {dialog}
    </>
  )
}
