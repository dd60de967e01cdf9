// Turns audio into frames: for each bin, how far it stands above its noise.
import FFT from 'fft.js'
import { toLevel } from './levels.js'
import { createResampler } from './resample.js'
import { BINS, LOW_BIN, SAMPLE_RATE, SYMBOL, SYMBOL_MS } from './slots.js'

export const FRAMES_PER_SYMBOL = 4
export const FRAME_MS = SYMBOL_MS / FRAMES_PER_SYMBOL
const HOP = SYMBOL / FRAMES_PER_SYMBOL
/** Bins that share one figure for the noise floor. */
export const GROUP = 8
const GROUPS = BINS / GROUP

const TAPER = 0.08
const NEIGHBOURS = 2 // groups on each side that a floor is averaged over
const CLIFF = 1.5 // a neighbour further below lies past a filter's edge
// What the noise in a bin is made of.
const FLOOR_SHARE = 0.435
const STEADY_SHARE = 0.29
const ECHO_SHARE = 0.11
const LEAK_SHARE = 0.026
const STEADY_FRAMES = 40
const STEADY_CAP = 30
// Under a faint tone the noise keeps its shape, which a long average shows best.
const FAINT_SHARES = { floor: 0.1, steady: 0.14, lasting: 0.57 }
const LASTING_FRAMES = 400
const LASTING_CAP = 10
/** A frame's levels are final this many frames later. */
export const RING_FRAMES = 2
const RING_SHARE = 0.5

const taper = Float64Array.from({ length: SYMBOL }, (_, i) => {
  const edge = Math.min(i + 0.5, SYMBOL - i - 0.5) / (TAPER * SYMBOL)
  return Math.sin((Math.PI / 2) * Math.min(1, edge)) ** 2
})

export function createRing(size, createItem) {
  const items = Array.from({ length: size }, createItem)
  return (index) => items[(index + size) % size]
}

/**
 * Listens to audio and keeps the last `frameCount` frames `{ levels, faintLevels, floors }`,
 * four to a symbol. Noise is the floor of nearby bins, plus the echo of the
 * symbol before, plus whatever has lately been steady in that bin (music, hum).
 * `faintLevels` suit a tone that is too weak to change the floor.
 */
export function createListener(sampleRate, frameCount, onFrame) {
  const fft = new FFT(SYMBOL)
  const audio = new Float64Array(SYMBOL)
  const tapered = new Float64Array(SYMBOL)
  const spectrum = new Float64Array(2 * SYMBOL)
  const logMeans = new Float64Array(GROUPS)
  const steady = new Float64Array(BINS)
  const lasting = new Float64Array(BINS).fill(1)
  const recentAt = createRing(FRAMES_PER_SYMBOL + 1, () => ({
    energy: new Float64Array(BINS),
    floor: new Float64Array(BINS),
    noise: new Float64Array(BINS),
    faintNoise: new Float64Array(BINS)
  }))
  const frameAt = createRing(frameCount, () => ({
    levels: new Uint8ClampedArray(BINS),
    faintLevels: new Uint8ClampedArray(BINS),
    floors: new Float32Array(GROUPS)
  }))
  let filled = SYMBOL - HOP
  let now = 0

  function measure({ energy, floor }, { floors }) {
    for (let i = 0; i < SYMBOL; i++) tapered[i] = audio[i] * taper[i]
    fft.realTransform(spectrum, tapered)
    for (let group = 0, bin = 0; group < GROUPS; group++) {
      let product = 1
      for (let i = 0; i < GROUP; i++, bin++) {
        const at = 2 * (LOW_BIN + bin)
        energy[bin] = spectrum[at] ** 2 + spectrum[at + 1] ** 2 + 1e-12
        product *= energy[bin]
      }
      logMeans[group] = Math.log(product) / GROUP
    }
    for (let group = 0; group < GROUPS; group++) {
      const from = Math.max(0, group - NEIGHBOURS)
      const to = Math.min(GROUPS, group + NEIGHBOURS + 1)
      let sum = 0
      for (let i = from; i < to; i++)
        sum += Math.max(logMeans[i], logMeans[group] - CLIFF)
      floors[group] = sum / (to - from)
      // A geometric mean ignores tones, and is 1.78 times too low for noise.
      floor.fill(
        1.78 * Math.exp(floors[group]),
        group * GROUP,
        (group + 1) * GROUP
      )
    }
  }

  function weigh({ energy, floor, noise, faintNoise }, before, frame) {
    const echo = before.energy
    const rate = 1 / Math.min(now + 9, STEADY_FRAMES)
    const lastingRate = 1 / Math.min(now + 40, LASTING_FRAMES)
    for (let bin = 0; bin < BINS; bin++) {
      const lingering = Math.min(echo[bin] / floor[bin], STEADY_CAP)
      const shape = Math.min(echo[bin] / (before.floor[bin] || 1), LASTING_CAP)
      steady[bin] += rate * (lingering - steady[bin])
      lasting[bin] += lastingRate * (shape - lasting[bin])
      const spill =
        ECHO_SHARE * echo[bin] +
        LEAK_SHARE *
          (energy[Math.max(0, bin - 1)] + energy[Math.min(BINS - 1, bin + 1)])
      noise[bin] =
        spill + floor[bin] * (FLOOR_SHARE + STEADY_SHARE * steady[bin])
      faintNoise[bin] =
        spill +
        floor[bin] *
          (FAINT_SHARES.floor +
            FAINT_SHARES.steady * steady[bin] +
            FAINT_SHARES.lasting * lasting[bin])
      frame.levels[bin] = toLevel(energy[bin] / noise[bin])
      frame.faintLevels[bin] = toLevel(energy[bin] / faintNoise[bin])
    }
  }

  /** A room keeps a tone ringing, so a later frame adds to an earlier one. */
  function addRinging(later, { energy, floor, noise, faintNoise }, frame) {
    for (let bin = 0; bin < BINS; bin++) {
      const share = (RING_SHARE * floor[bin]) / (floor[bin] + later.floor[bin])
      const total =
        (energy[bin] + share * later.energy[bin]) / (1 + RING_SHARE / 2)
      frame.levels[bin] = toLevel(total / noise[bin])
      frame.faintLevels[bin] = toLevel(total / faintNoise[bin])
    }
  }

  const push = createResampler(sampleRate, SAMPLE_RATE, (sample) => {
    audio[filled++] = sample
    if (filled < SYMBOL) return
    const current = recentAt(now)
    const rung = now - RING_FRAMES
    measure(current, frameAt(now))
    weigh(current, recentAt(now - FRAMES_PER_SYMBOL), frameAt(now))
    if (rung >= 0) addRinging(current, recentAt(rung), frameAt(rung))
    audio.copyWithin(0, HOP)
    filled -= HOP
    onFrame(now++)
  })

  return { push, frameAt }
}
