import { useFormikContext } from 'formik'
import Globe from 'lucide-react-native/icons/globe'
import { ModeSchedule as ScheduleSchema } from 'protocol'
import { useTranslation } from 'react-i18next'
import { Row, Section, Segmented } from 'src/components'
import { useWeeklySlots } from 'src/components/Detection/useWeeklySlots'
import {
  describeDays,
  joinWeekdays,
  WEEK
} from 'src/components/Detection/weeklyRanges'
import { MODE_ICONS } from 'src/components/Modes/icons'
import { modeOptions } from 'src/components/Modes/ModeBars'
import WhenField from 'src/components/WhenField'
import { deviceTimeZone, formatClock } from 'src/dates'
import { showError } from 'src/toasts'

// The API has one switch per weekday. The screen shows slots: one time and mode on several days.
const BEDTIME = { time: '22:00', mode: 'night', weekdays: WEEK }

const keyOf = ({ time, mode }) => `${time} ${mode}`

const toSlots = (switches) =>
  joinWeekdays(switches, keyOf).sort((a, b) => keyOf(a).localeCompare(keyOf(b)))

function SwitchFields() {
  const { t } = useTranslation()
  const { values, setFieldValue } = useFormikContext()
  return (
    <>
      <WhenField name="time" mode="time" label={t('modes.schedule.time')} />
      <Segmented
        fill
        label={t('modes.label')}
        options={modeOptions(t)}
        value={values.mode}
        onChange={(mode) => setFieldValue('mode', mode)}
      />
    </>
  )
}

export default function ModeSchedule({ schedule, disabled, onSave }) {
  const { t } = useTranslation()
  const here = deviceTimeZone()
  const { timeZone = here, switches = [] } = schedule ?? {}

  function replace(removed, added) {
    const { weekdays = [], ...fields } = added ?? {}
    // The added switches are there already if only the reply to a first try was lost.
    const isReplaced = (each) =>
      (removed && keyOf(each) === keyOf(removed)) ||
      (keyOf(each) === keyOf(fields) && weekdays.includes(each.weekday))
    const { data, error } = ScheduleSchema.safeParse({
      timeZone,
      switches: [
        ...switches.filter((each) => !isReplaced(each)),
        ...weekdays.map((weekday) => ({ weekday, ...fields }))
      ]
    })
    if (error) throw error.issues[0]
    return onSave(data.switches.length ? data : null)
  }

  const { rows, dialog } = useWeeklySlots({
    slots: toSlots(switches),
    newSlot: BEDTIME,
    texts: 'modes.schedule',
    disabled,
    describe: ({ mode, time, weekdays }) => ({
      icon: MODE_ICONS[mode],
      title: t('modes.schedule.switch', {
        mode: t(`modes.mode.${mode}`),
        time: formatClock(time)
      }),
      description: describeDays(weekdays, t)
    }),
    Fields: SwitchFields,
    onReplace: replace
  })

  const description = [
    t('modes.schedule.description'),
    timeZone !== here && t('modes.schedule.timeZone', { timeZone })
  ]
  return (
    <Section
      title={t('modes.schedule.title')}
      description={description.filter(Boolean).join(' ')}
    >
      {rows}
      {timeZone !== here && (
        <Row
          icon={Globe}
          title={t('modes.schedule.useTimeZone', { timeZone: here })}
          mark={null}
          disabled={disabled}
          onPress={() => onSave({ switches, timeZone: here }).catch(showError)}
        />
      )}
      {dialog}
    </Section>
  )
}
