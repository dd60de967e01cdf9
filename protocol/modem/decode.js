import { equalBytes } from '@noble/ciphers/utils.js'
import { align } from './align.js'
import { countBits, gatherEvidence } from './evidence.js'
import { CHECK_BYTES, checksum, CYCLE_MS, GAP_MS, PHRASE } from './format.js'
import {
  createListener,
  createRing,
  FRAME_MS,
  FRAMES_PER_SYMBOL,
  RING_FRAMES
} from './listen.js'
import { BINS } from './slots.js'
import { weighBins } from './timing.js'
import { createTracker } from './tracker.js'
import { searchMessages } from './viterbi.js'

const CYCLE_FRAMES = CYCLE_MS / FRAME_MS
const HISTORY_FRAMES = 30_000 / FRAME_MS
// Attempts take turns at looking back this far, because older evidence may
// belong to an abandoned tone of the same length.
const LOOK_BACK_MS = [Infinity, Infinity, 1600, Infinity, Infinity, 8000]
const LATE_FRAMES = 320 / FRAME_MS // a gap that began this lately is still usable
const REST_FRAMES = 960 / FRAME_MS
const HEARING_FRAMES = 320 / FRAME_MS
// A tone that was noticed just now is searched this far back, and then further with each frame.
const REACH = { first: 640 / FRAME_MS, growth: 12 }
const LOST_FRAMES = 10_000 / FRAME_MS
const RETRY_GROWTH = 0.1
const MAX_RETRY_FRAMES = 80
const WORTH_TRYING = 0.6 // bits of evidence per bit of message
// Attempts at a faint tone are far apart, so each can afford more messages.
const TRIES = { least: 100, perFrame: 10 }
const LATEST_HEARINGS = 8

const heaviest = (hearings) =>
  hearings.reduce((a, b) => (b.weight > a.weight ? b : a))

/** The frame at which the phrase ends, by the timing of the latest hearings. */
function findPhraseEnd(hearings) {
  const { index, at } = heaviest(hearings.slice(-LATEST_HEARINGS))
  return at + (PHRASE.length - 1 - index) * FRAMES_PER_SYMBOL
}

function openMessage(message) {
  const payload = message.slice(0, -CHECK_BYTES)
  const check = message.subarray(-CHECK_BYTES)
  return equalBytes(checksum(payload), check) ? payload : null
}

function readPayload(hearings, length, tries) {
  const byteCount = length + CHECK_BYTES
  const evidence = gatherEvidence(hearings, length)
  if (countBits(evidence) < WORTH_TRYING * 8 * byteCount) return null
  return searchMessages(evidence, {
    byteCount,
    variant: length,
    tries,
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
  const oddsAt = createRing(HISTORY_FRAMES, () => new Float32Array(BINS))
  const tones = new Map() // by length: { length, noticedAt, lockedAt, retryAt, attempts }
  const unread = []
  let last = null // { payload, phraseEnd }
  let latest = null // of the tones
  let frames = 0
  let heardAt = -Infinity
  let restUntil = 0

  function listHearings(length, oldest, now) {
    const odds = Array.from({ length: now - oldest + 1 }, (_, i) =>
      oddsAt(oldest + i)
    )
    return align(odds, length).map(({ index, at, weight }) => ({
      index,
      at: oldest + at,
      weight,
      symbol: PHRASE[index],
      frame: listener.frameAt(oldest + at)
    }))
  }

  function lockOn(length, now) {
    if (!(now - tones.get(length)?.lockedAt < LOST_FRAMES)) {
      tones.set(length, { length, noticedAt: now, retryAt: now, attempts: 0 })
    }
    latest = tones.get(length)
    latest.lockedAt = heardAt = now
  }

  function isDue({ lockedAt, retryAt }, now) {
    const unheard = now - lockedAt
    if (unheard === 0) return now >= retryAt
    // A faint tone slips out of the tracker's hearing, and may still be adding up.
    return unheard < LOST_FRAMES && unheard % MAX_RETRY_FRAMES === 0
  }

  function attempt(tone, now) {
    const reach = REACH.first + REACH.growth * (now - tone.noticedAt)
    const oldest = Math.max(restUntil, now - HISTORY_FRAMES + 1, now - reach)
    const all = listHearings(tone.length, oldest, now)
    const span =
      FRAMES_PER_SYMBOL * all.reduce((sum, { weight }) => sum + weight, 0)
    const wait = Math.min(MAX_RETRY_FRAMES, Math.floor(RETRY_GROWTH * span))
    if (tone.lockedAt === now) tone.retryAt = now + wait
    const lookBack =
      LOOK_BACK_MS[tone.attempts++ % LOOK_BACK_MS.length] / FRAME_MS
    const hearings = all.filter(({ at }) => now - at < lookBack)
    const tries = Math.max(TRIES.least, TRIES.perFrame * wait)
    const payload = readPayload(hearings, tone.length, tries)
    return payload && { payload, phraseEnd: findPhraseEnd(hearings) }
  }

  function onFrame(now) {
    frames = now
    const settled = Math.max(0, now - RING_FRAMES)
    for (const at of [settled, now]) weighBins(listener.frameAt(at), oddsAt(at))
    if (settled < restUntil) return
    const length = tracker.track(oddsAt(settled), settled)
    if (length) lockOn(length, now)
    const heard = latest && isDue(latest, now) && attempt(latest, now)
    if (!heard) return
    const { payload } = heard
    const isRepeat =
      last &&
      now < last.phraseEnd + GAP_MS / FRAME_MS &&
      equalBytes(payload, last.payload)
    if (!isRepeat) unread.push(payload.slice())
    last = heard
    tones.clear()
    latest = null
    tracker.forget()
    restUntil = now + REST_FRAMES
  }

  return {
    push(samples) {
      listener.push(samples)
      return unread.shift() ?? null
    },
    isHearing: () => frames - heardAt < HEARING_FRAMES,
    nextGapMs() {
      if (!last) return null
      const sinceGap = (frames - last.phraseEnd + CYCLE_FRAMES) % CYCLE_FRAMES
      return sinceGap <= LATE_FRAMES ? 0 : FRAME_MS * (CYCLE_FRAMES - sinceGap)
    }
  }
}
