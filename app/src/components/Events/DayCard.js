import { Box, HStack, VStack } from '@gluestack-ui/themed'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from 'src/api/errors'
import { useEventMarkersQuery } from 'src/api/events'
import { Button, Caption, IconButton, Section } from 'src/components'
import Timeline from 'src/components/Events/Timeline'
import { RowIcons } from 'src/components/Events/TimelineDrawing'
import { inSpan, spanOfDay } from 'src/components/Events/timelineScale'
import { addDays, clockOf, dayOf, formatClock, hoursIn } from 'src/dates'
import DateTimeField from 'src/platform/DateTimeField'

const NONE = []

/** The day picker and the timeline of `day`. Picking a day narrows the list to it. */
export default function DayCard({
  day,
  filter,
  selectedId,
  onChange,
  onSelect
}) {
  const { t } = useTranslation()
  const { currentData: markers, error } = useEventMarkersQuery({
    ...filter,
    day
  })
  const today = dayOf(Date.now())
  const hours = hoursIn(day)
  const pick = (next) => onChange({ day: next })
  const [zoom, setZoom] = useState()
  const hour = zoom?.day === day ? zoom.span : undefined
  const describeHour = () =>
    t('events.timeline.hourCount', {
      count: markers.filter(inSpan(hour)).length,
      time: formatClock(clockOf(new Date(hour.start)))
    })
  const summary = [
    markers
      ? hour
        ? describeHour()
        : t('events.timeline.count', { count: markers.length })
      : error
        ? messageOf(error)
        : t('common.loading'),
    !hour && hours !== 24 && t('events.timeline.clockChange', { hours })
  ]
  return (
    <Section>
      <VStack px="$3" pt="$2" space="sm">
        <HStack alignItems="center" justifyContent="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('events.previousDay')}
            onPress={() => pick(addDays(day, -1))}
          />
          <Box flexShrink={1}>
            <DateTimeField
              hideLabel
              mode="date"
              label={t('events.day')}
              value={day}
              max={today}
              onChange={pick}
            />
          </Box>
          <IconButton
            icon={ChevronRight}
            label={t('events.nextDay')}
            disabled={day >= today}
            onPress={() => pick(addDays(day, 1))}
          />
        </HStack>
        <HStack space="sm">
          <RowIcons />
          <Timeline
            span={hour ?? spanOfDay(day)}
            onZoom={(span) => setZoom({ day, span })}
            markers={markers ?? NONE}
            selectedId={selectedId}
            onSelect={onSelect}
          />
        </HStack>
      </VStack>
      <HStack px="$3" minHeight={44} alignItems="center" space="sm">
        <Caption flex={1}>{summary.filter(Boolean).join('. ')}</Caption>
        {hour && (
          <Button
            variant="link"
            label={t('events.timeline.wholeDay')}
            onPress={() => setZoom(undefined)}
          />
        )}
        {filter.day && !hour && (
          <Button
            variant="link"
            label={t('events.allDays')}
            onPress={() => pick(undefined)}
          />
        )}
      </HStack>
    </Section>
  )
}
