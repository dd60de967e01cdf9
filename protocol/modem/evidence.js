// Weighs hearings `{ symbol, frame, weight = 1 }`: which tone did each slot most likely hold?
import { createGradedTables, scoreTable } from './levels.js'
import { GROUP } from './listen.js'
import { baseTone, NARROW_BINS } from './slots.js'

const PILOT_SCORES = scoreTable(1.5, 6)
const CLEAR_PILOT_SCORE = 1.2
const CLEAR_SCORES = scoreTable(14, 3)
const faintScores = createGradedTables(2.5, (snr) => scoreTable(snr, 9))
const MAX_CALM = 1.8
const SPARSE_CHOICES = 32 // of a symbol with 12 tones, which those scores are for

const isHigh = (slot) => slot.firstBin >= NARROW_BINS
const median = (values) => Float32Array.from(values).sort()[values.length >> 1]

function meanOverPilots(hearings, isCounted, scoreOf) {
  let score = 0
  let count = 0
  for (const { symbol, frame, weight = 1 } of hearings) {
    for (const slot of symbol.pilots) {
      if (!isCounted(slot)) continue
      score += weight * scoreOf(slot, frame)
      count += weight
    }
  }
  return count && score / count
}

/** The mean score of the pilots that pass `isCounted`. */
export const pilotScore = (hearings, variant, isCounted = () => true) =>
  meanOverPilots(
    hearings,
    isCounted,
    (slot, { levels }) =>
      PILOT_SCORES[levels[slot.firstBin + baseTone(slot, variant)]]
  )

/** How far those pilots stand out from the other bins of their slots: 0 if they are missing. */
const pilotLead = (hearings, variant, isCounted) =>
  meanOverPilots(hearings, isCounted, (slot, { faintLevels }) => {
    const scoreOf = (tone) => PILOT_SCORES[faintLevels[slot.firstBin + tone]]
    let total = 0
    for (let tone = 0; tone < slot.choices; tone++) total += scoreOf(tone)
    return scoreOf(baseTone(slot, variant)) - total / slot.choices
  })

/** Returns a Map from data slots to the score of each of their tones. */
export function gatherEvidence(hearings, variant) {
  // Telephone-grade audio has no high band, whatever rate it arrives at.
  const isWide =
    pilotLead(hearings, variant, isHigh) >
    pilotLead(hearings, variant, (slot) => !isHigh(slot)) / 4
  const isAudible = (slot) => isWide || !isHigh(slot)
  const heard = hearings.flatMap(({ symbol, frame, weight = 1 }) =>
    symbol.data.filter(isAudible).map((slot) => ({
      slot,
      frame,
      weight,
      floor:
        frame.floors[Math.floor((slot.firstBin + slot.choices / 2) / GROUP)]
    }))
  )
  // Under a clear tone the floor is the tone's own echo, and tells nothing.
  const isClear = pilotScore(hearings, variant, isAudible) > CLEAR_PILOT_SCORE
  const usualFloor = median(heard.map(({ floor }) => floor))
  const evidence = new Map()
  for (const { slot, frame, weight, floor } of heard) {
    // The more tones a symbol has, the weaker each one is.
    const calm =
      Math.min(MAX_CALM, usualFloor - floor) +
      Math.log(slot.choices / SPARSE_CHOICES)
    const table = isClear ? CLEAR_SCORES : faintScores(calm)
    const levels = isClear ? frame.levels : frame.faintLevels
    if (!evidence.has(slot)) evidence.set(slot, new Float32Array(slot.choices))
    const scores = evidence.get(slot)
    for (let tone = 0; tone < slot.choices; tone++) {
      scores[tone] += weight * table[levels[slot.firstBin + tone]]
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
