import ShieldOff from 'lucide-react-native/icons/shield-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import { ConfirmDialog, Row, Section } from 'src/components'
import { useOnline } from 'src/store/connection'
import { showToast } from 'src/toasts'

/** A camera that the server itself runs holds no key that a thief could carry off. */
export default function Revoke({ camera }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'setup.revoke' })
  const call = useCall()
  const online = useOnline()
  const [asking, setAsking] = useState(false)

  async function revoke() {
    await call(camerasApi.revokeCamera, camera.id)
    showToast({ title: t('done', { name: camera.name }) })
  }

  if (camera.revoked || camera.capabilities.onServer) return null
  return (
    <Section>
      <Row
        danger
        icon={ShieldOff}
        title={t('title')}
        description={t('description')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        open={asking}
        title={t('question', { name: camera.name })}
        message={t('why')}
        confirmLabel={t('title')}
        onConfirm={revoke}
        onClose={() => setAsking(false)}
      />
    </Section>
  )
}
