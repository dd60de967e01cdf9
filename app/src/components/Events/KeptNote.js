import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeleteKeptEventsMutation } from 'src/api/events'
import { Button, ConfirmDialog, Note } from 'src/components'
import { useOnline } from 'src/store/connection'
import { showToast } from 'src/toasts'

/** Offers to erase the events that were kept when a camera was unbound. */
export default function KeptNote({ kept, onErased }) {
  const { t } = useTranslation()
  const online = useOnline()
  const [asking, setAsking] = useState(false)
  const [deleteEvents] = useDeleteKeptEventsMutation()
  const words = { name: kept.cameraName, count: kept.count }

  async function erase() {
    await deleteEvents(kept.cameraId).unwrap()
    showToast({ tone: 'success', title: t('events.kept.deleted', words) })
    onErased()
  }

  return (
    <>
      <Note
        action={
          <Button
            variant="outline"
            label={t('events.kept.delete')}
            disabled={!online}
            onPress={() => setAsking(true)}
          />
        }
      >
        {t('events.kept.note', words)}
      </Note>
      <ConfirmDialog
        danger
        open={asking}
        title={t('events.kept.question', words)}
        message={t('events.kept.why')}
        confirmLabel={t('events.kept.delete')}
        onConfirm={erase}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
