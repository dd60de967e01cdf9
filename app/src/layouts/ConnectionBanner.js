import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useSelector } from 'react-redux'
import { Button, Note } from 'src/components'
import { fixedOrigin } from 'src/platform/origin'

const MAX_SOCKET_FAILURES = 3
const banner = { role: 'alert', tone: 'warning', px: '$4', rounded: '$none' }

export default function ConnectionBanner() {
  const { t } = useTranslation()
  const online = useSelector(({ connection }) => connection.online)
  // Safari loads a page past a certificate warning, but opens no socket for it.
  const untrusted = useSelector(
    ({ connection }) =>
      connection.answered &&
      connection.socketFailures >= MAX_SOCKET_FAILURES &&
      Boolean(fixedOrigin?.startsWith('https:'))
  )
  if (!online)
    return (
      <Note {...banner} icon={WifiOff}>
        {t('shell.offline')}
      </Note>
    )
  if (!untrusted) return null
  return (
    <Note
      {...banner}
      action={
        <Button
          variant="outline"
          label={t('shell.trust')}
          onPress={() => Linking.openURL(`${fixedOrigin}/welcome`)}
        />
      }
    >
      {t('shell.untrusted')}
    </Note>
  )
}
