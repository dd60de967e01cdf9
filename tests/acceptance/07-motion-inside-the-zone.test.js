import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import { clipOf } from '../../server/events/testing.js'
import { LEFT_HALF, stillCamera } from '../detection/cameras.js'
import {
  assertAccessible,
  openApp,
  startHome,
  until,
  waitForPicture
} from '../support/index.js'

test('7. Movement in the zone sends a push, which opens the event, whose clip plays once it is ready', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const name = '门口 / Süd #2 🐕'
  const camera = await stillCamera(t, home, owner, {
    name,
    audio: 'sine=440',
    detection: { zones: [LEFT_HALF] }
  })
  const page = await openApp(t, home, { user: owner })
  await page.getByText(name).waitFor()

  await camera.move('left')
  const toasts = page.getByTestId('toasts')
  await toasts.getByText(`Motion at ${name}`).waitFor()
  await toasts.getByRole('button', { name: 'View' }).click()

  const playback = page.getByRole('region', { name: 'Playback' })
  await playback.getByRole('heading', { name: `Motion at ${name}` }).waitFor()
  await playback.getByRole('progressbar').waitFor()
  const [event, ...others] = await owner.ok.get('/events')
  assert.deepEqual(others, [])
  assert.equal(new URL(page.url()).searchParams.get('eventId'), event.id)
  await until(
    async () => (await owner.ok.get(`/cameras/${camera.id}`)).unseenAlerts === 0
  )

  const player = playback.frameLocator('iframe')
  assert.deepEqual(await waitForPicture(player), { width: 640, height: 360 })
  await until(() =>
    player
      .locator('video')
      .evaluate(
        ({ src, readyState }) => src.includes('/clips/') && readyState >= 2
      )
  )
  const sought = await player.locator('video').evaluate(async (video) => {
    await video.play()
    video.currentTime = 9
    await new Promise((resolve) => (video.onseeked = resolve))
    return {
      at: Math.floor(video.currentTime),
      muted: video.muted,
      sound: video.webkitAudioDecodedByteCount > 0
    }
  })
  assert.deepEqual(sought, { at: 9, muted: false, sound: true })
  await assertAccessible(page)

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    playback.getByRole('button', { name: 'Download clip' }).click()
  ])
  assert.match(download.suggestedFilename(), /^门口[^/#]+Süd[^/#]+\.mp4$/)
  assert.deepEqual(
    await readFile(await download.path()),
    await clipOf(owner, event.id)
  )
})
