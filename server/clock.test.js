import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addEvent } from './events/testing.js'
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
