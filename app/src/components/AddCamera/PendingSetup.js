import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button, Note } from 'src/components'
import { useCountdown } from 'src/components/AddCamera/useSetup'
import { usePref } from 'src/store/prefs'

function Reminder({ screen, expiresAt }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!useCountdown(expiresAt)) return null
  return (
    <Note
      m="$4"
      mb="$0"
      title={t(`setup.pending.${screen.name}`)}
      action={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate(screen.name, screen.params)}
        />
      }
    />
  )
}

/** On Home, the way back into a setup that the app was closed in. */
export default function PendingSetup() {
  const [pending] = usePref('pendingSetup')
  return useIsFocused() && pending?.screen ? <Reminder {...pending} /> : null
}
