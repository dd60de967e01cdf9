// Days are `YYYY-MM-DD` and clock times `HH:mm`, both in this device's time zone.

const twoDigits = (number) => String(number).padStart(2, '0')

export const deviceTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone

export function dayOf(time) {
  const date = new Date(time)
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`
}

/** The moment at which the wall clock shows `hour`; 24 is the next day's start. */
export function atHour(day, hour) {
  const [year, month, date] = day.split('-').map(Number)
  return new Date(year, month - 1, date, hour)
}

export const startOfDay = (day) => atHour(day, 0)
export const addDays = (day, count) => dayOf(atHour(day, 12 + 24 * count))

/** 23 or 25 on the days when the clocks change. */
export const hoursIn = (day) => (atHour(day, 24) - startOfDay(day)) / 3_600_000

export const clockOf = (date) =>
  `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`

/** On a day without a clock change, so that every time exists. */
export const fromClock = (clock) =>
  new Date(2001, 0, 10, ...clock.split(':').map(Number))

export const formatClock = (clock) =>
  fromClock(clock).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit'
  })

export const formatDay = (day) =>
  startOfDay(day).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric'
  })

/** Names the time zone on a day when the clocks change, as an hour may come twice. */
export const formatTime = (time) =>
  new Date(time).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    second: '2-digit',
    timeZoneName: hoursIn(dayOf(time)) === 24 ? undefined : 'short'
  })

/** "7:00 AM" today, and "Thu 7:00 AM" within a week. Beyond that it adds the date, and the year if it differs. */
export function formatMoment(time, now = new Date()) {
  const date = new Date(time)
  const far = Math.abs(date - now) > 6 * 24 * 3_600_000
  return date.toLocaleString(undefined, {
    ...(dayOf(date) !== dayOf(now) && { weekday: 'short' }),
    ...(far && { day: 'numeric', month: 'short' }),
    ...(far && date.getFullYear() !== now.getFullYear() && { year: 'numeric' }),
    hour: 'numeric',
    minute: '2-digit'
  })
}
