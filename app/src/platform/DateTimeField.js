import { Box } from '@gluestack-ui/themed'
import DateTimePicker, {
  DateTimePickerAndroid
} from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button, Dialog } from 'src/components'
import { FieldButton } from 'src/components/Input'
import {
  clockOf,
  dayOf,
  formatClock,
  formatDay,
  fromClock,
  startOfDay
} from 'src/dates'
import { useScheme } from 'src/theme'
import { showError } from 'src/toasts'

const MODES = {
  date: { toDate: startOfDay, toValue: dayOf, format: formatDay },
  time: { toDate: fromClock, toValue: clockOf, format: formatClock }
}

// iOS's compact picker opens a popover, which cannot rise above one of our dialogs or sheets.
function IosDialog({ title, picker, onChoose, onClose }) {
  const { t } = useTranslation()
  const [date, setDate] = useState(picker.value)

  function done() {
    onClose()
    onChoose(date)
  }

  return (
    <Dialog padded={false} title={title} onClose={onClose}>
      <DateTimePicker
        {...picker}
        value={date}
        onValueChange={(_event, chosen) => setDate(chosen)}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={useScheme()}
        testID="system-picker"
        style={{ alignSelf: 'center' }}
      />
      <Box p="$4">
        <Button label={t('common.done')} onPress={done} />
      </Box>
    </Dialog>
  )
}

/** `value` is `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. `max` is the last day. */
export default function DateTimeField({
  label,
  hideLabel,
  mode,
  value,
  max,
  onChange
}) {
  const [choosing, setChoosing] = useState(false)
  const { toDate, toValue, format } = MODES[mode]
  const picker = { mode, value: toDate(value), maximumDate: max && toDate(max) }
  const choose = (date) => onChange(toValue(date))

  function open() {
    if (Platform.OS === 'ios') return setChoosing(true)
    DateTimePickerAndroid.open({
      ...picker,
      onValueChange: (_event, date) => choose(date),
      onError: showError
    })
  }

  return (
    <>
      <FieldButton
        {...{ label, hideLabel }}
        text={format(value)}
        onPress={open}
      />
      {choosing && (
        <IosDialog
          title={label}
          picker={picker}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
