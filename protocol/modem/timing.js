// How one symbol follows another, and what a frame says about the pilots.
// Everything here is odds against noise alone.
import { CYCLE_SYMBOLS, MAX_BYTES, PHRASE } from './format.js'
import { createGradedTables, scoreTable } from './levels.js'
import { GROUP } from './listen.js'
import { baseTone, BINS, NARROW_BINS } from './slots.js'

const SNR = 1.2
const SMOOTHNESS = 6
const MAX_CALM = 0.6
const EMPTY_BAND_DEPTH = 5 // nepers: 22 dB
const oddsTable = (snr) => scoreTable(snr, SMOOTHNESS).map(Math.exp)
const oddsFor = createGradedTables(SNR, oddsTable)
const EMPTY_BAND_ODDS = oddsTable(0.1)

/** The chance that a tone breaks off after a symbol, and that it goes on at a given symbol and frame. */
export const PAUSE = 0.002
export const RESUME = 2e-4

/**
 * The ways to reach a symbol, from the one `symbols` earlier that ended `frames` ago. A dropped
 * buffer brings it one to five frames early, with the chance `slip` for each; a slow clock, one late.
 */
export const listSteps = (slip) => [
  { symbols: 1, frames: 4, chance: 1 - 5.25 * slip - PAUSE },
  { symbols: 1, frames: 3, chance: slip },
  { symbols: 1, frames: 2, chance: slip },
  { symbols: 1, frames: 1, chance: slip },
  { symbols: 2, frames: 4, chance: slip },
  { symbols: 2, frames: 3, chance: slip },
  { symbols: 1, frames: 5, chance: slip / 4 }
]

let pilotBins

/** For each symbol of a cycle: the bins of its pilots, for each length in turn. */
export const listPilotBins = () =>
  (pilotBins ??= Array.from({ length: CYCLE_SYMBOLS }, (_, symbol) => {
    const pilots = PHRASE[symbol]?.pilots ?? []
    return new Uint16Array(MAX_BYTES * pilots.length).map((_, i) => {
      const slot = pilots[i % pilots.length]
      return slot.firstBin + baseTone(slot, 1 + Math.floor(i / pilots.length))
    })
  }))

/** Fills `odds` with the odds that each bin of a frame holds a pilot. */
export function weighBins({ faintLevels, floors }, odds) {
  // Telephone-grade audio has an empty high band. That must neither make the
  // low band look noisy, nor count against the pilots that belong there.
  const calmestLow = Math.min(...floors.subarray(0, NARROW_BINS / GROUP - 2))
  const meanFloor = floors.reduce((a, b) => a + b) / floors.length
  const usualFloor = Math.max(meanFloor, calmestLow)
  const emptyBelow = calmestLow - EMPTY_BAND_DEPTH
  let total = 0
  let count = 0
  floors.forEach((floor, group) => {
    const isEmpty = floor < emptyBelow
    const table = isEmpty
      ? EMPTY_BAND_ODDS
      : oddsFor(Math.min(MAX_CALM, usualFloor - floor))
    for (let bin = group * GROUP; bin < (group + 1) * GROUP; bin++) {
      odds[bin] = table[faintLevels[bin]]
      if (isEmpty) continue
      total += odds[bin]
      count++
    }
  })
  // A sound with many peaks would otherwise speak for every guess.
  for (let bin = 0; bin < BINS; bin++) {
    if (floors[Math.floor(bin / GROUP)] >= emptyBelow)
      odds[bin] *= count / total
  }
}
