import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addEvent, reportEvent } from './events/testing.js'
import { startTestServer, until } from './testing.js'

const HOUR = 3_600_000
const DAY = 24 * HOUR
const YEAR = 365 * DAY
const trueNow = Date.now

async function start(t, errorMs = 0, options) {
  const wall = { errorMs }
  t.mock.method(Date, 'now', () => trueNow() + wall.errorMs)
  const server = await startTestServer(t, options)
  const owner = await server.user()
  const camera = await server.camera(owner)
  return {
    server,
    owner,
    camera,
    wall,
    /** Sets the clock, and waits until the camera has heard of it. */
    async setClock(ms) {
      wall.errorMs = ms
      await until(
        () => Math.abs(camera.device.state().serverTime - Date.now()) < HOUR,
        { timeout: 20_000 }
      )
    },
    async hoursAgo() {
      await server.parts.storage.tidy()
      const events = await owner.ok.get('/events')
      return events.map(({ startedAt }) =>
        Math.abs(Math.round((trueNow() - Date.parse(startedAt)) / HOUR))
      )
    }
  }
}

test('a start with the clock a year ahead erases nothing, and its events get their true time', async (t) => {
  const { server, camera, wall, hoursAgo } = await start(t)
  await addEvent(camera, { startedAt: trueNow() - 5 * HOUR })
  await server.close()
  wall.errorMs = YEAR
  await server.restart()
  await addEvent(camera)
  assert.equal((await hoursAgo()).length, 2)
  await server.close()
  wall.errorMs = 0
  await server.restart()
  assert.deepEqual(await hoursAgo(), [0, 5])
})

test('a jump of days counts once the new time has held', async (t) => {
  const { server, camera, wall, hoursAgo } = await start(t)
  await addEvent(camera)
  await server.close()
  wall.errorMs = 40 * DAY
  await server.restart({ clockTrustMs: 200 })
  await until(async () => !(await hoursAgo()).length)
})

for (const behind of [12 * HOUR, 45 * DAY])
  test(`after a boot ${behind / HOUR} hours behind, cameras follow the correction and events move with it`, async (t) => {
    const { camera, setClock, hoursAgo } = await start(t, -behind)
    await addEvent(camera)
    const stale = Date.now()
    await setClock(0)
    await addEvent(camera, { startedAt: stale, ageMs: 0 })
    assert.deepEqual(await hoursAgo(), [0, 0])
  })

test('a clock that was a year ahead for a moment leaves events, order and catch-up as they were', async (t) => {
  const { server, owner, camera, setClock, hoursAgo } = await start(t)
  const catchUp = async (cursor) =>
    (await owner.connect()).emitWithAck('seen-alerts', { until: cursor })
  const first = await addEvent(camera)
  const { startedAt } = await owner.ok.get(`/events/${first}`)
  await setClock(YEAR)
  const second = await addEvent(camera)
  const cursor = (await catchUp(null)).until
  await setClock(0)
  await server.restart()
  const third = await addEvent(camera)

  assert.equal((await catchUp(cursor)).missed, 1)
  assert.deepEqual(await hoursAgo(), [0, 0, 0])
  const events = await owner.ok.get('/events')
  assert.deepEqual(
    events.map(({ id }) => id),
    [third, second, first]
  )
  assert.equal(events[2].startedAt, startedAt)
})

test('after a start in the past, events are judged by the present guard', async (t) => {
  const { server, owner, camera, wall } = await start(t, -2 * HOUR)
  await owner.ok.post('/groups', {
    name: 'Indoors',
    cameraIds: [camera.id],
    modes: { home: 'off' }
  })
  async function restartAt(errorMs) {
    await server.close()
    wall.errorMs = errorMs
    await server.restart()
  }
  await restartAt(-DAY)
  assert.equal((await reportEvent(camera)).status, 410)
  await restartAt(0)
  await owner.ok.put('/mode', { mode: 'away' })
  await restartAt(-HOUR)
  assert.equal((await reportEvent(camera)).status, 200)
})

/** Night comes in an hour by the true time, and again every day. */
const nightly = () => ({
  timeZone: 'UTC',
  switches: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    time: new Date(trueNow() + HOUR).toISOString().slice(11, 16),
    mode: 'night'
  }))
})

test('a wrong clock neither overrules a switch by hand nor stops the schedule', async (t) => {
  const { server, owner, wall } = await start(t, -2 * DAY)
  async function modeAt(errorMs, { restart } = {}) {
    if (restart) await server.close()
    wall.errorMs = errorMs
    if (restart) await server.restart()
    await server.parts.modes.followSchedules()
    return (await owner.ok.get('/mode')).mode
  }
  await owner.ok.patch('/mode/settings', { schedule: nightly() })
  await owner.ok.put('/mode', { mode: 'away' })
  assert.equal(await modeAt(0), 'away')
  await server.close()
  await server.restart({ clockTrustMs: 0 })
  await modeAt(YEAR, { restart: true })
  assert.equal(await modeAt(0), 'away')
  assert.equal(await modeAt(2 * HOUR, { restart: true }), 'night')
})

test('an invitation made in the past still opens, and shows a guest no older event', async (t) => {
  const { server, owner, camera, wall } = await start(t)
  await addEvent(camera)
  await server.close()
  wall.errorMs = -45 * DAY
  await server.restart()
  const { invitation } = await owner.ok.post(`/cameras/${camera.id}/shares`, {
    inviteeContact: 'guest@example.com',
    role: 'guest'
  })
  wall.errorMs = 0
  await server.parts.clock.check()
  const guest = await server.user('guest@example.com')
  await server.ok.post('/invitation/offer', { invitation })
  const [{ id }] = await owner.ok.get('/shares')
  await guest.ok.post(`/shares/${id}/accept`)
  assert.deepEqual(await guest.ok.get('/events'), [])
})

test('family who become a guest in the past see no older event', async (t) => {
  const { server, owner, camera, wall } = await start(t)
  const guest = await server.user()
  const { id } = await owner.ok.post(`/cameras/${camera.id}/shares`, {
    inviteeContact: guest.contact
  })
  await guest.ok.post(`/shares/${id}/accept`)
  await addEvent(camera)
  await server.close()
  wall.errorMs = -45 * DAY
  await server.restart()
  await owner.ok.patch(`/shares/${id}/person`, { role: 'guest' })
  wall.errorMs = 0
  await server.parts.clock.check()
  assert.equal((await owner.ok.get('/events')).length, 1)
  assert.deepEqual(await guest.ok.get('/events'), [])
})

test('a share that has ended stays ended after a start in the past', async (t) => {
  const { server, owner, camera, wall, setClock } = await start(t)
  const guest = await server.user()
  const { id } = await owner.ok.post(`/cameras/${camera.id}/shares`, {
    inviteeContact: guest.contact,
    until: new Date(trueNow() + HOUR).toISOString()
  })
  await guest.ok.post(`/shares/${id}/accept`)
  await setClock(3 * HOUR)
  await until(
    () =>
      server.parts.db
        .selectFrom('shares')
        .select('id')
        .where('status', '=', 'revoked')
        .executeTakeFirst(),
    { timeout: 20_000 }
  )
  await server.close()
  wall.errorMs = 0
  await server.restart()
  assert.deepEqual(await guest.ok.get('/cameras'), [])
})
