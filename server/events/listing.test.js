import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startHousehold } from '../groups/testing.js'
import { startTestServer } from '../testing.js'
import { addEvent } from './testing.js'

const HOUR = 3_600_000
const idsOf = (events) => events.map(({ id }) => id)

test('events are filtered by camera, group and type, newest first', async (t) => {
  const { owner, relative, cameras, share } = await startHousehold(t, [
    'Porch',
    'Barn'
  ])
  const [porch, barn] = cameras
  const now = Date.now()
  await addEvent(porch, { id: 'a', type: 'sound', startedAt: now - 50 * HOUR })
  await addEvent(barn, { id: 'b', type: 'human', startedAt: now - 2 * HOUR })
  await addEvent(barn, { id: 'c', type: 'sound', startedAt: now - HOUR })
  await addEvent(porch, { id: 'd', startedAt: now - 3 * HOUR })
  const farm = await owner.ok.post('/groups', { name: 'Farm' })
  const list = async (query, user = owner) =>
    idsOf(await user.ok.get(`/events?${query}`)).join('')

  assert.equal(await list(`groupId=${farm.id}`), '')
  await owner.ok.patch(`/cameras/${barn.id}`, { groupId: farm.id })
  assert.equal(await list(''), 'cbda')
  assert.equal(await list('cameraId&groupId=&type=&day='), 'cbda')
  assert.equal(await list('type=sound'), 'ca')
  assert.equal(await list(`cameraId=${porch.id}`), 'da')
  assert.equal(await list(`groupId=${farm.id}&type=human`), 'b')
  assert.equal(await list(`groupId=${farm.id}&cameraId=${porch.id}`), '')
  assert.equal(
    await list(`until=${new Date(now - 2 * HOUR).toISOString()}`),
    'bda'
  )
  assert.deepEqual(idsOf(await owner.ok.get('/events/markers?type=sound')), [
    'c',
    'a'
  ])

  assert.equal(await list('', relative), '')
  for (const path of [
    `?cameraId=${porch.id}`,
    `?groupId=${farm.id}`,
    `/markers?cameraId=${porch.id}`,
    '/a',
    '/a/clip-url'
  ])
    assert.equal((await relative.get(`/events${path}`)).status, 404, path)
  await share(porch.id)
  assert.equal(await list('', relative), 'da')
})

test('a day is the day of the given zone, also when the clocks change', async (t) => {
  const server = await startTestServer(t, { retentionDays: 36_500 })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const add = (time) =>
    addEvent(camera, {
      id: time.replace(':', ''),
      startedAt: Date.parse(`${time}Z`)
    })
  const day = async (query) =>
    (await owner.ok.get(`/events?${query}`))
      .map(({ startedAt }) => startedAt.slice(0, 16))
      .reverse()

  const autumn = [
    '2025-11-02T05:30',
    '2025-11-02T06:30',
    '2025-11-03T04:30',
    '2025-11-03T05:10'
  ]
  // In Santiago this day has no midnight, and begins at 01:00.
  const spring = [
    '2025-09-07T03:59',
    '2025-09-07T04:00',
    '2025-09-08T02:59',
    '2025-09-08T03:00'
  ]
  for (const time of [...autumn, ...spring]) await add(time)

  assert.deepEqual(
    await day('day=2025-11-02&tz=America/New_York'),
    autumn.slice(0, 3)
  )
  assert.deepEqual(
    await day('day=2025-09-07&tz=America/Santiago'),
    spring.slice(1, 3)
  )
  assert.deepEqual(await day('day=2025-11-02'), autumn.slice(0, 2))
  await owner.ok.patch(`/cameras/${camera.id}`, {
    timeZone: 'America/New_York'
  })
  assert.deepEqual(
    await day(`day=2025-11-02&cameraId=${camera.id}`),
    autumn.slice(0, 3)
  )
})

test('pages follow the Link header without gaps or repeats while events arrive', async (t) => {
  const { owner, cameras } = await startHousehold(t, ['Porch'])
  const startedAt = Date.now() - HOUR
  for (const id of ['a', 'B', 'c-1', 'c_2', 'D', 'e', '7'])
    await addEvent(cameras[0], { id, startedAt, thumbnail: null })
  await addEvent(cameras[0], { type: 'sound', startedAt: startedAt - 1 })
  const all = idsOf(await owner.ok.get('/events?type=motion'))

  const pages = []
  for (let url = '/events?type=motion&limit=3&tz=Etc/GMT%2B5'; url;) {
    const { body, headers } = await owner.get(url)
    pages.push(idsOf(body))
    url = /<(.+)>; rel="next"/.exec(headers.get('link'))?.[1]
    await addEvent(cameras[0])
  }
  assert.deepEqual(pages, [all.slice(0, 3), all.slice(3, 6), all.slice(6)])
})

test('a wrong filter is refused with its reason', async (t) => {
  const { owner } = await startHousehold(t)
  const reasons = {
    'type=ghost': /motion, human or sound/,
    'day=2026-02-30': /YYYY-MM-DD/,
    'day=2026-02-03&tz=Mars/Olympus': /IANA/,
    'limit=501': /1 to 500/,
    'cursor=1%27': /cursor/
  }
  for (const [query, reason] of Object.entries(reasons)) {
    const { status, body } = await owner.get(`/events?${query}`)
    assert.equal(status, 400)
    assert.match(body.message, reason)
  }
})

test('the camera list shows the latest event and what each person has not seen', async (t) => {
  const { server, owner, relative, cameras, share } = await startHousehold(t, [
    'Porch',
    'Barn',
    'Attic'
  ])
  const [porch, barn] = cameras
  await share(porch.id)
  await addEvent(porch, { id: 'new', thumbnail: Buffer.from('newest') })
  await addEvent(porch, { id: 'old', startedAt: Date.now() - HOUR })
  await addEvent(barn, { id: 'barn' })
  const summary = async (user) =>
    (await user.ok.get('/cameras')).map(
      ({ latestEvent, unseenAlerts }) => `${latestEvent?.id} ${unseenAlerts}`
    )

  assert.deepEqual(await summary(owner), ['new 2', 'barn 1', 'undefined 0'])
  const [{ latestEvent }] = await relative.ok.get('/cameras')
  assert.equal(String(await server.ok.get(latestEvent.thumbnailUrl)), 'newest')

  await owner.ok.post('/events/seen', { cameraId: porch.id })
  assert.deepEqual(await summary(owner), ['new 0', 'barn 1', 'undefined 0'])
  assert.deepEqual(await summary(relative), ['new 2'])
  await relative.ok.post('/events/seen')
  assert.deepEqual(await summary(relative), ['new 0'])
})
