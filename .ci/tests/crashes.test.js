import assert from 'node:assert/strict'
import test from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { sealSetup } from '#protocol'
import { filmCode } from '../../camera/testing/codes.js'
import { HOME, OLD, scriptNmcli } from '../../camera/testing/network.js'
import {
  makeVideo,
  runSmartcam,
  startHome,
  stillScene,
  until
} from '../../tests/support/index.js'

const ROUNDS = 20

/**
 * Kills the server or the camera in turn, starts it again, and waits until the two have met.
 * The time that takes is only printed; bench/agent measures it.
 */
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
  const scene = await stillScene(t)
  const agent = await home.agent({
    source: scene.source,
    wifi: 'nmcli',
    env: nmcli.env
  })
  const crash = crasher(t, home, agent)
  await agent.program.waitFor(/Connected to/)

  for (let round = 0; round < ROUNDS; round++) {
    const { token, key } = await owner.ok.post('/pairings')
    await scene.show(await filmCode(t, sealSetup({ token, key, ...HOME })))
    await until(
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
    // A killed server may lose its reply, but the camera waits for it and is always added.
    // A killed camera is added exactly when the server said so.
    const added = round % 2 === 0 || acknowledged
    assert.deepEqual(
      cameras.map(({ serial }) => serial),
      added ? [agent.serial] : [],
      `round ${round}`
    )
    if (acknowledged) assert.equal(cameras[0].id, acknowledged.id)
    if (added) {
      await until(async () => (await owner.ok.get('/cameras'))[0].video)
      assert.equal(nmcli.ssid(), HOME.ssid, `round ${round}`)
      await owner.ok.post(
        `/cameras/${cameras[0].id}/factory-reset?keepEvents=false`
      )
    }
    await until(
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
    const { job } = await until(async () =>
      status().then((now) => ['done', 'failed'].includes(now.job.state) && now)
    )
    assert.equal(job.state, 'done', `round ${round}: ${job.reason}`)
    await until(async () => (await owner.ok.get(`/cameras/${id}`)).video)
    assert.equal((await status()).version, version)
  }
})
