import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { fromPcm } from '../camera/media/pcm.js'
import {
  assertAccessible,
  button,
  ffmpeg,
  launchBrowser,
  openApp,
  startHome,
  until
} from './support/index.js'
import { makeSource, openPlayer, streamUrl } from './support/player.js'

// Syllables at a rising pitch, since the browser's noise suppression removes a steady tone.
const VOICE =
  "aevalsrc='0.5*sin(2*PI*(600+300*mod(t,0.4))*mod(t,0.4))*lt(mod(t,0.4),0.25)':s=48000:d=4"
const BLOCK = 320

/** Whether a block is loud, and at the voice's pitch. */
function isVoice(block) {
  const hertz =
    block.filter((sample, i) => sample >= 0 && block[i - 1] < 0).length * 50
  return Math.max(...block) > 0.05 && hertz >= 550 && hertz <= 850
}

test('Talk', async (t) => {
  const home = await startHome(t)
  const owner = await home.user()
  const [microphone, speaker] = ['voice.wav', 'speaker.wav'].map((name) =>
    join(home.folder, name)
  )
  await ffmpeg('-f', 'lavfi', '-i', VOICE, microphone)
  const camera = await home.camera(owner, {
    source: await makeSource(t),
    speaker
  })
  const browser = await launchBrowser(t, [
    `--use-file-for-fake-audio-capture=${microphone}`
  ])
  const open = (options) =>
    openApp(t, home, {
      browser,
      user: owner,
      path: `cameras/${camera.id}`,
      ...options
    })

  async function voiceComesOut() {
    const from = (await readFile(speaker)).length
    await until(async () => {
      const sound = fromPcm((await readFile(speaker)).subarray(from))
      const blocks = Array.from({ length: sound.length / BLOCK }, (_, i) =>
        sound.subarray(i * BLOCK, (i + 1) * BLOCK)
      )
      return blocks.filter(isVoice).length > 20
    })
  }

  for (const [path, udp] of [
    ['webrtc', true],
    ['socket', false]
  ]) {
    await t.test(
      `the microphone comes out of the speaker over the ${path}`,
      async () => {
        const context = await browser.newContext({
          permissions: ['microphone']
        })
        const page = await openPlayer(context, await streamUrl(owner, camera), {
          udp
        })
        await page.told({ type: 'state', state: 'playing' })
        await page.post({ type: 'talk', on: true })
        await page.told({ type: 'talk', path })
        await voiceComesOut()
        await page.told({ type: 'talk', state: 'talking', path })
        await context.close()
      }
    )
  }

  await t.test(
    'a tap keeps talking, a second phone waits its turn, and holding talks until it is let go',
    async () => {
      const [first, second] = [await open(), await open()]
      await button(first, 'Talk').click()
      await button(first, 'Talking').waitFor()
      await voiceComesOut()
      await button(second, 'Talk').click()
      await second.getByText('Someone else is talking').waitFor()
      await assertAccessible(first)
      await first.close()
      await second
        .getByText('Someone else is talking')
        .waitFor({ state: 'hidden' })

      await button(second, 'Talk').focus()
      await second.keyboard.down('Space')
      await button(second, 'Talking').waitFor()
      await voiceComesOut()
      await second.waitForTimeout(500)
      await second.keyboard.up('Space')
      await button(second, 'Talk').waitFor()
      await second.close()
    }
  )

  await t.test('a denied microphone is explained', async () => {
    const page = await open({ permissions: [] })
    await button(page, 'Talk').click()
    await page
      .getByText('allow the microphone in this site’s settings')
      .waitFor()
  })
})
