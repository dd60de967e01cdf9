import { z } from 'zod'
import { ClockTime, Id, Weekday } from './fields.js'
import { isNewer } from './firmware.js'
import { byEventType, DETECTION_KINDS, EventLabel } from './kinds.js'
import { tolerant } from './tolerant.js'

export const MAX_ZONES = 4
const MAX_RANGES = 50
// A thinner zone could lie between the motion detector's cells, and watch nothing.
const MIN_EXTENT = 0.02
// Sums such as 0.7 + 0.1 + 0.2 miss 1 by a rounding error.
const ROUNDING = 1e-6

const BOUNDS = "A zone's x, y, w and h are numbers from 0 to 1."
const Position = z.number(BOUNDS).min(0, BOUNDS).max(1, BOUNDS)
const Extent = Position.min(
  MIN_EXTENT,
  `A zone needs a width and a height of at least ${MIN_EXTENT}.`
)

/** A rectangle in fractions of the picture as it is shown, after rotation. It is watched, unless `ignore` is true. */
export const Zone = z
  .object(
    {
      x: Position,
      y: Position,
      w: Extent,
      h: Extent,
      ignore: z.boolean('ignore is true or false.').optional()
    },
    BOUNDS
  )
  .refine(
    ({ x, y, w, h }) => Math.max(x + w, y + h) <= 1 + ROUNDING,
    'A zone must lie inside the picture: x + w and y + h are at most 1.'
  )

export const Schedule = z.object({
  mode: z.enum(['always', 'custom'], 'A schedule is always or custom.'),
  ranges: z
    .array(
      z.object({
        weekday: Weekday,
        start: ClockTime,
        end: ClockTime
      })
    )
    .max(MAX_RANGES, `A schedule has at most ${MAX_RANGES} ranges.`)
    .default([])
})

export const Sensitivity = z.enum(
  ['low', 'medium', 'high'],
  'Sensitivity is low, medium or high.'
)

/** What the owner decides and the camera applies. */
const DetectionRules = z.object({
  ...byEventType(() => z.boolean()),
  sensitivity: Sensitivity,
  zones: z
    .array(Zone)
    .max(MAX_ZONES, `A camera has at most ${MAX_ZONES} zones.`),
  schedule: Schedule
})
export const DetectionConfig = DetectionRules.extend({
  cameraId: Id,
  pushEnabled: z.boolean(),
  /** The caller's own, like `pushEnabled`: only events with one of these alert them. Null is every event. */
  alertLabels: z
    .array(EventLabel)
    .min(1, 'Choose at least one label, or null for every event.')
    .max(20)
    .nullable()
})
export const DetectionPatch = DetectionConfig.strict().partial()

export const DEFAULT_DETECTION = {
  ...byEventType((type) => DETECTION_KINDS[type].onByDefault),
  sensitivity: 'medium',
  zones: [],
  schedule: { mode: 'always', ranges: [] }
}
/** Reads rules that another release stored or sent. It never fails. */
export const StoredDetection = tolerant(DetectionRules, DEFAULT_DETECTION)

const round = (value) => Math.max(0, Number(value.toFixed(6)))

/** The same part of the scene after the picture is rotated by 180°. */
export const turnZone = (zone) => ({
  ...zone,
  x: round(1 - zone.x - zone.w),
  y: round(1 - zone.y - zone.h)
})

/**
 * Whether a point of the picture counts: it lies in no ignored zone, and in a
 * watched one if there is any.
 */
export function isWatched(zones, x, y) {
  const holdsPoint = (zone) =>
    x >= zone.x && x <= zone.x + zone.w && y >= zone.y && y <= zone.y + zone.h
  if (zones.some((zone) => zone.ignore && holdsPoint(zone))) return false
  return zones.every((zone) => zone.ignore) || zones.some(holdsPoint)
}

/** An agent before 0.2.0 would watch a zone that it should ignore, and nothing else. */
export const canIgnoreZones = (firmwareVersion) =>
  !isNewer('0.2.0', firmwareVersion)

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
const DAY = 24 * 60
const WEEK = 7 * DAY

const minuteOfDay = (time) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

// Building a formatter costs far more than using one.
const formatters = new Map()

function minuteOfWeek(epochMs, timeZone) {
  if (!formatters.has(timeZone)) {
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        weekday: 'short',
        hour: 'numeric',
        minute: 'numeric',
        hourCycle: 'h23'
      })
    )
  }
  const parts = formatters.get(timeZone).formatToParts(epochMs)
  const { weekday, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value])
  )
  return WEEKDAYS.indexOf(weekday) * DAY + Number(hour) * 60 + Number(minute)
}

/** A range that ends at or before its start runs into the next day. */
const rangeMinutes = ({ start, end }) =>
  (minuteOfDay(end) - minuteOfDay(start) + DAY) % DAY || DAY

/**
 * Whether the schedule is active at a moment, by the wall clock of `timeZone`.
 * A range includes its start and not its end, and belongs to its start's day.
 */
export function isScheduled({ mode, ranges }, epochMs, timeZone) {
  if (mode === 'always') return true
  const now = minuteOfWeek(epochMs, timeZone)
  return ranges.some((range) => {
    const start = range.weekday * DAY + minuteOfDay(range.start)
    return (now - start + WEEK) % WEEK < rangeMinutes(range)
  })
}
