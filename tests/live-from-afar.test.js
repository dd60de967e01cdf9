import assert from 'node:assert/strict'
import { join } from 'node:path'
import { test } from 'node:test'
import {
  ROOT,
  becomes,
  freePort,
  launchBrowser,
  startHome,
  startProgram,
  waitForPicture
} from './support/index.js'
import { makeSource, streamUrl } from './support/player.js'

test('over a slow link, HD opens in SD and then sharpens', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const source = await makeSource(t, { size: '1280x720' })
  const url = new URL(
    await streamUrl(owner, await home.camera(owner, { source }))
  )
  const port = await freePort()
  const link = {
    roundTripMs: 100,
    megabits: 10,
    jitterMs: 0,
    tcp: { [port]: url.port },
    udp: {}
  }
  await startProgram(t, process.execPath, [
    join(ROOT, 'bench/live/link.js'),
    JSON.stringify(link)
  ]).waitFor(/ready/)
  url.port = port

  const page = await (await launchBrowser(t)).newPage()
  const [opening] = await Promise.all([
    page.waitForRequest(/\/opening\?/),
    page.goto(url.href)
  ])
  assert.equal(new URL(opening.url()).searchParams.get('quality'), 'SD')
  await becomes(() => waitForPicture(page), { width: 1280, height: 720 })
})
