import { Text } from '@gluestack-ui/themed'
import DateTimePicker, {
  DateTimePickerAndroid
} from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'
import { fieldBox, FieldFrame } from 'src/components/Input'
import Touchable from 'src/components/Touchable'
import {
  clockOf,
  dayOf,
  formatClock,
  formatDay,
  fromClock,
  startOfDay
} from 'src/dates'
import { showError } from 'src/toasts'
import { useColors, useScheme } from 'src/theme'

const MODES = {
  date: { toDate: startOfDay, toValue: dayOf, format: formatDay },
  time: { toDate: fromClock, toValue: clockOf, format: formatClock }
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
  const colors = useColors()
  const scheme = useScheme()
  const { toDate, toValue, format } = MODES[mode]
  const picker = {
    mode,
    value: toDate(value),
    maximumDate: max && toDate(max),
    onValueChange: (event, date) => onChange(toValue(date))
  }
  return (
    <FieldFrame label={label} hideLabel={hideLabel}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant={scheme}
          accessibilityLabel={label}
          style={{ alignSelf: 'flex-start' }}
        />
      ) : (
        <Touchable
          aria-label={`${label}: ${format(value)}`}
          onPress={() =>
            DateTimePickerAndroid.open({ ...picker, onError: showError })
          }
          style={[
            fieldBox,
            { borderColor: colors.inputBorder, paddingHorizontal: 12 }
          ]}
        >
          <Text color="$heading">{format(value)}</Text>
        </Touchable>
      )}
    </FieldFrame>
  )
}
