import { isWatched } from '#protocol'
import { SENSITIVITY } from '../sensitivity.js'
import { findChanges } from './changes.js'
import { gridSize, toGrid } from './grid.js'

// A slow movement has this long to add up to a change.
const REFERENCE_MS = 1500
// Steps further apart than this belong to different movements.
const STEP_GAP_MS = 1300
// In a zone too small for the usual patch, this much of the zone will do.
const SMALL_ZONE_SHARE = 0.1

/** The cells inside any zone, less the rim, whose neighbours are unknown. */
function watchedCells({ columns, rows }, zones) {
  const watched = new Uint8Array(columns * rows)
  for (let row = 1; row < rows - 1; row++) {
    for (let column = 1; column < columns - 1; column++) {
      const [x, y] = [(column + 0.5) / columns, (row + 0.5) / rows]
      watched[row * columns + column] = isWatched(zones, x, y)
    }
  }
  return watched
}

/**
 * Compares each frame with a reference, which the frame replaces as soon as
 * they differ. A switched lamp or a cut in the stream is therefore one step,
 * while something that moves makes step after step, at any frame rate.
 */
export function createMotionDetector({ width, height, sensitivity, zones }) {
  const { levels, area, steps } = SENSITIVITY[sensitivity].motion
  const size = gridSize({ width, height })
  const watched = watchedCells(size, zones)
  const watchedShare =
    watched.reduce((sum, cell) => sum + cell, 0) / watched.length
  const leastArea = Math.min(area, watchedShare * SMALL_ZONE_SHARE)
  let reference = null
  let run = 0
  let lastStepAt = -Infinity

  /** Gives the changed patches, and whether they amount to motion. */
  function push(frame) {
    const cells = toGrid(frame, size)
    reference ??= { cells, at: frame.at }
    const blobs = findChanges(reference.cells, cells, { size, watched, levels })
    const stepped = blobs.length > 0 && blobs[0].area >= leastArea
    if (stepped || frame.at - reference.at >= REFERENCE_MS) {
      reference = { cells, at: frame.at }
    }
    if (stepped) {
      run = frame.at - lastStepAt <= STEP_GAP_MS ? run + 1 : 1
      lastStepAt = frame.at
    }
    return { blobs, stepped, moving: stepped && run >= steps }
  }

  return { push }
}
