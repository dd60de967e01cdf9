import { Box, HStack, VStack } from '@gluestack-ui/themed'
import { useFormikContext } from 'formik'
import Globe from 'lucide-react-native/icons/globe'
import { Schedule as ScheduleSchema } from 'protocol'
import { useTranslation } from 'react-i18next'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import {
  Caption,
  Note,
  optionsOf,
  Row,
  Section,
  Segmented
} from 'src/components'
import { useWeeklySlots } from 'src/components/Detection/useWeeklySlots'
import {
  describeDays,
  describeTimes,
  replaceSlot,
  toSlots,
  WEEK
} from 'src/components/Detection/weeklyRanges'
import WhenField from 'src/components/WhenField'
import { deviceTimeZone } from 'src/dates'
import { showError } from 'src/toasts'

const NIGHTS = { start: '22:00', end: '06:00', weekdays: WEEK }

function RangeFields() {
  const { t } = useTranslation()
  const { values } = useFormikContext()
  return (
    <>
      <HStack space="md">
        {['start', 'end'].map((field) => (
          <Box key={field} flex={1}>
            <WhenField
              name={field}
              mode="time"
              label={t(`detection.schedule.${field}`)}
            />
          </Box>
        ))}
      </HStack>
      <Caption aria-live="polite">{describeTimes(values, t)}</Caption>
    </>
  )
}

function TimeZoneRow({ camera, disabled }) {
  const { t } = useTranslation()
  const call = useCall()
  const timeZone = deviceTimeZone()
  if (timeZone === camera.timeZone) return null
  return (
    <Row
      icon={Globe}
      title={t('detection.schedule.useTimeZone', { timeZone })}
      mark={null}
      disabled={disabled}
      onPress={() =>
        call(camerasApi.updateCamera, { id: camera.id, timeZone }).catch(
          showError
        )
      }
    />
  )
}

export default function Schedule({
  camera,
  config,
  disabled,
  onChange,
  onSave
}) {
  const { t } = useTranslation()
  const { mode, ranges } = config.schedule
  const weekly = mode === 'custom'

  function replace(removed, added) {
    const { data, error } = ScheduleSchema.safeParse({
      mode: 'custom',
      ranges: replaceSlot(ranges, removed, added)
    })
    if (error) throw error.issues[0]
    return onSave('schedule', data)
  }

  const { rows, dialog, add } = useWeeklySlots({
    slots: toSlots(ranges),
    newSlot: NIGHTS,
    texts: 'detection.schedule',
    disabled,
    describe: (slot) => ({
      title: describeDays(slot.weekdays, t),
      description: describeTimes(slot, t)
    }),
    Fields: RangeFields,
    onReplace: replace
  })

  function chooseMode(next) {
    // An empty schedule would switch detection off, so the first range comes first.
    if (next === 'custom' && !ranges.length) add()
    else onChange('schedule', { mode: next, ranges })
  }

  return (
    <Section
      title={t('detection.schedule.title')}
      description={
        weekly &&
        t('detection.schedule.timeZone', { timeZone: camera.timeZone })
      }
    >
      <VStack p="$4" space="md">
        <Segmented
          fill
          label={t('detection.schedule.title')}
          options={optionsOf(['always', 'custom'], 'detection.schedule')}
          value={mode}
          disabled={disabled}
          onChange={chooseMode}
        />
        {weekly && !ranges.length && (
          <Note tone="warning">{t('detection.schedule.empty')}</Note>
        )}
      </VStack>
      {weekly && rows}
      {weekly && <TimeZoneRow camera={camera} disabled={disabled} />}
      {dialog}
    </Section>
  )
}
