import { act, renderHook } from '@testing-library/react-native'
import { momentOf, nextMorning, useSnoozed } from 'src/components/Groups/snooze'
import { formatMoment } from 'src/dates'

test.each([
  ['2026-12-31', '23:30', '2027-01-01'],
  ['2027-01-01', '02:00', '2027-01-01'],
  ['2027-01-01', '07:00', '2027-01-02']
])('the morning after %s %s is that of %s', (day, clock, morning) => {
  expect(nextMorning(momentOf(day, clock))).toEqual(momentOf(morning, '07:00'))
})

test('the end of a snooze names its year unless that is this one', () => {
  const now = momentOf('2026-12-31', '12:00')
  expect(formatMoment(momentOf('2026-12-31', '18:00'), now)).not.toMatch(/202/)
  expect(formatMoment(momentOf('2027-12-30', '18:00'), now)).toMatch(/2027/)
})

test('a snooze of many weeks ends by itself, and no sooner', () => {
  jest.useFakeTimers()
  const hours = 30 * 24
  const group = {
    snoozedUntil: new Date(Date.now() + hours * 3_600_000).toISOString()
  }
  const { result } = renderHook(() => useSnoozed(group))
  for (let hour = 0; hour < hours; hour++) {
    expect(result.current).toBe(true)
    act(() => jest.advanceTimersByTime(3_600_000))
  }
  expect(result.current).toBe(false)
  jest.useRealTimers()
})
