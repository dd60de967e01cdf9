import { formatClock } from 'src/dates'

// The API has one range per weekday. The screen shows slots: one pair of times on several days.

export const WEEK = [1, 2, 3, 4, 5, 6, 0]

// 7 January 2001 was a Sunday.
export const weekdayName = (weekday, length) =>
  new Date(2001, 0, 7 + weekday).toLocaleDateString(undefined, {
    weekday: length
  })

export const describeDays = (weekdays, t) =>
  weekdays.length === WEEK.length
    ? t('detection.schedule.everyDay')
    : weekdays.map((weekday) => weekdayName(weekday, 'short')).join(', ')

const sameTimes = (a, b) => a.start === b.start && a.end === b.end

/** `{start, end, weekdays}` for each pair of times, earliest first. */
export function toSlots(ranges) {
  return ranges
    .filter(
      (range, index) =>
        ranges.findIndex((other) => sameTimes(range, other)) === index
    )
    .map(({ start, end }) => ({
      start,
      end,
      weekdays: WEEK.filter((weekday) =>
        ranges.some(
          (range) =>
            range.weekday === weekday && sameTimes(range, { start, end })
        )
      )
    }))
    .sort((a, b) => a.start.localeCompare(b.start))
}

/** `ranges` without the slot `removed` and with the slot `added`; either may be null. */
export function replaceSlot(ranges, removed, added) {
  const expand = ({ start, end, weekdays }) =>
    weekdays.map((weekday) => ({ weekday, start, end }))
  const kept = ranges.filter((range) => !removed || !sameTimes(range, removed))
  return toSlots([...kept, ...(added ? expand(added) : [])]).flatMap(expand)
}

export function describeTimes({ start, end }, t) {
  if (start === '00:00' && end === start) return t('detection.schedule.allDay')
  return t(
    end > start ? 'detection.schedule.sameDay' : 'detection.schedule.overnight',
    { start: formatClock(start), end: formatClock(end) }
  )
}
