import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFile, writeFile } from 'node:fs/promises'
import { createServer as createHttpServer } from 'node:http'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { test } from 'node:test'
import fc from 'fast-check'
import { freePort, tempFolder } from '../../tests/support/index.js'
import { args, lastComplaint, runFfmpeg } from './ffmpeg.js'
import { probeMicrophone, probeSource } from './probe.js'
import { describeSource } from './source.js'
import { readWithFfmpeg } from './capture.js'
import { makeFile, makeScene } from './testing.js'
import { chooseMode, ribbonCamera } from './webcam.js'

const refuses = (probing, pattern) =>
  assert.rejects(probing, (error) => {
    assert.equal(error.name, 'UserError')
    assert.match(error.message, pattern)
    assert.doesNotMatch(error.message, /hunter|\n/)
    return true
  })

async function cameraThatAnswers(t, status) {
  const server = createServer((socket) =>
    socket
      .on('error', () => socket.destroy())
      .on('data', (request) =>
        socket.write(
          `RTSP/1.0 ${status}\r\n${/CSeq: \d+/.exec(request)}\r\n\r\n`
        )
      )
  ).listen(0, '127.0.0.1')
  await once(server, 'listening')
  t.after(() => server.close())
  return `127.0.0.1:${server.address().port}`
}

test('a wrong file is refused in one line that names the cause', async (t) => {
  await refuses(probeSource('/no/such.mp4'), /no such file/)
  await refuses(probeSource(await tempFolder(t)), /is a folder/)
  await refuses(
    probeSource(await makeFile(t, 'a.wav', args`-f lavfi -i sine=d=0.1`)),
    /no picture/
  )
  const damaged = join(await tempFolder(t), 'busy street.mp4')
  await writeFile(damaged, 'damaged')
  await refuses(probeSource(damaged), /not in a format/)
  await refuses(probeMicrophone(await makeScene(t, 'a.mp4')), /no sound/)
})

test('a wrong address is refused with its cause, and without its password', async (t) => {
  await refuses(
    probeSource(`rtsp://admin:hunter#2@127.0.0.1:${await freePort()}/a`),
    /rtsp:\/\/127.0.0.1:\d+: it refused the connection/
  )
  await refuses(
    probeSource(
      ` RTSP://admin:hunter@2@${await cameraThatAnswers(t, '401 Unauthorized')}/a `
    ),
    /user name or password/
  )
  await refuses(
    probeSource(
      `rtsp://${await cameraThatAnswers(t, '404 Not Found')}/user=admin_password=hunter2`
    ),
    /no stream at that path/
  )
  await refuses(
    probeSource(
      `rtsp://admin:hunter 2@${await cameraThatAnswers(t, '500 Broken')}/a`
    ),
    /Check that it plays elsewhere/
  )
  await refuses(probeSource('rtsp:/admin:hunter2@127.0.0.1/a'), /no such file/)
})

test('a missing ffmpeg is named, with the remedy', async (t) => {
  const { env } = process
  t.after(() => (process.env = env))
  process.env = { ...env, FFMPEG_PATH: '/no/ffmpeg' }
  await refuses(
    probeSource('any.mp4'),
    /Cannot run \/no\/ffmpeg. Install ffmpeg/
  )
})

test('a failure of ffmpeg is told as it is, and never as a missing ffmpeg', async (t) => {
  const endless = args`-re -f lavfi -i nullsrc=s=16x16 -f null -`
  const stopping = new AbortController()
  const aborted = runFfmpeg(endless, { signal: stopping.signal })
  stopping.abort()
  await assert.rejects(aborted, { name: 'AbortError' })
  await assert.rejects(runFfmpeg(endless, { timeout: 50 }), /ffmpeg timed out/)
  await assert.rejects(runFfmpeg(args`-no-such-option`), /no-such-option/)

  const folder = await tempFolder(t)
  const { env } = process
  t.after(() => (process.env = env))
  for (const [name, script, mode, message] of [
    ['crashes', 'kill -SEGV $$', 0o755, /does not work: it ended with SIGSEGV/],
    [
      'broken',
      'echo libx264.so is missing >&2; exit 127',
      0o755,
      /does not work: libx264.so is missing/
    ],
    ['forbidden', '', 0o644, /may not run it/]
  ]) {
    await writeFile(join(folder, name), `#!/bin/sh\n${script}`, { mode })
    process.env = { ...env, FFMPEG_PATH: join(folder, name) }
    await refuses(probeSource('any.mp4'), message)
  }
  await assert.rejects(
    runFfmpeg([], { program: join(folder, 'crashes') }),
    /ended by SIGSEGV/
  )
})

