import { setTimeout as delay } from 'node:timers/promises'
import { DEFAULT_DAILY_MAILS, MailServer, MailServerBody } from '#protocol'
import { presentUser, userById } from '../accounts/users.js'
import { findValues } from '../database/rows.js'
import { HttpError } from '../http/errors.js'
import { createLimit } from '../http/limits.js'
import { route } from '../http/route.js'
import { SendError } from './errors.js'
import { sendMail } from './mail.js'

// The app waits 15 seconds for a reply.
const TEST_WAIT_MS = 12_000
const NONE = {
  source: 'none',
  host: '',
  port: 587,
  username: '',
  from: '',
  dailyLimit: DEFAULT_DAILY_MAILS
}

/** The administrator enters and tests the home's mail server. */
export function addMailServerRoutes(
  app,
  { db, vault, phones, mailServer, forwarding }
) {
  const tests = createLimit({ max: 20, seconds: 3600, what: 'test mails' })

  async function test({ userId }, settings) {
    await tests.take(userId)
    const { email } = presentUser(vault, await userById(db, userId))
    const tooSlow = async () => {
      await delay(TEST_WAIT_MS, null, { ref: false })
      throw new SendError('The mail server did not answer in time.', {
        field: 'host'
      })
    }
    await Promise.race([
      sendMail(settings, email, {
        subject: 'Smart Camera can send mail',
        text: 'This is a test of the mail server. Each person switches on alerts by e-mail under Account.'
      }),
      tooSlow()
    ])
  }

  function refuseIfOption() {
    if (mailServer.settings()?.source === 'option')
      throw new HttpError(
        409,
        "The server's --smtp option sets the mail server. Start it without that option first."
      )
  }

  /** The stored password is never sent to another server or under another name. */
  function passwordFor(given) {
    if (!given.username || given.password) return given.password
    const stored = mailServer.settings()
    if (
      ['host', 'port', 'username'].every(
        (name) => stored?.[name] === given[name]
      )
    )
      return stored.password
    throw new HttpError(400, 'Enter the password.', { field: 'password' })
  }

  async function finish() {
    await forwarding.retryNow({ channel: 'mail' })
    phones.changed(await findValues(db, 'users', 'id'), ['account'])
  }

  app.get(
    '/mail-server',
    route('admin', 'The mail server, without its password', {
      reply: MailServer
    }),
    async () => ({
      ...(mailServer.settings() ?? NONE),
      problem: await forwarding.problem({ channel: 'mail' })
    })
  )

  app.put(
    '/mail-server',
    route(
      'admin',
      'Send the caller a test mail, and keep these settings if that works',
      {
        body: MailServerBody
      }
    ),
    async ({ session, body }) => {
      refuseIfOption()
      const settings = { ...body, password: passwordFor(body) }
      await test(session, settings)
      await mailServer.save(settings)
      return finish()
    }
  )

  app.post(
    '/mail-server/test',
    route('admin', 'Send the caller a test mail'),
    async ({ session }) => {
      const settings = mailServer.settings()
      if (!settings) throw new HttpError(409, 'Enter a mail server first.')
      await test(session, settings)
      return finish()
    }
  )

  app.delete(
    '/mail-server',
    route('admin', 'Forget the mail server'),
    async () => {
      refuseIfOption()
      await mailServer.save(null)
      return finish()
    }
  )
}
