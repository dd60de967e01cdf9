import assert from 'node:assert/strict'
import { test } from 'node:test'
import { card } from './groups/screens.js'
import { makeVideo, openApp, startHome, until } from './support/index.js'

test("an alert becomes the browser's notification, and a click on it opens the event", async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const page = await openApp(t, home, { user: owner })
  await page.waitForFunction(
    () => JSON.parse(localStorage['smartcam.prefs'] ?? '{}').alertsSeenUntil
  )
  const started = page
    .context()
    .waitForEvent('serviceworker', { timeout: 120_000 })
  const { id, agent } = await home.camera(owner, {
    name: 'Porch',
    source: await makeVideo(t, { seconds: 4 })
  })
  await card(page, 'Porch').waitFor()
  await agent.program.stop()
  agent.start({ source: await makeVideo(t, { moves: 'whole' }) })

  const worker = await started
  const shown = await until(() =>
    worker.evaluate(async () => {
      const [first] = await self.registration.getNotifications()
      return first && { title: first.title, tag: first.tag, image: first.image }
    })
  )
  const [event] = await owner.ok.get(`/events?cameraId=${id}`)
  assert.equal(shown.title, 'Motion at Porch')
  assert.equal(shown.tag, event.id)
  assert.equal(
    (await home.get(shown.image)).headers.get('content-type'),
    'image/jpeg'
  )

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications()
    self.dispatchEvent(
      new self.NotificationEvent('notificationclick', { notification })
    )
  })
  await page.waitForURL(`**/app/events?eventId=${event.id}`)
})
