// A camera's reply as sound: a chime for people, then a burst for the phone.
import { chime, CHIME_MS } from './chimes.js'
import { BURST, REPLY_SLOTS, replySlot, sealReply } from './reply-format.js'
import { SAMPLE_RATE, soundingBins, SYMBOL_MS } from './slots.js'
import { chords, fade, joinSymbols, withPeak } from './synthesis.js'

const STAGGER_MS = [0, 224, 448]

/** The longest that a reply lasts, with the wait for its slot. */
export const REPLY_MS = STAGGER_MS.at(-1) + CHIME_MS + BURST.length * SYMBOL_MS

/** Starts with the silence that staggers its slot, so all slots start together. */
export function encodeReply({ key, serial, status, slot = replySlot(serial) }) {
  if (!(Number.isInteger(slot) && slot >= 0 && slot < REPLY_SLOTS)) {
    throw new RangeError(`A reply's slot is 0 to ${REPLY_SLOTS - 1}.`)
  }
  const notes = chime(status).samples
  const message = sealReply({ key, serial, status })
  const symbols = BURST.map((symbol) => soundingBins(symbol, message, slot))
  const waves = chords(symbols).map((wave) => withPeak(wave, 0.9))
  const burst = fade(joinSymbols(waves), 4, 8)
  const wait = (STAGGER_MS[slot % STAGGER_MS.length] * SAMPLE_RATE) / 1000
  const samples = new Float32Array(wait + notes.length + burst.length)
  samples.set(notes, wait)
  samples.set(burst, wait + notes.length)
  return { samples, sampleRate: SAMPLE_RATE }
}
