// The sound that the phone plays: a soft opening, then louder repeats.
import { concatBytes } from '@noble/hashes/utils.js'
import {
  checksum,
  CYCLE_SYMBOLS,
  GAP_SYMBOLS,
  MAX_BYTES,
  OPENING_SYMBOLS,
  PHRASE,
  REPEATS
} from './format.js'
import { SAMPLE_RATE, soundingBins, SYMBOL } from './slots.js'
import {
  addNotes,
  amplified,
  chords,
  evenChords,
  fade,
  joinSymbols,
  saturate,
  withPeak
} from './synthesis.js'

const SOFT_SYMBOLS = 16
const SOFT_PEAK = 0.72
const SWELL_GAINS = { first: 0.42, step: 0.06, last: 0.9 }
const FULL_GAIN = 2.2

// A rising D major chord, below the bins that carry data.
const TUNE = [
  [587, 0, 256],
  [740, 256, 256],
  [880, 512, 512]
]
const SOFT_TUNE_LEVEL = 0.24
const FULL_TUNE_LEVEL = 0.7

/** Made from the phrase's own `waves`, which spares their transforms. */
function renderOpening(symbols, waves) {
  const { first, step, last } = SWELL_GAINS
  const soft = evenChords(symbols.slice(0, SOFT_SYMBOLS), waves, FULL_GAIN).map(
    (wave) => withPeak(wave, SOFT_PEAK)
  )
  const swell = waves
    .slice(SOFT_SYMBOLS)
    .map((wave, i) =>
      amplified(wave, Math.min(last, first + i * step) / FULL_GAIN)
    )
  const samples = joinSymbols([...soft, ...swell])
  saturate(samples.subarray(SOFT_SYMBOLS * SYMBOL))
  return fade(addNotes(samples, TUNE, SOFT_TUNE_LEVEL), 50, 150)
}

function renderPhrase(waves) {
  const samples = joinSymbols(waves)
  return fade(saturate(addNotes(samples, TUNE, FULL_TUNE_LEVEL)), 80, 80)
}

/** The two pieces of which the whole tone is made. */
export function renderPieces(bytes) {
  if (!(bytes.length >= 1 && bytes.length <= MAX_BYTES)) {
    throw new RangeError(`A setup tone carries 1 to ${MAX_BYTES} bytes.`)
  }
  const message = concatBytes(bytes, checksum(bytes))
  const symbols = PHRASE.map((symbol) =>
    soundingBins(symbol, message, bytes.length)
  )
  const waves = chords(symbols, FULL_GAIN)
  return {
    opening: renderOpening(
      symbols.slice(-OPENING_SYMBOLS),
      waves.slice(-OPENING_SYMBOLS)
    ),
    phrase: renderPhrase(waves)
  }
}

export const TONE_SAMPLES = (OPENING_SYMBOLS + REPEATS * CYCLE_SYMBOLS) * SYMBOL

/** Writes the opening and every repeat into `track`, whose gaps stay silent. */
export function arrangePieces(track, opening, phrase) {
  track.set(opening)
  for (let repeat = 0; repeat < REPEATS; repeat++) {
    const symbol = OPENING_SYMBOLS + GAP_SYMBOLS + repeat * CYCLE_SYMBOLS
    track.set(phrase, symbol * SYMBOL)
  }
  return track
}

export function encode(bytes) {
  const { opening, phrase } = renderPieces(bytes)
  const samples = arrangePieces(new Float32Array(TONE_SAMPLES), opening, phrase)
  return { samples, sampleRate: SAMPLE_RATE }
}
