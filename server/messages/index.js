import { UserError, isEmail, isLoopback } from '#protocol'

const TIMEOUT_MS = 15_000

/** A password goes to another machine only over TLS, even if a man in the middle hides STARTTLS. */
export function transportOptions(url) {
  const { hostname, username } = new URL(url)
  return {
    url,
    requireTLS: Boolean(username) && !isLoopback(hostname),
    // The defaults are minutes.
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 4 * TIMEOUT_MS
  }
}

async function createMailer({ smtp, mailFrom }) {
  const { default: nodemailer } = await import('nodemailer')
  const { hostname, username } = new URL(smtp)
  const account = decodeURIComponent(username)
  const from = mailFrom ?? {
    name: 'Smart Camera',
    address: isEmail(account) ? account : `smartcam@${hostname}`
  }
  const transport = nodemailer.createTransport(transportOptions(smtp), {
    from,
    disableFileAccess: true,
    disableUrlAccess: true
  })
  return (address, message) =>
    transport.sendMail({ ...message, to: { name: '', address } })
}

/** POSTs `{to, text}` as JSON. Credentials in the URL become basic authentication. */
function createTexter(gateway) {
  const url = new URL(gateway)
  const headers = { 'content-type': 'application/json' }
  if (url.username)
    headers.authorization = `Basic ${Buffer.from(decodeURIComponent(`${url.username}:${url.password}`)).toString('base64')}`
  url.username = url.password = ''
  return async (to, { text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS)
    })
    await response.body?.cancel()
    if (!response.ok)
      throw Object.assign(new Error(), { responseCode: response.status })
  }
}

/** Sends mail and texts through what the operator has set up. */
export async function createMessages(config) {
  const senders = {
    mail: config.smtp && (await createMailer(config)),
    sms: config.smsGateway && createTexter(config.smsGateway)
  }
  const channelFor = (contact) => {
    const channel = isEmail(contact) ? 'mail' : 'sms'
    return senders[channel] ? channel : 'console'
  }
  return {
    channelFor,
    /** `message` is `{subject, text}`; mail also takes nodemailer's other fields. Its errors are safe to log. */
    async send(contact, message) {
      const channel = channelFor(contact)
      try {
        await senders[channel](contact, message)
      } catch (error) {
        // A server's own words often quote the recipient.
        const cause =
          [error.code ?? error.cause?.code, error.responseCode]
            .filter(Boolean)
            .join(' ') || error.name
        throw new UserError(
          `The ${channel === 'mail' ? 'mail server' : 'SMS gateway'} did not take a message (${cause}). Check its address and credentials.`
        )
      }
    }
  }
}
