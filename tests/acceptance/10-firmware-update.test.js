import assert from 'node:assert/strict'
import test from 'node:test'
import {
  assertAccessible,
  makeVideo,
  openApp,
  runSmartcam,
  startHome
} from '../support/index.js'

test('10. An update rises to done, and the version shown changes', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const phone = await owner.connect()
  const camera = await home.camera(owner, { source: await makeVideo(t) })
  const published = await runSmartcam(t, [
    'publish',
    '--as',
    '90.0.0',
    ...home.storeArgs
  ])
  assert.match(published.output, /Published version 90\.0\.0/)

  const page = await openApp(t, home, {
    user: owner,
    path: `cameras/${camera.id}/settings`
  })
  await page.getByText('Version 90.0.0 is available').waitFor()
  await page.getByText(`Firmware ${camera.firmwareVersion}`).waitFor()
  await Promise.all([
    page.getByRole('progressbar', { name: 'Update progress' }).waitFor(),
    page.getByRole('button', { name: 'Update' }).click()
  ])
  await page.getByText('Updated to 90.0.0').waitFor()
  await page.getByText('Firmware 90.0.0').waitFor()
  await assertAccessible(page)

  const progress = phone.received('firmware').map((job) => job.progress)
  assert.deepEqual(
    progress,
    progress.toSorted((a, b) => a - b)
  )
  assert.ok(
    new Set(progress).size > 3 && progress.at(-1) === 100,
    String(progress)
  )
})
