import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import { copyFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { startProgram, tempFolder, until } from '../../tests/support/index.js'
import { args } from './ffmpeg.js'
import {
  H264,
  makeFile,
  scene,
  makeScene,
  startMedia,
  watch
} from './testing.js'

for (const [name, sound] of [
  ['short-sound.mp4', args`-f lavfi -i sine=d=0.2`],
  ['no-times.avi', []],
  ['bare.h264', []]
]) {
  test(`${name} loops no faster than real time, and without complaint`, async (t) => {
    const source = await makeFile(
      t,
      name,
      args`-f lavfi -i ${`${scene()},trim=0:1`}`,
      sound,
      H264
    )
    const startedAt = performance.now()
    const media = await startMedia(t, { source })
    const frames = await watch(t, media, 'HD')
    await until(() => frames.length >= 90)
    assert.ok(performance.now() - startedAt > 2500)
    assert.doesNotMatch(media.lines.join(), /tried again/)
  })
}

test('a source that is missing or damaged is tried until it works, and each cause is logged once', async (t) => {
  const source = join(await tempFolder(t), 'later.mp4')
  const good = await makeScene(t, 'scene.mp4')
  const media = await startMedia(t, { source, patient: true })
  const logged = (pattern) =>
    media.lines.filter((line) => pattern.test(line)).length
  await assert.rejects(media.snapshot(), /no picture/)
  await copyFile(good, source)
  await until(() => media.healthy)
  await writeFile(source, 'damaged')
  await until(() => !media.healthy && logged(/not in a format/))
  await copyFile(good, source)
  await until(() => media.healthy)
  assert.equal(logged(/no such file/), 1)
})

test(
  'ffmpeg does not outlive a killed agent, even while it is stuck',
  { skip: process.platform !== 'linux' },
  async (t) => {
    const script = `import { startFfmpeg } from '${new URL('ffmpeg.js', import.meta.url)}'
    startFfmpeg('-nostdin -re -f lavfi -i nullsrc=s=16x16:r=1 -f null -'.split(' '))
    console.log('started')`
    const agent = startProgram(t, process.execPath, [
      '--input-type=module',
      '-e',
      script
    ])
    await agent.waitFor(/started/)
    const children = readFileSync(
      `/proc/${agent.pid}/task/${agent.pid}/children`,
      'utf8'
    )
      .trim()
      .split(' ')
    const running = () =>
      children.filter((pid) => existsSync(`/proc/${pid}/exe`))
    assert.equal(running().length, 2)
    await agent.stop('SIGKILL')
    await until(() => running().length === 0)
  }
)
