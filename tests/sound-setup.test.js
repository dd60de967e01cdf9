import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { replyTag, soundWav } from '#protocol'
import { inRoom, startAir, watchSpeaker } from './setup/air.js'
import { scriptedWifi, waitingCamera } from './setup/cameras.js'
import {
  fillWifi,
  HOUSE,
  LONGEST,
  nameCamera,
  OPEN,
  passwordField,
  chooseMethod,
  seesOnline,
  startSetup
} from './setup/screens.js'
import {
  assertAccessible,
  button,
  ffmpeg,
  launchBrowser,
  makeVideo,
  openApp,
  shown,
  startHome,
  until
} from './support/index.js'

test('the WAV that the app played crosses a room to a 44.1 kHz stereo microphone, with the longest details', async (t) => {
  const [home, wifi] = await Promise.all([
    startHome(t),
    scriptedWifi(t, LONGEST)
  ])
  const page = await openApp(t, home, { user: await home.user(), path: 'add' })
  const speaker = await watchSpeaker(page)
  await startSetup(page, 'Sound wave', LONGEST)

  const [room, mic] = ['room.wav', 'mic.wav'].map((name) =>
    join(home.folder, name)
  )
  await writeFile(
    room,
    soundWav(
      inRoom(await speaker.next(), { sampleRate: 44100, leadSeconds: 3 })
    )
  )
  await assertAccessible(page)
  await ffmpeg(['-i', room, '-ac', 2, mic])
  await home.agent({
    source: await makeVideo(t, { seconds: 2 }),
    mic,
    wifi: wifi.path
  })

  await nameCamera(page, 'Kitchen')
  await speaker.silent()
  await seesOnline(page, 'Kitchen')
  assert.deepEqual(await wifi.tried(), [LONGEST])
})

test("the camera's reply to a wrong password crosses a room to the browser's microphone", async (t) => {
  const [home, air, wifi] = await Promise.all([
    startHome(t),
    startAir(t),
    scriptedWifi(t, HOUSE)
  ])
  const user = await home.user()
  const [said, microphone] = ['said.wav', 'microphone.wav'].map((name) =>
    join(home.folder, name)
  )
  const agent = await waitingCamera(t, home, user, {
    mic: air.url,
    speaker: said,
    wifi: wifi.path
  })
  const browser = await launchBrowser(t, [
    `--use-file-for-fake-audio-capture=${microphone}`
  ])
  const page = await openApp(t, home, { user, browser })

  // Chromium reads its microphone's file on opening it, so the listener has to wait for the reply.
  const listener = new Promise((resolve) =>
    page.route('**/player/listen', resolve, { times: 1 })
  )
  await button(page, 'Add camera').click()
  const speaker = await watchSpeaker(page)
  await startSetup(page, 'Sound wave', { ...HOUSE, password: 'tulip-river-43' })
  air.play(inRoom(await speaker.next()))
  await agent.program.waitFor(/password was refused/)
  const before = (await readFile(said)).length
  await until(async () => (await readFile(said)).length > before)
  await writeFile(
    microphone,
    soundWav(inRoom(await readFile(said), { seed: 2, sampleRate: 48000 }))
  )
  await (await listener).continue()

  await shown(page, 'The Wi-Fi password is wrong')
  await speaker.silent()
  assert.equal(await passwordField(page).getAttribute('aria-invalid'), 'true')
  assert.ok(
    await passwordField(page).evaluate(
      (field) => field === document.activeElement
    )
  )
  await assertAccessible(page)

  await passwordField(page).fill(HOUSE.password)
  await button(page, 'Retry').click()
  air.play(inRoom(await speaker.next()))
  await nameCamera(page, 'Shed')
  await seesOnline(page, 'Shed')
})

test('three cameras hear one tone for an open network, and the one left out goes back', async (t) => {
  const [home, air] = await Promise.all([startHome(t), startAir(t)])
  const user = await home.user()
  const wifis = await Promise.all([1, 2, 3].map(() => scriptedWifi(t, OPEN)))
  const agents = await Promise.all(
    wifis.map(({ path }) =>
      waitingCamera(t, home, user, { mic: air.url, wifi: path })
    )
  )
  const page = await openApp(t, home, { user, path: 'add' })
  const speaker = await watchSpeaker(page)

  await chooseMethod(page, 'Sound wave')
  await fillWifi(page, OPEN)
  await page.getByRole('switch', { name: /Several cameras/ }).click()
  await button(page, 'Play sound').click()
  air.play(inRoom(await speaker.next(), { seconds: 16 }))
  await button(page, 'Add 3 cameras').waitFor()
  await assertAccessible(page)
  await page.getByRole('checkbox', { name: replyTag(agents[2].serial) }).click()
  await button(page, 'Add 2 cameras').click()
  await nameCamera(page, 'Barn', 'Save and name the next')
  await button(page, 'Save').waitFor()
  await nameCamera(page, 'Cellar')
  await seesOnline(page, 'Barn')
  await seesOnline(page, 'Cellar')

  const serialsOf = (list) => list.map(({ serial }) => serial).sort()
  assert.deepEqual(
    serialsOf(await user.ok.get('/cameras')),
    serialsOf(agents.slice(0, 2))
  )
  await until(async () => (await wifis[2].tried()).length === 2)
  assert.deepEqual(await Promise.all(wifis.map(({ tried }) => tried())), [
    [OPEN],
    [OPEN],
    [OPEN, 'forget']
  ])
})

test('Change Wi-Fi keeps the camera as it was, and returns to the old network if the new one fails', async (t) => {
  const [home, air, wifi] = await Promise.all([
    startHome(t),
    startAir(t),
    scriptedWifi(t, HOUSE, OPEN)
  ])
  const [owner, relative] = [await home.user(), await home.user()]
  const source = await makeVideo(t, { seconds: 2 })
  const { id } = await home.camera(owner, {
    name: 'Porch',
    source,
    mic: air.url,
    wifi: wifi.path
  })
  const group = await owner.ok.post('/groups', { name: 'Outside' })
  await owner.ok.patch(`/cameras/${id}`, { groupId: group.id })
  const share = await owner.ok.post(`/cameras/${id}/shares`, {
    inviteeContact: relative.contact
  })
  await relative.ok.post(`/shares/${share.id}/accept`)
  const page = await openApp(t, home, {
    user: owner,
    path: `cameras/${id}/settings`
  })
  const speaker = await watchSpeaker(page)

  async function changeTo(network) {
    await button(page, /Change Wi-Fi/).click()
    await startSetup(page, 'Sound wave', network)
    air.play(inRoom(await speaker.next()))
  }

  await changeTo(HOUSE)
  await shown(page, 'Porch is on the new network')
  const missing = { ssid: 'Nowhere', password: '' }
  await changeTo(missing)
  await until(async () => (await wifi.tried()).length === 3)
  assert.deepEqual(await wifi.tried(), [HOUSE, missing, HOUSE])

  await until(async () => (await owner.ok.get(`/cameras/${id}`)).online)
  const summary = (camera) => [camera.id, camera.name, camera.groupId]
  assert.deepEqual((await owner.ok.get('/cameras')).map(summary), [
    [id, 'Porch', group.id]
  ])
  assert.deepEqual((await relative.ok.get('/cameras')).map(summary), [
    [id, 'Porch', null]
  ])
})
