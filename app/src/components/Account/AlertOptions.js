import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Row, Section, SettingsButton, SwitchRow } from 'src/components'
import ForwardingRows from 'src/components/Account/ForwardingRows'
import MailServerDialog from 'src/components/Account/MailServerDialog'
import { useForeground } from 'src/components/useForeground'
import { backgroundKind } from 'src/platform/notifications'
import {
  checkPermission,
  openSettings,
  requestPermission
} from 'src/platform/permissions'
import { usePref } from 'src/store/prefs'
import { showError } from 'src/toasts'

function NotificationsRow() {
  const { t } = useTranslation()
  const foreground = useForeground()
  const [status, setStatus] = useState()

  // The user may be coming back from system settings.
  useEffect(() => {
    if (foreground) checkPermission('notifications').then(setStatus, showError)
  }, [foreground])

  const ask = () =>
    requestPermission('notifications').then(setStatus, showError)
  const blocked = status === 'blocked'
  return (
    <Row
      title={t('account.notifications')}
      description={
        status &&
        t(
          `account.permission.${blocked && !openSettings ? 'blockedInBrowser' : status}`
        )
      }
      trailing={
        status === 'denied' && (
          <Button variant="outline" label={t('alerts.allow')} onPress={ask} />
        )
      }
    >
      {blocked && openSettings && <SettingsButton />}
    </Row>
  )
}

function BackgroundRow() {
  const { t } = useTranslation()
  const [wanted, setWanted] = usePref('backgroundAlerts')
  const text = {
    title: t('account.background.title'),
    description: t(`account.background.${backgroundKind}`)
  }
  return backgroundKind === 'android' ? (
    <SwitchRow {...text} value={wanted} onChange={setWanted} />
  ) : (
    <Row {...text} />
  )
}

export default function AlertOptions() {
  const { t } = useTranslation()
  const [settingUp, setSettingUp] = useState(false)
  return (
    <Section title={t('account.alerts')}>
      <NotificationsRow />
      <BackgroundRow />
      <ForwardingRows onSetUpMail={() => setSettingUp(true)} />
      {settingUp && <MailServerDialog onClose={() => setSettingUp(false)} />}
    </Section>
  )
}
