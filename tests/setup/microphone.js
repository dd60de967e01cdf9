import { readFile } from 'node:fs/promises'
import { soundWav } from '#protocol'
import { throughRoom } from '../../bench/sound/room.js'
import { fromPcm, SAMPLE_RATE } from '../../camera/media/pcm.js'
import { until } from '../support/index.js'

const HEADER = 44

/**
 * Puts the page's listener in a room with the agent whose `--speaker` is the file `said`.
 * Chromium's own fake microphone reads its file only once, so it cannot follow a live camera.
 * The result carries the camera's next reply across, as soon as it is said.
 */
export async function shareRoom(page, said) {
  await page.evaluate(() => {
    const context = new AudioContext()
    window.room = context.createMediaStreamDestination()
  })
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      window.top.listening = true
      return window.top.room.stream.clone()
    }
  })

  let carried = HEADER
  return async function carryReply() {
    const pcm = await until(
      async () => {
        const fresh = (await readFile(said).catch(() => Buffer.of())).subarray(
          carried
        )
        return fresh.length && fresh
      },
      { what: 'a reply from the camera' }
    )
    carried += pcm.length
    const heard = throughRoom(
      { samples: fromPcm(pcm), sampleRate: SAMPLE_RATE },
      { sampleRate: SAMPLE_RATE, leadSeconds: 0 }
    )
    await page.waitForFunction(() => window.listening)
    await page.evaluate(
      async (base64) => {
        const { context } = window.room
        const file = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))
        const buffer = await context.decodeAudioData(file.buffer)
        const reply = new AudioBufferSourceNode(context, { buffer })
        reply.connect(window.room)
        reply.start()
      },
      Buffer.from(soundWav(heard)).toString('base64')
    )
  }
}
