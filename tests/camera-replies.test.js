import assert from 'node:assert/strict'
import { join } from 'node:path'
import { test } from 'node:test'
import { inRoom, startAir, watchSpeaker } from './setup/air.js'
import { filmScreen, scriptedWifi, waitingCamera } from './setup/cameras.js'
import { shareRoom } from './setup/microphone.js'
import {
  HOUSE,
  nameCamera,
  qrCode,
  seesOnline,
  startSetup
} from './setup/screens.js'
import { openApp, shown, startHome } from './support/index.js'

/** While the join is held, only the camera's speaker can tell the app anything. */
async function arrange(t) {
  const [home, wifi] = await Promise.all([startHome(t), scriptedWifi(t, HOUSE)])
  await wifi.hold()
  const user = await home.user()
  const said = join(home.folder, 'said.wav')
  const page = await openApp(t, home, { user, path: 'add' })
  const carryReply = await shareRoom(page, said, { loop: true })
  return {
    home,
    wifi,
    user,
    page,
    carryReply,
    flags: { speaker: said, wifi: wifi.path }
  }
}

test('the tone stops when the camera says "heard", before it has joined', async (t) => {
  const { home, wifi, user, page, carryReply, flags } = await arrange(t)
  const air = await startAir(t)
  await waitingCamera(t, home, user, { mic: air.url, ...flags })
  const speaker = await watchSpeaker(page)

  await startSetup(page, 'Sound wave')
  air.play(inRoom(await speaker.next(), { seconds: 4, leadSeconds: 0 }))
  await carryReply()
  await speaker.silent()
  assert.equal(await page.evaluate(() => window.played[0].player.ended), false)
  assert.equal(await page.getByLabel('Done').count(), 2)

  await wifi.release()
  await nameCamera(page, 'Hall')
  await seesOnline(page, 'Hall')
})

test('a camera that read the QR code says so, and then that the network is missing', async (t) => {
  const { home, wifi, page, carryReply, flags } = await arrange(t)
  await startSetup(page, 'QR code', { ...HOUSE, ssid: 'Maple Hose' })
  await home.agent({ source: await filmScreen(t, page), ...flags })

  await carryReply()
  await qrCode(page).waitFor({ state: 'detached' })
  assert.equal(await page.getByLabel('Done').count(), 2)

  await wifi.release()
  await carryReply()
  await shown(page, 'The camera cannot find this network')
  assert.equal(
    await page.getByLabel('Network name').getAttribute('aria-invalid'),
    'true'
  )
})
