import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MESSAGES } from '#protocol'
import { inRoom, startAir, watchSpeaker } from '../setup/air.js'
import { filmScreen, pressSetupButton, scriptedWifi } from '../setup/cameras.js'
import { OPEN, startSetup } from '../setup/screens.js'
import {
  assertAccessible,
  button,
  makeVideo,
  openApp,
  shown,
  startHome,
  until
} from '../support/index.js'

test('3. Adding a serial that is bound to another account shows the message and adds no camera', async (t) => {
  const [home, air, wifi] = await Promise.all([
    startHome(t),
    startAir(t),
    scriptedWifi(t, OPEN)
  ])
  const [a, b] = [await home.user(), await home.user()]
  const source = await makeVideo(t, { seconds: 2 })
  const { id, agent } = await home.camera(a, {
    source,
    mic: air.url,
    wifi: wifi.path
  })
  const page = await openApp(t, home, { user: b, path: 'add' })

  async function isRefused(history) {
    await shown(page, MESSAGES.otherAccount)
    assert.deepEqual(await b.ok.get('/cameras'), [])
    await until(async () => (await wifi.tried()).length === history.length)
    assert.deepEqual(await wifi.tried(), history)
    await until(async () => (await a.ok.get(`/cameras/${id}`)).online)
  }

  // By sound.
  await pressSetupButton(agent)
  const speaker = await watchSpeaker(page)
  await startSetup(page, 'Sound wave', OPEN)
  air.play(inRoom(await speaker.next()))
  await isRefused([OPEN, 'forget'])
  await assertAccessible(page)

  // By QR code.
  await button(page, 'Back').click()
  await startSetup(page, 'QR code', OPEN)
  const film = await filmScreen(t, page)
  await agent.program.stop()
  await agent.start({ source: film }).waitFor(/Connected/i)
  await pressSetupButton(agent)
  await isRefused([OPEN, 'forget', OPEN, 'forget'])
})
