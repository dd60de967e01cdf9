import { findBlobs } from './blobs.js'
import {
  contrastOf,
  matchExposure,
  matchLighting,
  medianDifference
} from './light.js'
import { findShake, followShake } from './shake.js'

const FULL_CONTRAST = 160
const MIN_CONTRAST_SHARE = 0.35
// Noise stays under this many times its median: three and a half sigmas.
const NOISE_PEAK = 5.2
// Undoing a change of exposure is rough, the more so the larger it was.
const EXPOSURE_DOUBT = 1
// How far, in cells, an edge may drift without counting as a change.
const DRIFT = { steady: 0.5, shaken: 1 }
// Matching the light also absorbs part of a real change.
const AFTER_LIGHTING = 0.7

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
function clearExplained(mask, expected, seen, columns, threshold, drift) {
  for (let i = 0; i < mask.length; i++) {
    if (!mask[i]) continue
    const changed =
      Math.abs(seen[i] - expected[i]) > threshold &&
      (beyondDrift(seen[i], expected, i, columns, drift) > threshold ||
        beyondDrift(expected[i], seen, i, columns, drift) > threshold)
    if (!changed) mask[i] = 0
  }
}

/**
 * The patches inside `watched` that differ between two grids, and that neither
 * noise, exposure, lighting nor a shaken camera accounts for. The dearer
 * explanations are tried only while something is left to explain.
 */
export function findChanges(before, after, { size, watched, levels }) {
  const { columns } = size
  const contrast = contrastOf(after) / FULL_CONTRAST
  const visible = levels * Math.min(1, Math.max(MIN_CONTRAST_SHARE, contrast))
  const mask = watched.slice()
  clearExplained(mask, before, after, columns, visible, DRIFT.steady)
  if (!findBlobs(mask, size).length) return []

  const shake = findShake(before, after, size)
  const drift = shake ? DRIFT.shaken : DRIFT.steady
  const aligned = shake ? followShake(before, after, size, shake) : before
  const exposed = matchExposure(aligned, after)
  const lit = matchLighting(exposed, after, size)
  const noise = NOISE_PEAK * medianDifference(lit, after)
  const doubt = EXPOSURE_DOUBT * medianDifference(aligned, exposed)
  const threshold = Math.max(visible, noise) + doubt
  clearExplained(mask, exposed, after, columns, threshold, drift)
  const lower = Math.max(visible * AFTER_LIGHTING, noise) + doubt
  clearExplained(mask, lit, after, columns, lower, drift)
  return findBlobs(mask, size)
}
