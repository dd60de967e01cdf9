// The phone's ear for replies. It needs nothing of the setup tone, so it can be
// bundled on its own.
import { gatherEvidence, pilotScore } from './evidence.js'
import { toLevel } from './levels.js'
import { createListener, FRAMES_PER_SYMBOL } from './listen.js'
import { BURST, openReply, REPLY_BYTES, REPLY_SLOTS } from './reply-format.js'
import { soundingBins } from './slots.js'
import { searchMessages } from './viterbi.js'

const BURST_FRAMES = BURST.length * FRAMES_PER_SYMBOL
const LOCK_SCORE = 0.6
const TRIES = 16
const UNKNOWN_LEVEL = toLevel(2) // speaks neither for a tone nor against it
const SMEAR_FRAMES = { before: 3, after: 6 }

const frameOfSymbol = (end, index) =>
  end - (BURST.length - 1 - index) * FRAMES_PER_SYMBOL

/**
 * `push(samples)` returns `{ tag, status }` or null. Replies that end together
 * come out of successive calls.
 */
export function createReplyDecoder(sampleRate, { key }) {
  const listener = createListener(sampleRate, 3 * BURST_FRAMES, onFrame)
  const lastEnd = Array(REPLY_SLOTS).fill(-Infinity)
  const unread = []

  /** Blanks a burst that has been read, to uncover fainter ones beneath it. */
  function blank(bytes, slot, end, now) {
    BURST.forEach((symbol, index) => {
      const bins = soundingBins(symbol, bytes, slot)
      const centre = frameOfSymbol(end, index)
      const last = Math.min(now, centre + SMEAR_FRAMES.after)
      for (let at = centre - SMEAR_FRAMES.before; at <= last; at++) {
        const { levels } = listener.frameAt(at)
        for (const bin of bins) {
          for (let near = bin - 1; near <= bin + 1; near++) {
            levels[near] = Math.min(levels[near], UNKNOWN_LEVEL)
          }
        }
      }
    })
  }

  /** Reads one burst that ends at this frame, and tells whether there was one. */
  function readBurst(end, now) {
    const hearings = BURST.map((symbol, index) => ({
      symbol,
      frame: listener.frameAt(frameOfSymbol(end, index))
    }))
    for (let slot = 0; slot < REPLY_SLOTS; slot++) {
      if (Math.abs(end - lastEnd[slot]) < BURST_FRAMES / 2) continue
      if (pilotScore(hearings, slot) < LOCK_SCORE) continue
      const bytes = searchMessages(gatherEvidence(hearings, slot), {
        byteCount: REPLY_BYTES,
        variant: slot,
        tries: TRIES,
        open: (candidate) => openReply(candidate, key) && candidate
      })
      if (!bytes) continue
      unread.push(openReply(bytes, key))
      lastEnd[slot] = end
      blank(bytes, slot, end, now)
      return true
    }
    return false
  }

  function onFrame(now) {
    for (let end = now; end <= now; end++) {
      // Bursts that overlapped this one get another chance.
      if (readBurst(end, now)) end = now - BURST_FRAMES
    }
  }

  return {
    push(samples) {
      listener.push(samples)
      return unread.shift() ?? null
    }
  }
}
