import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { request } from 'node:http'
import { test } from 'node:test'
import { startHousehold } from '../groups/testing.js'
import { until } from '../testing.js'
import {
  addEvent,
  clipOf,
  reportEvent,
  storedObjects,
  uploadClip
} from './testing.js'

async function start(t) {
  const home = await startHousehold(t, ['Porch'])
  const eventOf = (id) => home.owner.ok.get(`/events/${id}`)
  return { ...home, camera: home.cameras[0], eventOf }
}

test('an event is listed at once, and its clip plays when it has arrived', async (t) => {
  const { server, owner, camera, eventOf } = await start(t)
  const { id } = await reportEvent(camera)
  const event = await eventOf(id)
  assert.deepEqual(
    [event.clipStatus, event.clipKey, event.durationSec],
    ['uploading', null, 0]
  )
  assert.equal(String(await server.ok.get(event.thumbnailUrl)), 'picture')
  assert.equal((await owner.get(`/events/${id}/clip-url`)).status, 409)

  const clip = randomBytes(200_000)
  await uploadClip(camera, id, clip, { durationSec: 14 })
  const ready = await eventOf(id)
  assert.deepEqual([ready.clipStatus, ready.durationSec], ['ready', 14])
  assert.ok(clip.equals(await clipOf(owner, id)))
})

test('repeats, also at the same moment, make one event, one alert and one clip', async (t) => {
  const { server, owner, camera } = await start(t)
  const phone = await owner.connect()
  const id = 'same'
  const thrice = (call) => Promise.all([call(), call(), call()])
  await thrice(() => reportEvent(camera, { id }))
  const clip = randomBytes(100_000)
  const replies = await thrice(() => uploadClip(camera, id, clip))
  assert.deepEqual(
    replies.map(({ body }) => body.clipVersion),
    [1, 1, 1]
  )
  const before = await owner.ok.get('/events')
  assert.equal(
    (await reportEvent(camera, { id, startedAt: 5 })).body.clipVersion,
    1
  )

  const withoutUrl = ({ thumbnailUrl, ...event }) => event
  assert.deepEqual(
    (await owner.ok.get('/events')).map(withoutUrl),
    before.map(withoutUrl)
  )
  assert.equal(before.length, 1)
  assert.equal(phone.received('alert').length, 1)
  assert.equal((await storedObjects(server)).length, 2)
})

test('a resumed event gets a new clip, while the old URL keeps its bytes', async (t) => {
  const { server, owner, camera, eventOf } = await start(t)
  const id = await addEvent(camera, { clip: Buffer.from('short') })
  const first = await eventOf(id)
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)

  await reportEvent(camera, { id, durationSec: 50 })
  assert.equal((await eventOf(id)).durationSec, first.durationSec)
  await uploadClip(camera, id, Buffer.from('much longer'), {
    version: 2,
    durationSec: 50
  })
  await uploadClip(camera, id, Buffer.from('late'), { version: 1 })

  const second = await eventOf(id)
  assert.deepEqual(
    [second.startedAt, second.durationSec],
    [first.startedAt, 50]
  )
  assert.notEqual(second.clipKey, first.clipKey)
  assert.equal(String(await clipOf(owner, id)), 'much longer')
  assert.equal((await storedObjects(server)).length, 3)
  assert.equal(String(await server.ok.get(url)), 'short')

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * 60_000 + 1000 })
  assert.equal((await server.get(url)).status, 403)
  t.mock.timers.reset()
  await server.parts.db
    .updateTable('objects')
    .set((eb) => ({ eraseAt: eb('eraseAt', '-', 15 * 60_000 + 1000) }))
    .execute()
  assert.equal((await storedObjects(server)).length, 2)
})

