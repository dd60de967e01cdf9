// Weighs hearings `{ symbol, frame }`: which tone did each slot most likely hold?
import { createScoreTables, scoreTable } from './levels.js'
import { GROUP } from './listen.js'
import { baseTone, NARROW_BINS } from './slots.js'

const PILOT_SCORES = scoreTable(1.5, 6)
const CLEAR_PILOT_SCORE = 1.2
const CLEAR_SCORES = scoreTable(14, 3)
const faintScores = createScoreTables(6, 3)

const isHigh = (slot) => slot.firstBin >= NARROW_BINS
const mean = (values) => values.reduce((a, b) => a + b, 0) / values.length

/** The mean score of the pilots that pass `isCounted`. */
export function pilotScore(hearings, variant, isCounted = () => true) {
  let score = 0
  let count = 0
  for (const { symbol, frame } of hearings) {
    for (const slot of symbol.pilots) {
      if (!isCounted(slot)) continue
      const level = frame.levels[slot.firstBin + baseTone(slot, variant)]
      score += PILOT_SCORES[level]
      count++
    }
  }
  return count && score / count
}

/** Returns a Map from data slots to the score of each of their tones. */
export function gatherEvidence(hearings, variant) {
  // Telephone-grade audio has no high band, whatever rate it arrives at.
  const isWide =
    pilotScore(hearings, variant, isHigh) >
    pilotScore(hearings, variant, (slot) => !isHigh(slot)) / 8
  const isAudible = (slot) => isWide || !isHigh(slot)
  const heard = hearings.flatMap(({ symbol, frame }) =>
    symbol.data.filter(isAudible).map((slot) => ({
      slot,
      levels: frame.levels,
      floor:
        frame.floors[Math.floor((slot.firstBin + slot.choices / 2) / GROUP)]
    }))
  )
  // Under a clear tone the floor is the tone's own echo, and tells nothing.
  const isClear = pilotScore(hearings, variant, isAudible) > CLEAR_PILOT_SCORE
  const usualFloor = mean(heard.map(({ floor }) => floor))
  const evidence = new Map()
  for (const { slot, levels, floor } of heard) {
    const table = isClear ? CLEAR_SCORES : faintScores(usualFloor - floor)
    if (!evidence.has(slot)) evidence.set(slot, new Float32Array(slot.choices))
    const scores = evidence.get(slot)
    for (let tone = 0; tone < slot.choices; tone++) {
      scores[tone] += table[levels[slot.firstBin + tone]]
    }
  }
  return evidence
}

/** Roughly how many bits the evidence holds. */
export function countBits(evidence) {
  let nats = 0
  for (const scores of evidence.values()) {
    const top = Math.max(...scores)
    let total = 0
    let weighted = 0
    for (let tone = 0; tone < scores.length; tone++) {
      const odds = Math.exp(scores[tone] - top)
      total += odds
      weighted += odds * (scores[tone] - top)
    }
    nats += Math.log(scores.length / total) + weighted / total
  }
  return nats / Math.LN2
}
