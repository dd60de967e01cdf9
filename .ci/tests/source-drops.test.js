import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import {
  defer,
  makeVideo,
  openApp,
  serveRtsp,
  startHome,
  until,
  waitForPicture
} from '../../tests/support/index.js'

test('an RTSP source without sound drops, freezes and returns', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const rtsp = await serveRtsp(t, await makeVideo(t, { moves: 'whole' }))
  const camera = await home.camera(owner, {
    source: rtsp.url.replace('//', '//admin:hunter2@')
  })
  const detect = (motion) =>
    owner.ok.patch(`/cameras/${camera.id}/detection`, {
      motion,
      human: false,
      sound: true
    })
  await detect(false)
  const page = await openApp(t, home, {
    user: owner,
    path: `cameras/${camera.id}`
  })
  const isLive = () =>
    page
      .getByText('Live', { exact: true })
      .waitFor()
      .then(() => waitForPicture(page.frameLocator('iframe')))
  await isLive()
  await page.getByText('This camera has no microphone').waitFor()
  assert.doesNotMatch(camera.agent.program.output, /tried again/)

  await rtsp.feed.stop()
  await page.getByText('Video stopped').waitFor()
  await sleep(40_000)
  await rtsp.publish()
  await isLive()

  // Frozen, with its connection left open.
  defer(t, () => rtsp.server.child.kill('SIGCONT'))
  const { feed } = rtsp
  rtsp.server.child.kill('SIGSTOP')
  await page.getByText('Video stopped').waitFor()
  await feed.stop('SIGKILL')
  rtsp.server.child.kill('SIGCONT')
  await rtsp.publish()
  await isLive()

  await detect(true)
  await until(async () => (await owner.ok.get('/events')).length, {
    timeout: 60_000
  })
  assert.equal((await owner.ok.get('/cameras')).length, 1)
  assert.doesNotMatch(
    camera.agent.program.output + home.server.output,
    /hunter2/
  )
  assert.ok(
    camera.agent.program.output.match(/tried again/g).length < 8,
    camera.agent.program.output
  )
})
