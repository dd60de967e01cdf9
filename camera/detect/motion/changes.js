import { localMean, scratch } from './grid.js'
import {
  contrastOf,
  matchExposure,
  matchLighting,
  medianDifference
} from './light.js'
import { findShake, followShake } from './shake.js'

const FULL_CONTRAST = 160
const MIN_CONTRAST_SHARE = 0.35
// How far, in cells, an edge may drift without counting as a change.
const DRIFT = { steady: 0.5, shaken: 1 }
// Matching the light also absorbs part of a real change.
const AFTER_LIGHTING = 0.7
// In cells: the smallest body, and the area around it in which flicker is measured.
const BODY_RADIUS = 2
const FLICKER_RADIUS = 12
// A body's change is this many times the flicker, beyond the faint noise of any picture.
const OVER_FLICKER = 3
const FAINT_NOISE = 0.3
// Noise stays under this many times its median: three and a half sigmas.
const NOISE_PEAK = 5.2

/** The change that counts in this picture. A dim one needs less than `levels`. */
export function thresholdFor(cells, levels) {
  const contrast = contrastOf(cells) / FULL_CONTRAST
  return levels * Math.min(1, Math.max(MIN_CONTRAST_SHARE, contrast))
}

/** The share of the threshold that applies at a brightness: things in the dark show less. */
export const shareAt = (level) => Math.min(1, 0.4 + level / 250)

/** How far `value` lies outside what the cell would show if nudged by `drift`. */
function beyondDrift(value, cells, i, columns, drift) {
  let [low, high] = [cells[i], cells[i]]
  for (let row = i - columns; row <= i + columns; row += columns) {
    for (let near = row - 1; near <= row + 1; near++) {
      if (cells[near] < low) low = cells[near]
      if (cells[near] > high) high = cells[near]
    }
  }
  return value > cells[i]
    ? value - cells[i] - (high - cells[i]) * drift
    : cells[i] - value - (cells[i] - low) * drift
}

/** Clears the cells of `mask` where `expected` accounts for `seen`. */
function clearExplained(
  mask,
  expected,
  seen,
  { columns, threshold, margin, drift }
) {
  for (let i = 0; i < mask.length; i++) {
    if (!mask[i]) continue
    const needed = threshold * shareAt(expected[i]) + margin
    const changed =
      Math.abs(seen[i] - expected[i]) > needed &&
      (beyondDrift(seen[i], expected, i, columns, drift) > needed ||
        beyondDrift(expected[i], seen, i, columns, drift) > needed)
    if (!changed) mask[i] = 0
  }
}

/**
 * Leaves, ripples, rain and noise flicker: some cells brighten while their neighbours
 * darken. A body changes a whole area one way. This clears the cells of `mask` where the
 * area's change is small beside the flicker around it, so it needs no time to learn a scene.
 */
function clearFlicker(mask, change, size) {
  const broad = localMean('broad', change, size, BODY_RADIUS)
  const fine = scratch('fine', change.length)
  for (let i = 0; i < fine.length; i++) fine[i] = Math.abs(change[i] - broad[i])
  const flicker = localMean('flicker', fine, size, FLICKER_RADIUS)
  for (let i = 0; i < mask.length; i++) {
    if (Math.abs(broad[i]) < OVER_FLICKER * (flicker[i] - FAINT_NOISE))
      mask[i] = 0
  }
}

/**
 * Compares a grid with the background. It gives these, which hold until its next call:
 * - `mask`: the cells of `inner` whose change is explained by neither exposure,
 *   lighting, flicker nor (if `mayHaveShaken`) a shaken camera;
 * - `change`: each cell's change, less that of the exposure;
 * - `stirred`: the cells that have changed by more than the light, flicker included;
 * - `noise`: a change that the picture's noise seldom reaches;
 * - `isNewScene`: whether the whole picture has changed its exposure.
 */
export function findChanges(
  background,
  cells,
  { size, inner, threshold, mayHaveShaken }
) {
  const shake = mayHaveShaken && findShake(background, cells, size)
  const aligned = shake
    ? followShake(background, cells, size, shake)
    : background
  const exposed = matchExposure(aligned, cells)
  const lit = matchLighting(exposed, cells, size)
  const change = scratch('change', cells.length)
  const stirred = scratch('stirred', cells.length, Uint8Array)
  for (let i = 0; i < cells.length; i++) {
    change[i] = cells[i] - exposed[i]
    const least = Math.min(Math.abs(change[i]), Math.abs(cells[i] - lit[i]))
    stirred[i] = least > threshold ? 1 : 0
  }

  const mask = scratch('mask', cells.length, Uint8Array)
  mask.set(inner)
  // Undoing a change of exposure is rough, the more so the larger it was.
  const margin = medianDifference(aligned, exposed)
  const drift = shake ? DRIFT.shaken : DRIFT.steady
  const test = { columns: size.columns, threshold, margin, drift }
  clearFlicker(mask, change, size)
  clearExplained(mask, background, cells, {
    ...test,
    margin: 0,
    drift: DRIFT.steady
  })
  clearExplained(mask, exposed, cells, test)
  clearExplained(mask, lit, cells, {
    ...test,
    threshold: threshold * AFTER_LIGHTING
  })
  const isNewScene = margin > threshold / 2
  const noise = NOISE_PEAK * medianDifference(lit, cells)
  return { mask, change, stirred, noise, isNewScene }
}
