import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import DateTimeField from 'src/platform/DateTimeField'
import { renderScreen } from 'src/testing/render'

/** The props that the system's picker gets: shown in place on iOS, a dialog on Android. */
async function openPicker(props) {
  await renderScreen(<DateTimeField label="When" {...props} />)
  const field = screen.getByLabelText(/^When/)
  if (Platform.OS === 'ios') return field.props
  fireEvent.press(field)
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

test("a day goes to the picker and back in the phone's own time zone", async () => {
  const onChange = jest.fn()
  const picker = await openPicker({
    mode: 'date',
    value: '2026-11-01',
    max: '2026-11-05',
    onChange
  })
  expect(picker).toMatchObject({
    mode: 'date',
    value: new Date(2026, 10, 1),
    maximumDate: new Date(2026, 10, 5)
  })
  picker.onValueChange({}, new Date(2026, 9, 3, 23, 59))
  expect(onChange).toHaveBeenCalledWith('2026-10-03')
})

test('a time goes to the picker and back as HH:mm', async () => {
  const onChange = jest.fn()
  const picker = await openPicker({ mode: 'time', value: '02:30', onChange })
  expect([
    picker.mode,
    picker.value.getHours(),
    picker.value.getMinutes()
  ]).toEqual(['time', 2, 30])
  expect(picker.maximumDate).toBeUndefined()
  picker.onValueChange({}, new Date(2001, 0, 10, 6, 5))
  expect(onChange).toHaveBeenCalledWith('06:05')
})
