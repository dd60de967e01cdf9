// Sound between the browser and real agents.
import { once } from 'node:events'
import { createServer } from 'node:http'
import { soundWav } from '#protocol'
import { throughRoom } from '../../bench/sound/room.js'
import { fromPcm } from '../../camera/media/pcm.js'
import { defer, until } from '../support/index.js'

const RATE = 16000
const HEADER = 44
const TICK_MS = 20

export const readWav = (file) => ({
  samples: fromPcm(file.subarray(HEADER)),
  sampleRate: file.readUInt32LE(24)
})

/** The first seconds of a WAV file, as a microphone in a living room records them. */
export function inRoom(file, { seconds = 9, ...options } = {}) {
  const { samples, sampleRate } = readWav(file)
  const sound = {
    samples: samples.subarray(0, seconds * sampleRate),
    sampleRate
  }
  return throughRoom(sound, { sampleRate: RATE, ...options })
}

/**
 * Watches the page's loudspeaker. `next()` gives the WAV file of the next sound that starts,
 * and `silent()` waits until none plays.
 */
export async function watchSpeaker(page) {
  await page.evaluate(() => {
    const [play, makeUrl] = [
      HTMLMediaElement.prototype.play,
      URL.createObjectURL
    ]
    const files = {}
    window.played = []
    URL.createObjectURL = (file) => {
      const url = makeUrl(file)
      files[url] = file
      return url
    }
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this)
      window.played.push({
        player: this,
        file: files[this.src],
        at: Date.now()
      })
    }
  })
  let count = 0
  return {
    async next() {
      const index = count++
      await page.waitForFunction((index) => window.played[index], index)
      const address = await page.evaluate(
        (index) =>
          new Promise((resolve) => {
            const reader = new FileReader()
            reader.onload = () => resolve(reader.result)
            reader.readAsDataURL(window.played[index].file)
          }),
        index
      )
      return Buffer.from(address.split(',')[1], 'base64')
    },
    silent: () =>
      page.waitForFunction(() =>
        window.played.every(({ player }) => player.paused)
      )
  }
}

/** An endless, real-time sound stream for `--mic`, silent but for what `play` is given. It may be served on a `socket` file. */
export async function startAir(t, { socket } = {}) {
  const ears = new Set()
  const pcmOf = (samples) =>
    soundWav({ samples, sampleRate: RATE }).subarray(HEADER)
  const header = Buffer.from(soundWav({ samples: [], sampleRate: RATE }))
  for (const size of [4, 40]) header.writeUInt32LE(0xffffffff, size)

  const server = createServer((_request, response) => {
    // ffmpeg begins only once it has seen this much.
    response.write(Buffer.concat([header, Buffer.alloc(64 * 1024)]))
    ears.add(response)
    response.on('close', () => ears.delete(response))
  })
  await once(
    server.listen(socket ?? { port: 0, host: '127.0.0.1' }),
    'listening'
  )

  const start = performance.now()
  let sent = 0
  let waiting = new Float32Array()
  function catchUp() {
    const block = new Float32Array(
      Math.floor(((performance.now() - start) * RATE) / 1000) - sent
    )
    block.set(waiting.subarray(0, block.length))
    waiting = waiting.subarray(block.length)
    sent += block.length
    for (const ear of ears) ear.write(pcmOf(block))
  }
  const timer = setInterval(catchUp, TICK_MS)
  defer(t, () => {
    clearInterval(timer)
    server.close().closeAllConnections()
  })

  return {
    url: `http://127.0.0.1:${server.address().port}/air.wav`,
    play({ samples }) {
      // Time that has already passed stays silent.
      catchUp()
      waiting = samples
    },
    quiet: () => until(() => !waiting.length)
  }
}
