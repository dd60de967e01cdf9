import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import { addEvent } from '../server/events/testing.js'
import { startTestServer } from '../server/testing.js'
import { eventRows, rowLines } from './detection/screens.js'
import { fingersOn } from './live/fingers.js'
import {
  assertAccessible,
  becomes,
  makeVideo,
  openApp,
  until,
  waitForPicture
} from './support/index.js'

// These servers run in this process, so that scripted cameras can report any past.
const { SMARTCAM_WEB_ROOT: webRoot } = process.env
const WEB_ROOT = webRoot ? { webRoot } : {}

test('the day the clocks go back has 25 hours, and each 01:30 opens its own clip', async (t) => {
  const [first, second] = await Promise.all(
    [2, 3].map(async (seconds) => readFile(await makeVideo(t, { seconds })))
  )
  // The server keeps recent events only, so it and the page live on the next day.
  const now = Date.parse('2026-11-02T12:00Z')
  const ahead = now - Date.now()
  const realNow = Date.now
  t.mock.method(Date, 'now', () => realNow() + ahead)
  const server = await startTestServer(t, WEB_ROOT)
  const owner = await server.user()
  const camera = await server.camera(owner, { name: 'Porch' })
  const clips = {
    '11-01T05:30': first,
    '11-01T06:30': second,
    '11-02T04:30': first,
    '11-02T05:10': first
  }
  for (const [time, clip] of Object.entries(clips)) {
    await addEvent(camera, { startedAt: Date.parse(`2026-${time}Z`), clip })
  }

  const page = await openApp(t, server, {
    user: owner,
    path: 'events',
    locale: 'en-US',
    timezoneId: 'America/New_York'
  })
  await page.clock.setFixedTime(now)
  await page.reload()
  await page.getByLabel('Day', { exact: true }).fill('2026-11-01')
  await page
    .getByText('3 events on this day. The clocks change, so it has 25 hours')
    .waitFor()
  await until(async () => (await eventRows(page).count()) === 3)
  assert.deepEqual(
    (await rowLines(page)).map(([, , time]) => time),
    ['11:30:00 PM EST', '1:30:00 AM EST', '1:30:00 AM EDT']
  )

  const timeline = page.getByRole('slider', { name: 'Timeline' })
  async function playingSeconds(zone) {
    const playback = page.getByRole('region', { name: 'Playback' })
    await playback.getByText(zone).waitFor()
    const player = playback.frameLocator('iframe')
    await waitForPicture(player)
    return player.locator('video').evaluate((video) => video.duration)
  }
  const { width } = await timeline.boundingBox()
  await timeline.click({ position: { x: (width * 2.5) / 25, y: 10 } })
  assert.equal(await playingSeconds('AM EST'), 3)
  await timeline.press('ArrowLeft')
  assert.equal(await playingSeconds('AM EDT'), 2)
  await assertAccessible(page)
})

test('a clip zooms, a tap pauses it, and its own controls return with the whole picture', async (t) => {
  const server = await startTestServer(t, WEB_ROOT)
  const owner = await server.user()
  const eventId = await addEvent(await server.camera(owner), {
    clip: await readFile(await makeVideo(t))
  })
  const page = await openApp(t, server, {
    user: owner,
    path: `events?eventId=${eventId}`,
    hasTouch: true
  })
  const frame = page.locator('iframe')
  const video = frame.contentFrame().locator('video')
  await video.evaluate((element) => void (element.loop = true))
  await waitForPicture(frame.contentFrame())
  const { x, y, width } = await frame.boundingBox()
  const view = async () => ({
    scale: Math.round((10 * (await frame.boundingBox()).width) / width) / 10,
    ...(await video.evaluate(({ controls, paused }) => ({ controls, paused })))
  })
  const fingers = await fingersOn(page)
  const spot = [x + width / 2, y + 60]
  await fingers.doubleTap(...spot)
  await becomes(view, { scale: 2.5, controls: false, paused: false })
  await page.touchscreen.tap(...spot)
  await becomes(view, { scale: 2.5, controls: false, paused: true })
  await fingers.doubleTap(...spot)
  await becomes(view, { scale: 1, controls: true, paused: true })
})

test('a long list loads as it is scrolled, and a link opens an event beyond its first page', async (t) => {
  const server = await startTestServer(t, WEB_ROOT)
  const owner = await server.user()
  const camera = await server.camera(owner, { name: 'Porch' })
  const report = (minutes, type) =>
    addEvent(camera, {
      type,
      startedAt: Date.now() - minutes * 60_000,
      durationSec: 12,
      clipLost: true
    })
  const oldest = await report(500, 'sound')
  for (let minutes = 2; minutes < 60; minutes++) await report(minutes, 'motion')

  const page = await openApp(t, server, {
    user: owner,
    path: `events?eventId=${oldest}`,
    size: 'desktop'
  })
  await page.getByRole('heading', { name: 'Sound at Porch' }).waitFor()
  await page.getByText('The clip could not be saved').waitFor()
  await eventRows(page).first().hover()
  await until(
    async () => {
      await page.mouse.wheel(0, 1500)
      return (await rowLines(page)).some(([, type]) => type === 'SOUND')
    },
    { every: 100 }
  )
})
