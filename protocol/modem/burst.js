// Finds a camera's short bursts in what the phone hears. It needs nothing of the setup tone,
// so it can be bundled on its own.
import { gatherEvidence, pilotScore } from './evidence.js'
import { toLevel } from './levels.js'
import { createListener, FRAMES_PER_SYMBOL } from './listen.js'
import { soundingBins } from './slots.js'
import { searchMessages } from './viterbi.js'

const LOCK_SCORE = 0.6
const TRIES = 16
const UNKNOWN_LEVEL = toLevel(2) // speaks neither for a tone nor against it
const SMEAR_FRAMES = { before: 3, after: 6 }

/**
 * A burst is `byteCount` bytes in `symbols`, in one of `variants` sets of tones.
 * `push(samples)` returns what `open(bytes)` made of one, or null. Bursts that end
 * together come out of successive calls.
 */
export function createBurstDecoder(
  sampleRate,
  { symbols, byteCount, variants, open }
) {
  const burstFrames = symbols.length * FRAMES_PER_SYMBOL
  const listener = createListener(sampleRate, 3 * burstFrames, onFrame)
  const lastEnd = Array(variants).fill(-Infinity)
  const unread = []
  const frameOfSymbol = (end, index) =>
    end - (symbols.length - 1 - index) * FRAMES_PER_SYMBOL

  /** Blanks a burst that has been read, to uncover fainter ones beneath it. */
  function blank(bytes, variant, end, now) {
    symbols.forEach((symbol, index) => {
      const bins = soundingBins(symbol, bytes, variant)
      const centre = frameOfSymbol(end, index)
      const last = Math.min(now, centre + SMEAR_FRAMES.after)
      for (let at = centre - SMEAR_FRAMES.before; at <= last; at++) {
        const { levels, faintLevels } = listener.frameAt(at)
        for (const bin of bins) {
          for (let near = bin - 1; near <= bin + 1; near++) {
            levels[near] = Math.min(levels[near], UNKNOWN_LEVEL)
            faintLevels[near] = Math.min(faintLevels[near], UNKNOWN_LEVEL)
          }
        }
      }
    })
  }

  /** Reads one burst that ends at this frame, and tells whether there was one. */
  function readBurst(end, now) {
    const hearings = symbols.map((symbol, index) => ({
      symbol,
      frame: listener.frameAt(frameOfSymbol(end, index))
    }))
    for (let variant = 0; variant < variants; variant++) {
      if (Math.abs(end - lastEnd[variant]) < burstFrames / 2) continue
      if (pilotScore(hearings, variant) < LOCK_SCORE) continue
      const bytes = searchMessages(gatherEvidence(hearings, variant), {
        byteCount,
        variant,
        tries: TRIES,
        open: (candidate) => open(candidate) && candidate
      })
      if (!bytes) continue
      unread.push(open(bytes))
      lastEnd[variant] = end
      blank(bytes, variant, end, now)
      return true
    }
    return false
  }

  function onFrame(now) {
    for (let end = now; end <= now; end++) {
      // Bursts that overlapped this one get another chance.
      if (readBurst(end, now)) end = now - burstFrames
    }
  }

  return {
    push(samples) {
      listener.push(samples)
      return unread.shift() ?? null
    }
  }
}
