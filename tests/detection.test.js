import assert from 'node:assert/strict'
import { test } from 'node:test'
import { stillCamera } from './detection/cameras.js'
import { makePersonVideo } from './detection/scenes.js'
import { dragOnPicture, swipeOnPicture } from './detection/screens.js'
import {
  assertAccessible,
  becomes,
  openApp,
  runSmartcam,
  shown,
  startHome,
  until
} from './support/index.js'

test('the owner sets zones and a schedule, by pointer and by keyboard', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const camera = await stillCamera(t, home, owner, { name: 'Porch' })
  const page = await openApp(t, home, {
    user: owner,
    path: `cameras/${camera.id}/detection`,
    size: 'desktop'
  })
  const config = () => owner.ok.get(`/cameras/${camera.id}/detection`)
  const saved = (field, value) =>
    becomes(async () => (await config())[field], value)

  await shown(page, 'Unavailable: this camera has no microphone')
  assert.equal(
    await page.getByRole('switch', { name: 'Sound' }).isDisabled(),
    true
  )

  await page.getByRole('button', { name: 'Add zone' }).press('Enter')
  await page.getByRole('button', { name: 'Move right' }).press('Enter')
  await page.getByRole('button', { name: 'Taller' }).press('Enter')
  await saved('zones', [{ x: 0.15, y: 0.1, w: 0.35, h: 0.4 }])

  await dragOnPicture(page, [0.4, 0.4], [0.05, 0.05])
  await shown(page, '0–35% across, 0–40% down')
  await dragOnPicture(page, [0.35, 0.4], [0.4, 0.5])
  await shown(page, '0–40% across, 0–50% down')
  await until(async () => (await config()).zones[0].h > 0.45)

  // The zone follows the door when the picture is turned.
  await owner.ok.patch(`/cameras/${camera.id}/settings`, { rotation: 180 })
  await shown(page, '60–100% across, 50–100% down')

  // A finger draws a tall zone without scrolling the page.
  await swipeOnPicture(page, [0.02, 0.98], [0.25, 0.02])
  await shown(page, '0–25% across, 0–100% down')
  await page.getByRole('radio', { name: 'Ignore this' }).click()
  await until(async () => (await config()).zones[1].ignore)

  await page.getByRole('radio', { name: 'Weekly' }).click()
  for (const name of [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Sunday'
  ]) {
    await page.getByRole('checkbox', { name }).press('Space')
  }
  await page.getByLabel('To', { exact: true }).fill('06:30')
  await assertAccessible(page)
  await page.getByRole('button', { name: 'Save' }).click()
  await saved('schedule', {
    mode: 'custom',
    ranges: [{ weekday: 6, start: '22:00', end: '06:30' }]
  })

  await page.getByRole('button', { name: 'Send a test alert' }).click()
  await shown(page, 'Test alert from Porch')
  await assertAccessible(page)
})

test('with motion off, a person raises a human alert, as smartcam detect foretells', async (t) => {
  const source = await makePersonVideo(t, { from: 2 })
  const { code, stdout } = await runSmartcam(t, ['detect', source])
  assert.equal(code, 0)
  assert.deepEqual(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).type),
    ['motion', 'human']
  )

  const home = await startHome(t)
  const owner = await home.user()
  const camera = await stillCamera(t, home, owner, {
    name: 'Hall',
    detection: { motion: false, human: true }
  })
  const socket = await owner.connect()
  await camera.show(source)
  const alert = await until(() => socket.received('alert')[0])
  assert.equal(alert.type, 'human')
})
