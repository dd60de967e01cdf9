// A span is what the timeline shows: `{start, end, ticks, labelEvery, isHour}`, with times in ms.
import { DETECTION_KINDS, EventType } from 'protocol'
import { atHour } from 'src/dates'

const HOUR = 3_600_000
export const LANES = EventType.options

/** A day has its true length of 23, 24 or 25 hours. */
export const spanOfDay = (day) => ({
  start: +atHour(day, 0),
  end: +atHour(day, 24),
  ticks: [0, 3, 6, 9, 12, 15, 18, 21].map((hour) => +atHour(day, hour)),
  labelEvery: 2
})

export function hourAround(time, day) {
  const start = Date.parse(time) - ((Date.parse(time) - day.start) % HOUR)
  const ticks = [0, 1, 2, 3].map((quarter) => start + (quarter * HOUR) / 4)
  return { start, end: start + HOUR, ticks, labelEvery: 1, isHour: true }
}

/** Places times from 0 to 1. */
export const scaleOf =
  ({ start, end }) =>
  (time) =>
    (new Date(time) - start) / (end - start)

export const inSpan =
  ({ start, end }) =>
  ({ startedAt }) =>
    Date.parse(startedAt) >= start && Date.parse(startedAt) < end

/** An event lies in the lanes of its type and its labels. A type from a newer server goes in the first. */
export const inLane =
  (lane) =>
  ({ type, labels = [] }) =>
    Math.max(0, LANES.indexOf(type)) === lane ||
    labels.includes(DETECTION_KINDS[LANES[lane]].label)

/**
 * The marker nearest to `at`, followed by the others within `reach` of it. They are those of
 * `lane`, unless it has none in the span.
 */
export function nearestMarkers(markers, span, { lane, at, reach }) {
  const shown = markers.filter(inSpan(span))
  const own = shown.filter(inLane(lane))
  const place = ({ startedAt }) => scaleOf(span)(startedAt)
  const sorted = (own.length ? own : shown).sort(
    (a, b) => Math.abs(place(a) - at) - Math.abs(place(b) - at)
  )
  return sorted.filter(
    (marker) => Math.abs(place(marker) - place(sorted[0])) <= reach
  )
}
