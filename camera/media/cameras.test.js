// What IP cameras really send.
import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { describe, test } from 'node:test'
import jpeg from 'jpeg-js'
import { PACKET, readFormat, unpack } from '#protocol'
import { defer, until } from '../../tests/support/index.js'
import { args } from './ffmpeg.js'
import { probeSource } from './probe.js'
import { serveCamera } from './rtsp/testing.js'
import {
  childrenWith,
  countEncoders,
  encodeScene,
  H264,
  H265,
  scene,
  startMedia,
  watch
} from './testing.js'

const sizeOf = ({ width, height }) => `${width}x${height}`
const snapshotSize = async (media) =>
  sizeOf(jpeg.decode(await media.snapshot()))
const [small, large, h265] = await Promise.all([
  encodeScene(scene('320x180')),
  encodeScene(scene('1280x720')),
  encodeScene(scene('1280x720'), { codec: H265 })
])

/** Records until the test ends. Gives the recording's `formats` and the `times` of its frames, as growing lists. */
function startRecording(t, media, options) {
  const [formats, times] = [[], []]
  const { close } = media.record((record) => {
    const { kind, time, data } = unpack(record)
    if (kind === PACKET.format) formats.push(readFormat(data))
    else if (kind !== PACKET.sound) times.push(time)
  }, options)
  defer(t, close)
  return { formats, times }
}

/** The frames of a recording mostly last `ms`, and none lasts a second. */
async function assertSpacing(t, media, ms, count) {
  const { times } = startRecording(t, media)
  await until(() => {
    const steps = times
      .slice(-count)
      .map((time, i, all) => time - all[i - 1])
      .slice(1)
    return (
      times.length >= count &&
      steps.every((step) => step > ms / 2 && step < ms * 2)
    )
  })
}

test('the main stream is copied at its full size, and the sub-stream serves SD and detection', async (t) => {
  const squeezed = await encodeScene(scene('352x288'))
  const camera = await serveCamera(t, {
    main: { pictures: large },
    sub: { pictures: squeezed }
  })
  const media = await startMedia(t, {
    source: { address: camera.url('main'), subAddress: camera.url('sub') }
  })
  const [[hd], [sd]] = [
    await watch(t, media, 'HD'),
    await watch(t, media, 'SD')
  ]
  assert.deepEqual(
    [sizeOf(hd.format), sizeOf(sd.format), sd.format.shownWidth],
    ['1280x720', '352x288', 512]
  )
  assert.ok(large.some(({ bytes }) => bytes.includes(hd.data.subarray(-20))))
  assert.deepEqual([countEncoders(), media.hdState], [0, 'ready'])

  await media.stop()
  await until(
    () =>
      camera.requests.includes('TEARDOWN main') &&
      camera.requests.includes('TEARDOWN sub')
  )
})

test('H.265 is passed to a player that shows it, and encoded only for one that does not', async (t) => {
  const camera = await serveCamera(t, {
    main: { pictures: h265, codec: 'h265' }
  })
  const media = await startMedia(t, { source: camera.url('main') })
  const able = await watch(t, media, 'H265')
  assert.deepEqual(
    [able[0].format.codec, media.hdState, countEncoders()],
    ['h265', 'h265', 0]
  )

  const unable = await watch(t, media, 'HD')
  assert.deepEqual(
    [unable[0].format.codec, sizeOf(unable[0].format)],
    ['h264', '1280x720']
  )
  media.configure({ rotation: 180 })
  await until(
    () => able.at(-1).format.codec === 'h264' && countEncoders() === 1
  )
  able.unwatch()
  unable.unwatch()
  await until(() => countEncoders() === 0)
  assert.equal(await snapshotSize(media), '1280x720')
})

test('a squeezed picture takes the shape that its owner sets, and a turned one is recorded, without encoding', async (t) => {
  const camera = await serveCamera(t, {
    main: { pictures: await encodeScene(scene('320x360')) }
  })
  const media = await startMedia(t, { source: camera.url('main') })
  const frames = await watch(t, media, 'HD')
  media.configure({ shape: '16:9' })
  await until(() => frames.at(-1).format.shownWidth === 640)
  await until(async () => sizeOf((await once(media, 'frame'))[0]) === '640x360')
  assert.equal(await snapshotSize(media), '640x360')

  frames.unwatch()
  media.configure({ rotation: 180 })
  const [{ width, shownWidth, rotation }] = startRecording(t, media).formats
  assert.deepEqual(
    [width, shownWidth, rotation, countEncoders()],
    [320, 640, 180, 0]
  )
})

