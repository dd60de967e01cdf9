import assert from 'node:assert/strict'
import { test } from 'node:test'
import { stillCamera } from './detection/cameras.js'
import { allReady, eventsWhen, playClip } from './events/clips.js'
import {
  makeVideo,
  openApp,
  startHome,
  until,
  waitForPicture
} from './support/index.js'

/** Runs in the page. Chromium forgets a notification that is listed while it is being shown, so a test may not poll. */
function noteWhenShown() {
  const { prototype } = ServiceWorkerRegistration
  const { showNotification } = prototype
  prototype.showNotification = async function (...content) {
    // A better picture would be shown while the test lists the first.
    if (window.notified) return
    await showNotification.apply(this, content)
    window.notified = true
  }
}

test("an alert becomes the browser's notification, whose click plays the event as it goes on; a killed camera leaves the clip whole", async (t) => {
  const home = await startHome(t, { timing: { merge: 12_000 } })
  const owner = await home.user()
  const camera = await stillCamera(t, home, owner, {
    name: 'Porch',
    audio: 'sine=440'
  })
  const page = await openApp(t, home, { user: owner })
  await page.waitForFunction(
    () => JSON.parse(localStorage['smartcam.prefs'] ?? '{}').alertsSeenUntil
  )
  await page.evaluate(noteWhenShown)

  await Promise.all([
    page.waitForFunction(() => window.notified),
    makeVideo(t, { moves: 'whole', audio: 'sine=440' }).then(camera.show)
  ])
  const [screen, toasts] = await Promise.all(
    [page.getByRole('main'), page.getByTestId('toasts')].map((part) =>
      part.boundingBox()
    )
  )
  assert.ok(
    toasts.y >= screen.y + screen.height - 1,
    'the alert covers the screen'
  )
  const worker = await until(() => page.context().serviceWorkers()[0])
  const shown = await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications()
    self.dispatchEvent(
      new self.NotificationEvent('notificationclick', { notification })
    )
    const { title, tag, image } = notification
    return { title, tag, image }
  })

  const [event] = await owner.ok.get(`/events?cameraId=${camera.id}`)
  assert.equal(shown.title, 'Motion at Porch')
  assert.equal(shown.tag, event.id)
  assert.equal(
    (await home.get(shown.image)).headers.get('content-type'),
    'image/jpeg'
  )
  await page.waitForURL(`**/app/events?eventId=${event.id}`)

  const playback = page.getByRole('region', { name: 'Playback' })
  const player = playback.frameLocator('iframe')
  const video = (read) => player.locator('video').evaluate(read)
  await waitForPicture(player)
  const began = await video(({ currentTime }) => currentTime)
  await until(
    async () => (await video(({ currentTime }) => currentTime)) > began + 4
  )
  assert.equal(
    (await owner.ok.get(`/events/${event.id}`)).clipStatus,
    'uploading'
  )
  assert.ok(await video((element) => element.webkitAudioDecodedByteCount))

  const arrived = await video(({ buffered }) =>
    buffered.end(buffered.length - 1)
  )
  await camera.agent.program.stop('SIGKILL')
  await eventsWhen(owner, allReady)
  assert.ok((await playClip(home, owner, event.id)) > arrived - 0.3)
  await playback.getByRole('button', { name: 'Download clip' }).waitFor()
  await until(() =>
    video(({ src, readyState }) => src.includes('/clips/') && readyState >= 2)
  )
})
