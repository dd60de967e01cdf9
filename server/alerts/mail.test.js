import assert from 'node:assert/strict'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { SMTPServer } from 'smtp-server'
import { addEvent, reportEvent } from '../events/testing.js'
import { startTestServer, until } from '../testing.js'
import { letterFor } from './letters.js'

async function start(t) {
  const post = { refusing: false, mails: [] }
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, done) =>
      done(post.refusing ? new Error('Busy') : null),
    async onData(stream, { envelope }, done) {
      const raw = (await text(stream))
        .replaceAll('=\r\n', '')
        .replaceAll('=3D', '=')
      post.mails.push({ to: envelope.rcptTo[0].address, raw })
      done()
    }
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  const server = await startTestServer(t, {
    smtp: `smtp://127.0.0.1:${smtp.server.address().port}`
  })
  t.after(() => smtp.close())
  const owner = await server.user('owner@example.com')
  await owner.ok.patch('/account', { emailAlerts: true })
  const camera = await server.camera(owner, { name: '<img src=x> $(id)' })
  const waiting = () =>
    server.parts.db
      .selectFrom('alerts')
      .select(['alertedAt', 'mailAt'])
      .where('mailAt', 'is not', null)
      .executeTakeFirst()
  const settled = () => until(async () => !(await waiting()))
  return { server, owner, camera, post, waiting, settled }
}

test('only those who asked, and may still see the camera, get a mail with a link', async (t) => {
  const { server, owner, camera, post, settled } = await start(t)
  const shares = []
  for (const [contact, emailAlerts] of [
    ['quiet@example.com', false],
    ['former@example.com', true]
  ]) {
    const user = await server.user(contact)
    await user.ok.patch('/account', { emailAlerts })
    const { id } = await owner.ok.post(`/cameras/${camera.id}/shares`, {
      inviteeContact: contact
    })
    shares.push(await user.ok.post(`/shares/${id}/accept`))
  }
  // The clock stands still, so the mail cannot leave before the changes below.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const id = await addEvent(camera)
  await reportEvent(camera, { id, type: 'human' })
  await owner.ok.delete(`/shares/${shares[1].id}`)
  t.mock.timers.tick(10_000)
  await settled()

  const alerts = post.mails.filter(({ raw }) => raw.includes('eventId'))
  assert.deepEqual(
    alerts.map(({ to }) => to),
    ['owner@example.com']
  )
  const [{ raw }] = alerts
  assert.ok(raw.includes('Subject: Person at <img src=x> $(id)\r\n'))
  assert.ok(raw.includes(`${server.url}/app/events?eventId=${id}\r\n`))
  assert.match(raw, /Content-Type: text\/plain/)
  assert.doesNotMatch(raw, /text\/html/)
})

test('a mail that the mail server refuses is sent later, across a restart', async (t) => {
  const { server, camera, post, waiting, settled } = await start(t)
  post.refusing = true
  await addEvent(camera)
  await until(async () => {
    const { alertedAt, mailAt } = await waiting()
    return mailAt > alertedAt + 60_000
  })
  await server.restart()
  post.refusing = false
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 120_000 })
  await settled()
  assert.equal(post.mails.length, 1)
})

test("several alerts make one mail, headed by the person, in the camera's time", () => {
  const item = {
    kind: 'event',
    cameraName: 'Porch',
    timeZone: 'Europe/London',
    startedAt: Date.parse('2026-07-01T21:30Z')
  }
  const { subject, text } = letterFor(
    [
      { ...item, type: 'human', eventId: 'a' },
      { ...item, kind: 'offline', cameraId: 'c' }
    ],
    'https://home.example'
  )
  assert.equal(subject, 'Person at Porch, and 1 more')
  assert.match(
    text,
    /^Person at Porch\nWed 1 Jul, 22:30:00 GMT\+1\nhttps:\/\/home.example\/app\/events\?eventId=a\n\nPorch is offline\n.*\n.*\/app\/cameras\/c\n/
  )
})
