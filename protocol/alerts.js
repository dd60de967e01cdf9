import { z } from 'zod'
import { Contact, isEmail } from './accounts.js'
import { isAtHome } from './addresses.js'
import { Event } from './events.js'
import { Id, Time } from './fields.js'

const VISIT_GAP_MS = 60_000

/**
 * Whether an event continues a visit: the events of someone who crosses the cameras of one
 * group. Each has `cameraId`, and `startedAt` in ms. A camera counts once, so a visit ends.
 */
export const continuesVisit = (events, { cameraId, startedAt }) =>
  events.every((event) => event.cameraId !== cameraId) &&
  events.some((event) => Math.abs(event.startedAt - startedAt) <= VISIT_GAP_MS)

const delivery = {
  /** When the server raised it. A phone keeps the latest for `CatchUp`. */
  alertedAt: Time,
  missed: z.boolean()
}

/** The events that share one notification. `event` is the one that names and pictures it. */
const Visit = z.object({
  id: Id,
  cameras: z.array(z.object({ id: Id, name: z.string() })),
  event: Event
})

export const Alert = Event.extend({
  ...delivery,
  /** For `AlertsShown`. */
  alertId: Id.nullable().default(null),
  /** The notification is updated without sounding. */
  silent: z.boolean(),
  /** Null while only one camera has seen it. */
  visit: Visit.nullable().default(null)
})

export const Notice = z.object({
  id: Id,
  kind: z.enum(['offline', 'clip-failed', 'test']),
  cameraId: Id,
  cameraName: z.string(),
  /** When it happened: for `offline`, when the camera stopped. */
  at: Time,
  ...delivery
})

/** A device emits `alerts-shown` with the `alertId` of alerts, or the `id` of notices, that it has shown. */
export const AlertsShown = z.object({ ids: z.array(Id).min(1).max(100) })

/**
 * A phone emits `seen-alerts` with this on every connect: the latest `alertedAt` or
 * `CaughtUp.until` that it holds, or null the first time.
 */
export const CatchUp = z.object({ until: Time.nullable() })

/** The acknowledgement. Of `missed` alerts and notices, the newest 20 were just sent again. */
export const CaughtUp = z.object({ until: Time, missed: z.int() })

const typed = (max) =>
  z.string().trim().max(max, `Use at most ${max} characters.`)
const wholeNumber = (min, max) => {
  const rule = `Enter a whole number from ${min} to ${max}.`
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule)
}

/** Gmail takes 500 a day. */
export const DEFAULT_DAILY_MAILS = 400

export const MailServerBody = z.strictObject({
  host: typed(253)
    .toLowerCase()
    .regex(
      /^[\p{L}\p{N}][\p{L}\p{N}._-]*$/u,
      'Enter only the server’s name, such as smtp.example.com.'
    ),
  port: wholeNumber(1, 65535),
  username: typed(254).default(''),
  /** Empty keeps the stored one, while host, port and user name stay the same. */
  password: z.string().max(1024).default(''),
  from: typed(254)
    .refine(
      (text) => !text || (isEmail(text) && Contact.safeParse(text).success),
      'Enter an e-mail address, or leave this empty.'
    )
    .default(''),
  dailyLimit: wholeNumber(50, 100_000).default(DEFAULT_DAILY_MAILS)
})

/** Why the last try failed, in a sentence. Null while all is well. */
const problem = z.string().nullable()

export const MailServer = z.object({
  /** `option` is the server's `--smtp`, which the app cannot change. */
  source: z.enum(['none', 'app', 'option']),
  host: z.string(),
  port: z.int(),
  username: z.string(),
  from: z.string(),
  dailyLimit: z.int(),
  problem
})

export const AlertAddressKind = z.enum(
  ['ntfy', 'gotify', 'webhook'],
  'The kind is ntfy, gotify or webhook.'
)

function parseUrl(text) {
  try {
    return new URL(text)
  } catch {
    return null
  }
}

export const AlertAddressBody = z.strictObject({
  /** The account whose alerts it takes. */
  contact: Contact,
  kind: AlertAddressKind,
  url: typed(2000)
    .refine((text) => /^https?:$/.test(parseUrl(text)?.protocol), {
      error: 'Enter an address that begins with https:// or http://.',
      abort: true
    })
    .refine((text) => {
      const { protocol, hostname } = new URL(text)
      return protocol === 'https:' || isAtHome(hostname)
    }, 'Outside your home network, use https://. Plain HTTP would show your pictures to others.'),
  token: typed(500)
    .regex(/^[!-~]*$/, 'A token has no spaces or accents.')
    .default('')
})

/** The rest of the address is as good as a password, so only its host is given back. */
const AddressInBrief = z.object({
  kind: AlertAddressKind,
  host: z.string(),
  problem
})

export const AlertAddress = AddressInBrief.extend({
  id: Id,
  contact: z.string(),
  /** Whether that person has switched it on. */
  enabled: z.boolean()
})

/** How the caller's alerts fare by mail and by their address, if they have one. */
export const Forwarding = z.object({
  mailProblem: problem,
  address: AddressInBrief.nullable()
})
