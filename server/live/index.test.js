import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pack, PACKET, readSeries, STREAM_CLOSED, unpack } from '#protocol'
import { until } from '../testing.js'
import { openViewer, startLiveTest } from './testing.js'

// Ten TCP segments, of the size that fits through WireGuard.
const FIRST_FLIGHT_BYTES = 10 * 1348

const send = (upload, kind, time) =>
  upload.socket.send(
    pack({ kind: PACKET[kind], quality: 'HD', time, data: [1, 2, 3] })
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
  assert.ok(
    Number(page.headers.get('content-length')) +
      JSON.stringify([...page.headers]).length <
      FIRST_FLIGHT_BYTES,
    'it fits the first flight of TCP'
  )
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

test('a camera uploads only while it is watched, once for all viewers', async (t) => {
  const live = await startLiveTest(t)
  await live.urlFor()
  assert.equal(live.camera.device.socket.received('live').length, 0)
  const viewers = [await live.watch(), await live.watch()]
  const upload = await live.upload()
  await until(() => upload.last('want').HD)
  for (const kind of ['format', 'key']) send(upload, kind, 1)
  for (const viewer of viewers) {
    await gets(viewer, 1)
    viewer.socket.close()
  }
  await upload.closed
})

test('a page that loads paused starts no upload', async (t) => {
  const live = await startLiveTest(t)
  const page = await live.server.get(`${await live.urlFor('HD')}&active=false`)
  assert.equal(page.status, 200)
  await live.watch('SD')
  const upload = await live.upload()
  const { SD, HD } = await until(() => upload.messages[0])
  assert.deepEqual({ SD, HD }, { SD: true, HD: false })
})

test('the opening frames come over HTTP', async (t) => {
  const live = await startLiveTest(t)
  const url = (await live.urlFor()).replace('?', '/opening?')
  await live.watch()
  const upload = await live.upload()
  let time = 0
  send(upload, 'format', time)
  const flowing = setInterval(() => send(upload, 'key', time++), 50)
  t.after(() => clearInterval(flowing))
  const [format, frame] = await until(async () => {
    const packets = []
    const { body } = await live.server.get(url)
    readSeries((bytes) => packets.push(unpack(bytes)))(body)
    return packets.length > 1 && packets
  })
  assert.deepEqual(
    [format.kind, frame.kind, [...frame.data]],
    [PACKET.format, PACKET.key, [1, 2, 3]]
  )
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
