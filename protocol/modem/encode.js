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
import { addNotes, chord, fade, joinSymbols, withPeak } from './synthesis.js'

const SOFT_SYMBOLS = 16
const SOFT_PEAK = 0.78
const TUNE_LEVEL = 0.2
// A rising D major chord, below the bins that carry data.
const TUNE = [
  [587, 0, 260],
  [740, 260, 260],
  [880, 520, 500]
]
const SWELL_DRIVE = [0.4, 1]
const FULL_DRIVE = 1.5

/** Rounds off the peaks. Their distortion spreads thinly over all bins. */
function driven(wave, drive) {
  const out = new Float32Array(SYMBOL)
  for (let i = 0; i < SYMBOL; i++) {
    const x = wave[i] * drive
    out[i] = x > 1.5 ? 1 : x < -1.5 ? -1 : x - (4 / 27) * x * x * x
  }
  return out
}

function renderOpening(chords) {
  const [from, to] = SWELL_DRIVE
  const waves = chords.map((wave, i) => {
    if (i < SOFT_SYMBOLS) return withPeak(wave, SOFT_PEAK)
    return driven(wave, Math.min(to, from + 0.1 * (i - SOFT_SYMBOLS)))
  })
  return addNotes(fade(joinSymbols(waves), 40, 120), TUNE, TUNE_LEVEL)
}

/** The two pieces of which the whole tone is made. */
export function renderPieces(bytes) {
  if (!(bytes.length >= 1 && bytes.length <= MAX_BYTES)) {
    throw new RangeError(`A setup tone carries 1 to ${MAX_BYTES} bytes.`)
  }
  const message = concatBytes(bytes, checksum(bytes))
  const chords = PHRASE.map((symbol) =>
    chord(soundingBins(symbol, message, bytes.length))
  )
  const loud = chords.map((wave) => driven(wave, FULL_DRIVE))
  return {
    opening: renderOpening(chords.slice(-OPENING_SYMBOLS)),
    phrase: fade(joinSymbols(loud), 60, 60)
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
