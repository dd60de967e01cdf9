import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { tempFolder, until } from '../../tests/support/index.js'
import { args } from './ffmpeg.js'
import { largeSnapshot } from './snapshot.js'
import {
  coloursOf,
  countEncoders,
  H264,
  isGrey,
  isRed,
  makeFile,
  makeScene,
  scene,
  startMedia,
  watch
} from './testing.js'

const sizeOf = ({ width, height }) => `${width}x${height}`
const sizes = async (t, media) => [
  sizeOf((await watch(t, media, 'HD'))[0].format),
  sizeOf((await watch(t, media, 'SD'))[0].format),
  sizeOf((await once(media, 'frame'))[0])
]

/** Waits until the picture passes `check` in HD, in SD, in a snapshot and in a thumbnail. */
async function shows(t, media, check) {
  const viewers = [await watch(t, media, 'HD'), await watch(t, media, 'SD')]
  await until(async () => {
    const pictures = [
      largeSnapshot(media.tracks.HD.current()),
      largeSnapshot(media.tracks.SD.current()),
      media.snapshot(),
      media.snapshot({ width: 160 })
    ]
    return (
      await Promise.all(pictures.map(async (jpeg) => coloursOf(await jpeg)))
    ).every(check)
  })
  viewers.forEach(({ unwatch }) => unwatch())
}

test('playable H.264 is passed through, and a source without sound runs on past its loop', async (t) => {
  const media = await startMedia(t, {
    source: await makeScene(
      t,
      "Nana's 100%d [porch].mp4",
      H264,
      scene('1280x720')
    )
  })
  const frames = await watch(t, media, 'HD')
  await until(() => frames.at(-1).at > frames[0].at + 2500)
  assert.equal(countEncoders(), 0)
  assert.deepEqual(await sizes(t, media), ['1280x720', '640x360', '640x360'])
  assert.deepEqual(media.capabilities, { microphone: false, speaker: false })
  assert.deepEqual(media.lines, [])
})

for (const [name, codec] of [
  ['passed-through', H264],
  ['transcoded', args`-c:v mjpeg`]
]) {
  test(`rotation and night vision change a ${name} picture, which is encoded only while watched`, async (t) => {
    const media = await startMedia(t, {
      source: await makeScene(t, 'scene.mkv', codec)
    })
    media.configure({ rotation: 180, nightVision: 'off' })
    await shows(t, media, ({ top, bottom }) => isRed(bottom) && top[0] < 60)
    const [{ yuv, rotation }] = await once(media, 'frame')
    assert.ok(
      rotation === 180 && yuv[0] < 65,
      'detectors see the turned picture'
    )

    media.configure({ nightVision: 'on' })
    await shows(
      t,
      media,
      ({ top, bottom }) => isGrey(bottom) && top[0] > 90 && bottom[0] > top[0]
    )
    assert.ok(
      (await once(media, 'frame'))[0].yuv[0] < 65,
      'detectors see no brightening'
    )

    await until(() => countEncoders() === 0)
    await once(media, 'frame')
    assert.equal(countEncoders(), 0)

    media.configure({ rotation: 0, nightVision: 'off' })
    await shows(t, media, ({ top }) => isRed(top))
    assert.deepEqual(media.lines, [])
  })
}

test('a rotation that is set at the start holds, also after the source changes its size', async (t) => {
  const [before, after] = await Promise.all(
    ['320x240', '160x120'].map(async (size) =>
      readFile(await makeScene(t, 'part.h264', H264, scene(size)))
    )
  )
  const source = join(await tempFolder(t), 'both.h264')
  await writeFile(source, Buffer.concat([before, ...Array(100).fill(after)]))
  const media = await startMedia(t, { source, settings: { rotation: 180 } })
  for (let count = 0; count < 12; count++) await once(media, 'frame')
  await shows(t, media, ({ bottom }) => isRed(bottom))
})

