import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

/**
 * A mail server on loopback that keeps its `mails`. With a `password`, it asks for a login.
 * Setting `refusal` to a reply code refuses every recipient, and `hangs` leaves mails unanswered.
 */
export async function startMailbox(t, { password } = {}) {
  const mailbox = { mails: [], password, connections: 0 }
  const refusal = (responseCode) =>
    Object.assign(new Error('No'), { responseCode })
  const smtp = new SMTPServer({
    disabledCommands: password ? ['STARTTLS'] : ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => (mailbox.connections++, done()),
    onAuth: (login, _session, done) =>
      login.password === mailbox.password
        ? done(null, { user: login.username })
        : done(refusal(535)),
    onRcptTo: (_to, _session, done) =>
      done(mailbox.refusal && refusal(mailbox.refusal)),
    async onData(stream, { envelope }, done) {
      const raw = (await text(stream))
        .replaceAll('=\r\n', '')
        .replaceAll('=3D', '=')
      if (mailbox.hangs) return
      const subject = /^Subject: (.*)\r$/m.exec(raw)[1]
      mailbox.mails.push({ to: envelope.rcptTo[0].address, subject, raw })
      done()
    }
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  t.after(() => smtp.close())
  const { port } = smtp.server.address()
  return Object.assign(mailbox, { port, url: `smtp://127.0.0.1:${port}` })
}
