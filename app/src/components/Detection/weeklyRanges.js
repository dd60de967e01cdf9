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

/** Joins the entries that have the same `keyOf` into one, with `weekdays` in place of `weekday`. */
export const joinWeekdays = (entries, keyOf) =>
  [...new Set(entries.map(keyOf))].map((key) => {
    const same = entries.filter((entry) => keyOf(entry) === key)
    const { weekday, ...fields } = same[0]
    const weekdays = WEEK.filter((day) =>
      same.some((entry) => entry.weekday === day)
    )
    return { ...fields, weekdays }
  })

const timesOf = ({ start, end }) => `${start} ${end}`

/** `{start, end, weekdays}` for each pair of times, earliest first. */
export const toSlots = (ranges) =>
  joinWeekdays(ranges, timesOf).sort((a, b) => a.start.localeCompare(b.start))

/** `ranges` without the slot `removed` and with the slot `added`; either may be null. */
export function replaceSlot(ranges, removed, added) {
  const expand = ({ start, end, weekdays }) =>
    weekdays.map((weekday) => ({ weekday, start, end }))
  const kept = ranges.filter(
    (range) => !removed || timesOf(range) !== timesOf(removed)
  )
  return toSlots([...kept, ...(added ? expand(added) : [])]).flatMap(expand)
}

export function describeTimes({ start, end }, t) {
  if (start === '00:00' && end === start) return t('detection.schedule.allDay')
  return t(
    end > start ? 'detection.schedule.sameDay' : 'detection.schedule.overnight',
    { start: formatClock(start), end: formatClock(end) }
  )
}
