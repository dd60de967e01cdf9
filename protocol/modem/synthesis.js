// Turns bins and notes into samples. Plain loops, since Hermes has no JIT.
import FFT from 'fft.js'
import { LOW_BIN, SAMPLE_RATE, scramble, SYMBOL } from './slots.js'

const fft = new FFT(SYMBOL)
const CREST = 1.5
const PUSH = 10
const EDGE = 64 // samples over which one symbol melts into the next
const RISE = Float32Array.from(
  { length: EDGE },
  (_, i) => Math.sin((Math.PI * (i + 0.5)) / (2 * EDGE)) ** 2
)

const spectrum = new Float64Array(2 * SYMBOL)
const transformed = new Float64Array(2 * SYMBOL)

/** Adds tones `{at, phase}` to the spectrum of the real part, or with a quarter `turn` the imaginary one. */
function addTones(tones, gain, turn) {
  const level = gain / Math.sqrt(4 * tones.length)
  for (const { at, phase } of tones) {
    const mirror = SYMBOL - at
    spectrum[2 * at] += level * Math.cos(turn + phase)
    spectrum[2 * at + 1] += level * Math.sin(turn + phase)
    spectrum[2 * mirror] += level * Math.cos(turn - phase)
    spectrum[2 * mirror + 1] += level * Math.sin(turn - phase)
  }
}

/** One period of each list of tones. Transforms take most of the time, so each makes two waves. */
function sumTones(lists, gain) {
  const waves = []
  for (let first = 0; first < lists.length; first += 2) {
    spectrum.fill(0)
    addTones(lists[first], gain, 0)
    addTones(lists[first + 1] ?? [], gain, Math.PI / 2)
    fft.transform(transformed, spectrum)
    const real = new Float32Array(SYMBOL)
    const imaginary = new Float32Array(SYMBOL)
    for (let i = 0; i < SYMBOL; i++) {
      real[i] = transformed[2 * i]
      imaginary[i] = transformed[2 * i + 1]
    }
    waves.push(real, imaginary)
  }
  return waves.slice(0, lists.length)
}

const tonesOf = (bins, phaseOf) =>
  bins.map((bin) => ({ at: LOW_BIN + bin, phase: phaseOf(LOW_BIN + bin) }))

/** For each symbol, one period of the sum of its bins, at `gain` times a full-scale sine. */
export const chords = (symbols, gain = 1) =>
  sumTones(
    symbols.map((bins) =>
      tonesOf(bins, (at) => scramble(at, bins[0]) - Math.PI / 4)
    ),
    gain
  )

function evenTones(bins, wave, gain) {
  const pushed = amplified(wave, 1 / gain)
  for (let i = 0; i < SYMBOL; i++) {
    const x = pushed[i]
    if (x > CREST) pushed[i] -= PUSH * (x - CREST)
    else if (x < -CREST) pushed[i] -= PUSH * (x + CREST)
  }
  fft.realTransform(transformed, pushed)
  return tonesOf(bins, (at) =>
    Math.atan2(-transformed[2 * at + 1], transformed[2 * at])
  )
}

/**
 * The tones of `waves = chords(symbols, gain)`, with their phases pushed away from
 * the highest peaks. At a given peak they are 2 dB stronger, with no clipping.
 */
export const evenChords = (symbols, waves, gain) =>
  sumTones(
    symbols.map((bins, i) => evenTones(bins, waves[i], gain)),
    gain
  )

export function amplified(wave, gain) {
  const out = new Float32Array(wave.length)
  for (let i = 0; i < wave.length; i++) out[i] = wave[i] * gain
  return out
}

/** Rounds off the peaks, in place. The distortion spreads thinly over all bins. */
export function saturate(samples) {
  for (let i = 0; i < samples.length; i++) {
    const x = samples[i]
    samples[i] = x > 1.5 ? 1 : x < -1.5 ? -1 : x - (4 / 27) * x * x * x
  }
  return samples
}

/** Scales a wave so that its highest sample is `peak`. */
export function withPeak(wave, peak) {
  let highest = 0
  for (let i = 0; i < wave.length; i++) {
    if (wave[i] > highest) highest = wave[i]
    else if (-wave[i] > highest) highest = -wave[i]
  }
  return amplified(wave, peak / highest)
}

/** Strings waves together without clicks. */
export function joinSymbols(waves) {
  const out = new Float32Array(waves.length * SYMBOL)
  waves.forEach((wave, index) => {
    const start = index * SYMBOL
    const before = waves[index - 1]
    out.set(wave, start)
    for (let i = 0; i < EDGE; i++) {
      const fading = before ? before[i] * (1 - RISE[i]) : 0
      out[start + i] = wave[i] * RISE[i] + fading
    }
  })
  return out
}

export function fade(samples, inMs, outMs) {
  const rising = (inMs * SAMPLE_RATE) / 1000
  const falling = (outMs * SAMPLE_RATE) / 1000
  for (let i = 0; i < rising; i++) {
    samples[i] *= Math.sin((Math.PI * i) / (2 * rising))
  }
  for (let i = 0; i < falling; i++) {
    samples[samples.length - 1 - i] *= Math.sin((Math.PI * i) / (2 * falling))
  }
  return samples
}

/** Adds notes `[hz, startMs, lengthMs]` that ring like a struck bar. */
export function addNotes(samples, notes, level) {
  for (const [hz, startMs, lengthMs] of notes) {
    const start = (startMs * SAMPLE_RATE) / 1000
    const length = (lengthMs * SAMPLE_RATE) / 1000
    const turn = (2 * Math.PI * hz) / SAMPLE_RATE
    for (let i = 0; i < length; i++) {
      const strike = i < 2 * EDGE ? RISE[i >> 1] : 1
      samples[start + i] +=
        level * strike * (1 - i / length) * Math.sin(turn * i)
    }
  }
  return samples
}
