import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addEvent, reportEvent } from '../events/testing.js'
import { startMailbox } from '../messages/testing.js'
import { startTestServer, until } from '../testing.js'
import { mailText } from './letters.js'

const MINUTE = 60_000

/** Alerts wait ten minutes for a device, so nothing is mailed until a test lets time `pass`. */
async function start(t, options) {
  const mailbox = await startMailbox(t)
  const server = await startTestServer(t, {
    smtp: mailbox.url,
    confirmWaitMs: 10 * MINUTE,
    ...options
  })
  const owner = await server.user('owner@example.com')
  await owner.ok.patch('/account', { emailAlerts: true })
  const camera = await server.camera(owner, { name: 'Porch' })

  const realNow = Date.now
  let ahead = 0
  t.mock.method(Date, 'now', () => realNow() + ahead)
  const due = () =>
    server.parts.db
      .selectFrom('alerts')
      .select('id')
      .where('mailAt', '<=', server.parts.clock.now())
      .executeTakeFirst()
  /** Moves the clock, and waits until every alert that is due was sent or put off. */
  async function pass(ms = 10 * MINUTE) {
    ahead += ms
    await server.parts.clock.check()
    await until(async () => !(await due()))
  }
  const subjects = () => mailbox.mails.splice(0).map(({ subject }) => subject)
  return { server, owner, camera, mailbox, pass, subjects }
}

test('only those who asked, and may still see the camera, get a mail with a link', async (t) => {
  const { server, owner, camera, mailbox, pass } = await start(t)
  await owner.ok.patch(`/cameras/${camera.id}`, { name: '<img src=x> $(id)' })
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
  const id = await addEvent(camera)
  await reportEvent(camera, { id, type: 'human' })
  await owner.ok.delete(`/shares/${shares[1].id}`)
  await pass()

  const [{ to, subject, raw }, ...more] = mailbox.mails
  assert.deepEqual(
    [to, subject, more],
    ['owner@example.com', 'Person at <img src=x> $(id)', []]
  )
  assert.ok(raw.includes(`${server.url}/app/events?eventId=${id}\r\n`))
  assert.match(raw, /Content-Type: text\/plain/)
  assert.doesNotMatch(raw, /text\/html|image\/jpeg/)

  await owner.ok.patch('/account', { mailPictures: true })
  await addEvent(camera, { thumbnail: Buffer.from('a picture') })
  await pass()
  assert.match(
    mailbox.mails[1].raw,
    new RegExp(`image/jpeg[^]*${btoa('a picture')}`)
  )
})

test('an alert that a device has shown is not mailed, and the device is listed', async (t) => {
  const { server, owner, camera, pass, subjects } = await start(t)
  const stranger = await server.user()
  async function alertAndConfirm(user, type) {
    // A socket does not outlast a jump of the clock.
    const [phone, device] = [await owner.connect(), await user.connect()]
    const id = await addEvent(camera, { type })
    const { alertId } = await until(() =>
      phone.received('alert').find((alert) => alert.id === id)
    )
    await device.emitWithAck('alerts-shown', { ids: [alertId] })
    await pass()
    return subjects()
  }
  const lastAlertAt = async () =>
    (await owner.ok.get('/sessions'))[0].lastAlertAt

  assert.deepEqual(await alertAndConfirm(stranger, 'sound'), ['Sound at Porch'])
  assert.equal(await lastAlertAt(), null)
  assert.deepEqual(await alertAndConfirm(owner, 'motion'), [])
  assert.ok(await lastAlertAt())

  const phone = await owner.connect()
  await owner.ok.post(`/cameras/${camera.id}/test-alert`)
  const { id } = await until(() =>
    phone.received('notice').find(({ kind }) => kind === 'test')
  )
  await phone.emitWithAck('alerts-shown', { ids: [id] })
  await pass()
  assert.deepEqual(subjects(), ['Test alert from Porch'])

  await owner.ok.patch('/account', { forwardAll: true })
  assert.deepEqual(await alertAndConfirm(owner, 'human'), ['Person at Porch'])
})

