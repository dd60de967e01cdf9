// Turns bins and notes into samples. Plain loops, since Hermes has no JIT.
import FFT from 'fft.js'
import { LOW_BIN, SAMPLE_RATE, scramble, SYMBOL } from './slots.js'

const fft = new FFT(SYMBOL)
const EDGE = 64 // samples over which one symbol melts into the next
const RISE = Float32Array.from(
  { length: EDGE },
  (_, i) => Math.sin((Math.PI * (i + 0.5)) / (2 * EDGE)) ** 2
)

/** One period of the sum of these bins, with the power of a full-scale sine. */
export function chord(bins) {
  // A real transform of (cos + sin) parts gives tones of any phase at half
  // the cost of a complex one.
  const parts = new Float64Array(SYMBOL)
  const scale = 0.5 / Math.sqrt(bins.length)
  for (const bin of bins) {
    const phase = scramble(bin, bins[0])
    parts[LOW_BIN + bin] = scale * (Math.cos(phase) + Math.sin(phase))
    parts[SYMBOL - LOW_BIN - bin] = scale * (Math.cos(phase) - Math.sin(phase))
  }
  const out = new Float64Array(2 * SYMBOL)
  fft.realTransform(out, parts)
  const wave = new Float32Array(SYMBOL)
  for (let i = 0; i <= SYMBOL / 2; i++) {
    wave[i] = out[2 * i] - out[2 * i + 1]
    wave[(SYMBOL - i) % SYMBOL] = out[2 * i] + out[2 * i + 1]
  }
  return wave
}

/** Scales a wave so that its highest sample is `peak`. */
export function withPeak(wave, peak) {
  let highest = 0
  for (let i = 0; i < wave.length; i++) {
    if (wave[i] > highest) highest = wave[i]
    else if (-wave[i] > highest) highest = -wave[i]
  }
  const gain = peak / highest
  const out = new Float32Array(wave.length)
  for (let i = 0; i < wave.length; i++) out[i] = wave[i] * gain
  return out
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
