import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addEvent } from '../../server/events/testing.js'
import { stillCamera } from '../detection/cameras.js'
import { eventRows, rowLines } from '../detection/screens.js'
import {
  assertAccessible,
  openApp,
  startHome,
  until
} from '../support/index.js'

const DAY_MS = 86_400_000
const BARK = "aevalsrc='0.3*sin(4400*t)*between(t,3,3.4)'"

test('8. Filtering several days of events to "sound" lists only sound events', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const camera = await stillCamera(t, home, owner, {
    name: 'Nursery',
    audio: BARK,
    detection: { sound: true }
  })
  await until(async () => (await owner.ok.get('/events?type=sound')).length, {
    every: 250
  })
  for (const daysAgo of [1, 2, 3]) {
    for (const [minute, type] of ['motion', 'human', 'sound'].entries()) {
      const startedAt = Date.now() - daysAgo * DAY_MS - minute * 60_000
      await addEvent(camera, {
        type,
        startedAt,
        durationSec: 12,
        clipLost: true
      })
    }
  }

  const page = await openApp(t, home, {
    user: owner,
    path: 'events',
    size: 'desktop',
    dark: true
  })
  await eventRows(page).nth(9).waitFor()
  await page.getByRole('radio', { name: 'Sound' }).click()
  await until(async () => (await eventRows(page).count()) === 4)

  assert.deepEqual(
    (await rowLines(page)).map(([, type]) => type),
    Array(4).fill('SOUND')
  )
  await assertAccessible(page)
})
