import assert from 'node:assert/strict'
import { test } from 'node:test'
import { watchSpeaker } from './setup/air.js'
import {
  filmScreen,
  scriptedWifi,
  startStockAgent,
  waitingCamera
} from './setup/cameras.js'
import {
  chooseMethod,
  fillWifi,
  LONGEST,
  nameCamera,
  seesOnline,
  startSetup
} from './setup/screens.js'
import {
  assertAccessible,
  button,
  openApp,
  shown,
  startHome
} from './support/index.js'

test('a newcomer adds practice cameras by QR code, by sound and from the list, typing only names', async (t) => {
  const home = await startHome(t, { args: ['--practice'] })
  const page = await openApp(t, home, { user: await home.user() })

  await button(page, 'Add camera').click()
  await shown(page, 'No camera at hand?')
  await assertAccessible(page)
  await button(page, 'Try with QR code').click()
  await button(page, 'Show QR code').click()
  await button(page, 'Show it to the practice camera').click()
  await shown(page, 'Camera connected')
  await assertAccessible(page)
  await nameCamera(page, 'Porch')
  await seesOnline(page, 'Porch')

  const speaker = await watchSpeaker(page)
  const handed = []
  await page.route('**/practice/sound', (route) => {
    handed.push(route.request().postDataBuffer())
    return route.continue()
  })
  await button(page, 'Add camera').click()
  await button(page, 'Try with sound').click()
  await button(page, 'Play sound').click()
  await nameCamera(page, 'Garden')
  await seesOnline(page, 'Garden')
  assert.ok(
    handed[0].equals(await speaker.next()),
    'it hears the very file that was played'
  )
  await speaker.silent()

  await button(page, 'Add camera').click()
  await button(page, /^Practice camera/).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Add camera' })
    .click()
  await nameCamera(page, 'Hall')
  await seesOnline(page, 'Hall')
})

test('a connected camera is added with its setup code, by keyboard, into the group that was open', async (t) => {
  const home = await startHome(t)
  const user = await home.user()
  const group = await user.ok.post('/groups', { name: 'Farm' })
  const page = await openApp(t, home, {
    user,
    path: `add?groupId=${group.id}`,
    size: 'desktop'
  })
  await shown(page, 'No camera is waiting')
  const { serial, setupCode } = await waitingCamera(t, home, user)

  await button(page, new RegExp(serial)).press('Enter')
  const code = page.getByLabel('Setup code')
  await code.fill('AAAA-BBBB')
  await code.press('Enter')
  await shown(page, 'That setup code is not right')
  await assertAccessible(page)
  assert.deepEqual(await user.ok.get('/cameras'), [])

  await code.fill(` ${setupCode.toLowerCase()} `)
  await code.press('Enter')
  await page.getByLabel('Camera name').fill("Nana's Porch")
  await page.keyboard.press('Enter')
  await seesOnline(page, "Nana's Porch")
  assert.equal((await user.ok.get('/cameras'))[0].groupId, group.id)
})

test('the longest details arrive by QR code, and the wait outlasts a restart and a reload', async (t) => {
  const [home, wifi] = await Promise.all([
    startHome(t),
    scriptedWifi(t, LONGEST)
  ])
  const page = await openApp(t, home, { user: await home.user(), path: 'add' })
  await startSetup(page, 'QR code', LONGEST)
  const source = await filmScreen(t, page)
  // A phone's app starts again on Home.
  await page.goto(`${home.url}/app/`)
  await shown(page, 'A camera is still being set up.')
  await button(page, 'Continue').click()
  await page.reload()
  await shown(page, 'Still waiting for the camera')

  await home.agent({ source, wifi: wifi.path })
  await nameCamera(page, 'Attic')
  await seesOnline(page, 'Attic')
  assert.deepEqual(await wifi.tried(), [LONGEST])
})

test('a stock camera with no speaker takes its setup code and a QR code, and a factory reset makes it blank', async (t) => {
  const [home, wifi] = await Promise.all([
    startHome(t),
    scriptedWifi(t, LONGEST)
  ])
  const user = await home.user()
  const { program, setupCode } = await startStockAgent(t, home.folder, {})
  await program.stop()

  const page = await openApp(t, home, { user, path: 'add' })
  await chooseMethod(page, 'QR code')
  await button(page, 'Type its setup code instead').click()
  await page.getByLabel('Setup code').fill(setupCode.toLowerCase())
  await fillWifi(page, LONGEST)
  await assertAccessible(page)
  await button(page, 'Show QR code').click()
  const agent = await startStockAgent(t, home.folder, {
    source: await filmScreen(t, page),
    wifi: wifi.path
  })
  await nameCamera(page, 'Loft')
  await seesOnline(page, 'Loft')

  agent.program.output = ''
  const [{ id }] = await user.ok.get('/cameras')
  await user.ok.post(`/cameras/${id}/factory-reset?keepEvents=false`)
  await agent.program.waitFor(/waits to be added/)
  assert.ok(!agent.program.output.includes(setupCode))
  assert.deepEqual(await wifi.tried(), [LONGEST, 'forget'])
})
