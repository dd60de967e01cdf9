// The agent's own RTSP client against a server that we did not write.
import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { args, ffmpegPath } from '../../camera/media/ffmpeg.js'
import {
  coloursOf,
  H264,
  H265,
  isRed,
  makeFile,
  scene,
  startMedia,
  watch
} from '../../camera/media/testing.js'
import {
  freePort,
  startProgram,
  startRtspServer,
  until
} from '../../tests/support/index.js'

const PASSWORD = 'Plum.2024!'
const LOGIN = [
  'rtspAuthMethods: [digest]',
  `authInternalUsers: [{user: admin, pass: "${PASSWORD}", permissions: [{action: read}]}, {user: any, permissions: [{action: publish}]}]`
]

async function settingsFor(transport) {
  const port = (await freePort()) & ~1
  return [
    `rtspTransports: [${transport}]`,
    `rtpAddress: 127.0.0.1:${port}`,
    `rtcpAddress: 127.0.0.1:${port + 1}`,
    ...LOGIN
  ]
}

const hertzOf = (samples) =>
  (16_000 *
    samples.filter((sample, i) => sample >= 0 && samples[i - 1] < 0).length) /
  samples.length

for (const [transport, codec, picture, name, sound] of [
  ['tcp', 'h264', H264, 'A-law', args`-c:a pcm_alaw -ar 8000`],
  ['udp', 'h264', H264, 'µ-law', args`-c:a pcm_mulaw -ar 8000`],
  ['tcp', 'h265', H265, 'AAC', args`-c:a aac -ar 48000 -ac 2`],
  ['udp', 'h265', H265, 'Opus, which ffmpeg reads', args`-c:a libopus -ac 2`],
  [
    'tcp',
    'h264',
    args`-c:v mpeg4 -g 10`,
    'A-law, made from MPEG-4',
    args`-c:a pcm_alaw -ar 8000`
  ]
])
  test(`${codec} with ${name} comes over ${transport} only, behind a digest login`, async (t) => {
    const { server, url } = await startRtspServer(
      t,
      await settingsFor(transport)
    )
    const noisy = `${scene('640x360')},noise=c0s=12:c0f=t`
    const file = await makeFile(
      t,
      'scene.mkv',
      args`-f lavfi -i ${noisy} -f lavfi -i sine=1000 -t 2`,
      picture,
      sound
    )
    startProgram(
      t,
      ffmpegPath(),
      args`-v error -re -stream_loop -1 -i ${file} -c copy -rtsp_transport ${transport} -f rtsp ${url('camera')}`
    )
    await server.waitFor(/is publishing/)

    const media = await startMedia(t, {
      source: { address: url('camera'), username: 'admin', password: PASSWORD }
    })
    await until(async () =>
      isRed((await coloursOf(await media.snapshot())).top)
    )
    assert.equal((await watch(t, media, 'H265'))[0].format.codec, codec)
    await until(async () => {
      const [samples] = await once(media, 'audio')
      const peak = Math.max(...samples)
      return (
        Math.abs(hertzOf(samples) - 1000) <= 25 && peak > 0.07 && peak < 0.14
      )
    })
    assert.deepEqual(media.lines, [])
  })
