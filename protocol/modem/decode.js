import { equalBytes } from '@noble/ciphers/utils.js'
import { countBits, gatherEvidence } from './evidence.js'
import { CHECK_BYTES, checksum, GAP_MS, PHRASE } from './format.js'
import { createListener, FRAME_MS, FRAMES_PER_SYMBOL } from './listen.js'
import { createTracker, CYCLE_FRAMES } from './tracker.js'
import { searchMessages } from './viterbi.js'

const HISTORY_FRAMES = 30_000 / FRAME_MS
// Attempts take turns at looking back this far, because older evidence may
// belong to an abandoned tone of the same length.
const LOOK_BACK_MS = [Infinity, Infinity, 1600, Infinity, Infinity, 8000]
const LATE_FRAMES = 320 / FRAME_MS // a gap that began this lately is still usable
const REST_FRAMES = 960 / FRAME_MS
const HEARING_FRAMES = 320 / FRAME_MS
const LEAD_IN_FRAMES = FRAMES_PER_SYMBOL
const RETRY_GROWTH = 0.08
const MAX_RETRY_FRAMES = 60
const WORTH_TRYING = 0.6 // bits of evidence per bit of message
const TRIES = 100
const LAST_FRAME = (PHRASE.length - 1) * FRAMES_PER_SYMBOL

const placeInCycle = (frame, origin) =>
  (frame - origin + CYCLE_FRAMES) % CYCLE_FRAMES

/** Every symbol heard in a chain of runs since frame `oldest`, newest first. */
function listHearings(lastRun, oldest, frameAt) {
  const hearings = []
  for (let run = lastRun; run && run.to >= oldest; run = run.before) {
    // A lock begins at the first clear pilot, which may be a symbol late.
    const from = Math.max(oldest, run.from - (run.before ? 0 : LEAD_IN_FRAMES))
    for (let frame = run.to; frame >= from; frame -= FRAMES_PER_SYMBOL) {
      const symbol = PHRASE[placeInCycle(frame, run.origin) / FRAMES_PER_SYMBOL]
      if (symbol) hearings.push({ symbol, at: frame, frame: frameAt(frame) })
    }
    if (run.from <= oldest) run.before = null // or the chain grows for ever
  }
  return hearings
}

function openMessage(message) {
  const payload = message.slice(0, -CHECK_BYTES)
  const check = message.subarray(-CHECK_BYTES)
  return equalBytes(checksum(payload), check) ? payload : null
}

function readPayload(hearings, length) {
  const byteCount = length + CHECK_BYTES
  const evidence = gatherEvidence(hearings, length)
  if (countBits(evidence) < WORTH_TRYING * 8 * byteCount) return null
  return searchMessages(evidence, {
    byteCount,
    variant: length,
    tries: TRIES,
    open: openMessage
  })
}

/**
 * Listens for setup tones, for as long as it is fed.
 *
 * `push(samples)` returns a message or null. A tone that keeps playing is
 * returned again, at most once between two listening gaps.
 * `isHearing()` says whether a tone seems to be arriving, though not yet read.
 * `nextGapMs()` is the time from the last sample pushed to the start of the
 * next listening gap of the last tone heard, or null if none was.
 */
export function createDecoder(sampleRate) {
  const tracker = createTracker()
  const listener = createListener(sampleRate, HISTORY_FRAMES, onFrame)
  const unread = []
  let last = null // { payload, phraseEnd }
  let frames = 0
  let lockedAt = -Infinity
  let restUntil = 0
  let retryAt = 0
  let attempts = 0

  function attempt({ length, run }, now) {
    const oldest = Math.max(restUntil, now - HISTORY_FRAMES + 1)
    const all = listHearings(run, oldest, listener.frameAt)
    const span = all.length * FRAMES_PER_SYMBOL
    retryAt = now + Math.min(MAX_RETRY_FRAMES, RETRY_GROWTH * span)
    const lookBack = LOOK_BACK_MS[attempts++ % LOOK_BACK_MS.length] / FRAME_MS
    return readPayload(
      all.filter(({ at }) => now - at < lookBack),
      length
    )
  }

  function onFrame(now) {
    frames = now
    if (now < restUntil) return
    const lock = tracker.track(listener.frameAt(now), now)
    if (lock) lockedAt = now
    const payload = lock && now >= retryAt && attempt(lock, now)
    if (!payload) return
    const isRepeat =
      last &&
      now < last.phraseEnd + GAP_MS / FRAME_MS &&
      equalBytes(payload, last.payload)
    if (!isRepeat) unread.push(payload.slice())
    const phraseEnd = now + LAST_FRAME - placeInCycle(now, lock.run.origin)
    last = { payload, phraseEnd }
    tracker.forget()
    restUntil = now + REST_FRAMES
  }

  return {
    push(samples) {
      listener.push(samples)
      return unread.shift() ?? null
    },
    isHearing: () => frames - lockedAt < HEARING_FRAMES,
    nextGapMs() {
      if (!last) return null
      const sinceGap = (frames - last.phraseEnd + CYCLE_FRAMES) % CYCLE_FRAMES
      return sinceGap <= LATE_FRAMES ? 0 : FRAME_MS * (CYCLE_FRAMES - sinceGap)
    }
  }
}
