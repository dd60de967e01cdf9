import { SAMPLE_RATE } from '../media/pcm.js'
import { SENSITIVITY } from './sensitivity.js'

const BLOCK = 512
const BLOCK_MS = (1000 * BLOCK) / SAMPLE_RATE
// Each octave has its own level, so a voice stands out over a fan's rumble.
// Hum and wind lie below these, and hiss above.
const OCTAVES_HZ = [350, 700, 1400, 2800]
// The room's level is what the quieter part of the last seconds stayed under.
// Steady noise becomes the room's level; speech and barking, which pause, do not.
const ROOM_BLOCKS = Math.round(4000 / BLOCK_MS)
const ROOM_SHARE = 0.15
const LEARNING_BLOCKS = Math.round(500 / BLOCK_MS)
// Clicks and drips are shorter than this.
const LOUD_BLOCKS = 3
// The speaker's sound reaches us late, through buffers and the room's echo.
const ECHO_BLOCKS = Math.round(1000 / BLOCK_MS)

/** A band-pass biquad, one octave wide, that sums the energy it lets through. */
function createOctave(hertz) {
  const angle = (2 * Math.PI * hertz) / SAMPLE_RATE
  const alpha = Math.sin(angle) / (2 * Math.SQRT2)
  const gain = alpha / (1 + alpha)
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha)
  const a2 = (1 - alpha) / (1 + alpha)
  const levels = []
  let [z1, z2] = [0, 0]

  /** The block's level and the room's, in dBFS. */
  return function measure(block) {
    let energy = 0
    for (const sample of block) {
      const out = gain * sample + z1
      z1 = z2 - a1 * out
      z2 = -gain * sample - a2 * out
      energy += out * out
    }
    const level = 10 * Math.log10(energy / block.length + 1e-12)
    if (levels.push(level) > ROOM_BLOCKS) levels.shift()
    const sorted = Float32Array.from(levels).sort()
    return { level, room: sorted[Math.floor(sorted.length * ROOM_SHARE)] }
  }
}

export function createSoundDetector({ sensitivity }) {
  const { decibels, floor } = SENSITIVITY[sensitivity].sound
  const octaves = OCTAVES_HZ.map(createOctave)
  const block = new Float32Array(BLOCK)
  let filled = 0
  let heard = 0
  let deafFor = 0
  let loudFor = 0

  function judgeBlock() {
    if (deafFor > 0) {
      deafFor--
      loudFor = 0
      return false
    }
    const loud = octaves
      .map((measure) => measure(block))
      .some(({ level, room }) => level >= floor && level >= room + decibels)
    heard++
    loudFor = loud && heard > LEARNING_BLOCKS ? loudFor + 1 : 0
    return loudFor >= LOUD_BLOCKS
  }

  /** Takes 16 kHz samples; tells whether they hold a sound worth an alert. */
  function push(samples, { speakerActive = false } = {}) {
    let found = false
    for (const sample of samples) {
      if (speakerActive) deafFor = ECHO_BLOCKS
      block[filled++] = sample
      if (filled < BLOCK) continue
      filled = 0
      found = judgeBlock() || found
    }
    return found
  }

  return { push }
}
