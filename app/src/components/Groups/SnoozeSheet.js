import { VStack } from '@gluestack-ui/themed'
import Clock from 'lucide-react-native/icons/clock'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Sunrise from 'lucide-react-native/icons/sunrise'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Caption, Dialog, Note, Row, Sheet } from 'src/components'
import { inAnHour, momentOf, nextMorning } from 'src/components/Groups/snooze'
import { useSnooze } from 'src/components/Groups/useSnooze'
import { clockOf, dayOf, formatMoment } from 'src/dates'
import DateTimeField from 'src/platform/DateTimeField'

function ChosenTime({ onChoose }) {
  const { t } = useTranslation()
  const [day, setDay] = useState(() => dayOf(inAnHour(new Date())))
  const [clock, setClock] = useState(() => clockOf(inAnHour(new Date())))
  const [dayUnfinished, setDayUnfinished] = useState(false)
  const [clockUnfinished, setClockUnfinished] = useState(false)
  const end = momentOf(day, clock)
  const problem =
    (dayUnfinished && 'common.unfinished.date') ||
    (clockUnfinished && 'common.unfinished.time') ||
    (end <= new Date() && 'groups.snooze.past')
  return (
    <VStack space="lg">
      <DateTimeField
        label={t('groups.snooze.day')}
        mode="date"
        value={day}
        onChange={setDay}
        onUnfinished={setDayUnfinished}
      />
      <DateTimeField
        label={t('groups.snooze.time')}
        mode="time"
        value={clock}
        onChange={setClock}
        onUnfinished={setClockUnfinished}
      />
      {problem && <Note tone="error">{t(problem)}</Note>}
      <Button
        label={t('groups.snooze.start')}
        disabled={Boolean(problem)}
        onPress={() => onChoose(end)}
      />
    </VStack>
  )
}

export default function SnoozeSheet({ group, onClose }) {
  const { t } = useTranslation()
  const [, setUntil] = useSnooze(group)
  const [choosing, setChoosing] = useState(false)
  const title = group
    ? t('groups.snooze.title', { name: group.name })
    : t('groups.snooze.allTitle')
  function snoozeUntil(end) {
    onClose()
    setUntil(end.toISOString())
  }
  const preset = (name, icon, endFrom) => (
    <Row
      title={t(`groups.snooze.${name}`)}
      icon={icon}
      value={formatMoment(endFrom(new Date()))}
      onPress={() => snoozeUntil(endFrom(new Date()))}
    />
  )

  if (choosing)
    return (
      <Dialog title={title} onClose={onClose}>
        <ChosenTime onChoose={snoozeUntil} />
      </Dialog>
    )
  return (
    <Sheet title={title} onClose={onClose}>
      <Caption px="$4" pb="$2">
        {t('groups.snooze.meanwhile')}
      </Caption>
      {preset('hour', Hourglass, inAnHour)}
      {preset('morning', Sunrise, nextMorning)}
      <Row
        title={t('groups.snooze.chosen')}
        icon={Clock}
        onPress={() => setChoosing(true)}
      />
    </Sheet>
  )
}
