import { Text } from '@gluestack-ui/themed'
import { isLoopback } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharesQuery } from 'src/api/shares'
import { Button, Dialog, Note, QrCode } from 'src/components'
import { formatEnd } from 'src/components/Sharing/describe'
import { onlyCopies, sendLink } from 'src/platform/sendLink'
import { showError } from 'src/toasts'

/** An invitation's link and QR code, until it is used. */
export default function LinkDialog({ share: opened, onClose }) {
  const { t } = useTranslation()
  const [sent, setSent] = useState(false)
  const latest = useSharesQuery().data?.find(({ id }) => id === opened.id)
  const {
    invitationUrl: url,
    invitationUntil,
    inviteeContact,
    inviteeName
  } = latest?.status === 'accepted' ? latest : opened
  const sendLabel = onlyCopies ? (sent ? 'copied' : 'copy') : 'send'
  return (
    <Dialog
      title={t('sharing.invited', { people: inviteeContact })}
      onClose={onClose}
    >
      {url ? (
        <>
          <Text size="sm">
            {t('sharing.link.help', { end: formatEnd(invitationUntil) })}
          </Text>
          {isLoopback(new URL(url).hostname) && (
            <Note tone="warning">{t('sharing.link.local')}</Note>
          )}
          <QrCode
            label={t('sharing.link.picture')}
            value={url}
            size={220}
            quietZone={24}
          />
          <Text selectable size="xs" color="$muted" textAlign="center">
            {url}
          </Text>
          <Button
            label={t(`sharing.link.${sendLabel}`)}
            onPress={() => sendLink(url).then(() => setSent(true), showError)}
          />
        </>
      ) : (
        <Note tone="success">
          {t('sharing.link.joined', { name: inviteeName ?? inviteeContact })}
        </Note>
      )}
      <Button variant="outline" label={t('common.done')} onPress={onClose} />
    </Dialog>
  )
}
