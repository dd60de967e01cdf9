import Globe from 'lucide-react-native/icons/globe'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { ModeSchedule as ScheduleSchema } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, Row, Section, Segmented } from 'src/components'
import WeeklyDialog from 'src/components/Detection/WeeklyDialog'
import {
  describeDays,
  joinWeekdays,
  WEEK
} from 'src/components/Detection/weeklyRanges'
import { MODE_ICONS } from 'src/components/Modes/icons'
import { modeOptions } from 'src/components/Modes/ModeBars'
import { deviceTimeZone, formatClock } from 'src/dates'
import DateTimeField from 'src/platform/DateTimeField'

// The API has one switch per weekday. The screen shows slots: one time and mode on several days.
const BEDTIME = { time: '22:00', mode: 'night', weekdays: WEEK }

const keyOf = ({ time, mode }) => `${time} ${mode}`

const toSlots = (switches) =>
  joinWeekdays(switches, keyOf).sort((a, b) => keyOf(a).localeCompare(keyOf(b)))

function SlotDialog(props) {
  const { t } = useTranslation()
  return (
    <WeeklyDialog title={t('modes.schedule.edit')} {...props}>
      {({ values, setFieldValue }) => (
        <>
          <DateTimeField
            mode="time"
            label={t('modes.schedule.time')}
            value={values.time}
            onChange={(time) => setFieldValue('time', time)}
          />
          <Segmented
            fill
            label={t('modes.label')}
            options={modeOptions(t)}
            value={values.mode}
            onChange={(mode) => setFieldValue('mode', mode)}
          />
        </>
      )}
    </WeeklyDialog>
  )
}

export default function ModeSchedule({ schedule, disabled, onChange }) {
  const { t } = useTranslation()
  const [editing, setEditing] = useState(null)
  const here = deviceTimeZone()
  const { timeZone = here, switches = [] } = schedule ?? {}

  /** Takes out the slot `removed` and puts in `added`; either may be null. */
  function replace(removed, added) {
    const { weekdays = [], ...fields } = added ?? {}
    const { data, error } = ScheduleSchema.safeParse({
      timeZone,
      switches: [
        ...switches.filter(
          (each) => !removed || keyOf(each) !== keyOf(removed)
        ),
        ...weekdays.map((weekday) => ({ weekday, ...fields }))
      ]
    })
    if (error) throw error.issues[0]
    onChange(data.switches.length ? data : null)
  }

  const description = [
    t('modes.schedule.description'),
    timeZone !== here && t('modes.schedule.timeZone', { timeZone })
  ]
  return (
    <Section
      title={t('modes.schedule.title')}
      description={description.filter(Boolean).join(' ')}
    >
      {toSlots(switches).map((slot) => {
        const name = t('modes.schedule.switch', {
          mode: t(`modes.mode.${slot.mode}`),
          time: formatClock(slot.time)
        })
        const days = describeDays(slot.weekdays, t)
        return (
          <Row
            key={keyOf(slot)}
            icon={MODE_ICONS[slot.mode]}
            title={name}
            description={days}
            disabled={disabled}
            onPress={() => setEditing({ slot })}
            trailing={
              <IconButton
                icon={Trash}
                label={t('modes.schedule.remove', { name, days })}
                disabled={disabled}
                onPress={() => replace(slot, null)}
              />
            }
          />
        )
      })}
      <Row
        icon={Plus}
        title={t('modes.schedule.add')}
        mark={null}
        disabled={disabled}
        onPress={() => setEditing({ slot: null })}
      />
      {timeZone !== here && (
        <Row
          icon={Globe}
          title={t('modes.schedule.useTimeZone', { timeZone: here })}
          mark={null}
          disabled={disabled}
          onPress={() => onChange({ switches, timeZone: here })}
        />
      )}
      {editing && (
        <SlotDialog
          slot={editing.slot ?? BEDTIME}
          onSubmit={(slot) => replace(editing.slot, slot)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  )
}