test('H.265 and night vision are recorded as the camera sends them, with no encoder', async (t) => {
  const camera = await serveCamera(t, {
    main: { pictures: h265, codec: 'h265' }
  })
  const media = await startMedia(t, { source: camera.url('main') })
  const { formats } = startRecording(t, media)
  media.configure({ nightVision: 'on', rotation: 180 })
  await until(() => formats.length > 1)
  assert.deepEqual(
    formats.map(({ codec, night, rotation }) => [codec, night, rotation]),
    [
      ['h265', false, 0],
      ['h265', true, 180]
    ]
  )
  assert.equal(countEncoders(), 0)
})

describe('faults', { concurrency: true }, () => {
  test('rare keyframes are waited for on one connection, and then the picture stays', async (t) => {
    const codec = args`${H264} -g 1000`
    const pictures = await encodeScene(scene('320x180'), { seconds: 30, codec })
    const camera = await serveCamera(t, { main: { pictures, from: 400 } })
    const media = await startMedia(t, {
      source: camera.url('main'),
      patient: true
    })
    await until(() => media.trouble === 'keyframe')
    await until(() => media.healthy)
    assert.deepEqual([media.trouble, media.lines], [null, []])
    assert.deepEqual(
      [...new Set(camera.requests)],
      ['OPTIONS main', 'DESCRIBE main', 'SETUP main', 'PLAY main']
    )
  })

  test('a server that holds video back until a keyframe is waited for too', async (t) => {
    const main = { pictures: small, holdsBack: true }
    const camera = await serveCamera(t, { main })
    const media = await startMedia(t, {
      source: camera.url('main'),
      patient: true
    })
    await until(() => media.trouble === 'keyframe')
    main.holdsBack = false
    await until(() => media.healthy)
    assert.deepEqual([camera.sockets.size, media.lines], [1, []])
  })

  test('long after a rare keyframe, viewers and clips begin with a fresh one', async (t) => {
    const pictures = await encodeScene(scene('320x180'), {
      seconds: 60,
      codec: args`${H264} -g 2000`
    })
    const camera = await serveCamera(t, { main: { pictures } })
    const media = await startMedia(t, { source: camera.url('main') })
    await until(() => media.hdState === 'delayed', { timeout: 60_000 })
    const asked = performance.now()
    const [first] = await watch(t, media, 'HD')
    assert.ok(first.key && first.at > asked - 5000)
    const { startedAt, close } = media.record(() => {}, { preRollMs: 1000 })
    close()
    assert.ok(startedAt > asked - 5000)
  })

  for (const [way, offset] of [
    ['early', -9e6],
    ['late', 9e6]
  ])
    test(`a frame in 30 that is stamped hours ${way} leaves a clip its speed`, async (t) => {
      const stampOf = (ms, index) => ms + (index % 30 === 29 ? offset : 0)
      const camera = await serveCamera(t, {
        main: { pictures: small, stampOf }
      })
      await assertSpacing(
        t,
        await startMedia(t, { source: camera.url('main') }),
        50,
        65
      )
    })

  test('Motion JPEG over HTTP keeps its own rate', async (t) => {
    const [{ bytes }] = await encodeScene(scene('640x480'), {
      seconds: 0.1,
      codec: args`-c:v mjpeg`
    })
    const server = createServer((request, response) => {
      response.setHeader(
        'content-type',
        'multipart/x-mixed-replace;boundary=frame'
      )
      const head = `\r\n--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${bytes.length}\r\n\r\n`
      const timer = setInterval(
        () => response.write(Buffer.concat([Buffer.from(head), bytes])),
        200
      )
      response.on('close', () => clearInterval(timer))
    }).listen(0, '127.0.0.1')
    await once(server, 'listening')
    defer(t, () => server.close().closeAllConnections())
    const media = await startMedia(t, {
      source: `http://127.0.0.1:${server.address().port}/stream`
    })
    await assertSpacing(t, media, 200, 15)
  })

  test('after a change of size, a recording and snapshots have the new one', async (t) => {
    const pictures = [...small]
    const camera = await serveCamera(t, { main: { pictures } })
    const media = await startMedia(t, { source: camera.url('main') })
    const { formats, times } = startRecording(t, media)
    const frames = await watch(t, media, 'HD')
    for (const [i, picture] of large.entries()) pictures[i] = picture
    await until(() => formats.length > 1 && frames.at(-1).format.width === 1280)
    assert.deepEqual(formats.map(sizeOf), ['320x180', '1280x720'])
    assert.deepEqual(
      times,
      times.toSorted((a, b) => a - b)
    )
    assert.equal(await snapshotSize(media), '1280x720')
  })

  test('a recording that begins on the sub-stream goes on at full size once the main one has a keyframe', async (t) => {
    const main = { pictures: h265, codec: 'h265', holdsBack: true }
    const camera = await serveCamera(t, { main, sub: { pictures: small } })
    const media = await startMedia(t, {
      source: { address: camera.url('main'), subAddress: camera.url('sub') }
    })
    const { formats, times } = startRecording(t, media)
    main.holdsBack = false
    await until(() => formats.length > 1)
    const enough = times.length + 2 * small.length
    await until(() => times.length > enough)
    assert.deepEqual(formats.map(sizeOf), ['320x180', '1280x720'])
  })

  test('a percent sign in a password works in its own field, and is explained in an address', async (t) => {
    const password = 'Plum%2024'
    const camera = await serveCamera(
      t,
      { main: { pictures: small } },
      { password }
    )
    const address = camera.url('main')
    const withLogin = (typed) => address.replace('//', `//admin:${typed}@`)
    const found = await probeSource({ address, username: 'admin', password })
    assert.deepEqual(
      [found.video, found.audio],
      [{ codec: 'h264', width: 320, height: 180 }, false]
    )
    await probeSource(withLogin('Plum%252024'))
    await assert.rejects(probeSource(withLogin(password)), {
      reason: 'login',
      message: /%25/
    })
    assert.equal(camera.refusals, 1)
  })

  test('a refused password is not repeated, while a busy camera is tried again', async (t) => {
    const streams = { main: { status: '453 Not Enough Bandwidth' } }
    const [locking, busy] = [
      await serveCamera(t, streams, { password: 'right' }),
      await serveCamera(t, streams)
    ]
    const start = (camera) =>
      startMedia(t, {
        source: async () => ({
          address: camera.url('main'),
          subAddress: camera.url('sub'),
          username: 'admin',
          password: 'wrong'
        }),
        patient: true
      })
    const [refused, waiting] = [await start(locking), await start(busy)]
    await until(
      () => busy.requests.filter((line) => line === 'DESCRIBE main').length >= 3
    )
    assert.deepEqual(
      [refused.trouble, locking.refusals, waiting.trouble],
      ['login', 1, 'busy']
    )

    // Its sub-stream does not exist, so the main one serves for detection too.
    streams.main = { pictures: small }
    await until(() => waiting.healthy)
  })

  test('a session is kept alive, also after its nonce has expired', async (t) => {
    const camera = await serveCamera(
      t,
      { main: { pictures: small } },
      { password: 'right' }
    )
    const source = {
      address: camera.url('main'),
      username: 'admin',
      password: 'right'
    }
    const media = await startMedia(t, { source })
    camera.nonce = 'b'
    camera.requests.length = 0
    await until(() => camera.requests.length >= 4)
    assert.deepEqual([camera.refusals, media.lines], [1, []])
  })

  test('a decoder that hangs or crashes is replaced, on the same connection', async (t) => {
    const pictures = await encodeScene(scene('336x190'))
    const camera = await serveCamera(t, { main: { pictures } })
    const media = await startMedia(t, { source: camera.url('main') })
    const decoders = () => childrenWith('scale=336:190')
    for (const signal of ['SIGSTOP', 'SIGSEGV']) {
      const [decoder] = decoders()
      process.kill(decoder, signal)
      await until(() => decoders().some((pid) => pid !== decoder))
      await once(media, 'frame')
    }
    assert.match(media.lines.at(-1), /ended by SIGSEGV/)
    assert.equal(
      camera.requests.filter((line) => line === 'PLAY main').length,
      1
    )
  })

  test('a camera that freezes is connected anew', async (t) => {
    const camera = await serveCamera(t, { main: { pictures: small } })
    const media = await startMedia(t, { source: camera.url('main') })
    camera.sockets.forEach((socket) => (socket.frozen = true))
    await until(() => media.lines.some((line) => /stopped sending/.test(line)))
    await until(() => media.healthy)
  })
})
