import assert from 'node:assert/strict'
import { test } from 'node:test'
import { args } from '../camera/media/ffmpeg.js'
import { startMedia } from '../camera/media/testing.js'
import { recordingOf } from '../camera/events/testing.js'
import { clipOf } from '../server/events/testing.js'
import { addRecording } from './events/recordings.js'
import { launchBrowser, startHome, until } from './support/index.js'
import { makeSource, openPlayer, streamUrl } from './support/player.js'

// Brighter with every frame, so that frames out of order show as a small step back.
const ramp = (size) =>
  `color=s=64x36:r=10,geq=lum='50+N*4':cb=128:cr=128,scale=${size}`
const SOURCES = {
  'H.265': {
    graph: ramp('854x480'),
    codec: args`-c:v libx265 -preset ultrafast -x265-params log-level=none`
  },
  'H.264 with three B-frames': {
    graph: ramp('854x480'),
    codec: args`-c:v libx264 -bf 3 -b_strategy 0 -pix_fmt yuv420p`
  },
  '853×481 Motion JPEG': { graph: ramp('853x481'), codec: ['-c:v', 'mjpeg'] }
}

/** Runs in the page: the brightness of the next twelve frames. */
async function readBrightness(video) {
  const canvas = new OffscreenCanvas(1, 1).getContext('2d')
  const levels = []
  while (levels.length < 12) {
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve))
    canvas.drawImage(video, 0, 0, 1, 1)
    levels.push(canvas.getImageData(0, 0, 1, 1).data[1])
  }
  return levels
}

async function assertMovesInOrder(page) {
  const levels = await page.locator('video').evaluate(readBrightness)
  const steps = levels.slice(1).map((level, i) => level - levels[i])
  const loopsOrRises = (step) => step >= -1 || step < -30
  assert.ok(
    Math.min(...levels) > 20 &&
      steps.every(loopsOrRises) &&
      new Set(levels).size > 6,
    String(levels)
  )
}

async function recordSource(t, source) {
  const media = await startMedia(t, { source })
  const records = []
  const recording = media.record((record) => records.push(record))
  await until(() => records.length > 20)
  recording.close()
  return recordingOf(records)
}

test('video that browsers cannot decode still plays, in order, in HD, in SD and as a clip', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const context = await (await launchBrowser(t)).newContext()
  for (const [name, options] of Object.entries(SOURCES)) {
    await t.test(name, async (t) => {
      const source = await makeSource(t, options)
      const camera = await home.camera(owner, { source })
      const page = await openPlayer(context, await streamUrl(owner, camera))
      for (const quality of ['HD', 'SD']) {
        await page.post({ type: 'set', quality })
        await page.told({ type: 'state', state: 'playing', quality })
        await until(() =>
          page
            .locator('video')
            .evaluate(
              ({ videoWidth }, hd) => videoWidth > 640 === hd,
              quality === 'HD'
            )
        )
        await assertMovesInOrder(page)
      }
      await camera.agent.program.stop()
      await page.close()

      const id = await addRecording(camera, await recordSource(t, source))
      const base64 = (await clipOf(owner, id)).toString('base64')
      const clip = await context.newPage()
      await clip.setContent(
        `<video muted autoplay loop src="data:video/mp4;base64,${base64}"></video>`
      )
      await assertMovesInOrder(clip)
      await clip.close()
    })
  }
})
