// These run on the UI thread while a finger drags, hence the 'worklet' marks.

const SMALLEST = 0.05

function clamp(value, least, most) {
  'worklet'
  return Math.round(Math.max(least, Math.min(most, value)) * 1e6) / 1e6
}

export function moveZone({ x, y, w, h }, dx, dy) {
  'worklet'
  return { x: clamp(x + dx, 0, 1 - w), y: clamp(y + dy, 0, 1 - h), w, h }
}

/** Moves the bottom right corner. */
export function resizeZone({ x, y, w, h }, dx, dy) {
  'worklet'
  const size = {
    w: clamp(w + dx, SMALLEST, 1 - x),
    h: clamp(h + dy, SMALLEST, 1 - y)
  }
  return moveZone({ x, y, w: size.w, h: size.h }, 0, 0)
}

/** The zone that a drag from one point to another draws. */
export function zoneBetween(from, to) {
  'worklet'
  const x = clamp(Math.min(from.x, to.x), 0, 1)
  const y = clamp(Math.min(from.y, to.y), 0, 1)
  return resizeZone(
    { x, y, w: 0, h: 0 },
    Math.max(from.x, to.x) - x,
    Math.max(from.y, to.y) - y
  )
}

/** A place for the next zone that leaves the others within reach. */
export const newZone = (count) =>
  moveZone(
    { x: 0.1, y: 0.1, w: 0.35, h: 0.35 },
    (count % 2) * 0.45,
    (count >> 1) * 0.45
  )

export function zoneStyle({ x, y, w, h }, { width, height }) {
  'worklet'
  return {
    left: x * width,
    top: y * height,
    width: w * width,
    height: h * height
  }
}
