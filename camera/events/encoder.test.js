import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { tempFolder } from '../../tests/support/index.js'
import { SAMPLES_PER_MS } from '../media/pcm.js'
import { record } from '../media/recorder.js'
import {
  coloursOf,
  framesOf,
  isRed,
  scene,
  streamsOf
} from '../media/testing.js'
import { Track } from '../media/track.js'
import { writeClip } from './testing.js'

test('a clip starts before it was asked for, has sound, and can span a change of format', async (t) => {
  const upright = await framesOf(scene(), { from: 0, seconds: 4 })
  const turned = await framesOf(`${scene()},vflip,setsar=101/100`, {
    from: 4000,
    seconds: 1
  })
  const track = new Track(10_000)
  const second = (at) => ({ at, pcm: Buffer.alloc(2000 * SAMPLES_PER_MS) })
  const sounds = Object.assign(new EventEmitter(), {
    recent: [0, 1000, 2000, 3000].map(second)
  })
  upright.forEach((frame) => track.push(frame))

  const records = []
  const clock = t.mock.method(performance, 'now', () => 4000)
  const recording = record((packet) => records.push(packet), {
    track,
    sounds,
    preRollMs: 1900
  })
  clock.mock.restore()
  assert.equal(recording.startedAt, 2000)
  turned.forEach((frame) => track.push(frame))
  sounds.emit('block', second(4000))
  recording.close()

  const clip = join(await tempFolder(t), 'clip.mp4')
  await writeClip(records, clip, { sound: true })
  const [video, sound] = await streamsOf(clip)
  assert.deepEqual([video.codec_name, sound.codec_name], ['h264', 'aac'])
  for (const { duration } of [video, sound])
    assert.ok(Math.abs(duration - 3) < 0.1, duration)
  assert.ok(isRed((await coloursOf(clip)).bottom))
  const bytes = await readFile(clip)
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'))
})
