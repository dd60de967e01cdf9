import { readFile } from 'node:fs/promises'
import { soundWav } from '#protocol'
import { throughRoom } from '../../bench/sound/room.js'
import { fromPcm, SAMPLE_RATE } from '../../camera/media/pcm.js'
import { defer, until } from '../support/index.js'

const HEADER = 44

/**
 * Puts the page's listener in a room with the agent whose `--speaker` is the file `said`.
 * Chromium's own fake microphone reads its file only once, so it cannot follow a live camera.
 * It reloads the page. The result carries the camera's next sound across, as soon as it is made.
 * A busy machine's browser drops bits of audio, so with `loop` each sound repeats until the next.
 */
export async function shareRoom(page, said, { loop = false } = {}) {
  await page.addInitScript(() => {
    if (window === window.top)
      window.room = new AudioContext().createMediaStreamDestination()
    navigator.mediaDevices.getUserMedia = async () => {
      window.top.listening = true
      return window.top.room.stream.clone()
    }
  })
  await page.reload()

  const read = () => readFile(said).catch(() => Buffer.alloc(HEADER))
  let carried = Math.max(HEADER, (await read()).length)
  let seed = 0
  return async function carry() {
    const pcm = await until(
      async () => {
        const all = await read()
        // A restarted agent begins its file anew.
        if (all.length < carried) carried = HEADER
        return page.isClosed()
          ? all
          : all.length > carried && all.subarray(carried)
      },
      { what: 'a sound from the camera' }
    )
    carried += pcm.length
    const heard = throughRoom(
      { samples: fromPcm(pcm), sampleRate: SAMPLE_RATE },
      { sampleRate: SAMPLE_RATE, leadSeconds: 0, seed: ++seed }
    )
    await page.waitForFunction(() => window.listening)
    await page.evaluate(
      async ({ base64, loop }) => {
        const { context } = window.room
        const file = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))
        const buffer = await context.decodeAudioData(file.buffer)
        if (window.reply?.loop) window.reply.stop()
        window.reply = new AudioBufferSourceNode(context, { buffer, loop })
        window.reply.connect(window.room)
        window.reply.start()
      },
      { base64: Buffer.from(soundWav(heard)).toString('base64'), loop }
    )
  }
}

/** The same for every sound that the camera makes, until the page is closed. */
export async function keepSharingRoom(t, page, said) {
  const carry = await shareRoom(page, said)
  async function carryAll() {
    // A silent camera, or a page that is closing, is no fault.
    while (!page.isClosed()) await carry().catch(() => null)
  }
  const ended = carryAll()
  defer(t, () => page.close().then(() => ended))
}
