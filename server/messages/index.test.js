import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import test from 'node:test'
import nodemailer from 'nodemailer'
import pino from 'pino'
import { freePort } from '../../tests/support/processes.js'
import { PASSWORD, startTestServer, until } from '../testing.js'
import { settingsFromOption, transportOptions } from './mail.js'
import { startMailbox } from './testing.js'

async function listening(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close())
  return `127.0.0.1:${server.address().port}`
}

const register = (server, contact) =>
  server.ok.post('/auth/register', { contact, password: PASSWORD })

test("codes are mailed to invited people; the rest go to the console, the first account's too", async (t) => {
  const mailbox = await startMailbox(t)
  const server = await startTestServer(t, { smtp: mailbox.url })
  const codeFor = (contact) =>
    until(() =>
      mailbox.mails.some(
        ({ to, raw }) => to === contact && /code is \d{6}/.test(raw)
      )
    )

  assert.equal(
    (await register(server, 'first@example.com')).delivery,
    'console'
  )
  assert.match(server.printed.pop(), /for first@example.com: \d{6}$/)

  const owner = await server.user()
  await owner.ok.post(`/cameras/${(await server.camera(owner)).id}/shares`, {
    inviteeContact: 'invited@example.com'
  })
  const replies = [
    await register(server, 'stranger@example.com'),
    await register(server, 'invited@example.com')
  ]
  await codeFor('invited@example.com')
  assert.ok(replies.every(({ invitedOnly }) => invitedOnly))
  assert.ok(mailbox.mails.length === 1)
  assert.match(
    server.printed.join(),
    /^Verification code for stranger@example.com: \d{6}$/
  )
})

test('a text goes to the gateway, and to the console when the gateway refuses', async (t) => {
  const calls = []
  const gateway = createServer(async (request, response) => {
    calls.push({
      ...(await json(request)),
      authorization: request.headers.authorization
    })
    response.writeHead(calls.length > 1 ? 500 : 200).end()
  })
  const logged = []
  const server = await startTestServer(t, {
    smsGateway: `http://home:p%40ss@${await listening(t, gateway)}/send`,
    openRegistration: true,
    log: pino({}, { write: (line) => logged.push(line) })
  })
  await server.user()

  assert.equal((await register(server, '+44 20 7946 0123')).delivery, 'sms')
  const call = await until(() => calls[0])
  assert.equal(call.to, '+442079460123')
  assert.equal(call.authorization, `Basic ${btoa('home:p@ss')}`)
  assert.match(call.text, /code is \d{6}/)

  await register(server, '+442079460124')
  assert.match(await until(() => server.printed[0]), /\+442079460124: \d{6}/)
  assert.match(logged.join(), /SMS gateway did not take a message \(500\)/)
  assert.doesNotMatch(logged.join(), /7946/)
})

test('a code is printed when the mail server hangs', async (t) => {
  const mailbox = Object.assign(await startMailbox(t), { hangs: true })
  const server = await startTestServer(t, {
    smtp: mailbox.url,
    codeWaitMs: 100
  })
  const { contact } = await server.user()
  await server.ok.post('/auth/forgot', { contact })
  assert.match(
    await until(() => server.printed[0], { timeout: 30_000 }),
    /: \d{6}$/
  )
})

test('a mail password is sent to another machine only over TLS', () => {
  const settings = (url) => {
    const { host, auth, requireTLS } = nodemailer.createTransport(
      transportOptions(settingsFromOption({ smtp: url }))
    ).options
    return [host, auth?.pass, requireTLS]
  }
  assert.deepEqual(
    [
      'smtp://me:p%25ss@mail.test:587',
      'smtp://relay.test',
      'smtp://me:pass@localhost:1025'
    ].map(settings),
    [
      ['mail.test', 'p%ss', true],
      ['relay.test', undefined, false],
      ['localhost', 'pass', false]
    ]
  )
})

test('the administrator enters a mail server, which is kept only if it works', async (t) => {
  const mailbox = await startMailbox(t, { password: 'p@ss/word' })
  const server = await startTestServer(t)
  const admin = await server.user()
  const settings = {
    host: '127.0.0.1',
    port: mailbox.port,
    username: 'me@example.com'
  }
  const put = (changes) =>
    admin.put('/mail-server', { ...settings, ...changes })
  const canMail = async () => (await server.ok.get('/info')).mail

  assert.match(
    (await put({ password: 'wrong' })).body.message,
    /user name or password.*535/
  )
  assert.equal(
    (await put({ password: 'x', port: await freePort() })).body.field,
    'host'
  )
  assert.equal(await canMail(), false)

  assert.equal((await put({ password: mailbox.password })).status, 204)
  assert.equal(mailbox.mails[0].to, admin.contact)
  await server.restart()
  const said = await admin.ok.get('/mail-server')
  assert.deepEqual(said, {
    ...settings,
    source: 'app',
    from: '',
    dailyLimit: 400,
    problem: null
  })
  const stored = await server.parts.db.selectFrom('meta').selectAll().execute()
  assert.doesNotMatch(JSON.stringify(stored), /p@ss/)

  // The stored password serves the same server, and no other.
  assert.equal((await put({ dailyLimit: 100 })).status, 204)
  const { connections } = mailbox
  assert.equal((await put({ host: 'localhost' })).body.field, 'password')
  assert.equal(mailbox.connections, connections)

  await server.ok.post('/auth/forgot', { contact: admin.contact })
  await until(() => /code is/.test(mailbox.mails.at(-1).raw))
  await admin.ok.delete('/mail-server')
  assert.equal(await canMail(), false)
  await server.restart({ smtp: mailbox.url })
  assert.match((await put({ password: 'x' })).body.message, /--smtp/)
})
