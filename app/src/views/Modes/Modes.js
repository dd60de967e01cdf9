import { useTranslation } from 'react-i18next'
import { useModeSettings } from 'src/api/modes'
import { QueryState, Row, Screen, Section, SwitchRow } from 'src/components'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import ModeSchedule from 'src/components/Modes/ModeSchedule'
import ModeTable from 'src/components/Modes/ModeTable'
import { toggled } from 'src/components/toggled'
import { useOnline } from 'src/store/connection'

function Switchers({ family, switcherIds, disabled, onChange }) {
  const { t } = useTranslation()
  return (
    <Section
      title={t('modes.switchers.title')}
      description={t('modes.switchers.description')}
    >
      {!family.length && (
        <Row
          title={t('modes.switchers.nobody')}
          description={t('modes.switchers.nobodyHelp')}
        />
      )}
      {family.map(({ id, name, contact }) => (
        <SwitchRow
          key={id}
          title={name}
          description={contact}
          value={switcherIds.includes(id)}
          disabled={disabled}
          onChange={() => onChange(toggled(switcherIds, id))}
        />
      ))}
    </Section>
  )
}

export default function Modes() {
  const { t } = useTranslation()
  const disabled = !useOnline()
  const [settings, change, save] = useModeSettings()
  return (
    <Screen
      narrow
      title={t('modes.title')}
      description={t('modes.description')}
    >
      <QueryState query={useArrangementQuery()}>
        {(arrangement) => <ModeTable arrangement={arrangement} />}
      </QueryState>
      <QueryState query={settings}>
        {({ schedule, family, switcherIds }) => (
          <>
            <ModeSchedule
              schedule={schedule}
              disabled={disabled}
              onSave={(next) => save('schedule', next)}
            />
            <Switchers
              {...{ family, switcherIds, disabled }}
              onChange={(ids) => change('switcherIds', ids)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