test('night vision turns itself on in the dark', async (t) => {
  const media = await startMedia(t, {
    source: { lavfi: 'color=0x101018:s=160x120:r=10' }
  })
  await until(() => media.night)
  await shows(t, media, ({ top }) => isGrey(top) && top[0] > 50)
})

test('SD has all its frames while the detectors get a quarter', async (t) => {
  const media = await startMedia(t, { source: { lavfi: scene() } })
  const [large, small] = [
    await watch(t, media, 'HD'),
    await watch(t, media, 'SD')
  ]
  let pictures = 0
  media.on('frame', () => pictures++)
  // Counted against HD, since a busy machine bends the times of all.
  await until(async () => {
    large.length = small.length = pictures = 0
    await until(() => large.length >= 20)
    const near = (count, share) => Math.abs(count / large.length - share) < 0.1
    return near(small.length, 1) && near(pictures, 0.25)
  })
})

test('the detectors get twice the frames while they ask to hurry', async (t) => {
  const media = await startMedia(t, { source: { lavfi: scene() } })
  const all = await watch(t, media, 'HD')
  let pictures = 0
  media.on('frame', () => pictures++).on('frame', () => media.hurry())
  await until(async () => {
    all.length = pictures = 0
    await until(() => all.length >= 20)
    return Math.abs(pictures / all.length - 0.5) < 0.1
  })
})

test('suspended media runs no program and keeps nothing, until it is resumed', async (t) => {
  const source = await makeScene(t, 'scene.mp4')
  const mic = await makeFile(t, 'mic.wav', args`-f lavfi -i sine -t 2`)
  const children = () =>
    readFile(`/proc/${process.pid}/task/${process.pid}/children`, 'utf8')
  const media = await startMedia(t, { source, mic, suspended: true })
  assert.equal(await children(), '')

  media.resume()
  const frames = await watch(t, media, 'SD')
  await once(media, 'audio')
  await media.suspend()
  await until(async () => (await children()) === '')
  await assert.rejects(media.snapshot(), /no picture/)
  const records = []
  media.record((record) => records.push(record), { preRollMs: 5000 }).close()
  assert.deepEqual(
    [media.healthy, records, media.tracks.SD.current()],
    [false, [], []]
  )

  frames.length = 0
  media.resume()
  await until(() => media.healthy && frames.length)
})

test("a webcam's full-range black has the same level as any other", async (t) => {
  const media = await startMedia(t, {
    source: await makeScene(
      t,
      'black.mkv',
      args`-c:v mjpeg -pix_fmt yuvj420p`,
      'color=black:s=160x120'
    )
  })
  assert.equal((await once(media, 'frame'))[0].yuv[0], 16)
})

test('a tall still picture is a source, and replacing the file shows the new one', async (t) => {
  const picture = (graph) =>
    makeFile(t, 'screen.png', args`-f lavfi -i ${graph} -frames:v 1`)
  const source = await picture(`${scene('390x844')},scale=391:845`)
  const media = await startMedia(t, { source })
  assert.deepEqual(await sizes(t, media), ['392x846', '294x634', '296x640'])
  await rename(await picture(`${scene()},vflip`), source)
  await shows(t, media, ({ bottom }) => isRed(bottom))
})

test('sound comes at 16 kHz from the source, or from the microphone in its place', async (t) => {
  const source = await makeFile(
    t,
    'scene.mp4',
    args`-f lavfi -i ${scene()} -f lavfi -i sine=500:r=48000 -t 2`,
    H264
  )
  const mic = await makeFile(
    t,
    'mic.wav',
    args`-f lavfi -i sine=2000:r=44100 -ac 2 -t 2`
  )
  for (const [options, hertz] of [
    [{ source }, 500],
    [{ source, mic }, 2000]
  ]) {
    const media = await startMedia(t, options)
    assert.ok(media.capabilities.microphone)
    await until(async () => {
      const [samples] = await once(media, 'audio')
      const cycles = samples.filter(
        (sample, i) => sample >= 0 && samples[i - 1] < 0
      ).length
      return Math.abs((cycles * 16_000) / samples.length - hertz) <= 25
    })
  }
})
