import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { readRecords, RECORD } from '#protocol'
import { converter } from '../../camera/media/converter.js'
import { args, runFfmpeg } from '../../camera/media/ffmpeg.js'
import {
  countEncoders,
  H264,
  H265,
  isGrey,
  isRed,
  scene,
  streamsOf
} from '../../camera/media/testing.js'
import {
  addRecording,
  download,
  recordTakes,
  startEvent
} from '../../tests/events/recordings.js'
import { startTestServer, until } from '../testing.js'
import { storedObjects } from './testing.js'

const h265 = await recordTakes({ codec: H265, graph: 'testsrc=s=320x240:r=20' })

/** A server that counts its conversions, and holds each back until `gate` resolves. */
async function start(t, { gate, check = converter.check, ...options } = {}) {
  const convert = t.mock.fn(async function* (...given) {
    await gate
    yield* converter.convert(...given)
  })
  const server = await startTestServer(t, {
    converter: { check, convert },
    ...options
  })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const urlsOf = (id, query = '') =>
    owner.ok.get(`/events/${id}/clip-url${query}`)
  const sourceOf = async (id) =>
    owner.ok.get(
      `${(await owner.ok.get(`/events/${id}/watch-url`)).url}/source`
    )
  const downloadOf = async (recording) =>
    download(
      t,
      owner,
      (await urlsOf(await addRecording(camera, recording))).downloadUrl
    )
  const conversions = () => convert.mock.callCount()
  return { server, owner, camera, urlsOf, sourceOf, downloadOf, conversions }
}

const summaryOf = async (path) =>
  (await streamsOf(path)).map(
    ({ codec_name, width, height, nb_frames, duration }) =>
      width
        ? `${codec_name} ${width}x${height}, ${nb_frames} frames in ${Number(duration)} s`
        : `${codec_name}, ${Math.round(duration)} s`
  )

/** The [red, green, blue] of the top of each frame. */
async function topColours(path) {
  const pixels = await runFfmpeg(
    args`-xerror -i ${path} -vf crop=8:8:0:0,scale=1:1 -pix_fmt rgb24 -f rawvideo pipe:1`
  )
  return Array.from({ length: pixels.length / 3 }, (_, at) => [
    ...pixels.subarray(3 * at, 3 * at + 3)
  ])
}

test('an H.265 clip is stored and played as it is, and its URL and download are H.264 with the same bytes throughout', async (t) => {
  const { server, owner, camera, urlsOf, sourceOf, conversions } =
    await start(t)
  const id = await addRecording(camera, h265)
  const source = await sourceOf(id)
  const recorded = await download(t, owner, source.url)
  assert.deepEqual(await summaryOf(recorded), [
    'hevc 320x240, 40 frames in 2 s',
    'aac, 2 s'
  ])
  assert.equal((await topColours(recorded)).length, 40)
  const { url, downloadUrl } = await urlsOf(id)
  assert.deepEqual([source.h265, conversions()], [true, 0])

  const [path, part] = await Promise.all([
    download(t, owner, downloadUrl),
    owner.get(url, undefined, { range: 'bytes=100-4999' })
  ])
  assert.deepEqual(await summaryOf(path), [
    'h264 320x240, 40 frames in 2 s',
    'aac, 2 s'
  ])
  const bytes = await readFile(path)
  assert.deepEqual(
    [part.status, part.body, conversions()],
    [206, bytes.subarray(100, 5000), 1]
  )
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'))

  for (const file of await readdir(server.data, {
    recursive: true,
    withFileTypes: true
  }))
    if (file.isFile() && file.parentPath.includes('clips'))
      assert.doesNotMatch(
        await readFile(join(file.parentPath, file.name), 'latin1'),
        /ftypisom|x264 - core/
      )

  await server.restart()
  const again = await until(() => owner.get(url))
  assert.ok(again.body.equals(bytes))
  assert.equal(again.headers.get('etag'), part.headers.get('etag'))

  await owner.ok.delete(`/events/${id}`)
  assert.deepEqual(await storedObjects(server), [])
})

test('plain H.264 is never converted, turned or not', async (t) => {
  const { downloadOf, conversions } = await start(t)
  const recording = await recordTakes({ settings: { rotation: 180 } })
  assert.ok((await readFile(await downloadOf(recording))).includes(recording))
  assert.equal(conversions(), 0)
})

test('a clip keeps every frame through changes of night vision, rotation, size and codec, and has one size', async (t) => {
  const { downloadOf } = await start(t)
  const takes = [
    {},
    { settings: { night: true } },
    { settings: { rotation: 180 } },
    { graph: scene('640x480') },
    { codec: H265 }
  ]
  const path = await downloadOf(
    await recordTakes(...takes.map((take) => ({ ...take, seconds: 1 })))
  )
  assert.deepEqual(await summaryOf(path), [
    'h264 640x480, 100 frames in 5 s',
    'aac, 5 s'
  ])
  const nameOf = (colour) =>
    isRed(colour)
      ? 'red'
      : isGrey(colour) && (colour[0] > 90 ? 'brightened' : 'dark')
  assert.deepEqual(
    (await topColours(path)).map(nameOf),
    ['red', 'brightened', 'dark', 'red', 'red'].flatMap((name) =>
      Array(20).fill(name)
    )
  )
})

