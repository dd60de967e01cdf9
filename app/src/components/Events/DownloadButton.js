import Download from 'lucide-react-native/icons/download'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useServer } from 'src/api/client'
import { useFreshClipUrlMutation } from 'src/api/events'
import { IconButton } from 'src/components'
import { saveWithToast } from 'src/components/saveWithToast'
import { TOUCH_SIZE, useColors } from 'src/theme'
import { showError } from 'src/toasts'

export default function DownloadButton({ event }) {
  const { t } = useTranslation()
  const { resolve } = useServer()
  const { primary } = useColors()
  const [freshClipUrl] = useFreshClipUrlMutation()
  const [saving, setSaving] = useState(false)

  async function download() {
    setSaving(true)
    const { data, error } = await freshClipUrl(event)
    if (error) showError(error)
    else
      await saveWithToast({
        url: resolve(data.downloadUrl),
        kind: 'video',
        name: data.fileName
      })
    setSaving(false)
  }

  if (saving)
    return (
      <ActivityIndicator
        color={primary}
        aria-label={t('common.loading')}
        style={{ width: TOUCH_SIZE }}
      />
    )
  return (
    <IconButton
      icon={Download}
      label={t('events.player.download')}
      onPress={download}
    />
  )
}
