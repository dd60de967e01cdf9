import { isWatched } from '#protocol'
import { SENSITIVITY } from '../sensitivity.js'
import { createBackground } from './background.js'
import { findChanges, shareAt, thresholdFor } from './changes.js'
import { createGridReader, gridSize } from './grid.js'
import { findPatches, measurePatches, sumIn, widen } from './patches.js'
import { createTracker } from './tracks.js'

// In a zone too small for the usual patch, this much of the zone will do.
const SMALL_ZONE_SHARE = 0.1
// A patch is followed from this share of the size that counts, and has moved when as many cells have.
const FOLLOWED_SHARE = 0.3
const MAX_PATCHES = 10
// A shaken camera changes at least this share of the cells.
const SHAKE_SHARE = 0.01
// A measure of the picture's noise holds for this long.
const NOISE_MS = 10_000

/** The cells inside the zones, less the rim, whose neighbours are unknown. */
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

const boxOf = ({ left, right, top, bottom }, { columns, rows }) => ({
  x: left / columns,
  y: top / rows,
  w: (right - left) / columns,
  h: (bottom - top) / rows
})

/**
 * Finds the patches of each frame that differ from the background, and follows them.
 * A frame in which too few cells have changed is passed over at once, and allocates nothing.
 */
export function createMotionDetector({ width, height, sensitivity, zones }) {
  const { levels, area, steps } = SENSITIVITY[sensitivity].motion
  const size = gridSize({ width, height })
  const inner = watchedCells(size, [])
  const watched = watchedCells(size, zones)
  const { length } = watched
  const watchedArea = watched.reduce((sum, cell) => sum + cell, 0)
  const minArea = Math.min(area * length, watchedArea * SMALL_ZONE_SHARE)
  const followedArea = Math.max(3, minArea * FOLLOWED_SHARE)
  const readGrid = createGridReader({ width, height }, size)
  const background = createBackground(length)
  const tracker = createTracker({ minArea, minSteps: steps })
  const cells = new Float32Array(length)
  // What each cell showed when it last changed, so that a slow movement adds up.
  const previous = new Float32Array(length)
  const changed = new Uint8Array(length)
  let threshold = null
  let noise = { level: 0, at: -Infinity }

  /** Fills `changed`, and counts its cells. One with no changed neighbour is noise. */
  function markChanged(at) {
    const floor = at - noise.at < NOISE_MS ? noise.level : 0
    const { columns } = size
    let inPicture = 0
    let inZones = 0
    changed.fill(0)
    for (let i = columns; i < length; i++) {
      const change = Math.abs(cells[i] - previous[i])
      if (change <= floor || change <= threshold * shareAt(previous[i]))
        continue
      changed[i] = 1
      if (!changed[i - 1] && !changed[i - columns]) continue
      inPicture++
      inZones += watched[i]
    }
    return { inPicture, inZones }
  }

  function followPatches(at, mayHaveShaken) {
    for (let i = 0; i < length; i++) if (changed[i]) previous[i] = cells[i]
    threshold = thresholdFor(cells, levels)
    const changes = findChanges(background.read(), cells, {
      size,
      inner,
      threshold,
      mayHaveShaken
    })
    noise = { level: Math.min(changes.noise, 2 * threshold), at }
    if (changes.isNewScene) background.reset(cells, at)
    const patches = findPatches(changes.mask, watched, size)
      .filter((patch) => patch.watchedArea >= followedArea)
      .slice(0, MAX_PATCHES)
    const hasMoved = (patch) =>
      sumIn(widen(patch, 1), changed, size).sum >= followedArea
    const measured = measurePatches(patches, changes, size).map((patch) => ({
      ...patch,
      moved: hasMoved(patch)
    }))
    const tracks = tracker.follow(measured, at)
    return measured.flatMap((patch, i) => {
      const track = tracks[i]
      const isInZones = patch.watchedArea >= Math.min(patch.area, minArea / 2)
      const moving = track.moving && isInZones
      return patch.moved ? { ...boxOf(patch, size), track, moving } : []
    })
  }

  /**
   * Gives the boxes of the patches that moved in this frame, largest first. Those that
   * count as motion are `moving`. Patches of one thing have the same `track`.
   */
  function push(frame) {
    readGrid(frame, cells)
    if (threshold === null) {
      previous.set(cells)
      background.reset(cells, frame.at)
      threshold = thresholdFor(cells, levels)
    }
    const { inPicture, inZones } = markChanged(frame.at)
    const patches =
      inZones >= followedArea / 2
        ? followPatches(frame.at, inPicture > length * SHAKE_SHARE)
        : []
    background.add(cells, frame.at)
    return patches
  }

  return { push }
}