for (const [name, codec] of [
  ['H.264', args`${H264} -bf 3 -b_strategy 0`],
  ['H.265', args`${H265} -x265-params log-level=none:pools=none:bframes=3`]
])
  test(`${name} with B-frames comes out in order`, async (t) => {
    const { downloadOf } = await start(t)
    const graph = "color=s=128x72:r=20,geq=lum='50+N*4':cb=128:cr=128"
    const path = await downloadOf(await recordTakes({ graph, codec }))
    const [{ nb_frames, duration }] = await streamsOf(path)
    assert.deepEqual([Number(nb_frames), Math.round(duration)], [40, 2])
    const levels = (await topColours(path)).map(([level]) => level)
    assert.deepEqual(
      levels,
      levels.toSorted((a, b) => a - b)
    )
  })

test('a copy is erased once its URLs have expired, and is made again when asked for', async (t) => {
  const { server, owner, camera, urlsOf, conversions } = await start(t)
  const { url } = await urlsOf(await addRecording(camera, h265))
  const before = (await storedObjects(server)).sort()
  const bytes = await owner.ok.get(url)
  const { clock } = server.parts
  const later = clock.now() + 16 * 60_000
  t.mock.method(clock, 'now', () => later)
  assert.deepEqual((await storedObjects(server)).sort(), before)
  assert.ok(bytes.equals(await owner.ok.get(url)))
  assert.equal(conversions(), 2)
})

test('one copy is made at a time, eight wait, and the next is told to try again', async (t) => {
  let open
  const gate = new Promise((resolve) => (open = resolve))
  const { owner, camera, urlsOf, conversions } = await start(t, {
    gate,
    prepareWaitMs: 1
  })
  const isPreparing = async (id) =>
    (await urlsOf(id, '?prepare=true')).preparing
  const ids = []
  while (ids.length < 10) ids.push(await addRecording(camera, h265))
  for (const id of ids.slice(0, 9)) assert.equal(await isPreparing(id), true)
  const refused = await owner.get((await urlsOf(ids[9])).url)
  await until(conversions)
  assert.deepEqual([refused.status, conversions()], [503, 1])
  open()
  await until(async () => (await isPreparing(ids[8])) === false)
  assert.equal(conversions(), 9)
})

test('an event that is deleted while its copy is made or waits is gone, not damaged, and leaves nothing behind', async (t) => {
  let open
  const gate = new Promise((resolve) => (open = resolve))
  const { server, owner, camera, urlsOf, conversions } = await start(t, {
    gate
  })
  const asked = t.mock.method(server.parts.files, 'of').mock
  const ids = [
    await addRecording(camera, h265),
    await addRecording(camera, h265)
  ]
  const replies = ids.map(async (id) => owner.get((await urlsOf(id)).url))
  await until(() => conversions() && asked.callCount() === 2)
  for (const id of ids) await owner.ok.delete(`/events/${id}`)
  open()
  for (const { status, body } of await Promise.all(replies))
    assert.deepEqual([status, body.message], [404, 'There is no such clip.'])
  assert.deepEqual(await storedObjects(server), [])
})

test('four viewers are converted for at once, and no encoder outlasts its viewer', async (t) => {
  const { server, camera, sourceOf } = await start(t)
  const { id, send } = await startEvent(camera, h265)
  await send(1.5)
  const [{ url }] = (await sourceOf(id)).fallbacks
  const watch = () => fetch(`${server.url}${url}?fromSec=0`)
  const viewers = await Promise.all(Array.from({ length: 5 }, watch))
  assert.deepEqual(
    viewers.map(({ status }) => status).sort(),
    [200, 200, 200, 200, 503]
  )
  assert.equal(countEncoders(), 4)
  await Promise.all(viewers.map(({ body }) => body.cancel()))
  await until(() => countEncoders() === 0)
  await send()
  assert.equal((await server.get(`${url}?fromSec=0`)).status, 200)
})

test('a server without ffmpeg serves a clip as it was recorded', async (t) => {
  const { camera, sourceOf, downloadOf } = await start(t, {
    check: () => assert.fail('Cannot run ffmpeg.')
  })
  const recording = await recordTakes({ settings: { night: true } })
  const { streamType, fallbacks } = await sourceOf(
    await addRecording(camera, recording)
  )
  assert.deepEqual([streamType, fallbacks], [null, []])
  assert.ok((await readFile(await downloadOf(recording))).includes(recording))
})

test('video that cannot be decoded gets a clear answer, and leaves nothing behind', async (t) => {
  const { server, owner, camera, urlsOf } = await start(t)
  const broken = Buffer.from(h265)
  for (const { kind, data } of readRecords(broken).records)
    if (kind !== RECORD.format) data.fill(7)
  const { url } = await urlsOf(await addRecording(camera, broken))
  const before = await storedObjects(server)
  const { status, body } = await owner.get(url)
  assert.deepEqual(
    [status, body.message],
    [500, 'This clip could not be converted.']
  )
  assert.deepEqual([await storedObjects(server), countEncoders()], [before, 0])
})
