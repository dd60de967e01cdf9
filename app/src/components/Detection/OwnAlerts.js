import Bell from 'lucide-react-native/icons/bell'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useTranslation } from 'react-i18next'
import { useSendTestAlertMutation } from 'src/api/detection'
import { Row, Section, SwitchRow } from 'src/components'
import { showError } from 'src/toasts'

/** The part of the screen that family members have too. */
export default function OwnAlerts({ camera, pushEnabled, disabled, onChange }) {
  const { t } = useTranslation()
  const [sendTestAlert, { isLoading }] = useSendTestAlertMutation()
  return (
    <Section title={t('detection.alerts.title')}>
      <SwitchRow
        icon={Bell}
        title={t('detection.alerts.push')}
        description={t('detection.alerts.pushHint')}
        value={pushEnabled}
        disabled={disabled}
        onChange={onChange}
      />
      <Row
        icon={BellRing}
        title={t('detection.alerts.test')}
        mark={null}
        aria-busy={isLoading}
        disabled={disabled}
        onPress={() =>
          isLoading || sendTestAlert(camera.id).unwrap().catch(showError)
        }
      />
    </Section>
  )
}