test('a windy tree is gathered into few mails, and leaves room for people and codes', async (t) => {
  const { server, owner, camera, pass, subjects } = await start(t, {
    confirmWaitMs: 0
  })
  const gust = async (type) => {
    const id = await addEvent(camera, { type, thumbnail: null })
    await pass(0)
    return id
  }
  for (let count = 0; count < 13; count++) await gust('motion')
  assert.deepEqual(subjects(), Array(10).fill('Motion at Porch'))
  await server.restart()
  const id = await gust('motion')
  assert.deepEqual(subjects(), [])

  await reportEvent(camera, { id, type: 'human' })
  await pass(0)
  assert.deepEqual(subjects(), ['Person at Porch, and 3 more'])
  await server.ok.post('/auth/forgot', { contact: owner.contact })
  await until(() => subjects().includes('Your Smart Camera code'))

  await gust('motion')
  await gust('motion')
  await pass()
  assert.deepEqual(subjects(), ['Motion at Porch, and 1 more'])
})

test('a mail that is put off is sent later, across a restart', async (t) => {
  const { server, camera, mailbox, pass, subjects } = await start(t)
  mailbox.refusal = 451
  await addEvent(camera)
  await pass()
  await server.restart()
  mailbox.refusal = null
  await pass(MINUTE)
  assert.deepEqual([subjects(), mailbox.connections], [['Motion at Porch'], 2])
})

test('a permanent refusal is shown, and is tried ever less often', async (t) => {
  const { owner, camera, mailbox, pass, subjects } = await start(t)
  const problems = async () => [
    (await owner.ok.get('/account/forwarding')).mailProblem,
    (await owner.ok.get('/mail-server')).problem
  ]
  mailbox.refusal = 550
  const tries = []
  for (const minutes of [10, 20, 11, 50, 11]) {
    await addEvent(camera, { type: 'human' })
    await pass(minutes * MINUTE)
    tries.push(mailbox.connections)
  }
  assert.deepEqual(tries, [1, 1, 2, 2, 3])
  assert.deepEqual(
    await problems(),
    Array(2).fill('The mail server refused the recipient (550).')
  )

  mailbox.refusal = null
  await owner.ok.post('/mail-server/test')
  await pass(0)
  assert.equal(subjects()[1], 'Person at Porch, and 4 more')
  assert.deepEqual(await problems(), [null, null])
})

test('mail still goes after the clock was a year ahead', async (t) => {
  const { camera, pass, subjects } = await start(t, { confirmWaitMs: 0 })
  for (const years of [1, -1]) {
    await pass(years * 365 * 24 * 60 * MINUTE)
    await addEvent(camera)
    await pass(0)
    assert.deepEqual(subjects(), ['Motion at Porch'])
  }
})

test('a visit makes one mail, which names each camera', async (t) => {
  const { server, owner, camera, pass, subjects } = await start(t)
  const hall = await server.camera(owner, { name: 'Hall' })
  await owner.ok.post('/groups', {
    name: 'Front',
    cameraIds: [camera.id, hall.id]
  })
  await addEvent(camera, { startedAt: Date.now() - 2000 })
  await addEvent(hall, { type: 'human' })
  await pass()
  assert.deepEqual(subjects(), ['Person at Porch, then Hall'])
})

test("several alerts make one mail, headed by the person, in the camera's time", () => {
  const item = {
    cameraNames: ['Porch'],
    camera: { id: 'c', timeZone: 'Europe/London' },
    at: Date.parse('2026-07-01T21:30Z')
  }
  const { subject, text } = mailText(
    [
      { ...item, kind: 'human', event: { id: 'a' } },
      { ...item, kind: 'offline' },
      ...Array.from({ length: 60 }, () => ({
        ...item,
        kind: 'motion',
        event: { id: 'b' }
      }))
    ],
    'https://home.example'
  )
  assert.equal(subject, 'Person at Porch, and 61 more')
  assert.match(
    text,
    /^Person at Porch\nWed 1 Jul, 22:30:00 GMT\+1\nhttps:\/\/home.example\/app\/events\?eventId=a\n\nPorch is offline\nSince .*\n.*\/app\/cameras\/c\n[^]*\n12 more alerts/
  )
})
