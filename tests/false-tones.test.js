import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pairingKey, sealSetup, setupWav } from '#protocol'
import { inRoom, startAir } from './setup/air.js'
import {
  pressSetupButton,
  scriptedWifi,
  waitingCamera
} from './setup/cameras.js'
import { HOUSE, OPEN } from './setup/screens.js'
import { startHome, until } from './support/index.js'

test("a replayed, expired, altered or other home's tone binds nothing and leaves the camera on its network", async (t) => {
  const [home, air, wifi] = await Promise.all([
    startHome(t),
    startAir(t),
    scriptedWifi(t, HOUSE, OPEN)
  ])
  const user = await home.user()
  const agent = await waitingCamera(t, home, user, {
    mic: air.url,
    wifi: wifi.path
  })
  const pair = () => user.ok.post('/pairings')
  const reports = async ({ token }) =>
    (await user.ok.get(`/pairings/${token}`)).cameras.length

  function play(sealed) {
    air.play(
      inRoom(Buffer.from(setupWav(sealed)), {
        seconds: 2,
        noiseDb: -40,
        leadSeconds: 0.1
      })
    )
    return air.quiet()
  }

  async function setUp(network) {
    const pairing = await pair()
    const sealed = sealSetup({ ...pairing, ...network })
    await play(sealed)
    await until(() => reports(pairing))
    await user.ok.post('/cameras/bind', {
      serial: agent.serial,
      token: pairing.token
    })
    await agent.program.waitFor(/Pairing mode is off/)
    return sealed
  }

  const recorded = await setUp(HOUSE)
  await pressSetupButton(agent)

  const [expired, altered, foreign] = [await pair(), await pair(), await pair()]
  await user.ok.delete(`/pairings/${expired.token}`)
  const tampered = sealSetup({ ...altered, ...HOUSE })
  tampered[12] ^= 1
  const otherKey = pairingKey('5e'.repeat(32), foreign.token)

  await play(sealSetup({ ...expired, ...HOUSE }))
  await agent.program.waitFor(/has expired/)
  await play(recorded)
  await play(tampered)
  await play(sealSetup({ token: foreign.token, key: otherKey, ...HOUSE }))

  // A true tone after them shows that the camera was listening all along.
  await setUp(OPEN)
  assert.deepEqual(await wifi.tried(), [HOUSE, OPEN])
  assert.deepEqual([await reports(altered), await reports(foreign)], [0, 0])
  assert.equal((await user.ok.get('/cameras')).length, 1)
})
