// Finds the tone's place in its cycle, and its length, from the pilots alone.
import { CYCLE_SYMBOLS, MAX_BYTES, PHRASE } from './format.js'
import { createScoreTables, scoreTable } from './levels.js'
import { FRAMES_PER_SYMBOL, GROUP } from './listen.js'
import { baseTone, BINS, NARROW_BINS } from './slots.js'

export const CYCLE_FRAMES = CYCLE_SYMBOLS * FRAMES_PER_SYMBOL

// Scores are log odds against noise.
const pilotScores = createScoreTables(1, 6)
const MAX_CALM = 0.6
const EMPTY_BAND_DEPTH = 5 // nepers: 22 dB
const EMPTY_BAND_SCORES = scoreTable(0.25, 6)
const LOCK_SCORE = 12
const JUMP_COST = 10
const SLIP_COST = 5 // for a jump as short as a dropped buffer
const SLIP_FRAMES = 6
const LEAD_CAP = 40 // or a tone long gone would hide a new one
const FORGETTING = 0.02 // per frame

let pilotBins // by symbol: for each length in turn, the bins of its pilots

function listPilotBins({ pilots }) {
  return new Uint16Array(MAX_BYTES * pilots.length).map((_, i) => {
    const slot = pilots[i % pilots.length]
    return slot.firstBin + baseTone(slot, 1 + Math.floor(i / pilots.length))
  })
}

function scoreBins({ levels, floors }, scores) {
  // Telephone-grade audio has an empty high band. That must neither make the
  // low band look noisy, nor count against the pilots that belong there.
  const calmestLow = Math.min(...floors.subarray(0, NARROW_BINS / GROUP - 2))
  const meanFloor = floors.reduce((a, b) => a + b) / floors.length
  const usualFloor = Math.max(meanFloor, calmestLow)
  floors.forEach((floor, group) => {
    const table =
      floor < calmestLow - EMPTY_BAND_DEPTH
        ? EMPTY_BAND_SCORES
        : pilotScores(Math.min(MAX_CALM, usualFloor - floor))
    for (let bin = group * GROUP; bin < (group + 1) * GROUP; bin++) {
      scores[bin] = table[levels[bin]]
    }
  })
}

const guessAt = (origin, length) =>
  ((origin + CYCLE_FRAMES) % CYCLE_FRAMES) * MAX_BYTES + length - 1

/**
 * Keeps a running score for every guess at the payload's length and at the
 * frame where the cycle began (its origin). A guess may take over from the
 * leader of its length at a price, so evidence survives a pause or a dropped
 * buffer. A run `{ origin, from, to, before }` is a stretch of unbroken timing.
 */
export function createTracker() {
  pilotBins ??= PHRASE.map(listPilotBins)
  const scores = new Float64Array(CYCLE_FRAMES * MAX_BYTES)
  const since = new Float64Array(scores.length)
  const runBefore = Array(scores.length).fill(null)
  const leaders = Array.from({ length: FRAMES_PER_SYMBOL }, () => ({
    scores: new Float64Array(MAX_BYTES),
    origins: new Int32Array(MAX_BYTES),
    runs: Array(MAX_BYTES).fill(null)
  }))
  const binScores = new Float64Array(BINS)
  const topScores = new Float64Array(MAX_BYTES)
  const topGuesses = new Int32Array(MAX_BYTES)
  const topGains = new Float64Array(MAX_BYTES)
  let floor = 0

  function scoreSymbol(bins, origin, now, leader) {
    const count = bins.length / MAX_BYTES
    let guess = origin * MAX_BYTES
    for (let i = 0, at = 0; i < MAX_BYTES; i++, guess++) {
      const slip = Math.abs(leader.origins[i] - origin)
      const isSlip = slip <= SLIP_FRAMES || slip >= CYCLE_FRAMES - SLIP_FRAMES
      const jump = leader.scores[i] - (isSlip ? SLIP_COST : JUMP_COST)
      const fresh = jump > floor ? jump : floor
      if (scores[guess] <= fresh) {
        scores[guess] = fresh
        since[guess] = now
        runBefore[guess] = jump > floor ? leader.runs[i] : null
      }
      let gain = 0
      for (let p = 0; p < count; p++) gain += binScores[bins[at++]]
      if ((scores[guess] += gain) <= topScores[i]) continue
      topScores[i] = scores[guess]
      topGuesses[i] = guess
      topGains[i] = gain
    }
  }

  const runOf = (guess, now) => ({
    origin: Math.floor(guess / MAX_BYTES),
    from: since[guess],
    to: now,
    before: runBefore[guess]
  })

  function electLeaders(leader, previous, now) {
    for (let i = 0; i < MAX_BYTES; i++) {
      const fading = previous.scores[i] - FORGETTING
      const isNew = topScores[i] > Math.max(fading, floor + SLIP_COST)
      leader.scores[i] = isNew ? topScores[i] : fading
      leader.runs[i] = isNew ? runOf(topGuesses[i], now) : previous.runs[i]
      leader.origins[i] = leader.runs[i]?.origin ?? 0
    }
  }

  /** Takes one frame. Returns `{ length, run }` when a likely symbol ends there. */
  function track(frame, now) {
    scoreBins(frame, binScores)
    // This row is a whole symbol old, so no sound is ever counted twice.
    const leader = leaders[now % FRAMES_PER_SYMBOL]
    topScores.fill(floor)
    for (let symbol = 0; symbol < PHRASE.length; symbol++) {
      const origin =
        (now + CYCLE_FRAMES - symbol * FRAMES_PER_SYMBOL) % CYCLE_FRAMES
      scoreSymbol(pilotBins[symbol], origin, now, leader)
    }
    electLeaders(leader, leaders.at((now - 1) % FRAMES_PER_SYMBOL), now)

    const score = Math.max(...topScores)
    if (score < floor + LOCK_SCORE) return null
    floor = Math.max(floor, score - LEAD_CAP)
    const best = topScores.indexOf(score)
    const length = best + 1
    const run = runOf(topGuesses[best], now)
    // The guess one frame later has yet to hear this symbol.
    const isBestTiming =
      score >= scores[guessAt(run.origin - 1, length)] &&
      score - topGains[best] >= scores[guessAt(run.origin + 1, length)]
    return isBestTiming ? { length, run } : null
  }

  function forget() {
    floor += 2 * LEAD_CAP
    runBefore.fill(null)
  }

  return { track, forget }
}
