import assert from 'node:assert/strict'
import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { PASSWORD, openApp, startHome, stillScene } from './support/index.js'
import { CAMERA_NAME, CONTACT, doMainJob } from './support/mainJob.js'

test('a newcomer does the main job with the practice camera', async (t) => {
  const home = await startHome(t, { args: ['--practice'] })
  await doMainJob(
    await openApp(t, home, { size: 'desktop', dark: true }),
    home.server
  )
})

test('the main job with --camera leaves no secret, name, picture or video in the data folder or the log', async (t) => {
  const { source, move } = await stillScene(t)
  const home = await startHome(t, {
    args: ['--camera', source, '--log-level', 'debug']
  })
  const [, serial, setupCode] = await home.server.waitFor(
    /Camera (\S+) .* setup code (\S+)/
  )
  const page = await openApp(t, home)
  await doMainJob(page, home.server, { nearby: { serial, setupCode }, move })
  const token = JSON.parse(
    await page.evaluate(() => localStorage.getItem('smartcam.token'))
  )
  // Killed, so that nothing is tidied away first.
  await home.server.stop('SIGKILL')

  const places = {
    log: Buffer.from(home.server.output.replace(/^Verification code.*$/gm, ''))
  }
  for (const entry of await readdir(home.data, {
    recursive: true,
    withFileTypes: true
  }))
    if (entry.isFile()) {
      const path = join(entry.parentPath, entry.name)
      places[path] = await readFile(path).catch((error) => {
        // The agent outlives its server by a moment, and may still remove a delivered event.
        if (error.code !== 'ENOENT') throw error
        return Buffer.alloc(0)
      })
    }
  assert.ok(Object.keys(places).some((path) => path.includes('clips')))

  const media = ['ftypisom', 'ftypiso5', 'x264 - core', 'JFIF\0', '\0\x10Lavc']
  for (const [place, bytes] of Object.entries(places))
    for (const secret of [
      PASSWORD,
      token,
      CONTACT,
      'new.user',
      CAMERA_NAME,
      ...media
    ])
      assert.ok(!bytes.includes(secret), `${place} holds ${secret}`)
})
