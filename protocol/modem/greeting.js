// A stock camera's greeting: two notes for people, over a soft shimmer that carries its public key.
import { equalBytes } from '@noble/ciphers/utils.js'
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js'
import { createBurstDecoder } from './burst.js'
import { CHECK_BYTES, checksum } from './format.js'
import {
  BINS,
  layOutSymbols,
  SAMPLE_RATE,
  soundingBins,
  SYMBOL_MS
} from './slots.js'
import { addNotes, chords, fade, joinSymbols, withPeak } from './synthesis.js'

const KEY_BYTES = 32
const SYMBOLS = layOutSymbols(Array(14).fill(12), {
  bins: BINS,
  pilotShare: 1 / 8
})
// A rising fifth, below the bins that carry data.
const NOTES = [
  [587, 0, 320],
  [880, 256, 640]
]
const NOTE_LEVEL = 0.25
const SHIMMER_PEAK = 0.65

export const GREETING_MS = SYMBOLS.length * SYMBOL_MS
/** Each variant has its own tones, so that two greetings which overlap can be told apart. */
export const GREETING_VARIANTS = 8
/** From one greeting's start to the next. The spread parts cameras that began together. */
export const GREETING_PERIOD_MS = { shortest: 2200, longest: 3000 }

export function encodeGreeting(publicKey, variant = 0) {
  const key = hexToBytes(publicKey)
  const message = concatBytes(key, checksum(key))
  const waves = chords(
    SYMBOLS.map((symbol) => soundingBins(symbol, message, variant))
  ).map((wave) => withPeak(wave, SHIMMER_PEAK))
  const samples = fade(joinSymbols(waves), 20, 20)
  return {
    samples: addNotes(samples, NOTES, NOTE_LEVEL),
    sampleRate: SAMPLE_RATE
  }
}

function openGreeting(message) {
  const key = message.subarray(0, KEY_BYTES)
  return equalBytes(checksum(key), message.subarray(KEY_BYTES))
    ? bytesToHex(key)
    : null
}

/** `push(samples)` returns a camera's public key in hex, or null. */
export const createGreetingDecoder = (sampleRate) =>
  createBurstDecoder(sampleRate, {
    symbols: SYMBOLS,
    byteCount: KEY_BYTES + CHECK_BYTES,
    variants: GREETING_VARIANTS,
    open: openGreeting
  })
