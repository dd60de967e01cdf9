import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { tempFolder } from '../../tests/support/processes.js'
import { args, runFfmpeg } from '../media/ffmpeg.js'
import { detectFile } from './file.js'
import { film, hall, withBox, withPerson, writeVideo } from './testing.js'

const beepAt = (start) =>
  `aevalsrc='0.2*sin(4400*t)*between(t,${start},${start + 0.4})'`

async function detect(path, options) {
  const found = []
  for await (const detection of detectFile(path, options)) found.push(detection)
  return found
}

const bySecond = (found) =>
  found.map(({ type, at }) => `${type} ${Math.floor(at)}`)

test('each detector is reported when it starts, in order', async (t) => {
  const walking = (time) =>
    time < 3 ? hall : withPerson(0.2 + 0.15 * (time - 3))
  const path = await writeVideo(
    join(await tempFolder(t), "Nana's: porch.mp4"),
    film(walking, { seconds: 5 }),
    { sound: beepAt(1) }
  )
  const found = bySecond(await detect(path))
  assert.equal(found[0], 'sound 1')
  assert.deepEqual(found.slice(1).sort(), ['human 3', 'motion 3'])
})

test('a thing that is no person raises motion only, and again after a pause', async (t) => {
  const twice = (time) =>
    withBox(
      {
        x: 0.1 + 0.2 * (Math.min(time, 1) + Math.max(0, time - 5)),
        w: 0.2,
        h: 0.15
      },
      hall
    )
  const path = await writeVideo(
    join(await tempFolder(t), 'car.mkv'),
    film(twice, { seconds: 6 })
  )
  assert.deepEqual(bySecond(await detect(path)), ['motion 0', 'motion 5'])
})

test('a file with sound alone is heard', async (t) => {
  const path = join(await tempFolder(t), 'bark.wav')
  await runFfmpeg(args`-f lavfi -i ${beepAt(2)} -t 4 -ar 44100 -ac 2 ${path}`)
  assert.deepEqual(bySecond(await detect(path)), ['sound 2'])
})

test('a file that is cut short gives what it has, with a warning', async (t) => {
  const walking = (time) => withBox({ x: 0.1 + 0.1 * time })
  const path = await writeVideo(
    join(await tempFolder(t), 'cut.mkv'),
    film(walking, { seconds: 6 })
  )
  const whole = await readFile(path)
  await writeFile(path, whole.subarray(0, whole.length >> 1))
  const warnings = []
  const found = await detect(path, {
    human: false,
    log: { warn: (line) => warnings.push(line) }
  })
  assert.deepEqual(bySecond(found), ['motion 0'])
  assert.match(warnings.join(), /cut\.mkv is damaged/)
})

test('bad input is refused with its cause', async (t) => {
  const path = join(await tempFolder(t), 'notes.mp4')
  const refused = (message, ...input) =>
    assert.rejects(detect(...input), { name: 'UserError', message })
  await refused(/no such file/, path)
  await writeFile(path, 'not a video')
  await refused(/not in a format/, path)
  await refused(/low, medium or high/, path, { sensitivity: 'max' })
  await refused(
    /^Cannot use rtsp:\/\/127.0.0.1: it is a live source/,
    'rtsp://user:secret@127.0.0.1/live'
  )
})
