import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { PACKET, unpack } from '#protocol'
import { tempFolder, until } from '../../tests/support/index.js'
import { exportClip } from './clip.js'
import { args } from './ffmpeg.js'
import {
  coloursOf,
  H264,
  isRed,
  makeFile,
  scene,
  startMedia,
  streamsOf
} from './testing.js'

test('a clip starts before it was asked for, has sound, and can span a change of look', async (t) => {
  const source = await makeFile(
    t,
    'scene.mp4',
    args`-f lavfi -i ${scene()} -f lavfi -i sine -t 4`,
    H264
  )
  const media = await startMedia(t, { source })
  await until(() => media.tracks.HD.oldestAt < performance.now() - 2500)
  const records = []
  const askedAt = performance.now()
  const recording = media.record((record) => records.push(record), {
    preRollMs: 2000
  })
  assert.ok(recording.startedAt <= askedAt - 1990)
  media.configure({ rotation: 180 })
  const count = (wanted) =>
    records.filter((record) => unpack(record).kind === wanted).length
  await until(() => count(PACKET.format) > 1)
  recording.close()

  const folder = await tempFolder(t)
  const [start, whole] = ['start.mp4', 'whole.mp4'].map((name) =>
    join(folder, name)
  )
  await exportClip(records, { durationMs: 1500 }, start)
  await exportClip(records, {}, whole)
  const streams = await streamsOf(start)
  assert.deepEqual(
    streams.map(({ codec_name }) => codec_name),
    ['h264', 'aac']
  )
  assert.ok(Math.abs(streams[0].duration - 1.5) < 0.3, streams[0].duration)
  assert.ok(
    isRed((await coloursOf(start)).top) &&
      isRed((await coloursOf(whole)).bottom)
  )
  const bytes = await readFile(whole)
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'))

  await assert.rejects(
    exportClip([], {}, join(folder, 'empty.mp4')),
    /no video/
  )
  assert.deepEqual(await readdir(folder), ['start.mp4', 'whole.mp4'])
})
