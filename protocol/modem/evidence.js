import { scoreTable } from './listen.js'

const SCORES = scoreTable(6)

/** Sums hearings `{ symbol, levels }` into a Map from data slots to tone scores. */
export function gatherEvidence(hearings) {
  const evidence = new Map()
  for (const { symbol, levels } of hearings) {
    for (const slot of symbol.data) {
      if (!evidence.has(slot))
        evidence.set(slot, new Float32Array(slot.choices))
      const scores = evidence.get(slot)
      for (let tone = 0; tone < slot.choices; tone++) {
        scores[tone] += SCORES[levels[slot.firstBin + tone]]
      }
    }
  }
  return evidence
}
