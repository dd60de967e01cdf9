import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { Row, Section, SwitchRow } from 'src/components'
import QualitySwitch from 'src/components/Live/QualitySwitch'
import { prefsChanged, usePref } from 'src/store/prefs'

export default function DeviceOptions() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [consent] = usePref('diagnostics')
  return (
    <Section title={t('account.device')}>
      <Row
        title={t('account.quality')}
        description={t('account.qualityWhy')}
        trailing={<QualitySwitch label={t('account.quality')} />}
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
