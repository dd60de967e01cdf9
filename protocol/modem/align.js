// Looks back over a tone of known length: which symbol ended at which frame?
import { CYCLE_SYMBOLS, OPENING_SYMBOLS, PHRASE } from './format.js'
import { FRAMES_PER_SYMBOL } from './listen.js'
import { listPilotBins, listSteps, PAUSE, RESUME } from './timing.js'

// A sound card that loses nothing, and one that drops a buffer every second.
const TIMINGS = [listSteps(0.0003), listSteps(0.012)]
const FIRST_SYMBOL = PHRASE.length - OPENING_SYMBOLS
const FIRST_SYMBOL_ODDS = 100
const MIN_WEIGHT = 0.04

const startChance = (symbol) =>
  symbol === FIRST_SYMBOL ? FIRST_SYMBOL_ODDS * RESUME : RESUME

function weighSymbols(frames, length) {
  const pilotBins = listPilotBins()
  const heard = new Float64Array(frames.length * CYCLE_SYMBOLS)
  pilotBins.forEach((bins, symbol) => {
    const count = PHRASE[symbol]?.pilots.length ?? 0
    for (let frame = 0; frame < frames.length; frame++) {
      let product = 1
      for (let p = (length - 1) * count; p < length * count; p++) {
        product *= frames[frame][bins[p]]
      }
      heard[frame * CYCLE_SYMBOLS + symbol] = product
    }
  })
  return heard
}

/**
 * The odds of each symbol at each frame, given the frames up to it (`direction` 1) or from it on (-1).
 * Each frame's odds are divided by e to the power of its entry in `scales`, so that none overflows.
 */
function sweep(heard, steps, direction) {
  const count = heard.length / CYCLE_SYMBOLS
  const odds = new Float64Array(heard.length)
  const scales = new Float64Array(count)
  const isForward = direction > 0
  let scale = 0
  let paused = 1
  for (let done = 0; done < count; done++) {
    const frame = isForward ? done : count - 1 - done
    const row = frame * CYCLE_SYMBOLS
    const isLast = !isForward && done < FRAMES_PER_SYMBOL
    for (let symbol = 0; symbol < CYCLE_SYMBOLS; symbol++) {
      odds[row + symbol] = isForward
        ? paused * startChance(symbol)
        : paused * PAUSE + (isLast ? Math.exp(-scale) : 0)
    }
    for (const { symbols, frames, chance } of steps) {
      if (frames > done) continue
      const from = frame - direction * frames
      const factor = chance * Math.exp(scales[from] - scale)
      let source = (CYCLE_SYMBOLS - direction * symbols) % CYCLE_SYMBOLS
      for (let symbol = 0; symbol < CYCLE_SYMBOLS; symbol++) {
        odds[row + symbol] += factor * odds[from * CYCLE_SYMBOLS + source]
        if (++source === CYCLE_SYMBOLS) source = 0
      }
    }
    let total = 0
    for (let symbol = 0; symbol < CYCLE_SYMBOLS; symbol++) {
      total += odds[row + symbol] *= heard[row + symbol]
      paused += odds[row + symbol] * (isForward ? PAUSE : startChance(symbol))
    }
    scales[frame] = scale
    scale += Math.log(total + paused)
    paused /= total + paused
  }
  // Backwards, this ends as the log odds of all that was heard.
  return { odds, scales, score: scale + Math.log(paused) }
}

/**
 * `frames` holds the odds of each frame's bins, oldest first. Returns `{ index, at, weight }` for each
 * symbol of the phrase that may have ended at a frame, where `weight` is the chance that it did.
 */
export function align(frames, length) {
  const heard = weighSymbols(frames, length)
  const [later] = TIMINGS.map((steps) => ({
    steps,
    ...sweep(heard, steps, -1)
  })).sort((a, b) => b.score - a.score)
  const earlier = sweep(heard, later.steps, 1)
  const found = []
  for (let at = 0; at < frames.length; at++) {
    const factor = Math.exp(earlier.scales[at] + later.scales[at] - later.score)
    for (let index = 0; index < PHRASE.length; index++) {
      const cell = at * CYCLE_SYMBOLS + index
      const weight =
        (factor * earlier.odds[cell] * later.odds[cell]) / heard[cell]
      if (weight > MIN_WEIGHT) found.push({ index, at, weight })
    }
  }
  return found
}
