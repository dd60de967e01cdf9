import { z } from 'zod'
import { ClockTime, Id, Time, TimeZone, Weekday } from './fields.js'

export const Mode = z.enum(
  ['home', 'away', 'night'],
  'The mode is home, away or night.'
)

/** What a camera does. `record` alerts nobody, `live` records nothing, and `off` captures nothing. */
export const Guard = z.enum(
  ['alert', 'record', 'live', 'off'],
  'Choose alert, record, live or off.'
)

/** A group's guard in each mode. */
export const GroupModes = z.strictObject({
  home: Guard,
  away: Guard,
  night: Guard
})
export const DEFAULT_MODES = { home: 'alert', away: 'alert', night: 'alert' }

export const records = (guard) => guard !== 'live' && guard !== 'off'

const Person = z.object({ id: Id, name: z.string() })

/** One owner's mode, as the owner or a member of their family sees it. */
export const ModeStatus = z.object({
  mode: Mode,
  ownerId: Id,
  ownerName: z.string(),
  canSwitch: z.boolean(),
  /** Null until the first switch. */
  setAt: Time.nullable(),
  /** Null when the schedule set it, or that person has deleted their account. */
  setBy: Person.nullable(),
  setBySchedule: z.boolean(),
  next: z.object({ mode: Mode, at: Time }).nullable()
})

/** `ownerId` is for a family member who may switch that owner's mode. */
export const ModeBody = z.strictObject({ mode: Mode, ownerId: Id.optional() })

const MAX_SWITCHES = 70
const MAX_SWITCHERS = 500

/** Weekly switches of the mode, by the wall clock of `timeZone`. */
export const ModeSchedule = z.object({
  timeZone: TimeZone,
  switches: z
    .array(z.object({ weekday: Weekday, time: ClockTime, mode: Mode }))
    .max(MAX_SWITCHES, `A schedule has at most ${MAX_SWITCHES} switches.`)
    .refine(
      (switches) =>
        new Set(switches.map(({ weekday, time }) => weekday + time)).size ===
        switches.length,
      'The schedule has a switch at that day and time already.'
    )
})

export const ModeSettings = z.object({
  schedule: ModeSchedule.nullable(),
  /** Everyone whom the owner could let switch the mode. */
  family: z.array(Person.extend({ contact: z.string() })),
  /** Those of them who may. */
  switcherIds: z.array(Id).max(MAX_SWITCHERS)
})

export const ModeSettingsPatch = ModeSettings.omit({ family: true })
  .strict()
  .partial()
