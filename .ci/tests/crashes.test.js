import assert from 'node:assert/strict'
import { rename } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import qrcode from 'qrcode'
import { sealSetup } from '#protocol'
import { HOME, OLD, scriptNmcli } from '../../camera/testing/network.js'
import {
  ffmpeg,
  makeVideo,
  runSmartcam,
  startHome,
  tempFolder,
  until
} from '../../tests/support/index.js'

const ROUNDS = 20
const patiently = (check) => until(check, { timeout: 120_000, every: 20 })

/** Kills the server or the camera in turn, starts it again, and waits until the two have met. */
function crasher(t, home, agent) {
  let slowest = 0
  t.after(() =>
    console.log(
      `Slowest return after kill -9: ${(slowest / 1000).toFixed(1)} s`
    )
  )
  return async (round) => {
    await (round % 2 ? agent.program : home.server).stop('SIGKILL')
    const killedAt = performance.now()
    agent.program.output = ''
    await (round % 2 ? agent.start() : home.start())
    await agent.program.waitFor(/Connected to/)
    slowest = Math.max(slowest, performance.now() - killedAt)
  }
}

test('kill -9 during binding leaves one camera on the new network, or none on the old', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const nmcli = await scriptNmcli(t, [HOME])
  const folder = await tempFolder(t)
  const [source, picture, draft] = ['view.mp4', 'code.png', 'draft.mp4'].map(
    (name) => join(folder, name)
  )
  await rename(await makeVideo(t, { seconds: 2 }), source)
  const agent = await home.agent({ source, wifi: 'nmcli', env: nmcli.env })
  const crash = crasher(t, home, agent)
  await agent.program.waitFor(/Connected to/)

  for (let round = 0; round < ROUNDS; round++) {
    const { token, key } = await owner.ok.post('/pairings')
    await qrcode.toFile(
      picture,
      [{ data: sealSetup({ token, key, ...HOME }), mode: 'byte' }],
      { width: 300 }
    )
    await ffmpeg(
      '-loop',
      1,
      '-r',
      10,
      '-i',
      picture,
      '-t',
      2,
      '-vf',
      'pad=640:360:170:30:white',
      '-preset',
      'ultrafast',
      '-pix_fmt',
      'yuv420p',
      draft
    )
    await rename(draft, source)
    await patiently(
      async () => (await owner.ok.get(`/pairings/${token}`)).cameras.length
    )

    // Some kills come before the call, some during it, and some after.
    const delay = round * 2 - 6
    const bind = () =>
      owner.ok
        .post('/cameras/bind', { serial: agent.serial, token })
        .catch(() => null)
    const binding = delay >= 0 && bind()
    await sleep(Math.max(delay, 0))
    await crash(round)
    const acknowledged = (await binding) || (await bind())

    const cameras = await owner.ok.get('/cameras')
    assert.ok(cameras.length <= 1)
    if (acknowledged) assert.equal(cameras[0].id, acknowledged.id)
    if (cameras.length) {
      await patiently(async () => (await owner.ok.get('/cameras'))[0].video)
      assert.equal(nmcli.ssid(), HOME.ssid, `round ${round}`)
      await owner.ok.post(
        `/cameras/${cameras[0].id}/factory-reset?keepEvents=false`
      )
    }
    await patiently(
      async () =>
        nmcli.ssids().join() === OLD.ssid &&
        (await owner.ok.get('/cameras/nearby')).length
    )
  }
})

test('kill -9 during an update ends on the new version', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const { id, agent } = await home.camera(owner, {
    source: await makeVideo(t, { seconds: 2 })
  })
  const crash = crasher(t, home, agent)
  const status = () => owner.ok.get(`/cameras/${id}/firmware`)

  for (let round = 0; round < ROUNDS; round++) {
    const version = `90.0.${round}`
    await runSmartcam(t, ['publish', '--as', version, ...home.storeArgs])
    await owner.ok.post(`/cameras/${id}/firmware`)
    await sleep(round * round * 4)
    await crash(round)
    const { job } = await patiently(async () =>
      status().then((now) => ['done', 'failed'].includes(now.job.state) && now)
    )
    assert.equal(job.state, 'done', `round ${round}: ${job.reason}`)
    await patiently(async () => (await owner.ok.get(`/cameras/${id}`)).video)
    assert.equal((await status()).version, version)
  }
})
