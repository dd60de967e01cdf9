import { Quality } from 'protocol'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { Row, Section, Segmented, SwitchRow } from 'src/components'
import { prefsChanged, usePref } from 'src/store/prefs'

const QUALITIES = Quality.options.map((value) => ({ value, label: value }))

export default function DeviceOptions() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [quality, setQuality] = usePref('quality')
  const [consent] = usePref('diagnostics')
  return (
    <Section title={t('account.device')}>
      <Row
        title={t('account.quality')}
        description={t('account.qualityWhy')}
        trailing={
          <Segmented
            label={t('account.quality')}
            options={QUALITIES}
            value={quality}
            onChange={setQuality}
          />
        }
      />
      <SwitchRow
        title={t('account.diagnostics')}
        description={t('account.diagnosticsWhy')}
        value={consent}
        onChange={(diagnostics) =>
          dispatch(prefsChanged({ diagnostics, crashReport: null }))
        }
      />
    </Section>
  )
}
