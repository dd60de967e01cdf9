import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { startHousehold } from '../groups/testing.js'
import { startTestServer, until } from '../testing.js'
import {
  addEvent,
  clipOf,
  filmer,
  pieceAt,
  reportEvent,
  storedObjects,
  uploadPiece
} from './testing.js'

async function start(t, options) {
  const server = await startTestServer(t, options)
  const owner = await server.user()
  const camera = await server.camera(owner)
  const id = await addEvent(camera, { leadMs: 1000, triggerMs: 1000 })
  const event = () => owner.ok.get(`/events/${id}`)
  const ready = () => until(async () => (await event()).clipStatus === 'ready')
  return { server, owner, camera, id, event, ready, film: filmer(camera, id) }
}

const seconds = (count) =>
  Buffer.concat(Array.from({ length: count }, (_, at) => pieceAt(at)))
function holds(clip, count) {
  assert.ok(clip.subarray(clip.indexOf('mdat') + 4).equals(seconds(count)))
  assert.equal(clip.readUInt32BE(clip.indexOf('stsz') + 12), count * 5)
}

test('pieces become the clip at the end, and an event that resumes gets a longer one', async (t) => {
  const { owner, id, event, film } = await start(t)
  await film()
  assert.equal((await owner.get(`/events/${id}/clip-url`)).status, 409)
  await film({ durationSec: 1 })
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)
  const first = await owner.ok.get(url)
  holds(first, 2)

  await film()
  assert.equal((await event()).clipStatus, 'uploading')
  await film({ durationSec: 3 })
  const longer = await clipOf(owner, id)
  holds(longer, 4)
  assert.equal((await event()).durationSec, 3)
  assert.ok(first.equals(await owner.ok.get(url)))

  const place = fc.nat(longer.length - 1)
  const clip = (await owner.ok.get(`/events/${id}/clip-url`)).url
  await fc.assert(
    fc.asyncProperty(place, place, async (a, b) => {
      const [from, to] = [Math.min(a, b), Math.max(a, b)]
      const part = await owner.ok.get(clip, undefined, {
        range: `bytes=${from}-${to}`
      })
      return part.equals(longer.subarray(from, to + 1))
    }),
    { seed: 1, numRuns: 25 }
  )
})

test('a repeated, early or malformed piece changes nothing, and the receipt says where to go on', async (t) => {
  const { owner, camera, id, film } = await start(t)
  const send = (piece, query) => uploadPiece(camera, id, piece, query)
  for (const bad of [
    Buffer.from('not video at all'),
    pieceAt(1),
    pieceAt(0).subarray(0, -1)
  ])
    assert.equal((await send(bad, { offset: 0 })).status, 400)
  await film()
  for (const offset of [0, 1e6])
    assert.equal(
      (await send(pieceAt(1), { offset })).body.videoBytes,
      pieceAt(0).length
    )
  await film({ durationSec: 1 })
  holds(await clipOf(owner, id), 2)
})

test('what a vanished camera sent becomes the clip, across a restart too, and grows when it returns', async (t) => {
  const { server, owner, id, event, ready, film } = await start(t)
  for (let count = 0; count < 3; count++) await film()
  await server.restart({ videoSilenceMs: 100 })
  await ready()
  assert.equal((await event()).durationSec, 2)
  const { url } = await owner.ok.get(`/events/${id}/clip-url`)
  const clip = await owner.ok.get(url)
  holds(clip, 3)

  const pieces = server.parts.db
    .selectFrom('objects')
    .select('name')
    .where('start', '>=', 0)
    .where('eraseAt', 'is', null)
  await until(async () => (await pieces.execute()).length === 1)
  assert.ok(clip.equals(await owner.ok.get(url)))
  await film({ durationSec: 3 })
  holds(await clipOf(owner, id), 4)
})

test('the watch page follows an event from two seconds before its trigger until it ends', async (t) => {
  const { server, owner, camera, id, event, film } = await start(t)
  const { url } = await owner.ok.get(`/events/${id}/watch-url`)
  assert.equal((await server.get(`${url}/source`)).status, 409)
  assert.equal((await server.get(url)).status, 200)
  await film()
  await film({ durationSec: 1 })

  await reportEvent(camera, { id, type: 'human', triggerMs: 5000 })
  assert.equal((await event()).clipStatus, 'uploading')
  const source = await server.ok.get(`${url}/source`)
  assert.equal(source.startSec, 3)
  assert.ok(String(await server.ok.get(url)).includes(JSON.stringify(source)))
  const streamed = server.ok.get(`${source.url}?fromSec=3`)
  for (let count = 0; count < 3; count++) await film()
  await film({ durationSec: 5 })
  const frames = new Set(String(await streamed).match(/frame \d\.\d/g))
  assert.deepEqual([frames.size, [...frames][0]], [15, 'frame 3.0'])

  const finished = await server.ok.get(`${url}/source`)
  assert.equal(finished.streamType, null)
  holds(await server.ok.get(finished.url), 6)
  const other = await owner.ok.get(
    `/events/${await addEvent(camera, { clip: Buffer.from('other') })}`
  )
  assert.equal((await server.get(`${url}/clips/${other.clipKey}`)).status, 404)
})

test('only the owner deletes an event, and its camera cannot bring it back', async (t) => {
  const { server, owner, relative, cameras, share } = await startHousehold(t, [
    'Porch'
  ])
  const [camera] = cameras
  const id = await addEvent(camera)
  const film = filmer(camera, id)
  await film()
  await share(camera.id)
  assert.equal((await relative.delete(`/events/${id}`)).status, 403)
  await owner.ok.delete(`/events/${id}`)
  assert.equal((await film()).status, 410)
  assert.equal((await reportEvent(camera, { id })).status, 410)
  assert.deepEqual(
    [await owner.ok.get('/events'), await storedObjects(server)],
    [[], []]
  )
})

test('an event that is going on when its camera is unbound and kept is still delivered', async (t) => {
  const { server, owner, camera, id, film } = await start(t)
  await film()
  await owner.ok.delete(`/cameras/${camera.id}?keepEvents=true`)
  await until(() => camera.device.state().keptCameraIds[0] === camera.id)
  await (
    await server.user()
  ).ok.post('/cameras/bind', {
    serial: camera.serial,
    token: camera.device.setupCode
  })
  await film({ durationSec: 1 })
  holds(await clipOf(owner, id), 2)
  assert.equal(
    (await reportEvent(camera, { startedAt: Date.now() - 5000 })).status,
    200
  )
  assert.equal((await reportEvent(camera)).status, 410)
})

test('labels add up and filter, and only a newer thumbnail replaces one', async (t) => {
  const { owner, camera, id, event } = await start(t)
  const picture = async () =>
    String(await owner.ok.get((await event()).thumbnailUrl))
  const report = (labels, thumbnailVersion) =>
    reportEvent(camera, {
      id,
      labels,
      thumbnailVersion,
      thumbnail: Buffer.from(`v${thumbnailVersion}`)
    })
  await report(['sound', 'from-a-newer-camera'], 2)
  await report(['animal'], 1)
  assert.deepEqual(
    [(await event()).labels, await picture()],
    [['sound', 'animal'], 'v2']
  )
  const person = await addEvent(camera, { type: 'human' })
  for (const path of ['/events', '/events/markers'])
    for (const [label, ids] of [
      ['sound', [id]],
      ['person', [person]],
      ['vehicle', []]
    ])
      assert.deepEqual(
        (await owner.ok.get(`${path}?label=${label}`)).map((each) => each.id),
        ids
      )
})
