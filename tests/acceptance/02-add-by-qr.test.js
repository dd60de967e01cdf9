import assert from 'node:assert/strict'
import { test } from 'node:test'
import { filmScreen, scriptedWifi } from '../setup/cameras.js'
import { nameCamera, seesOnline, startSetup } from '../setup/screens.js'
import {
  assertAccessible,
  button,
  openApp,
  startHome
} from '../support/index.js'

test('2. A camera added by QR with valid Wi-Fi details appears online within 120 seconds under the given name', async (t) => {
  const network = { ssid: 'Orchard ', password: 'oak;T:elm,"ash"\\7' }
  const wifi = await scriptedWifi(t, network)
  const home = await startHome(t)
  const user = await home.user()
  const page = await openApp(t, home, {
    user,
    dark: true,
    timezoneId: 'Pacific/Auckland'
  })
  const sent = []
  page.on('request', (request) => sent.push(request.url(), request.postData()))
  page.on('console', (message) => sent.push(message.text()))

  await button(page, 'Add camera').click()
  await startSetup(page, 'QR code', network)
  const source = await filmScreen(t, page)
  await assertAccessible(page)
  const agent = await home.agent({ source, wifi: wifi.path })
  // The app gives up after 120 seconds, so reaching the name proves the limit.
  await nameCamera(page, 'Front door')
  await seesOnline(page, 'Front door')

  assert.deepEqual(await wifi.tried(), [network])
  const [camera] = await user.ok.get('/cameras')
  assert.deepEqual(
    [camera.serial, camera.name, camera.timeZone],
    [agent.serial, 'Front door', 'Pacific/Auckland']
  )

  const kept = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, history.state])
  )
  assert.match(kept, /Orchard /)
  assert.doesNotMatch(
    [kept, ...sent, home.server.output, agent.program.output].join(),
    /elm/
  )
})
