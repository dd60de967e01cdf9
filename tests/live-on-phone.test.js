import assert from 'node:assert/strict'
import { join } from 'node:path'
import { test } from 'node:test'
import { fingersOn } from './live/fingers.js'
import { followSafariRules } from './live/safari.js'
import {
  assertAccessible,
  becomes,
  button,
  card,
  heading,
  openApp,
  SIZES,
  startHome,
  until,
  waitForPicture
} from './support/index.js'
import { countSound, makeSource } from './support/player.js'

const PHONE = { hasTouch: true, isMobile: true }

/** Waits until a player is paused, with no video in it. */
const standsBy = (video) =>
  becomes(
    () =>
      video.evaluate(({ dataset, buffered }) => [
        dataset.state,
        buffered.length
      ]),
    ['paused', 0]
  )

test('Live View on a phone', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  // Still scenes, since an alert's toast would take room from the picture.
  const porch = await home.camera(owner, {
    name: 'Porch',
    source: await makeSource(t, {
      graph: 'smptebars=s=320x180:r=10',
      audio: 'sine'
    }),
    speaker: join(home.folder, 'speaker.wav')
  })
  await home.camera(owner, {
    name: 'Doorbell',
    source: await makeSource(t, { graph: 'smptebars=s=180x320:r=10' })
  })
  const page = await openApp(t, home, { user: owner, ...PHONE })
  const fingers = await fingersOn(page)
  const frameOf = (name) => page.locator(`iframe[title$="${name}"]`)
  const video = frameOf('Porch').contentFrame().locator('video')
  const stage = () => page.getByTestId('stage').boundingBox()
  const liveMark = page.getByText('Live', { exact: true })
  const scale = async () =>
    Math.round(
      (10 * (await frameOf('Porch').boundingBox()).width) /
        (await stage()).width
    ) / 10
  await card(page, 'Porch').getByText('Porch').tap()
  await liveMark.waitFor()

  await t.test(
    'turning the phone fills the screen with the same stream, and the controls fade',
    async () => {
      await video.evaluate(() => (window.samePage = true))
      await page.setViewportSize(SIZES.sideways)
      await becomes(stage, { x: 0, y: 0, ...SIZES.sideways })
      assert.ok(await video.evaluate(() => window.samePage))
      const opacity = () =>
        page
          .getByTestId('picture-controls')
          .evaluate((layer) => getComputedStyle(layer).opacity)
      await becomes(opacity, '0')
      await page.touchscreen.tap(400, 150)
      await until(async () => (await opacity()) > 0)
      await button(page, 'Leave full screen').press('Enter')
      await page.getByRole('banner').waitFor()
      assert.equal(await page.getByRole('navigation').count(), 0)
      await page.setViewportSize(SIZES.phone)
    }
  )

  await t.test(
    'a double tap and a pinch zoom, and a drag then moves the picture',
    async () => {
      await becomes(async () => (await stage()).width, SIZES.phone.width)
      const y = (await stage()).y + 70
      await fingers.doubleTap(200, y)
      await becomes(scale, 2.5)
      await fingers.stroke([300, y, 80, y])
      await until(async () => (await frameOf('Porch').boundingBox()).x < -400)
      await heading(page, 'Porch')
      await fingers.doubleTap(200, y)
      await becomes(scale, 1)
      await fingers.stroke([170, y, 70, y], [220, y, 320, y])
      await until(async () => (await scale()) > 2)
      await fingers.doubleTap(200, y)
      await becomes(scale, 1)
    }
  )

  await t.test(
    'a swipe starts the next camera under the finger, and a tall one gets a tall frame',
    async () => {
      const y = (await stage()).y + 60
      const next = frameOf('Doorbell').contentFrame().locator('video')
      await standsBy(next)
      await fingers.move([330, y, 90, y])
      await waitForPicture(frameOf('Doorbell').contentFrame())
      await fingers.lift()
      await heading(page, 'Doorbell')
      await standsBy(video)
      await until(async () => {
        const { width, height } = await stage()
        return Math.abs(width / height - 9 / 16) < 0.01
      })
      await assertAccessible(page)
      await page.goBack()
      await card(page, 'Porch').waitFor()
    }
  )

  await t.test(
    "under Safari's rules it asks for taps, talks while listening, and stays awake",
    async () => {
      await page.addInitScript(followSafariRules)
      await page.addInitScript(countSound)
      await page.reload()
      const safari = () =>
        page.evaluate(() => ({
          session: window.safari.session.type,
          awake: window.safari.locks.some(({ released }) => !released)
        }))
      await card(page, 'Porch').getByText('Porch').tap()
      await button(page, 'Tap to play').waitFor()
      assert.equal(await liveMark.count(), 0)
      await button(page, 'Tap to play').tap()
      await liveMark.waitFor()
      await until(() => video.evaluate(() => window.heard))
      await becomes(safari, { session: 'playback', awake: true })

      await button(page, 'Talk').tap()
      await button(page, 'Talking').waitFor()
      await owner.ok.patch(`/cameras/${porch.id}/settings`, { volume: 0 })
      await page.getByText('speaker volume is at zero').waitFor()
      await button(page, 'Not heard').tap()
      await becomes(safari, { session: 'playback', awake: true })

      await page.evaluate(() => {
        window.safari.locks.forEach((lock) => lock.release())
        document.dispatchEvent(new Event('visibilitychange'))
      })
      await becomes(safari, { session: 'playback', awake: true })
      await button(page, 'Back').tap()
      await becomes(safari, { session: 'auto', awake: false })
    }
  )

  await t.test(
    'with video allowed, held sound says "Tap for sound"',
    async () => {
      await page.evaluate(() => (window.safari.lowPower = false))
      await card(page, 'Porch').getByText('Porch').tap()
      await liveMark.waitFor()
      await button(page, 'Tap for sound').waitFor()
      assert.equal(await video.evaluate(() => window.heard), 0)
      await button(page, 'Tap for sound').tap()
      await until(() => video.evaluate(() => window.heard))
      await button(page, 'Mute').waitFor()
    }
  )
})
