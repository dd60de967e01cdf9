import assert from 'node:assert/strict'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { fromPcm } from '../camera/media/pcm.js'
import { writeProgram } from '../camera/testing/index.js'
import { clipOf } from '../server/events/testing.js'
import { allReady, eventsWhen } from './events/clips.js'
import {
  QUICK_EVENTS,
  becomes,
  button,
  ffmpeg,
  openApp,
  shown,
  startHome,
  until
} from './support/index.js'
import { makeSource } from './support/player.js'

// Orange above dark blue, with a figure that keeps an event going.
const SCENE = `color=0x102050:s=320x180:r=10,drawbox=0:0:320:90:0xe09030:fill[scene];color=white:s=30x60:r=10[figure];[scene][figure]overlay=x='40+200*abs(mod(t,2)-1)':y=60`

/** What the red, green and blue of a picture's upper and lower halves say of it. */
function lookOf([upper, lower]) {
  const isGrey = (rgb) => Math.max(...rgb) - Math.min(...rgb) < 12
  return {
    turned: lower[1] > upper[1],
    night: isGrey(upper) && isGrey(lower) && Math.min(upper[1], lower[1]) > 65
  }
}

/** The look of a JPEG, or of a clip's last picture. */
async function lookOfFile(home, bytes) {
  const [input, output] = ['seen', 'halves'].map((name) =>
    join(home.folder, name)
  )
  await writeFile(input, bytes)
  await ffmpeg(
    ['-i', input, '-vf', 'scale=2:2:flags=area'],
    ['-pix_fmt', 'rgb24', '-f', 'rawvideo', output]
  )
  const last = [...(await readFile(output)).subarray(-12)]
  return lookOf([last.slice(0, 3), last.slice(6, 9)])
}

function halvesOf(video) {
  const context = new OffscreenCanvas(4, 4).getContext('2d')
  context.drawImage(video, 0, 0, 4, 4)
  return [0, 3].map((y) =>
    [...context.getImageData(0, y, 1, 1).data].slice(0, 3)
  )
}

test('each of the Camera Settings has its effect on a real camera', async (t) => {
  const home = await startHome(t, { timing: QUICK_EVENTS })
  const owner = await home.user()
  const speaker = join(home.folder, 'speaker.wav')
  const hook = await writeProgram(t, 'echo "$2" > "$0.$1"')
  const source = await makeSource(t, { graph: SCENE })
  const { id } = await home.camera(owner, {
    name: 'Porch',
    source,
    speaker,
    hook
  })
  const open = (path) =>
    openApp(t, home, { user: owner, path: `cameras/${id}${path}` })
  const [settings, live] = [await open('/settings'), await open('')]

  const boardHas = (part, value) =>
    becomes(() => readFile(`${hook}.${part}`, 'utf8'), `${value}\n`)
  async function looks(expected) {
    const video = live.frameLocator('iframe').locator('video').first()
    await becomes(async () => lookOf(await video.evaluate(halvesOf)), expected)
    await becomes(
      async () =>
        lookOfFile(home, await owner.ok.get(`/cameras/${id}/snapshot`)),
      expected
    )
  }

  await t.test(
    'rotation and night vision change live video, snapshots and clips',
    async () => {
      await looks({ turned: false, night: false })
      await settings.getByRole('radio', { name: '180°' }).click()
      await looks({ turned: true, night: false })
      await settings.getByRole('radio', { name: 'On', exact: true }).click()
      await looks({ turned: true, night: true })
      await boardHas('infrared', 'on')

      await eventsWhen(owner, (events) => events.length)
      await owner.ok.patch(`/cameras/${id}/detection`, {
        motion: false,
        human: false
      })
      const [event] = await eventsWhen(owner, allReady)
      assert.deepEqual(await lookOfFile(home, await clipOf(owner, event.id)), {
        turned: true,
        night: true
      })
    }
  )

  await t.test('the volume changes what the speaker plays', async () => {
    async function newPeak() {
      const from = (await readFile(speaker)).length
      const sound = await until(
        async () => {
          const played = fromPcm((await readFile(speaker)).subarray(from))
          return played.length > 40_000 && played
        },
        { every: 250 }
      )
      return sound.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
    }
    const volume = settings.getByRole('slider', { name: 'Speaker volume' })
    // Chromium's fake microphone beeps.
    await button(live, 'Talk').click()
    await volume.press('Home')
    await becomes(newPeak, 0)
    await volume.press('End')
    await becomes(async () => (await newPeak()) > 0.05, true)
    await button(live, 'Talking').click()
  })

  await t.test("the light reaches the board's hook", async () => {
    await boardHas('light', 'on')
    await settings.getByRole('switch', { name: /Indicator light/ }).click()
    await boardHas('light', 'off')
  })

  await t.test('a restarted camera comes back with its settings', async () => {
    await rm(`${hook}.infrared`)
    await button(settings, 'Restart').click()
    await button(settings.getByRole('dialog'), 'Restart').click()
    await shown(settings, 'Porch is restarting')
    await boardHas('infrared', 'on')
    await looks({ turned: true, night: true })
  })
})
