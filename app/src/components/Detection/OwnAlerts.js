import Bell from 'lucide-react-native/icons/bell'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { DETECTION_KINDS, EventLabel, kindOfLabel } from 'protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { detectionApi } from 'src/api/detection'
import { messageOf } from 'src/api/errors'
import {
  ChoiceRow,
  optionsOf,
  Row,
  Section,
  Segmented,
  SwitchRow
} from 'src/components'
import { KIND_STYLES } from 'src/components/Events/kinds'
import { hideToast, showToast } from 'src/toasts'

const REFUSAL = 'test-alert-refusal'

/** `alertLabels` is null for any movement, or the labels that alert this person. */
function AlertChoice({ config, disabled, onChange }) {
  const { t } = useTranslation()
  const chosen = config.alertLabels

  function labelRow(label) {
    const kind = kindOfLabel(label)
    const checked = chosen.includes(label)
    const others = chosen.filter((other) => other !== label)
    // Unticking the last would mean no alerts, which is the switch above.
    const isLast = checked && !others.length
    return (
      <ChoiceRow
        multiple
        key={label}
        icon={KIND_STYLES[kind].icon}
        title={t(`kinds.${kind}.plural`)}
        description={
          !config[DETECTION_KINDS[kind].type] &&
          t('detection.alerts.notDetected')
        }
        checked={checked}
        disabled={disabled}
        onPress={() =>
          isLast || onChange(checked ? others : [...others, label])
        }
      />
    )
  }

  return (
    <>
      <Row
        title={t('detection.alerts.choice')}
        description={t('detection.alerts.choiceHint')}
      >
        <Segmented
          fill
          label={t('detection.alerts.choice')}
          options={optionsOf(['any', 'some'], 'detection.alerts')}
          value={chosen ? 'some' : 'any'}
          disabled={disabled}
          onChange={(value) =>
            onChange(value === 'some' ? (chosen ?? ['person']) : null)
          }
        />
      </Row>
      {chosen && (
        <View role="group" aria-label={t('detection.alerts.some')}>
          {EventLabel.options.map(labelRow)}
        </View>
      )}
    </>
  )
}

/** The part of the screen that family members have too. */
export default function OwnAlerts({ camera, config, disabled, onChange }) {
  const { t } = useTranslation()
  const [sendTestAlert, { isLoading }] =
    detectionApi.sendTestAlert.useMutation()

  // Its row ends the screen, so a note below it would be out of sight.
  async function test() {
    hideToast(REFUSAL)
    const { error } = await sendTestAlert(camera.id)
    if (error)
      showToast({ id: REFUSAL, tone: 'warning', title: messageOf(error) })
  }

  function change(field, value) {
    hideToast(REFUSAL)
    onChange(field, value)
  }

  return (
    <Section title={t('detection.alerts.title')}>
      <SwitchRow
        icon={Bell}
        title={t('detection.alerts.push')}
        description={t('detection.alerts.pushHint')}
        value={config.pushEnabled}
        disabled={disabled}
        onChange={(on) => change('pushEnabled', on)}
      />
      {config.pushEnabled && (
        <AlertChoice
          config={config}
          disabled={disabled}
          onChange={(labels) => change('alertLabels', labels)}
        />
      )}
      <Row
        icon={BellRing}
        title={t('detection.alerts.test')}
        mark={null}
        aria-busy={isLoading}
        disabled={disabled}
        onPress={() => isLoading || test()}
      />
    </Section>
  )
}
