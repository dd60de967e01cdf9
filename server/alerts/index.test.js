import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Alert, Notice } from '#protocol'
import { addEvent, reportEvent } from '../events/testing.js'
import { startHousehold } from '../groups/testing.js'
import { REPORT, startTestServer, until } from '../testing.js'

const catchUp = (phone, until = null) =>
  phone.timeout(30_000).emitWithAck('seen-alerts', { until })

/** What a phone has been sent, once the server has answered a later call on the same socket. */
async function heard(phone, name = 'alert') {
  await catchUp(phone)
  return phone.received(name)
}
const heardIds = async (phone) =>
  (await heard(phone)).map(({ id }) => id).join(' ')

async function start(t) {
  const home = await startHousehold(t, ['Porch'])
  const [camera] = home.cameras
  const { id: shareId } = await home.share(camera.id)
  const phones = [await home.owner.connect(), await home.relative.connect()]
  async function snooze(user, snoozedUntil) {
    const [known] = await user.ok.get('/groups')
    const { id } = known ?? (await user.ok.post('/groups', { name: 'Outside' }))
    await user.ok.patch(`/groups/${id}`, {
      cameraIds: [camera.id],
      snoozedUntil
    })
  }
  return { ...home, camera, shareId, phones, snooze }
}
const inAnHour = () => new Date(Date.now() + 3_600_000).toISOString()

test('every phone of every viewer gets the alert with its thumbnail, and no stranger does', async (t) => {
  const { server, owner, camera, phones } = await start(t)
  const second = await (await server.signIn(owner)).connect()
  const stranger = await (await server.user()).connect()
  const id = await addEvent(camera, { clip: Buffer.from('clip') })
  for (const phone of [...phones, second]) {
    const [alert, ...more] = await heard(phone)
    assert.deepEqual(
      [
        Alert.parse(alert).id,
        alert.cameraName,
        alert.silent,
        alert.missed,
        more
      ],
      [id, 'Porch', false, false, []]
    )
    assert.equal(String(await server.ok.get(alert.thumbnailUrl)), 'picture')
  }
  assert.deepEqual(await heard(stranger), [])
})

test("the push switch, a snooze and a revoked share each stop one person's alerts", async (t) => {
  const { owner, relative, camera, shareId, phones, snooze } = await start(t)
  const push = (pushEnabled) =>
    relative.ok.patch(`/cameras/${camera.id}/detection`, { pushEnabled })
  await push(false)
  await addEvent(camera, { id: 'a' })
  await push(true)
  await snooze(owner, inAnHour())
  await addEvent(camera, { id: 'b' })
  await snooze(owner, null)
  await owner.ok.delete(`/shares/${shareId}`)
  await addEvent(camera, { id: 'c' })
  await reportEvent(camera, { id: 'b', type: 'human' })

  assert.deepEqual(
    [await heardIds(phones[0]), await heardIds(phones[1])],
    ['a c b', 'b']
  )
  assert.equal(phones[0].received('alert')[2].silent, false)
  assert.equal((await owner.ok.get('/events')).length, 3)
})

test('a person updates the alert, which sounds again only after 60 s', async (t) => {
  const { server, camera, phones } = await start(t)
  for (const id of ['soon', 'late']) await addEvent(camera, { id })
  await reportEvent(camera, { id: 'soon', durationSec: 40 })
  await reportEvent(camera, { id: 'soon', type: 'human' })
  await server.parts.db
    .updateTable('alerts')
    .set({ at: Date.now() - 61_000 })
    .execute()
  await reportEvent(camera, { id: 'late', type: 'human' })
  await reportEvent(camera, { id: 'late', type: 'human', durationSec: 80 })
  const said = (await heard(phones[0])).map(
    ({ id, type, silent }) => `${id} ${type}${silent ? ' silent' : ''}`
  )
  assert.deepEqual(said, [
    'soon motion',
    'late motion',
    'soon human silent',
    'late human'
  ])
})

test("a camera's backlog is marked as missed and sounds once", async (t) => {
  const { camera, phones } = await start(t)
  for (const minutes of [30, 20, 10, 0])
    await addEvent(camera, { startedAt: Date.now() - minutes * 60_000 })
  const flags = (await heard(phones[0])).map(({ missed, silent }) => [
    missed,
    silent
  ])
  assert.deepEqual(flags, [
    [true, false],
    [true, true],
    [true, true],
    [false, false]
  ])
})

test('a phone that reconnects is told what it missed, across a restart, and only once', async (t) => {
  const { server, owner, relative, camera, shareId, phones, snooze } =
    await start(t)
  await addEvent(camera, { id: 'heard' })
  const [{ alertedAt }] = await heard(phones[0])
  for (const phone of phones) phone.close()
  await snooze(owner, inAnHour())
  await addEvent(camera, { id: 'snoozed' })
  await snooze(owner, null)
  for (let count = 1; count <= 22; count++)
    await addEvent(camera, { id: `e${count}`, thumbnail: null })
  await owner.ok.delete(`/shares/${shareId}`)
  await server.restart()

  const phone = await owner.connect()
  const caughtUp = await catchUp(phone, alertedAt)
  const alerts = phone.received('alert')
  assert.deepEqual(
    [caughtUp.missed, alerts.length, alerts[0].id],
    [22, 20, 'e3']
  )
  assert.ok(alerts.every(({ missed }) => missed))
  assert.deepEqual(
    alerts.filter(({ silent }) => !silent).map(({ id }) => id),
    ['e22']
  )
  assert.equal((await catchUp(phone, caughtUp.until)).missed, 0)
  assert.equal((await catchUp(await relative.connect(), alertedAt)).missed, 0)
  await owner.ok.post('/events/seen')
  assert.equal((await catchUp(phone, alertedAt)).missed, 0)
})

