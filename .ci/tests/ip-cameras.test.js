// IP cameras in other network namespaces: scripted ONVIF devices, and GStreamer's RTSP server.
import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import test from 'node:test'
import { HABITS } from '../../camera/ip/testing/index.js'
import { fromPcm } from '../../camera/media/pcm.js'
import {
  LAN,
  WITH_DISCOVERY,
  enterOwnNetwork,
  plugInCamera,
  realStreams
} from '../../tests/ipCamera/network.js'
import { nameCamera } from '../../tests/setup/screens.js'
import {
  assertAccessible,
  button,
  ffmpeg,
  launchBrowser,
  openApp,
  startHome,
  until,
  waitForPicture
} from '../../tests/support/index.js'
import { register } from '../../tests/support/mainJob.js'

enterOwnNetwork()

const LOGIN = { username: 'admin', password: 'secret' }
// Syllables at a rising pitch, since the browser's noise suppression removes a steady tone.
const VOICE =
  "aevalsrc='0.5*sin(2*PI*(600+300*mod(t,0.4))*mod(t,0.4))*lt(mod(t,0.4),0.25)':s=48000:d=4"

test('a new user finds, adds, watches and talks to a camera, also after a restart and a new address', async (t) => {
  const habits = {
    ...HABITS.Hikvision,
    ...(await realStreams(t)),
    id: 'porch',
    name: 'Porch cam'
  }
  const camera = await plugInCamera(t)
  await camera.switchOn(`${LAN}.64`, habits)
  const timing = { tail: 3000, merge: 4000 }
  const home = await startHome(t, { ...WITH_DISCOVERY, timing })
  const voice = join(home.folder, 'voice.wav')
  await ffmpeg('-f', 'lavfi', '-i', VOICE, voice)
  const page = await openApp(t, home, {
    browser: await launchBrowser(t, [
      `--use-file-for-fake-audio-capture=${voice}`
    ])
  })
  const heard = () => readFile(habits.heard).catch(() => Buffer.alloc(0))

  async function watchTalkAndBeAlerted() {
    await page.getByTestId('camera-card').getByText('Front door').click()
    await waitForPicture(page.frameLocator('iframe'))
    await page
      .getByTestId('toasts')
      .getByRole('button', { name: 'View' })
      .first()
      .waitFor()
    const before = (await heard()).length
    await button(page, 'Talk').click()
    await until(async () => {
      const sound = fromPcm((await heard()).subarray(before))
      return sound.filter((sample) => sample > 0.05).length > 1000
    })
  }

  await register(page, home.server)
  assert.equal(await camera.read('probes'), 0)
  await button(page, /^Add/).first().click()
  await button(page, /Porch cam.*DS-2CD2143G2-I.*192\.168\.78\.64/).click()
  await page.getByLabel('User name').fill('admin')
  await page.getByLabel('Password', { exact: true }).last().fill('wrong')
  await button(page, 'Connect').click()
  await page.getByText(/refused that user name.*ONVIF users/).waitFor()
  assert.deepEqual(await camera.read('logins'), [false])
  await assertAccessible(page)
  const probes = await camera.read('probes')

  await page.getByLabel('Password', { exact: true }).last().fill('secret')
  await button(page, 'Connect').click()
  await page.getByText('You can talk through this camera.').waitFor()
  await button(page, 'Continue').click()
  await nameCamera(page, 'Front door')
  await watchTalkAndBeAlerted()
  assert.ok((await camera.read('probes')) - probes < 12, 'the search went on')

  await home.server.stop()
  await camera.switchOn(`${LAN}.99`, habits)
  const stranger = await plugInCamera(t)
  await stranger.switchOn(`${LAN}.64`, HABITS.Hikvision)
  await home.start()
  await page.goto(`${home.url}/app/`)
  await watchTalkAndBeAlerted()
  assert.deepEqual(await stranger.read('logins'), [])

  await page.goto(`${page.url()}/settings`)
  await button(page, /Connection.*192\.168\.78\.99/).waitFor()
  assert.equal(await page.getByText(/Firmware|Wi-Fi|Factory/).count(), 0)
  await page.getByRole('radio', { name: 'On', exact: true }).click()
  await until(async () => (await camera.read('irCutFilter')) === 'OFF')
  await button(page, 'Restart').click()
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Restart' })
    .click()
  await until(async () => (await camera.read('reboots')) === 1)
  assert.doesNotMatch(home.server.output, /secret/)
})

test("each brand's camera is found and added, and one that moves is followed", async (t) => {
  const PORTS = { Reolink: 8000, Tapo: 2020, XM: 8899 }
  const brands = Object.entries(HABITS).map(([name, habits], index) => ({
    host: `${LAN}.${10 + index}`,
    habits: { ...habits, id: name, name, onvifPort: PORTS[name] ?? 80 }
  }))
  const tapo = brands.find(({ habits }) => habits.name === 'Tapo')
  Object.assign(tapo.habits, await realStreams(t, { size: '960x540' }))
  for (const brand of brands) {
    brand.camera = await plugInCamera(t)
    await brand.camera.switchOn(brand.host, brand.habits)
  }
  const home = await startHome(t, WITH_DISCOVERY)
  const admin = await home.user()
  const discovered = (added) =>
    brands.map(({ host, habits: { name, model, onvifPort } }) => ({
      address: onvifPort === 80 ? host : `${host}:${onvifPort}`,
      name,
      model,
      added
    }))

  const find = () => admin.ok.get('/ip-cameras/discovered')
  assert.deepEqual(await find(), discovered(false))
  // With no port, the usual ones are tried.
  for (const brand of brands)
    brand.added = await admin.ok.post('/ip-cameras', {
      address: brand.host,
      ...LOGIN
    })
  assert.deepEqual(await find(), discovered(true))

  const hasVideo = async () =>
    (await admin.ok.get(`/cameras/${tapo.added.id}`)).video
  await until(hasVideo)
  await tapo.camera.switchOff()
  await until(async () => !(await hasVideo()))
  await tapo.camera.switchOn(`${LAN}.50`, tapo.habits)
  await until(hasVideo)
  await until(async () =>
    (await admin.ok.get('/ip-cameras')).some(
      ({ address }) => address === `${LAN}.50:2020`
    )
  )

  const { status, body } = await admin.post('/ip-cameras', {
    address: `${LAN}.200`,
    ...LOGIN
  })
  assert.equal(status, 422)
  assert.match(body.message, /^No answer/)
})
