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

/** The Hartley transform, which is its own inverse and needs no complex numbers. */
function hartley(values) {
  fft.realTransform(spectrum, values)
  const out = new Float32Array(SYMBOL)
  for (let i = 0; i <= SYMBOL / 2; i++) {
    out[i] = spectrum[2 * i] - spectrum[2 * i + 1]
    out[(SYMBOL - i) % SYMBOL] = spectrum[2 * i] + spectrum[2 * i + 1]
  }
  return out
}

function sumTones(bins, phaseOf, gain = 1) {
  const parts = new Float32Array(SYMBOL)
  const scale = gain * Math.sqrt(0.5 / bins.length)
  for (const bin of bins) {
    const phase = phaseOf(LOW_BIN + bin)
    parts[LOW_BIN + bin] = scale * Math.sin(phase)
    parts[SYMBOL - LOW_BIN - bin] = scale * Math.cos(phase)
  }
  return hartley(parts)
}

/** One period of the sum of these bins, at `gain` times a full-scale sine. */
export const chord = (bins, gain) =>
  sumTones(bins, (at) => scramble(at, bins[0]), gain)

/**
 * The same tones with their phases pushed away from the highest peaks. At a
 * given peak they are 2 dB stronger, with no clipping.
 */
export function evenChord(bins) {
  const wave = chord(bins)
  for (let i = 0; i < SYMBOL; i++) {
    if (wave[i] > CREST) wave[i] -= PUSH * (wave[i] - CREST)
    else if (wave[i] < -CREST) wave[i] -= PUSH * (wave[i] + CREST)
  }
  const parts = hartley(wave)
  return sumTones(bins, (at) => Math.atan2(parts[at], parts[SYMBOL - at]))
}

function amplified(wave, gain) {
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
