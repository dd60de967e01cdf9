// Notices a tone, and finds the length of its message, from the pilots alone.
import { CYCLE_SYMBOLS, MAX_BYTES } from './format.js'
import { createRing } from './listen.js'
import { listPilotBins, listSteps, PAUSE, RESUME } from './timing.js'

const STEPS = listSteps(0.006)
const LONGEST_STEP = Math.max(...STEPS.map(({ frames }) => frames))
const CELLS = CYCLE_SYMBOLS * MAX_BYTES
const WRAPPED = 2 * MAX_BYTES
const LOCK_ODDS = Math.exp(17)
const MAX_ODDS = Math.exp(45) // or a tone long gone would hide a new one
const HEADROOM = Math.exp(6)
const FORGETTING = 0.98 // per frame of a pause

/**
 * Keeps the odds that each symbol of each length has just ended, summed over every timing that
 * leads there. So a faint tone adds up across dropped buffers, without knowing where they were.
 */
export function createTracker() {
  const pilotBins = listPilotBins()
  // By symbol, then length. Two more symbols come first: the last ones again, since the cycle wraps.
  const oddsAt = createRing(
    LONGEST_STEP + 1,
    () => new Float64Array(WRAPPED + CELLS)
  )
  const paused = new Float64Array(MAX_BYTES)
  const totals = new Float64Array(MAX_BYTES)

  function advance(odds, now) {
    const cells = oddsAt(now)
    const [a, b, c, d, e, f, g] = STEPS.map(({ symbols, frames }) =>
      oddsAt(now - frames).subarray(WRAPPED - symbols * MAX_BYTES)
    )
    const [onTime, early, , , , , late] = STEPS.map(({ chance }) => chance)
    totals.fill(0)
    for (let symbol = 0, cell = 0; symbol < CYCLE_SYMBOLS; symbol++) {
      const bins = pilotBins[symbol]
      const count = bins.length / MAX_BYTES
      for (let i = 0, at = 0; i < MAX_BYTES; i++, cell++) {
        let product =
          1 + // a tone may begin anywhere
          RESUME * paused[i] +
          onTime * a[cell] +
          early * (b[cell] + c[cell] + d[cell] + e[cell] + f[cell]) +
          late * g[cell]
        for (let p = 0; p < count; p++) product *= odds[bins[at++]]
        totals[i] += cells[WRAPPED + cell] = product
      }
    }
    cells.copyWithin(0, CELLS)
  }

  function scale(factor) {
    for (let frame = 0; frame <= LONGEST_STEP; frame++) {
      const cells = oddsAt(frame)
      for (let i = 0; i < cells.length; i++) cells[i] *= factor
    }
    for (let i = 0; i < MAX_BYTES; i++) paused[i] *= factor
  }

  /** Takes the odds of one frame's bins. Returns the length of a tone that seems to be playing, or null. */
  function track(odds, now) {
    advance(odds, now)
    for (let i = 0; i < MAX_BYTES; i++) {
      paused[i] = FORGETTING * paused[i] + PAUSE * totals[i]
    }
    const top = Math.max(...totals)
    if (top > MAX_ODDS) scale(MAX_ODDS / top / HEADROOM)
    return top > LOCK_ODDS ? totals.indexOf(top) + 1 : null
  }

  return { track, forget: () => scale(0) }
}
