import Camera from 'lucide-react-native/icons/camera'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServer } from 'src/api/client'
import Control from 'src/components/Live/Control'
import { saveWithToast } from 'src/components/saveWithToast'
import { clockOf, dayOf } from 'src/dates'

export default function SnapshotButton({ camera, disabled, ...props }) {
  const { t } = useTranslation()
  const { resolve, headers } = useServer()
  const [saving, setSaving] = useState(false)

  async function save() {
    const now = new Date()
    setSaving(true)
    await saveWithToast({
      url: resolve(`/cameras/${camera.id}/snapshot`),
      headers,
      kind: 'photo',
      name: `${camera.name} ${dayOf(now)} ${clockOf(now)}`
    })
    setSaving(false)
  }

  return (
    <Control
      {...props}
      icon={Camera}
      label={t('live.snapshot')}
      disabled={disabled}
      dimmed={disabled || saving}
      aria-busy={saving}
      onPress={saving ? undefined : save}
    />
  )
}
