import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useEditableAccount, useInfoQuery } from 'src/api/account'
import { Button, Row, Section, SettingsButton, SwitchRow } from 'src/components'
import { useForeground } from 'src/components/useForeground'
import { backgroundKind } from 'src/platform/notifications'
import {
  checkPermission,
  openSettings,
  requestPermission
} from 'src/platform/permissions'
import { useOnline } from 'src/store/connection'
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

function EmailRow() {
  const { t } = useTranslation()
  const online = useOnline()
  const [{ data: user }, change] = useEditableAccount()
  const { data: info } = useInfoQuery()
  if (!user || !info) return null
  const title = t('account.emailAlerts')
  if (!user.email)
    return <Row title={title} description={t('account.needsEmail')} />
  if (!info.mail)
    return <Row title={title} description={t('account.needsMail')} />
  return (
    <SwitchRow
      title={title}
      description={t('account.emailAlertsTo', { email: user.email })}
      value={user.emailAlerts}
      disabled={!online}
      onChange={(on) => change('emailAlerts', on)}
    />
  )
}

export default function AlertOptions() {
  const { t } = useTranslation()
  return (
    <Section title={t('account.alerts')}>
      <NotificationsRow />
      <BackgroundRow />
      <EmailRow />
    </Section>
  )
}
