// These run on the UI thread while a finger drags, hence the 'worklet' marks.

const MIN_SIZE = 0.05
const NEAR_EDGE = 0.04
// A narrower drag is a tap, or an attempt to scroll the page.
const NARROWEST_DRAG = 0.1

function clamp(value, min, max) {
  'worklet'
  return Math.round(Math.max(min, Math.min(max, value)) * 1e6) / 1e6
}

export function moveZone({ x, y, w, h }, dx, dy) {
  'worklet'
  return { x: clamp(x + dx, 0, 1 - w), y: clamp(y + dy, 0, 1 - h), w, h }
}

/** Moves the bottom right corner. */
export function resizeZone({ x, y, w, h }, dx, dy) {
  'worklet'
  const size = {
    w: clamp(w + dx, MIN_SIZE, 1 - x),
    h: clamp(h + dy, MIN_SIZE, 1 - y)
  }
  return moveZone({ x, y, w: size.w, h: size.h }, 0, 0)
}

/** A finger cannot land on the very edge, so near it counts as on it. */
function snap(fraction) {
  'worklet'
  if (fraction < NEAR_EDGE) return 0
  return fraction > 1 - NEAR_EDGE ? 1 : clamp(fraction, 0, 1)
}

/** The zone that a drag from one point to another draws, or null. */
export function zoneBetween(from, to) {
  'worklet'
  if (Math.abs(to.x - from.x) < NARROWEST_DRAG) return null
  const x = snap(Math.min(from.x, to.x))
  const y = snap(Math.min(from.y, to.y))
  const w = snap(Math.max(from.x, to.x)) - x
  const h = snap(Math.max(from.y, to.y)) - y
  return resizeZone({ x, y, w, h }, 0, 0)
}

/** A place for the next zone that leaves the others within reach. */
export const newZone = (count) =>
  moveZone(
    { x: 0.1, y: 0.1, w: 0.35, h: 0.35 },
    (count % 2) * 0.45,
    (count >> 1) * 0.45
  )

export function zoneLayout({ x, y, w, h }, { width, height }) {
  'worklet'
  return {
    left: x * width,
    top: y * height,
    width: w * width,
    height: h * height
  }
}
