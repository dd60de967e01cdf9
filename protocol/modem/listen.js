// Turns audio into evidence: for each bin, how far it stands above its noise.
import FFT from 'fft.js'
import { createResampler } from './resample.js'
import { BINS, LOW_BIN, SAMPLE_RATE, SYMBOL, SYMBOL_MS } from './slots.js'

export const FRAMES_PER_SYMBOL = 4
export const FRAME_MS = SYMBOL_MS / FRAMES_PER_SYMBOL
const HOP = SYMBOL / FRAMES_PER_SYMBOL

const NEIGHBOURS = 10
const ECHO_SHARE = 0.15
const STEADY_SHARE = 0.3
const STEADY_FRAMES = 40
const STEADY_CAP = 30
const TAPER = 0.15
const SPIKINESS = 6 // degrees of freedom of the noise model; lower is spikier

// A level is a ratio of energy to noise, as one byte on a logarithmic scale.
const LEVELS_PER_NEPER = 20
const UNIT_LEVEL = 80

/** By level, the log odds that a bin holds a tone of this signal-to-noise ratio. */
export const scoreTable = (snr) =>
  Float32Array.from({ length: 256 }, (_, level) => {
    const ratio = Math.exp((level - UNIT_LEVEL) / LEVELS_PER_NEPER)
    const odds = (SPIKINESS + ratio) / (SPIKINESS + ratio / (1 + snr))
    return (SPIKINESS + 1) * Math.log(odds) - Math.log(1 + snr)
  })

const taper = Float64Array.from({ length: SYMBOL }, (_, i) => {
  const edge = Math.min(i + 0.5, SYMBOL - i - 0.5) / (TAPER * SYMBOL)
  return Math.sin((Math.PI / 2) * Math.min(1, edge)) ** 2
})

/**
 * Listens to audio and keeps the levels of the last `frameCount` frames, four
 * to a symbol. Noise is the floor of nearby bins, plus the echo of the symbol
 * before, plus whatever has lately been steady in that bin (music, hum).
 */
export function createListener(sampleRate, frameCount, onFrame) {
  const fft = new FFT(SYMBOL)
  const audio = new Float64Array(SYMBOL)
  const tapered = new Float64Array(SYMBOL)
  const spectrum = new Float64Array(2 * SYMBOL)
  const energy = new Float32Array(BINS)
  const logSums = new Float64Array(BINS + 1)
  const steady = new Float32Array(BINS)
  const echoes = new Float32Array(FRAMES_PER_SYMBOL * BINS)
  const history = Array.from(
    { length: frameCount },
    () => new Uint8ClampedArray(BINS)
  )
  const levelsAt = (frame) => history[(frame + frameCount) % frameCount]
  let filled = SYMBOL - HOP
  let now = 0

  function measure() {
    for (let i = 0; i < SYMBOL; i++) tapered[i] = audio[i] * taper[i]
    fft.realTransform(spectrum, tapered)
    for (let bin = 0, at = 2 * LOW_BIN; bin < BINS; bin++, at += 2) {
      energy[bin] = spectrum[at] ** 2 + spectrum[at + 1] ** 2 + 1e-12
      logSums[bin + 1] = logSums[bin] + Math.log(energy[bin])
    }
  }

  function weigh(levels) {
    const echoRow = (now % FRAMES_PER_SYMBOL) * BINS
    const rate = 1 / Math.min(now + 9, STEADY_FRAMES)
    for (let bin = 0; bin < BINS; bin++) {
      const from = Math.max(0, bin - NEIGHBOURS)
      const to = Math.min(BINS, bin + NEIGHBOURS + 1)
      const floor = 1.78 * Math.exp((logSums[to] - logSums[from]) / (to - from))
      const echo = echoes[echoRow + bin]
      steady[bin] += rate * (Math.min(echo / floor, STEADY_CAP) - steady[bin])
      const share = 1 - STEADY_SHARE - ECHO_SHARE + STEADY_SHARE * steady[bin]
      const ratio = energy[bin] / (floor * share + ECHO_SHARE * echo)
      levels[bin] = UNIT_LEVEL + LEVELS_PER_NEPER * Math.log(ratio)
    }
    echoes.set(energy, echoRow)
  }

  const push = createResampler(sampleRate, SAMPLE_RATE, (sample) => {
    audio[filled++] = sample
    if (filled < SYMBOL) return
    measure()
    weigh(levelsAt(now))
    audio.copyWithin(0, HOP)
    filled -= HOP
    onFrame(now++)
  })

  return { push, levelsAt }
}