test('a network stream is never a file, nor can its playlist lead to one', async (t) => {
  const path = await makeScene(t, 'private.ts')
  for (const address of [path, `file://${path}`, `concat:${path}`])
    await refuses(probeSource({ address }), /begins with rtsp/)
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nfile://${path}\n#EXT-X-ENDLIST\n`
  const server = createHttpServer((_, response) => response.end(playlist))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close())
  await refuses(
    probeSource({
      address: `http://127.0.0.1:${server.address().port}/a.m3u8`
    }),
    /Cannot use http/
  )
})

test('a bare sound card is opened through the plug-in that adapts its channels', () => {
  const deviceOf = (name) => describeSource(name).input.at(-1)
  assert.deepEqual(
    ['hw:1', 'hw:CARD=Mic,DEV=0', 'plughw:1', 'default'].map(deviceOf),
    ['plughw:1', 'plughw:CARD=Mic,DEV=0', 'plughw:1', 'default']
  )
})

test('a ribbon camera is read through rpicam-vid, whose absence is named', async (t) => {
  const folder = await tempFolder(t)
  const video = await makeScene(t, 'sensor.h264')
  assert.equal(await ribbonCamera('HD Pro Webcam C920'), null)
  const { env } = process
  t.after(() => (process.env = env))
  process.env = { ...env, PATH: folder }
  await refuses(ribbonCamera('unicam-image'), /apt install rpicam-apps/)

  process.env = { ...env, PATH: `${folder}:${env.PATH}` }
  const script = `#!/bin/sh\necho "$*" > "$0.args"\ncat ${video}\necho 'ERROR: no cameras available' >&2`
  await writeFile(join(folder, 'rpicam-vid'), script, { mode: 0o755 })
  const frames = []
  const reading = readWithFfmpeg(await ribbonCamera('rp1-cfe-csi2_ch0'), {
    onFrame: (frame) => frames.push(frame)
  })
  await assert.rejects(reading, /no cameras available/)
  assert.equal(frames.length, 40)
  assert.match(
    await readFile(join(folder, 'rpicam-vid.args'), 'utf8'),
    /--libav-format h264 .*--inline .*--output -/
  )
})

test('no password shows in a label or a complaint, whatever its characters', () => {
  const property = fc.property(fc.string(), fc.string(), (before, after) => {
    const source = describeSource(
      `rtsp://admin:${before}hunter${after}@camera.test:554/stream`
    )
    const shown =
      source.label + lastComplaint(`[tcp @ 0x1] ${source.address}: failed`)
    assert.equal(shown, 'rtsp://camera.test:554failed')
    assert.equal(new URL(source.address).host, 'camera.test:554')
  })
  fc.assert(property, { seed: 7, numRuns: 1000 })
})

test('a webcam is opened in its best mode that USB can carry', () => {
  const raw =
    '[video4linux2,v4l2 @ 0x55] Raw       :     yuyv422 :           YUYV 4:2:2 : 640x480 1280x720 320x240\n'
  const mjpeg =
    '[video4linux2,v4l2 @ 0x55] Compressed:       mjpeg :          Motion-JPEG : 640x480 1920x1080 1280x720\n'
  assert.deepEqual(
    chooseMode(raw + mjpeg),
    args`-input_format mjpeg -video_size 1280x720`
  )
  assert.deepEqual(
    chooseMode(raw),
    args`-input_format yuyv422 -video_size 640x480`
  )
  fc.assert(
    fc.property(fc.string(), (text) => chooseMode(text).length === 0),
    { seed: 7 }
  )
})
