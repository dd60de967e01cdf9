// What a practice camera hears: a bird now and then, and its own speaker, played back.
import {
  BLOCK_SAMPLES,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
  toPcm
} from '../media/pcm.js'

const BLOCK_MS = BLOCK_SAMPLES / SAMPLES_PER_MS
const BLOCK_BYTES = BLOCK_SAMPLES * 2
const SONG_SECONDS = 4
const CHIRP_SECONDS = 0.09
// Each is [start in seconds, first pitch, last pitch].
const CHIRPS = [
  [0.5, 2600, 3500],
  [0.66, 2700, 3700],
  [0.82, 3600, 2500],
  [2.4, 3100, 2300],
  [2.54, 3100, 2400]
]
const LOUDNESS = 0.03
// Speech has ended after a gap this long. An answer before then would feed back into the phone.
const GAP_MS = 400
const MAX_ANSWER_BYTES = 15 * SAMPLE_RATE * 2

function birdsong() {
  const samples = new Float32Array(SONG_SECONDS * SAMPLE_RATE)
  const length = CHIRP_SECONDS * SAMPLE_RATE
  for (const [start, from, to] of CHIRPS) {
    const first = Math.round(start * SAMPLE_RATE)
    let phase = 0
    for (let i = 0; i < length; i++) {
      phase += (2 * Math.PI * (from + ((to - from) * i) / length)) / SAMPLE_RATE
      const swell = Math.sin((Math.PI * i) / length) ** 2
      samples[first + i] = LOUDNESS * swell * Math.sin(phase)
    }
  }
  return toPcm(samples)
}

/** Gives the agent's `mic` and `speaker`. What the speaker has played is repeated once it falls silent. */
export function createRoom() {
  const song = birdsong()
  let sung = 0
  let speech = Buffer.alloc(0)
  let spokenAt = 0

  function nextBlock() {
    const block = Buffer.alloc(BLOCK_BYTES)
    if (speech.length && performance.now() - spokenAt > GAP_MS) {
      speech = speech.subarray(speech.copy(block))
    } else {
      sung = (sung + song.copy(block, 0, sung)) % song.length
    }
    return block
  }

  function listen(onSound) {
    let dueAt = performance.now()
    const timer = setInterval(() => {
      // After the computer has slept, the missed time is skipped.
      dueAt = Math.max(dueAt, performance.now() - 1000)
      for (; dueAt < performance.now(); dueAt += BLOCK_MS) onSound(nextBlock())
    }, BLOCK_MS)
    return { stop: () => clearInterval(timer) }
  }

  function write(pcm) {
    spokenAt = performance.now()
    if (speech.length < MAX_ANSWER_BYTES) speech = Buffer.concat([speech, pcm])
  }

  return { mic: { listen }, speaker: { write, close() {} } }
}
