import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fragment, header } from '../../player/live/mp4.js'
import { args, runFfmpeg } from './ffmpeg.js'
import { createFrameReader } from './frames.js'
import { keepTiming, readPackets } from './pipes.js'
import { encodeScene, H264, H265, scene } from './testing.js'

const x264 = (options) => args`-c:v libx264 -pix_fmt yuv420p -bf 0 ${options}`
const checksum = (input, format = []) =>
  runFfmpeg(args`${format} -i pipe:0 ${keepTiming()} -f md5 pipe:1`, { input })

const STREAMS = {
  'Baseline H.264': ['h264', H264, true],
  'High H.264 with its own scaling lists': [
    'h264',
    x264(args`-x264-params ${`cqm4iy=${'20,'.repeat(15)}30`}`),
    true
  ],
  'H.264 with B-frames': ['h264', x264(args`-bf 3 -b_strategy 0`), false],
  'interlaced H.264': ['h264', x264(args`-flags +ildct`), false],
  'H.264 in 4:2:2': ['h264', x264(args`-pix_fmt yuv422p`), false],
  'H.264 with intra refresh': [
    'h264',
    x264(args`-g 5 -intra-refresh 1`),
    false
  ],
  'H.265': ['h265', H265, true],
  'H.265 with B-frames': [
    'h265',
    args`-c:v libx265 -pix_fmt yuv420p -x265-params log-level=none:pools=none:frame-threads=1:temporal-layers=1`,
    false
  ],
  'Motion JPEG': ['mjpeg', args`-c:v mjpeg`, false]
}

for (const [name, [codec, options, playable]] of Object.entries(STREAMS))
  test(`${name} has its size, and is ${playable ? '' : 'not '}passed to players`, async () => {
    const pictures = await encodeScene('testsrc=s=322x180:r=10', {
      seconds: 1.5,
      codec: options
    })
    const { read } = createFrameReader(codec)
    const frames = pictures.map(({ bytes }) => read(bytes))
    const { format } = frames[0]
    assert.deepEqual(
      [format.width, format.height, format.playable, frames[0].key],
      [322, 180, playable, true]
    )
    assert.ok(frames.every((frame) => frame.format === format))
    if (!playable) return

    const timed = frames.map((frame) => ({ ...frame, start: 0, duration: 100 }))
    assert.deepEqual(
      await checksum(
        Buffer.concat([
          header({ ...format, shownWidth: 322 }),
          fragment(1, timed)
        ])
      ),
      await checksum(Buffer.concat(pictures.map(({ bytes }) => bytes)), [
        '-f',
        codec === 'h265' ? 'hevc' : codec
      ]),
      'what the player makes of it decodes to the same pictures'
    )
  })

test('pixels that are marked as wide are noted', async () => {
  const [{ bytes }] = await encodeScene(`${scene()},setsar=7/5`, {
    seconds: 0.1
  })
  assert.equal(createFrameReader('h264').read(bytes).format.pixelShape, 1.4)
})

test('damaged pictures give a frame or null', async () => {
  for (const name of [
    'High H.264 with its own scaling lists',
    'H.265',
    'Motion JPEG'
  ]) {
    const [codec, options] = STREAMS[name]
    const [{ bytes }] = await encodeScene(scene(), {
      seconds: 0.1,
      codec: options
    })
    const changes = fc.array(fc.tuple(fc.nat(200), fc.nat(255)))
    const property = fc.property(
      changes,
      fc.nat(bytes.length),
      (list, length) => {
        const damaged = Buffer.from(bytes)
        for (const [at, byte] of list) damaged[at] = byte
        const frame = createFrameReader(codec).read(damaged.subarray(0, length))
        return frame === null || frame.format.width > 0
      }
    )
    fc.assert(property, { seed: 7, numRuns: 500 })
  }
})

test("ffmpeg's packets are read however they are cut into chunks", () => {
  const packets = fc.array(
    fc.uint8Array({ minLength: 1 }).map((bytes) => Buffer.from(bytes))
  )
  const property = fc.property(
    packets,
    fc.integer({ min: 1, max: 60 }),
    (list, step) => {
      const stream = Buffer.concat([
        Buffer.from('#tb 0: 1/10\n'),
        ...list.flatMap((bytes, i) => [
          Buffer.from(`0, ${i}, ${i}, 1, ${bytes.length}, 0x0\n`),
          bytes
        ])
      ])
      const got = []
      const push = readPackets((bytes, time) => got.push([bytes, time]))
      for (let at = 0; at < stream.length; at += step)
        push(stream.subarray(at, at + step))
      assert.deepEqual(
        got,
        list.map((bytes, i) => [bytes, i * 100])
      )
    }
  )
  fc.assert(property, { seed: 7 })
})
