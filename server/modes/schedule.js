import { DateTime } from 'luxon'

/**
 * The schedule's switches before and after a moment, as `{mode, at}`. A time that a
 * change of the clocks skips comes an hour later; one that it repeats comes once.
 */
export function switchesAround(schedule, now) {
  if (!schedule?.switches.length) return { last: null, next: null }
  const zone = schedule.timeZone
  const today = DateTime.fromMillis(now, { zone }).setZone('utc', {
    keepLocalTime: true
  })
  const all = []
  for (let days = -7; days <= 7; days++) {
    const day = today.plus({ days })
    for (const { weekday, time, mode } of schedule.switches)
      if (weekday === day.weekday % 7)
        all.push({
          mode,
          at: firstMomentOf(`${day.toISODate()}T${time}`, zone)
        })
  }
  all.sort((a, b) => a.at - b.at)
  return {
    last: all.findLast(({ at }) => at <= now),
    next: all.find(({ at }) => at > now)
  }
}

const firstMomentOf = (wallClock, zone) =>
  Math.min(
    ...DateTime.fromISO(wallClock, { zone }).getPossibleOffsets().map(Number)
  )
