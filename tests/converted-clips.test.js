// Clips that a browser cannot show as they were recorded.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { packRecord, readRecords, RECORD } from '#protocol'
import { family } from '../bench/support/usage.js'
import { H265, makeFile, streamsOf } from '../camera/media/testing.js'
import { allReady, eventsWhen } from './events/clips.js'
import {
  addRecording,
  download,
  recordTakes,
  startEvent
} from './events/recordings.js'
import { converter } from '../camera/media/converter.js'
import { startTestServer } from '../server/testing.js'
import { QUICK_EVENTS } from './support/home.js'
import {
  launchBrowser,
  makeVideo,
  startHome,
  until,
  waitForPicture
} from './support/index.js'
import { openPlayer } from './support/player.js'

/** Runs in the page. Whatever this Chromium can decode, it then says that it `shows` H.265, or does not. */
function claimH265(shows) {
  for (const [owner, name] of [
    [HTMLMediaElement.prototype, 'canPlayType'],
    [MediaSource, 'isTypeSupported']
  ]) {
    const ask = owner[name]
    owner[name] = function (type) {
      return type.includes('hvc1') ? shows : ask.call(this, type)
    }
  }
}

async function openWatch(browser, user, id, { h265 = false, script } = {}) {
  const context = await browser.newContext()
  await context.addInitScript(claimH265, h265)
  if (script) await context.addInitScript(script)
  const { url } = await user.ok.get(`/events/${id}/watch-url`)
  const page = await openPlayer(context, url)
  const video = page.locator('video')
  page.set = (values) =>
    video.evaluate(
      (element, given) => void Object.assign(element, given),
      values
    )
  page.state = () =>
    video.evaluate(({ currentTime, duration, buffered }) => ({
      currentTime,
      duration,
      loadedFrom: buffered.length && buffered.start(0),
      loadedUntil: buffered.length && buffered.end(buffered.length - 1)
    }))
  page.reaches = (sec) =>
    until(async () => (await page.state()).currentTime > sec)
  return page
}

test("an H.265 camera's event is recorded with no encoder, plays in a browser without H.265, and downloads as H.264", async (t) => {
  const home = await startHome(t, { timing: QUICK_EVENTS })
  const owner = await home.user()
  const source = await makeFile(
    t,
    'h265.mkv',
    ['-i', await makeVideo(t, { moves: 'whole' })],
    H265
  )
  const camera = await home.camera(owner, { source })
  const encoders = () =>
    [home.server.pid, camera.agent.program.pid]
      .flatMap((pid) => family(pid))
      .filter((pid) => readFileSync(`/proc/${pid}/cmdline`).includes('x264'))
  const [{ id }] = await eventsWhen(owner, ({ length }) => length)
  const { url } = await owner.ok.get(`/events/${id}/watch-url`)
  assert.match(
    (await until(() => owner.ok.get(`${url}/source`))).streamType,
    /hvc1\.1\./
  )
  assert.deepEqual(await until(encoders), [])

  const page = await openWatch(await launchBrowser(t), owner, id)
  assert.deepEqual(await waitForPicture(page), { width: 640, height: 360 })
  assert.equal((await until(encoders)).length, 1)
  await page.close()
  await until(() => encoders().length === 0)

  await owner.ok.patch(`/cameras/${camera.id}/detection`, {
    motion: false,
    human: false
  })
  await eventsWhen(owner, allReady)
  const { downloadUrl } = await owner.ok.get(`/events/${id}/clip-url`)
  const [video] = await streamsOf(await download(t, owner, downloadUrl))
  assert.deepEqual(
    [video.codec_name, video.pix_fmt, video.width],
    ['h264', 'yuv420p', 640]
  )
})

test('the player', async (t) => {
  const server = await startTestServer(t, { converter })
  const owner = await server.user()
  const camera = await server.camera(owner)
  const browser = await launchBrowser(t)
  const recording = await recordTakes({
    graph: 'testsrc2=s=96x64:r=20',
    codec: H265,
    seconds: 80
  })
  const id = await addRecording(camera, recording, { triggerMs: 7200 })
  t.afterEach(() =>
    Promise.all(browser.contexts().map((context) => context.close()))
  )

  await t.test(
    'starts before the trigger, plays on in stretches, seeks both ways, ends and plays again',
    async () => {
      const page = await openWatch(browser, owner, id)
      await waitForPicture(page)
      const { loadedFrom, duration } = await page.state()
      assert.deepEqual([Math.round(loadedFrom), Math.round(duration)], [5, 80])
      await page.set({ playbackRate: 16 })
      await page.reaches(42)
      await page.set({ playbackRate: 1, currentTime: 79 })
      await page.told({ type: 'ended' })
      await page.post({ type: 'tap' })
      await waitForPicture(page)
      assert.equal((await page.state()).loadedFrom, 0)
    }
  )

  await t.test(
    'does not play the end twice when the sound stops before the picture',
    async () => {
      const { records } = readRecords(
        await recordTakes({ codec: H265, seconds: 5 })
      )
      const kept = records.filter(
        ({ kind, time }) => kind !== RECORD.sound || time < 4700
      )
      const event = await startEvent(
        camera,
        Buffer.concat(kept.map(packRecord))
      )
      await event.send(2.5)
      const page = await openWatch(browser, owner, event.id)
      await page.reaches(0.5)
      await page
        .locator('video')
        .evaluate((video) =>
          video.addEventListener('play', () => (window.playedAgain = true))
        )
      await event.send()
      await page.told({ type: 'ended' })
      assert.equal(await page.evaluate(() => window.playedAgain), undefined)
    }
  )

  await t.test('falls back when H.265 is claimed and fails', async () => {
    await waitForPicture(await openWatch(browser, owner, id, { h265: true }))
  })

  await t.test(
    'plays a converted file where there are no streams',
    async () => {
      const script = () =>
        delete window.MediaSource && delete window.ManagedMediaSource
      const page = await openWatch(browser, owner, id, { script })
      await waitForPicture(page)
      assert.match(
        await page.locator('video').getAttribute('src'),
        /converted=true$/
      )
    }
  )

  await t.test(
    'follows an event in which night vision comes on, to its end',
    async () => {
      const takes = await recordTakes(
        { seconds: 3 },
        { settings: { night: true } }
      )
      const event = await startEvent(camera, takes)
      await event.send(2.5)
      const page = await openWatch(browser, owner, event.id)
      await page.reaches(0.5)
      await event.send()
      await page.told({ type: 'ended' })
      const [red, green] = await page.locator('video').evaluate((video) => {
        const canvas = new OffscreenCanvas(8, 8).getContext('2d')
        canvas.drawImage(video, 0, 0, 8, 8)
        return [...canvas.getImageData(0, 0, 1, 1).data]
      })
      assert.ok(green > 90 && Math.abs(red - green) < 8, `${red}, ${green}`)
      assert.equal(Math.round((await page.state()).currentTime), 5)
    }
  )
})
