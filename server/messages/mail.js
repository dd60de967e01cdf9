import { DEFAULT_DAILY_MAILS, isEmail, isLoopback } from '#protocol'
import { readMeta, writeMeta } from '../database/meta.js'
import { SendError } from './errors.js'

const META_NAME = 'mailServer'
const TIMEOUT_MS = 10_000
const TLS_PORT = 465

/** Settings from `--smtp`. nodemailer reads the URL itself, since its query may hold options. */
export function settingsFromOption({ smtp: url, mailFrom: from = '' }) {
  const { protocol, hostname, port, username } = new URL(url)
  return {
    source: 'option',
    url,
    host: hostname,
    port: Number(port) || (protocol === 'smtps:' ? TLS_PORT : 587),
    username: decodeURIComponent(username),
    from,
    dailyLimit: DEFAULT_DAILY_MAILS
  }
}

export const transportOptions = ({ url, host, port, username, password }) => ({
  ...(url
    ? { url }
    : {
        host,
        port,
        secure: port === TLS_PORT,
        auth: username ? { user: username, pass: password } : undefined
      }),
  // A password goes to another machine only over TLS, even if a man in the middle hides STARTTLS.
  requireTLS: Boolean(username) && !isLoopback(host),
  // The defaults are minutes.
  dnsTimeout: TIMEOUT_MS,
  connectionTimeout: TIMEOUT_MS,
  greetingTimeout: TIMEOUT_MS,
  socketTimeout: 6 * TIMEOUT_MS
})

/** The cause in words, and the setting to check. */
function causeOf({ code, command, responseCode, message }) {
  if (code === 'EAUTH')
    return [
      'refused the user name or password. Many providers need an app password',
      'password'
    ]
  if (responseCode === 530)
    return ['needs a user name and password', 'username']
  if (code === 'ETLS')
    return [
      'offers no encryption on this port, so no password was sent',
      'port'
    ]
  if (command === 'MAIL FROM') return ['refused the sender', 'from']
  if (command === 'RCPT TO') return ['refused the recipient']
  if (responseCode) return ['refused the mail']
  if (/certificate|altnames/i.test(message))
    return ['has a certificate that cannot be trusted under this name', 'host']
  if (code === 'EDNS') return ['was not found under this name', 'host']
  return ['did not answer. Check its name and port', 'host']
}

function asSendError(error) {
  const [cause, field] = causeOf(error)
  const { code, responseCode } = error
  return new SendError(
    `The mail server ${cause} (${responseCode ?? code ?? error.name}).`,
    {
      field,
      permanent: responseCode >= 500
    }
  )
}

/** Sends `mail`, which has nodemailer's fields. With no `to`, it only signs in. */
export async function sendMail(settings, to, mail) {
  const { default: nodemailer } = await import('nodemailer')
  const { host, username, from, url } = settings
  const address = from || (isEmail(username) ? username : `smartcam@${host}`)
  const transport = nodemailer.createTransport(transportOptions(settings), {
    // `--mail-from` may carry a name of its own.
    from: url && from ? from : { name: 'Smart Camera', address },
    headers: { 'Auto-Submitted': 'auto-generated' },
    disableFileAccess: true,
    disableUrlAccess: true
  })
  await (
    to
      ? transport.sendMail({ ...mail, to: { name: '', address: to } })
      : transport.verify()
  ).catch((error) => Promise.reject(asSendError(error)))
}

/** The mail server in use: that of `--smtp`, or else the one that the administrator has entered. */
export async function openMailServer({ config, db, vault }) {
  const sealed = await readMeta(db, META_NAME)
  let entered = sealed && JSON.parse(vault.open(sealed))
  return {
    /** Null when there is none. */
    settings: () =>
      config.smtp
        ? settingsFromOption(config)
        : entered
          ? { ...entered, source: 'app' }
          : null,
    async save(settings) {
      await writeMeta(
        db,
        META_NAME,
        settings && vault.seal(JSON.stringify(settings))
      )
      entered = settings
    }
  }
}
