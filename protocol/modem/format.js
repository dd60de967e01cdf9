// The setup tone: its symbols, its timeline and its checksum.
import { sha256 } from '@noble/hashes/sha2.js'
import { BINS, layOutSymbols, SYMBOL_MS } from './slots.js'

export const MAX_BYTES = 192
export const CHECK_BYTES = 4
export const checksum = (payload) => sha256(payload).subarray(0, CHECK_BYTES)

const run = (symbols, tones) => Array(symbols).fill(tones)

// Many tones are quick in a quiet room; few tones are sturdy in a loud one.
// Quick symbols flank the gaps, for cameras that begin to listen there.
const OPENING_TONES = [
  ...run(10, 48),
  ...run(8, 24),
  ...run(8, 12),
  ...run(6, 24)
]
const PHRASE_TONES = [
  ...run(4, 48),
  ...run(2, 24),
  ...run(40, 12),
  ...OPENING_TONES
]

/** One phrase. The tone opens with a soft rendering of its last symbols. */
export const PHRASE = layOutSymbols(PHRASE_TONES, {
  bins: BINS,
  pilotShare: 1 / 8
})
export const OPENING_SYMBOLS = OPENING_TONES.length
export const GAP_SYMBOLS = 30
export const CYCLE_SYMBOLS = PHRASE.length + GAP_SYMBOLS
export const REPEATS = 4

export const GAP_MS = GAP_SYMBOLS * SYMBOL_MS
export const CYCLE_MS = CYCLE_SYMBOLS * SYMBOL_MS
const OPENING_MS = OPENING_SYMBOLS * SYMBOL_MS
export const SETUP_TONE_MS = OPENING_MS + REPEATS * CYCLE_MS

/** The silences in the tone, during which the phone listens for replies. */
export const LISTENING_GAPS = Array.from({ length: REPEATS }, (_, i) => {
  const startMs = OPENING_MS + i * CYCLE_MS
  return { startMs, endMs: startMs + GAP_MS }
})
