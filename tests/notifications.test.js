import assert from 'node:assert/strict'
import { test } from 'node:test'
import { stillCamera } from './detection/cameras.js'
import { openApp, startHome } from './support/index.js'

/** Runs in the page. Chromium forgets a notification that is listed while it is being shown, so a test may not poll. */
function noteWhenShown() {
  const { prototype } = ServiceWorkerRegistration
  const { showNotification } = prototype
  prototype.showNotification = async function (...content) {
    await showNotification.apply(this, content)
    window.notified = true
  }
}

test("an alert becomes the browser's notification, and a click on it opens the event", async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const camera = await stillCamera(t, home, owner, { name: 'Porch' })
  const page = await openApp(t, home, { user: owner })
  await page.waitForFunction(
    () => JSON.parse(localStorage['smartcam.prefs'] ?? '{}').alertsSeenUntil
  )
  await page.evaluate(noteWhenShown)

  const [worker] = await Promise.all([
    page.context().waitForEvent('serviceworker'),
    page.waitForFunction(() => window.notified),
    camera.move()
  ])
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
})
