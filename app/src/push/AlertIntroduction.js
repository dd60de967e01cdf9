import { Text } from '@gluestack-ui/themed'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccountQuery } from 'src/api/account'
import { useCamerasQuery } from 'src/api/cameras'
import { Button, Dialog, Section } from 'src/components'
import ForwardingRows from 'src/components/Account/ForwardingRows'
import MailServerDialog from 'src/components/Account/MailServerDialog'
import {
  askingNeedsTap,
  backgroundKind,
  sleepsWhenLocked
} from 'src/platform/notifications'
import { checkPermission, requestPermission } from 'src/platform/permissions'
import { usePref } from 'src/store/prefs'
import { showError, showToast } from 'src/toasts'

const anyCamera = {
  selectFromResult: ({ data }) => ({ hasCamera: data?.length > 0 })
}

const ask = () => requestPermission('notifications').catch(showError)

async function askForNotifications(t) {
  if ((await checkPermission('notifications')) !== 'denied') return
  if (!askingNeedsTap) return ask()
  showToast({
    title: t('alerts.offer'),
    action: { label: t('alerts.allow'), onPress: ask }
  })
}

/** Says that a locked phone gets no alerts, until the user has answered, and offers mail. */
function LockedPhoneOffer() {
  const { t } = useTranslation()
  const [told, setTold] = usePref('toldOfLockedPhone')
  const [dialog, setDialog] = useState(null)
  const { data: user } = useAccountQuery()
  const due = !told && Boolean(user)

  useEffect(() => {
    if (due)
      showToast({
        id: 'locked-phone',
        tone: 'warning',
        title: t('alerts.locked.title'),
        sticky: true,
        onDismiss: () => setTold(true),
        action: {
          label: t('alerts.locked.action'),
          onPress: () => setDialog('offer')
        }
      })
  }, [due, setTold, t])

  const close = () => setDialog(null)
  return (
    <>
      <Dialog
        open={dialog === 'offer'}
        title={t('alerts.locked.dialog')}
        onClose={close}
      >
        <Text>{t(`account.background.${backgroundKind}`)}</Text>
        <Section>
          <ForwardingRows onSetUpMail={() => setDialog('mail')} />
        </Section>
        <Button label={t('common.done')} onPress={close} />
      </Dialog>
      {dialog === 'mail' && (
        <MailServerDialog onClose={() => setDialog('offer')} />
      )}
    </>
  )
}

/** With the first camera, asks for notifications and says what this kind of device cannot do. */
export default function AlertIntroduction() {
  const { t } = useTranslation()
  const { hasCamera } = useCamerasQuery(undefined, anyCamera)
  const [asked, setAsked] = usePref('askedToNotify')

  useEffect(() => {
    if (!hasCamera || asked) return
    setAsked(true)
    askForNotifications(t).catch(showError)
  }, [hasCamera, asked, setAsked, t])

  return hasCamera && sleepsWhenLocked ? <LockedPhoneOffer /> : null
}
