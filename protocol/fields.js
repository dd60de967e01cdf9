import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

export const Id = z.string().regex(/^[\w-]{1,64}$/, 'This is not an id.')
export const Time = z.iso.datetime({ offset: true })

const CLOCK = 'Write a time as HH:mm, from 00:00 to 23:59.'
export const ClockTime = z
  .string(CLOCK)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, CLOCK)

const WEEKDAY = 'A weekday is a whole number from 0 (Sunday) to 6 (Saturday).'
export const Weekday = z.int(WEEKDAY).min(0, WEEKDAY).max(6, WEEKDAY)

export const InvitationSecret = z
  .string()
  .trim()
  .max(100, 'This is not an invitation.')

const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u
const CONTROL = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u
// The longest emoji takes 15 code units; only stacked marks need more.
const UNITS_PER_CHARACTER = 32

/** A trimmed, one-line name of 1 to `max` characters as a person counts them. */
export const visibleName = (max) =>
  z
    .string('Enter a name.')
    .trim()
    .refine((name) => !INVISIBLE.test(name), {
      error: 'Enter a name.',
      abort: true
    })
    .refine(
      (name) =>
        name.length <= max * UNITS_PER_CHARACTER && countGraphemes(name) <= max,
      `Use at most ${max} characters.`
    )
    .refine(
      (name) => !CONTROL.test(name) && !/\p{Cs}/u.test(name),
      'A name cannot hold line breaks or control characters.'
    )

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }))
  } catch {
    return false
  }
}

export const TimeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Use an IANA time zone, such as Europe/London.')