test('a test alert reaches its sender alone, and a failed clip the owner alone, once', async (t) => {
  const { relative, camera, phones } = await start(t)
  await relative.ok.post(`/cameras/${camera.id}/test-alert`)
  for (const id of ['a', 'b']) await reportEvent(camera, { id, clipLost: true })
  const kinds = async (phone) =>
    (await heard(phone, 'notice')).map((notice) => Notice.parse(notice).kind)
  assert.deepEqual(
    [await kinds(phones[0]), await kinds(phones[1])],
    [['clip-failed'], ['test']]
  )
})

test('a camera that stays offline raises one notice for each outage, restarts included', async (t) => {
  const server = await startTestServer(t, { offlineNoticeMs: 200 })
  const owner = await server.user()
  const [gone, witness] = [
    await server.camera(owner, { name: 'Gone' }),
    await server.camera(owner, { name: 'Witness' })
  ]
  const phone = await owner.connect()
  const { until: start } = await catchUp(phone)
  const names = (each) =>
    each
      .received('notice')
      .map(({ kind, cameraName }) => `${cameraName} ${kind}`)

  gone.device.socket.close()
  await until(() => names(phone).length === 1)
  const back = new Promise((resolve) =>
    server.parts.signals.cameraOnline.listen(
      ({ serial }) => serial === gone.serial && resolve()
    )
  )
  await gone.device.connect()
  await back
  gone.device.socket.close()
  await until(() => names(phone).length === 2)

  await server.restart()
  const later = await owner.connect()
  await until(async () => (await catchUp(later, start)).missed >= 3)
  const fresh = await owner.connect()
  await catchUp(fresh, start)
  assert.deepEqual(names(fresh), [
    'Gone offline',
    'Gone offline',
    `${witness.name} offline`
  ])
})

test('a connected camera whose source has died counts as offline', async (t) => {
  const server = await startTestServer(t, { offlineNoticeMs: 200 })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const phone = await owner.connect()
  camera.device.socket.emit('report', { ...REPORT, video: false })
  const notice = await until(() => phone.received('notice')[0])
  assert.deepEqual([notice.kind, notice.cameraId], ['offline', camera.id])
})

test('the offline notice gives the time when the camera stopped', async (t) => {
  const server = await startTestServer(t, { offlineNoticeMs: 500 })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const phone = await owner.connect()
  camera.device.socket.close()
  const { at, alertedAt } = await until(() => phone.received('notice')[0])
  assert.ok(Date.parse(alertedAt) - Date.parse(at) > 400)
})

test('a test alert says why real ones would not come', async (t) => {
  const { owner, relative, camera, snooze } = await start(t)
  const change = (user, rules) =>
    user.ok.patch(`/cameras/${camera.id}/detection`, rules)
  const reason = async (user) =>
    (await user.post(`/cameras/${camera.id}/test-alert`)).body.message ?? 'none'
  await change(relative, { pushEnabled: false })
  assert.match(await reason(relative), /push notifications are off/)
  await snooze(owner, inAnHour())
  assert.match(await reason(owner), /snoozed/)
  await snooze(owner, null)
  assert.equal(await reason(owner), 'none')

  await change(relative, { pushEnabled: true, alertLabels: ['sound'] })
  assert.match(await reason(relative), /none of what you picked/)
  await change(owner, { motion: false, human: false })
  assert.match(await reason(owner), /detect nothing/)
  const [{ id }] = await owner.ok.get('/groups')
  await owner.ok.patch(`/groups/${id}`, {
    modes: { home: 'record', away: 'alert', night: 'alert' }
  })
  assert.match(await reason(relative), /Record quietly/)
})

test('each person chooses what alerts them, and everything is still recorded', async (t) => {
  const { owner, relative, camera, phones } = await start(t)
  const path = `/cameras/${camera.id}/detection`
  assert.equal((await relative.patch(path, { alertLabels: [] })).status, 400)
  await relative.ok.patch(path, { alertLabels: ['person', 'sound'] })
  assert.deepEqual(
    [
      (await owner.ok.get(path)).alertLabels,
      (await relative.ok.get(path)).alertLabels
    ],
    [null, ['person', 'sound']]
  )

  for (const [id, later] of Object.entries({
    wind: {},
    car: { labels: ['vehicle'] },
    bark: { labels: ['sound'] },
    visitor: { type: 'human' }
  })) {
    await addEvent(camera, { id })
    await reportEvent(camera, { id, ...later })
  }
  const sounds = async (phone) =>
    (await heard(phone))
      .map(({ id, silent }) => (silent ? id : `${id}!`))
      .join(' ')
  assert.equal(await sounds(phones[0]), 'wind! car! car bark! visitor! visitor')
  assert.equal(await sounds(phones[1]), 'bark! visitor!')
  assert.equal((await relative.ok.get('/events')).length, 4)
  assert.equal((await relative.ok.get(`/cameras/${camera.id}`)).unseenAlerts, 2)
})

test('a better picture reaches the phone without another alert', async (t) => {
  const { server, camera, phones } = await start(t)
  const id = await addEvent(camera, { thumbnailVersion: 1 })
  await reportEvent(camera, {
    id,
    thumbnailVersion: 2,
    thumbnail: Buffer.from('better')
  })
  const [{ thumbnailUrl }] = await heard(phones[0], 'alert-picture')
  assert.equal(String(await server.ok.get(thumbnailUrl)), 'better')
  assert.equal(await heardIds(phones[0]), id)
})
