import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pack, PACKET, readSeries, STREAM_CLOSED, unpack } from '#protocol'
import { until } from '../testing.js'
import { openViewer, startLiveTest } from './testing.js'

const send = (upload, kind, time, quality = 'HD') =>
  upload.socket.send(
    pack({ kind: PACKET[kind], quality, time, data: [1, 2, 3] })
  )
const times = (viewer) =>
  viewer.packets
    .filter(({ kind }) => kind !== PACKET.format)
    .map(({ time }) => time)
const gets = (viewer, time) => until(() => times(viewer).includes(time))

test('the stream URL opens a page that needs no header, for viewers of an online camera only', async (t) => {
  const { server, owner, camera, urlFor } = await startLiveTest(t)
  const url = await urlFor('SD')
  const page = await server.get(url)
  assert.match(page.headers.get('content-type'), /text\/html/)
  assert.match(
    page.headers.get('content-security-policy'),
    /default-src 'none'; script-src 'sha256-/
  )

  const path = `/cameras/${camera.id}/stream`
  assert.equal((await server.get(path)).status, 401)
  assert.equal((await (await server.user()).get(path)).status, 404)
  assert.deepEqual(
    (await owner.get(`${path}?quality=4K`)).body.message,
    'Quality is SD or HD.'
  )
  await assert.rejects(openViewer(url.replace('?', 'x?')), /response: 40[134]/)

  camera.device.socket.close()
  assert.equal(
    await until(async () => (await owner.get(path)).body.message),
    'Camera offline'
  )
})

test('one upload serves every viewer, a late one from the last keyframe, and ends after the last', async (t) => {
  const live = await startLiveTest(t)
  await live.urlFor()
  assert.equal(live.camera.device.socket.received('live').length, 0)
  const early = await live.watch()
  const upload = await live.upload()
  assert.deepEqual(await until(() => upload.last('want')), {
    type: 'want',
    HD: true,
    SD: false,
    sound: false
  })
  ;['format', 'key', 'delta', 'key', 'delta'].forEach((kind, time) =>
    send(upload, kind, time)
  )
  await gets(early, 4)
  const flowing = setInterval(() => send(upload, 'delta', 5), 100)
  t.after(() => clearInterval(flowing))

  const late = await live.watch()
  await gets(late, 5)
  assert.deepEqual(times(late).slice(0, 3), [3, 4, 5])
  assert.deepEqual(times(early).slice(0, 4), [1, 2, 3, 4])

  early.socket.close()
  late.socket.close()
  await upload.closed
  assert.equal(live.uploads.length, 1)
})

test('the opening frames come over HTTP, and a socket carries on after them', async (t) => {
  const live = await startLiveTest(t)
  const url = await live.urlFor()
  const first = await live.watch()
  const upload = await live.upload()
  const opening = { packets: [] }
  await until(async () => {
    ;['format', 'key', 'delta'].forEach((kind, time) =>
      send(upload, kind, time)
    )
    await gets(first, 2)
    opening.packets = []
    const { body } = await live.server.get(url.replace('?', '/opening?'))
    readSeries((bytes) => opening.packets.push(unpack(bytes)))(body)
    return times(opening).join() === '1,2'
  })
  send(upload, 'delta', 3)
  await gets(first, 3)
  const viewer = await openViewer(url, { after: 2 })
  send(upload, 'delta', 4)
  await gets(viewer, 4)
  assert.deepEqual(times(viewer), [3, 4])
})

test('each viewer gets its own quality, and sound only when it listens', async (t) => {
  const live = await startLiveTest(t)
  const [stays, switches] = [await live.watch(), await live.watch()]
  const upload = await live.upload()
  switches.tell({ type: 'watch', quality: 'SD', sound: true })
  await until(() => upload.last('want').SD && upload.last('want').sound)
  send(upload, 'sound', 1)
  for (const [quality, time] of [
    ['SD', 2],
    ['HD', 3]
  ])
    for (const kind of ['format', 'key']) send(upload, kind, time, quality)
  send(upload, 'delta', 4, 'SD')
  await Promise.all([gets(stays, 3), gets(switches, 4)])
  assert.deepEqual([times(stays), times(switches)], [[3], [1, 2, 4]])
})

test('a slow viewer skips to a keyframe, and holds up nobody', async (t) => {
  const live = await startLiveTest(t)
  const [quick, slow] = [await live.watch(), await live.watch()]
  const upload = await live.upload()
  slow.stuck = true
  let time = 0
  send(upload, 'format', 0)
  const flowing = setInterval(
    () => send(upload, time % 10 ? 'delta' : 'key', time++),
    20
  )
  t.after(() => clearInterval(flowing))
  await until(() => quick.packets.length > slow.packets.length + 30)
  const stoppedAt = slow.packets.length
  slow.stuck = false
  slow.tell({ type: 'ack', count: stoppedAt })
  assert.equal((await until(() => slow.packets[stoppedAt])).kind, PACKET.key)
  assert.deepEqual(times(quick), [...times(quick).keys()])
})

test('viewers hear when the video stops and the camera goes, and the upload returns with it', async (t) => {
  const live = await startLiveTest(t)
  const { device, capabilities } = live.camera
  const viewer = await live.watch()
  const troubleIs = (trouble) =>
    until(() => viewer.last('status').trouble === trouble)
  await live.upload()
  device.socket.emit('report', {
    model: 'Test',
    firmwareVersion: '1',
    capabilities,
    pairing: false,
    video: false
  })
  await troubleIs('noVideo')
  device.socket.close()
  await troubleIs('offline')
  await device.connect()
  live.answerCalls()
  await troubleIs(null)
  assert.ok(await live.upload(1))
})

test('a stream ends at once when its session or its camera goes', async (t) => {
  const live = await startLiveTest(t)
  const tablet = await live.server.signIn(live.owner)
  const url = await live.urlFor('HD', tablet)
  const [signedOut, unbound] = [await openViewer(url), await live.watch()]
  const upload = await live.upload()
  await tablet.ok.post('/auth/logout')
  assert.equal(await signedOut.closed, STREAM_CLOSED.expired)
  await assert.rejects(openViewer(url))
  await live.owner.ok.delete(`/cameras/${live.camera.id}?keepEvents=true`)
  assert.equal(await unbound.closed, STREAM_CLOSED.expired)
  await upload.closed
})

test('nonsense ends only the viewer who sent it, and a camera cannot break the relay', async (t) => {
  const live = await startLiveTest(t)
  const [good, bad] = [await live.watch(), await live.watch()]
  const upload = await live.upload()
  bad.tell({ type: 'watch', quality: '__proto__' })
  assert.equal(await bad.closed, STREAM_CLOSED.invalid)
  for (const junk of [Buffer.alloc(0), Buffer.alloc(9, 255), '{'])
    upload.socket.send(junk)
  ;['delta', 'format', 'key'].forEach((kind, time) => send(upload, kind, time))
  await gets(good, 2)
  assert.deepEqual(times(good), [2])
})

test('a user may hold 128 streams', async (t) => {
  const url = await (await startLiveTest(t)).urlFor()
  for (let count = 0; count < 128; count++) await openViewer(url)
  assert.equal(await (await openViewer(url)).closed, STREAM_CLOSED.tooMany)
})
