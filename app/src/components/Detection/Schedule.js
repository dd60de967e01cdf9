import { Box, HStack, VStack } from '@gluestack-ui/themed'
import Globe from 'lucide-react-native/icons/globe'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { Schedule as ScheduleSchema } from 'protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { camerasApi } from 'src/api/cameras'
import { useCall } from 'src/api/useCall'
import {
  Caption,
  IconButton,
  Note,
  optionsOf,
  Row,
  Section,
  Segmented
} from 'src/components'
import WeeklyDialog from 'src/components/Detection/WeeklyDialog'
import {
  describeDays,
  describeTimes,
  replaceSlot,
  toSlots,
  WEEK
} from 'src/components/Detection/weeklyRanges'
import { deviceTimeZone } from 'src/dates'
import DateTimeField from 'src/platform/DateTimeField'
import { showError } from 'src/toasts'

const NIGHTS = { start: '22:00', end: '06:00', weekdays: WEEK }

function RangeRow({ slot, disabled, onEdit, onRemove }) {
  const { t } = useTranslation()
  const times = describeTimes(slot, t)
  const days = describeDays(slot.weekdays, t)
  return (
    <Row
      title={days}
      description={times}
      disabled={disabled}
      onPress={onEdit}
      trailing={
        <IconButton
          icon={Trash}
          label={t('detection.schedule.remove', { days, times })}
          disabled={disabled}
          onPress={onRemove}
        />
      }
    />
  )
}

/** Edits `slot`: `{start, end, weekdays}`. */
function RangeDialog(props) {
  const { t } = useTranslation()
  return (
    <WeeklyDialog title={t('detection.schedule.edit')} {...props}>
      {({ values, setFieldValue }) => (
        <>
          <HStack space="md">
            {Object.entries({ start: 'from', end: 'to' }).map(
              ([field, label]) => (
                <Box key={field} flex={1}>
                  <DateTimeField
                    mode="time"
                    label={t(`detection.schedule.${label}`)}
                    value={values[field]}
                    onChange={(time) => setFieldValue(field, time)}
                  />
                </Box>
              )
            )}
          </HStack>
          <Caption aria-live="polite">{describeTimes(values, t)}</Caption>
        </>
      )}
    </WeeklyDialog>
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

export default function Schedule({ camera, schedule, disabled, onChange }) {
  const { t } = useTranslation()
  const [editing, setEditing] = useState(null)
  const { mode, ranges } = schedule
  const weekly = mode === 'custom'

  function replace(removed, added) {
    const { data, error } = ScheduleSchema.safeParse({
      mode: 'custom',
      ranges: replaceSlot(ranges, removed, added)
    })
    if (error) throw error.issues[0]
    onChange(data)
  }

  function chooseMode(next) {
    // An empty schedule would switch detection off, so the first range comes first.
    if (next === 'custom' && !ranges.length) setEditing({ slot: null })
    else onChange({ mode: next, ranges })
  }

  return (
    <Section
      title={t('detection.schedule.title')}
      description={
        weekly
          ? t('detection.schedule.timeZone', { timeZone: camera.timeZone })
          : undefined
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
      {weekly && (
        <>
          {toSlots(ranges).map((slot) => (
            <RangeRow
              key={`${slot.start}-${slot.end}`}
              slot={slot}
              disabled={disabled}
              onEdit={() => setEditing({ slot })}
              onRemove={() => replace(slot, null)}
            />
          ))}
          <Row
            icon={Plus}
            title={t('detection.schedule.add')}
            mark={null}
            disabled={disabled}
            onPress={() => setEditing({ slot: null })}
          />
          <TimeZoneRow camera={camera} disabled={disabled} />
        </>
      )}
      {editing && (
        <RangeDialog
          slot={editing.slot ?? NIGHTS}
          onSubmit={(slot) => replace(editing.slot, slot)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  )
}
