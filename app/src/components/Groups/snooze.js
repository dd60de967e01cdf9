import { isSnoozed } from 'protocol'
import { useEffect, useState } from 'react'
import { addDays, dayOf } from 'src/dates'

const HOUR = 3_600_000
const MORNING = '07:00'

/** When this phone's clock shows `clock` (HH:mm) on `day` (YYYY-MM-DD). */
export const momentOf = (day, clock) => new Date(`${day}T${clock}:00`)

export const inAnHour = (now) => new Date(now.getTime() + HOUR)

export function nextMorning(now) {
  const today = momentOf(dayOf(now), MORNING)
  return today > now ? today : momentOf(addDays(dayOf(now), 1), MORNING)
}

export const laterOf = (time, other) =>
  !time || Date.parse(other) > Date.parse(time) ? other : time

/** Whether a group, or anything else with a `snoozedUntil`, is snoozed. It turns false by itself, with no word from the server. */
export function useSnoozed(group) {
  const [wakeUps, setWakeUps] = useState(0)
  const snoozed = Boolean(group) && isSnoozed(group, Date.now())
  const until = snoozed ? group.snoozedUntil : null
  useEffect(() => {
    if (!until) return undefined
    // A timer cannot wait for weeks, so a long snooze is checked every hour.
    const wait = Math.min(Date.parse(until) - Date.now(), HOUR)
    const timer = setTimeout(() => setWakeUps(wakeUps + 1), wait)
    return () => clearTimeout(timer)
  }, [until, wakeUps])
  return snoozed
}
