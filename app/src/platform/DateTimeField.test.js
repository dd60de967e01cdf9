import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import DateTimeField from 'src/platform/DateTimeField'
import { press } from 'src/testing/actions'
import { renderScreen } from 'src/testing/render'

/** The props that the system's picker gets, and a way to `choose` in it. */
async function openPicker(props) {
  await renderScreen(<DateTimeField label="When" {...props} />)
  await press(/^When/)
  const ios = Platform.OS === 'ios'
  const picker = ios
    ? screen.getByTestId('system-picker').props
    : DateTimePickerAndroid.open.mock.lastCall[0]
  async function choose(date) {
    await act(async () => picker.onValueChange({}, date))
    if (ios) await press('Done')
    expect(screen.queryByTestId('system-picker')).toBeNull()
  }
  return { ...picker, choose }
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
  await picker.choose(new Date(2026, 9, 3, 23, 59))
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
  await picker.choose(new Date(2001, 0, 10, 6, 5))
  expect(onChange).toHaveBeenCalledWith('06:05')
})

if (Platform.OS === 'ios')
  test.each([
    ['date', '2026-11-01', 'inline'],
    ['time', '02:30', 'spinner']
  ])(
    'the %s picker needs no popover, and closing it changes nothing',
    async (mode, value, display) => {
      const onChange = jest.fn()
      const picker = await openPicker({ mode, value, onChange })
      expect(picker.display).toBe(display)
      await act(async () => picker.onValueChange({}, new Date(2026, 9, 3, 6)))
      await press('Close')
      expect(onChange).not.toHaveBeenCalled()
    }
  )
