import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import { ChoiceRow, ConfirmDialog, Section } from 'src/components'
import { openFromHome } from 'src/navigation'
import { showSuccess } from 'src/toasts'

const ENDPOINTS = {
  unbind: camerasApi.unbindCamera,
  reset: camerasApi.resetCamera
}

/** Confirms an `action`, `unbind` or `reset`. Events are kept unless the owner says otherwise. */
export default function RemoveDialog({
  camera: { id, name, capabilities },
  action,
  onClose
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const call = useCall()
  const [keepEvents, setKeepEvents] = useState(true)

  async function remove() {
    await call(ENDPOINTS[action], { id, keepEvents })
    openFromHome('Home')
    showSuccess(t(`${action}.done`, { name }))
  }

  const choice = (keep, key) => (
    <ChoiceRow
      title={t(key)}
      description={t(`${key}Why`)}
      checked={keepEvents === keep}
      onPress={() => setKeepEvents(keep)}
    />
  )
  return (
    <ConfirmDialog
      danger
      title={t(`${action}.question`, { name })}
      message={t(
        capabilities.onServer ? 'unbind.whyOnServer' : `${action}.why`
      )}
      confirmLabel={t(`${action}.title`)}
      onConfirm={remove}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('events')}>
        <Section>
          {choice(true, 'keepEvents')}
          {choice(false, 'deleteEvents')}
        </Section>
      </View>
    </ConfirmDialog>
  )
}
