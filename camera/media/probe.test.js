import assert from 'node:assert/strict'
import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { test } from 'node:test'
import fc from 'fast-check'
import { freePort, tempFolder } from '../../tests/support/index.js'
import { args } from './ffmpeg.js'
import { probeMicrophone, probeSource } from './probe.js'
import { describeSource, lastComplaint } from './source.js'
import { makeFile, makeScene } from './testing.js'
import { chooseMode } from './webcam.js'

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

test('no password shows in a label or a complaint, whatever its characters', () => {
  const property = fc.property(fc.string(), fc.string(), (before, after) => {
    const source = describeSource(
      `rtsp://admin:${before}hunter${after}@camera.test:554/stream`
    )
    const shown =
      source.label +
      lastComplaint(`[tcp @ 0x1] ${source.address}: failed`, source)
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
