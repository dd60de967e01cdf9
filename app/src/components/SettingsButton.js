import { useTranslation } from 'react-i18next'
import Button from 'src/components/Button'
import { openSettings } from 'src/platform/permissions'
import { showError } from 'src/toasts'

/** Leads to this app's page in system settings, which a browser lacks. */
export default function SettingsButton(props) {
  const { t } = useTranslation()
  if (!openSettings) return null
  return (
    <Button
      variant="outline"
      label={t('common.openSettings')}
      onPress={() => openSettings().catch(showError)}
      {...props}
    />
  )
}