test('a person brings a new thumbnail, and the type never goes back', async (t) => {
  const { server, camera, eventOf } = await start(t)
  const id = await addEvent(camera)
  await reportEvent(camera, {
    id,
    type: 'human',
    thumbnail: Buffer.from('a person')
  })
  await reportEvent(camera, {
    id,
    type: 'motion',
    thumbnail: Buffer.from('stale')
  })
  const event = await eventOf(id)
  assert.equal(event.type, 'human')
  assert.equal(String(await server.ok.get(event.thumbnailUrl)), 'a person')
})

test('an upload that breaks off is never ready and leaves nothing behind', async (t) => {
  const { server, owner, camera, eventOf } = await start(t)
  const id = await addEvent(camera, { thumbnail: null })
  const clip = randomBytes(500_000)
  const { serial, secret } = camera.device
  const upload = request(
    `${server.url}/agent/events/${id}/clip?version=1&durationSec=12`,
    {
      method: 'PUT',
      headers: {
        authorization: `Camera ${serial}:${secret}`,
        'content-type': 'video/mp4',
        'content-length': clip.length
      }
    }
  )
  upload.write(clip.subarray(0, -1))
  await until(async () => (await storedObjects(server)).length === 1)
  await new Promise((resolve) => upload.on('error', resolve).destroy())

  await until(async () => (await storedObjects(server)).length === 0)
  assert.equal((await eventOf(id)).clipStatus, 'uploading')
  await uploadClip(camera, id, clip)
  assert.ok(clip.equals(await clipOf(owner, id)))
})

test("a camera cannot touch another's events, nor those of a binding that ended", async (t) => {
  const { server, owner, relative, camera, eventOf } = await start(t)
  const other = await server.camera(relative)
  const id = await addEvent(camera)
  assert.equal((await reportEvent(other, { id, type: 'human' })).status, 410)
  assert.equal((await reportEvent(other, { cameraId: camera.id })).status, 410)
  assert.equal((await uploadClip(other, id, Buffer.from('forged'))).status, 410)
  assert.equal((await eventOf(id)).type, 'motion')

  await owner.ok.delete(`/cameras/${camera.id}?keepEvents=true`)
  assert.equal((await reportEvent(camera)).status, 410)
  assert.equal((await eventOf(id)).clipStatus, 'failed')
  await owner.ok.delete(`/cameras/${camera.id}/events`)
  assert.equal((await uploadClip(camera, id, Buffer.from('late'))).status, 410)
})

test('a clip for which there is no room fails, and the next is saved', async (t) => {
  const { server, owner, camera, eventOf } = await start(t)
  await server.restart({ retentionBytes: 100_000 })
  const phone = await owner.connect()
  const id = await addEvent(camera)
  assert.equal((await uploadClip(camera, id, randomBytes(100_001))).status, 507)
  assert.equal((await eventOf(id)).clipStatus, 'failed')
  assert.match(
    (await owner.get(`/events/${id}/clip-url`)).body.message,
    /could not be saved/
  )
  await until(() => phone.received('notice')[0]?.kind === 'clip-failed')
  assert.equal(
    String(
      await clipOf(owner, await addEvent(camera, { clip: Buffer.from('next') }))
    ),
    'next'
  )
})

test('bad uploads are refused with their reason, and a time in the future becomes now', async (t) => {
  const { camera, eventOf } = await start(t)
  const refusal = async (report) =>
    (await reportEvent(camera, report)).body.message
  assert.match(await refusal({ type: 'ghost' }), /motion, human or sound/)
  assert.match(await refusal({ durationSec: 301 }), /durationSec/)
  assert.match(await refusal({ thumbnail: randomBytes(210_000) }), /thumbnail/)
  assert.match(await refusal({ thumbnail: randomBytes(400_000) }), /too large/)

  const id = await addEvent(camera, { startedAt: Date.now() + 1e10 })
  assert.ok(Date.parse((await eventOf(id)).startedAt) <= Date.now())
  assert.equal((await uploadClip(camera, id, Buffer.alloc(0))).status, 411)
  assert.equal(
    (
      await camera.device.put(
        `/agent/events/${id}/clip?version=1&durationSec=1`,
        {}
      )
    ).status,
    415
  )
})
