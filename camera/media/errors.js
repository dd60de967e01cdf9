// Why a source gives no picture: a word for programs, and a cause with its remedy for people.
import { UserError } from '#protocol'

const CAUSES = {
  login: 'it refused the user name or password. Check both',
  notFound:
    'it has no stream at that path. Look the path up in the manual of the camera',
  busy: 'it has too many connections. Close another app or recorder that uses it',
  refused:
    'it refused the connection. Check the port, and that RTSP is turned on',
  unknownHost:
    'its host name is unknown. Check the spelling, or use its IP address',
  noAnswer: 'it did not answer. Check that it is on, and on this network',
  otherKey:
    'its certificate has changed, so it may be another device. If you reset or replaced the camera, enter its password again',
  hungUp: 'it closed the connection',
  noPicture: 'it has no picture. Give a camera, a video or an image'
}

// Matched against the messages of ffmpeg and of Node's sockets. A third entry is a cause with no word of its own.
const PATTERNS = [
  [/\b40[13] |Unauthorized|authorization failed/i, 'login'],
  [/\b(453|429|503) /, 'busy'],
  [/\b40[04] |Not Found/, 'notFound'],
  [/Connection refused|ECONNREFUSED/i, 'refused'],
  [/resolve hostname|ENOTFOUND|EAI_AGAIN/i, 'unknownHost'],
  [/timed ?out|No route|unreach|EHOSTDOWN/i, 'noAnswer'],
  [/ECONNRESET|EPIPE/, 'hungUp'],
  [
    /\bcertificate\b.*\b(verify|verification) failed/i,
    'other',
    'ffmpeg does not trust its certificate. Add it to those that this computer trusts'
  ],
  [
    /Permission denied/i,
    'other',
    'permission was denied. Let this user read it (for a device, join the video or audio group)'
  ],
  [/resource busy/i, 'busy', 'another program is using it. Close that program'],
  [
    /Invalid data|moov atom/i,
    'other',
    'it is not in a format that ffmpeg reads. Check that it plays elsewhere'
  ]
]

/** `reason` is a key of CAUSES, or 'other'. `sourceFailure` makes a sentence of it. */
export class SourceError extends UserError {
  constructor(reason, cause = CAUSES[reason]) {
    super(cause)
    // To whoever asks why, a camera that hangs up has not answered.
    this.reason = reason === 'hungUp' ? 'noAnswer' : reason
  }
}

/** The SourceError for a program's complaints. `lastLine` is quoted when they are of no known kind. */
export function explain(complaints, lastLine = complaints) {
  const known = PATTERNS.find(([pattern]) => pattern.test(complaints))
  return known
    ? new SourceError(...known.slice(1))
    : new SourceError('other', `${lastLine}. Check that it plays elsewhere`)
}

/** Any failure of `source`, as a whole sentence that is safe to show. */
export function sourceFailure(source, error) {
  if (error instanceof UserError && !(error instanceof SourceError))
    return error
  const { reason, message, challenges, headers } =
    error instanceof SourceError
      ? error
      : explain(`${error.code} ${error.message}`, error.message)
  const hint =
    reason === 'login' && source.loginHasEscape
      ? ', and write a percent sign in the address as %25'
      : ''
  return Object.assign(
    new UserError(`Cannot use ${source.label}: ${message}${hint}.`),
    { reason, triedLogin: source.hasLogin, challenges, headers }
  )
}
