import assert from 'node:assert/strict'
import { join } from 'node:path'
import { test } from 'node:test'
import { tempFolder, until } from '../../tests/support/index.js'
import { args, runFfmpeg } from './ffmpeg.js'
import { fromPcm, PCM_FORMAT } from './pcm.js'
import { createSpeaker } from './speaker.js'

const level = (count) => new Float32Array(count).fill(0.5)

test('sounds reach the WAV file at the set volume, and it is readable while open', async (t) => {
  const path = join(await tempFolder(t), 'out.wav')
  const speaker = createSpeaker(path, {})
  t.after(speaker.close)
  assert.equal(speaker.active, false)
  speaker.volume = 50
  speaker.stream(level(1600))
  assert.equal(speaker.active, true)
  speaker.volume = 0
  await speaker.play(level(1600), 16_000)
  await speaker.play(level(4800), 48_000, { volume: 100 })
  const heard = fromPcm(await runFfmpeg(args`-i ${path} ${PCM_FORMAT} pipe:1`))
  assert.equal(heard.length, 4800)
  assert.deepEqual(
    [800, 2400, 4000].map((at) => heard[at].toFixed(2)),
    ['0.25', '0.00', '0.50']
  )
})

test('a file that cannot be written is refused, and a missing device is logged', async () => {
  assert.throws(
    () => createSpeaker('/no/folder/out.wav', {}),
    /Choose a folder that exists/
  )
  const lines = []
  const speaker = createSpeaker('hw:99', {
    log: { warn: (line) => lines.push(line) }
  })
  await speaker.play(level(1600), 16_000)
  assert.match(
    await until(() => lines[0]),
    /The speaker hw:99 does not play: .*hw:99/
  )
  await speaker.close()
})
