// A camera's reply as sound: a chime for people, then a burst for the phone.
import { chime, CHIME_MS } from './chimes.js'
import { gatherEvidence, pilotScore } from './evidence.js'
import { createListener, FRAMES_PER_SYMBOL } from './listen.js'
import {
  BURST,
  openReply,
  REPLY_BYTES,
  REPLY_SLOTS,
  replySlot,
  sealReply
} from './reply-format.js'
import { SAMPLE_RATE, soundingBins, SYMBOL_MS } from './slots.js'
import { chord, fade, joinSymbols, withPeak } from './synthesis.js'
import { searchMessages } from './viterbi.js'

const STAGGER_MS = [0, 224, 448]
const BURST_FRAMES = BURST.length * FRAMES_PER_SYMBOL
const LOCK_SCORE = 0.6
const TRIES = 16

/** The longest that a reply lasts, with the wait for its slot. */
export const REPLY_MS = STAGGER_MS.at(-1) + CHIME_MS + BURST.length * SYMBOL_MS

/** Starts with the silence that staggers its slot, so all slots start together. */
export function encodeReply({ key, serial, status, slot = replySlot(serial) }) {
  if (!(Number.isInteger(slot) && slot >= 0 && slot < REPLY_SLOTS)) {
    throw new RangeError(`A reply's slot is 0 to ${REPLY_SLOTS - 1}.`)
  }
  const notes = chime(status).samples
  const message = sealReply({ key, serial, status })
  const waves = BURST.map((symbol) =>
    withPeak(chord(soundingBins(symbol, message, slot)), 0.9)
  )
  const burst = fade(joinSymbols(waves), 4, 8)
  const wait = (STAGGER_MS[slot % STAGGER_MS.length] * SAMPLE_RATE) / 1000
  const samples = new Float32Array(wait + notes.length + burst.length)
  samples.set(notes, wait)
  samples.set(burst, wait + notes.length)
  return { samples, sampleRate: SAMPLE_RATE }
}

/**
 * `push(samples)` returns `{ tag, status }` or null. Replies that end together
 * come out of successive calls.
 */
export function createReplyDecoder(sampleRate, { key }) {
  const listener = createListener(sampleRate, BURST_FRAMES, onFrame)
  const restUntil = new Float64Array(REPLY_SLOTS)
  const unread = []

  function onFrame(now) {
    const hearings = BURST.map((symbol, i) => ({
      symbol,
      frame: listener.frameAt(now - (BURST.length - 1 - i) * FRAMES_PER_SYMBOL)
    }))
    for (let slot = 0; slot < REPLY_SLOTS; slot++) {
      if (now < restUntil[slot]) continue
      if (pilotScore(hearings, slot) < LOCK_SCORE) continue
      const reply = searchMessages(gatherEvidence(hearings, slot), {
        byteCount: REPLY_BYTES,
        variant: slot,
        tries: TRIES,
        open: (bytes) => openReply(bytes, key)
      })
      if (!reply) continue
      unread.push(reply)
      restUntil[slot] = now + BURST_FRAMES / 2
    }
  }

  return {
    push(samples) {
      listener.push(samples)
      return unread.shift() ?? null
    }
  }
}
