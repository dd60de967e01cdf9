import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  assertAccessible,
  becomes,
  openApp,
  startHome,
  waitForPicture
} from '../support/index.js'
import { makeSource } from '../support/player.js'

test('4. Tapping SD in Live View on HD resumes the stream at SD, and the toggle shows SD', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const camera = await home.camera(owner, {
    name: 'Porch',
    source: await makeSource(t, { size: '1280x720' })
  })
  const page = await openApp(t, home, {
    user: owner,
    path: `cameras/${camera.id}`
  })
  const picture = () => waitForPicture(page.frameLocator('iframe'))
  await becomes(picture, { width: 1280, height: 720 })
  assert.ok(await page.getByRole('radio', { name: 'HD' }).isChecked())

  await page.getByRole('radio', { name: 'SD' }).click()
  await becomes(picture, { width: 640, height: 360 })
  assert.ok(await page.getByRole('radio', { name: 'SD' }).isChecked())
  await page.getByText('Live', { exact: true }).waitFor()
  await assertAccessible(page)
})
