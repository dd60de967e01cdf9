import assert from 'node:assert/strict'
import test from 'node:test'
import { args, runFfmpeg } from '../media/ffmpeg.js'
import { toPcm } from '../media/pcm.js'
import { recordingLog, until } from '../testing/index.js'
import { createBackchannel } from './backchannel.js'
import { BRANDS } from './brands.js'
import { HABITS, startScriptedCamera } from './testing/index.js'

const tone = (rate, index) => 0.4 * Math.sin((2 * Math.PI * 500 * index) / rate)
const speech = toPcm(
  Float32Array.from({ length: 8000 }, (_, i) => tone(16_000, i))
)

async function arrange(t, brand, login) {
  const camera = await startScriptedCamera(HABITS[brand])
  const address = `rtsp://127.0.0.1:${camera.rtspPort}${camera.streams[0].path}`
  const log = recordingLog()
  const sink = createBackchannel(
    async () => ({ ...camera, address, ...login }),
    {
      habits: BRANDS.find(({ name }) => name === brand).talk,
      log
    }
  )
  t.after(() => sink.close().then(camera.stop))
  return { camera, sink, log }
}

const cases = [
  ['Hikvision', 'mulaw', 0, [320, 320]],
  ['Dahua', 'alaw', 8, [320, 320]],
  ['Reolink', 'mulaw', 0, [1024, 0]]
]

test('talking', { concurrency: true }, (t) =>
  Promise.all([
    ...cases.map(([brand, format, type, [size, step]]) =>
      t.test(
        `${brand} hears the tone, and is hung up on afterwards`,
        async (t) => {
          const { camera, sink } = await arrange(t, brand)
          assert.deepEqual(camera.requests, [])
          sink.write(speech)
          await until(() => camera.requests.at(-1)?.startsWith('TEARDOWN'))

          const [first, second] = camera.packets
          assert.deepEqual(
            [second[1], second[5], first.length - 16, second.readUInt32BE(8)],
            [4, type, size, step]
          )
          const decoded = await runFfmpeg(
            args`-f ${format} -ar 8000 -i pipe:0 -f f32le pipe:1`,
            {
              input: Buffer.concat(
                camera.packets.map((each) => each.subarray(16))
              )
            }
          )
          assert.equal(decoded.length / 4, 4000)
          // The resampler delays the sound by 12 samples.
          for (let i = 100; i < 4000; i++)
            assert.ok(
              Math.abs(decoded.readFloatLE(4 * i) - tone(8000, i - 12)) < 0.02
            )
        }
      )
    ),
    t.test('a refused password is not sent again', async (t) => {
      const { camera, sink, log } = await arrange(t, 'Dahua', {
        password: 'no'
      })
      sink.write(speech)
      await until(() => log.text.includes('failed'))
      await sink.close()
      sink.write(speech)
      await sink.close()
      assert.deepEqual(camera.logins, [false])
    })
  ])
)
