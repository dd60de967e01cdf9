import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { z } from 'zod'
import { Id, InvitationSecret, Time, visibleName } from './fields.js'

const EMAIL =
  /^[^\s\p{C}@<>(),;:"\\[\]]+@[\p{L}\p{N}\p{M}-]+(\.[\p{L}\p{N}\p{M}-]+)+$/u

export const isEmail = (contact) => contact.includes('@')

/** The one spelling of an address or number, or null when it is neither. */
function canonicalContact(typed) {
  // Phones wrap copied numbers in direction marks.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
  if (isEmail(text)) return EMAIL.test(text) ? text.toLowerCase() : null
  const phone = parsePhoneNumberFromString(text, { extract: false })
  return phone?.isPossible() && !phone.ext ? phone.number : null
}

const CONTACT_FORMAT =
  'Enter an e-mail address, or a phone number with its country code, such as +44 20 7946 0123.'

export const Contact = z
  .string(CONTACT_FORMAT)
  .max(254, CONTACT_FORMAT)
  .transform(canonicalContact)
  .pipe(z.string(CONTACT_FORMAT))

const TypedPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(256, 'Use at most 256 characters.')

const PASSWORD_RULE =
  'Use at least 8 characters, including a letter and a digit.'

export const Password = z
  .string(PASSWORD_RULE)
  .max(256, 'Use at most 256 characters.')
  .refine(
    (text) =>
      [...text].length >= 8 && /\p{L}/u.test(text) && /\p{Nd}/u.test(text),
    PASSWORD_RULE
  )

export const VerificationCode = z
  .string('Enter the 6-digit code.')
  .max(32)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.')

export const DisplayName = visibleName(40)
const deviceLabel = z.string().trim().max(100).optional()
/** Ties a code to the request that asked for it. */
const attempt = Id.optional()

export const RegisterBody = z.object({
  contact: Contact,
  password: Password,
  displayName: DisplayName.optional(),
  /** The secret in an invitation's link. With it there is no code, and the reply is SignedIn. */
  invitation: InvitationSecret.optional(),
  deviceLabel
})
export const VerifyBody = z.object({
  contact: Contact,
  code: VerificationCode,
  attempt,
  deviceLabel
})
export const ConfirmContactBody = z.object({ code: VerificationCode, attempt })
export const LoginBody = z.object({
  contact: Contact,
  password: TypedPassword,
  deviceLabel
})
export const ResendBody = z.object({ contact: Contact, attempt })
export const ForgotBody = z.object({ contact: Contact })
export const ResetBody = VerifyBody.extend({ newPassword: Password })
export const ChangePasswordBody = z.object({
  currentPassword: TypedPassword,
  newPassword: Password
})
export const DeleteAccountBody = z.object({ password: TypedPassword })

/** Alerts by e-mail; with their picture; to the person's alert address; even when a device has shown them. */
const SWITCHES = ['emailAlerts', 'mailPictures', 'addressAlerts', 'forwardAll']
export const byAccountSwitch = (valueOf) =>
  Object.fromEntries(SWITCHES.map((name) => [name, valueOf(name)]))

export const AccountPatch = z
  .strictObject({
    displayName: DisplayName,
    ...byAccountSwitch(() => z.boolean())
  })
  .partial()

/**
 * `delivery` is the channel that the server has for this kind of contact. With
 * `invitedOnly`, the code of someone who was not invited is in the console instead.
 */
export const CodeSent = z.object({
  attempt: Id,
  delivery: z.enum(['mail', 'sms', 'console']),
  invitedOnly: z.boolean()
})
export const SignedIn = z.object({ token: z.string() })

export const User = z.object({
  id: Id,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** False for an account made by a link, until a code has proved its contact. */
  contactConfirmed: z.boolean().default(true),
  displayName: z.string(),
  /** Whether this account sets up the home's IP cameras, mail and alert addresses. */
  administrator: z.boolean().default(false),
  ...byAccountSwitch(() => z.boolean().default(false)),
  createdAt: Time
})

export const Session = z.object({
  id: Id,
  userId: Id,
  deviceLabel: z.string(),
  lastSeen: Time,
  /** When it last confirmed that it had shown an alert. */
  lastAlertAt: Time.nullable().default(null),
  current: z.boolean()
})

/** `GET /info`, open to anyone. `mail` says whether alerts by e-mail can be sent. */
export const ServerInfo = z.object({
  name: z.literal('smartcam'),
  version: z.string(),
  demo: z.boolean(),
  practice: z.boolean(),
  mail: z.boolean(),
  retention: z.object({ days: z.number(), bytes: z.number() })
})

export const DiagnosticsBody = z.strictObject({
  deviceId: z.string().max(100),
  platform: z.string().max(100),
  message: z.string().max(2000),
  stack: z.string().max(16000).optional()
})

/** The same socket.io server, pinging once a minute, so that a phone in the background can rest its radio. */
export const IDLE_SOCKET_PATH = '/socket.io-idle/'
