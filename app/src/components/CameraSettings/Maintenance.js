import Eraser from 'lucide-react-native/icons/eraser'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import ShieldOff from 'lucide-react-native/icons/shield-off'
import Unlink from 'lucide-react-native/icons/unlink'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import { ChoiceRow, ConfirmDialog, Row, Section } from 'src/components'
import { openFromHome } from 'src/navigation'
import { useOnline } from 'src/store/connection'
import { showToast } from 'src/toasts'

const ENDPOINTS = {
  restart: camerasApi.restartCamera,
  unbind: camerasApi.unbindCamera,
  reset: camerasApi.resetCamera,
  revoke: camerasApi.revokeCamera
}

/** Asks before an `action`. One that removes the camera keeps its events, unless the owner says otherwise. */
function ActionDialog({ camera: { id, name, capabilities }, action, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const call = useCall()
  const [keepEvents, setKeepEvents] = useState(true)
  const removes = action === 'unbind' || action === 'reset'
  const why = removes && capabilities.onServer ? 'whyOnServer' : 'why'

  async function confirm() {
    await call(ENDPOINTS[action], removes ? { id, keepEvents } : id)
    if (removes) openFromHome('Home')
    const title = t(`${action}.done`, { name })
    showToast({ tone: removes ? 'success' : 'info', title })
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
      danger={action !== 'restart'}
      title={t(`${action}.question`, { name })}
      message={t(`${action}.${why}`)}
      confirmLabel={t(`${action}.title`)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {removes && (
        <View role="radiogroup" aria-label={t('events')}>
          <Section>
            {choice(true, 'keepEvents')}
            {choice(false, 'deleteEvents')}
          </Section>
        </View>
      )}
    </ConfirmDialog>
  )
}

export default function Maintenance({ camera }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'cameraSettings' })
  const online = useOnline()
  const [action, setAction] = useState(null)
  const { onServer } = camera.capabilities
  // A camera that has died during its update can still be removed.
  const locked = !online || (camera.status === 'updating' && camera.online)
  const row = (name, disabled) => ({
    title: t(`${name}.title`),
    disabled,
    onPress: () => setAction(name)
  })

  return (
    <>
      <Section>
        <Row icon={RotateCw} {...row('restart', locked || !camera.online)} />
        <Row danger icon={Unlink} {...row('unbind', locked)} />
        {!onServer && <Row danger icon={Eraser} {...row('reset', locked)} />}
      </Section>
      {/* A camera that the server itself runs holds no key that a thief could carry off. */}
      {!camera.revoked && !onServer && (
        <Section>
          <Row
            danger
            icon={ShieldOff}
            description={t('revoke.description')}
            {...row('revoke', !online)}
          />
        </Section>
      )}
      {action && (
        <ActionDialog {...{ camera, action }} onClose={() => setAction(null)} />
      )}
    </>
  )
}
