// Boxes are {x, y, w, h} in shares of the frame.

const common = (a, aLength, b, bLength) =>
  Math.max(0, Math.min(a + aLength, b + bLength) - Math.max(a, b))

const sharedArea = (a, b) =>
  common(a.x, a.w, b.x, b.w) * common(a.y, a.h, b.y, b.h)

/** How much of the smaller box lies inside the other, from 0 to 1. */
export const overlap = (a, b) =>
  sharedArea(a, b) / Math.min(a.w * a.h, b.w * b.h)

/** The area that two boxes share, over the area that they cover: 1 if they are the same. */
export function fit(a, b) {
  const shared = sharedArea(a, b)
  return shared / (a.w * a.h + b.w * b.h - shared)
}

export function enclosing(boxes) {
  const x = Math.min(...boxes.map((box) => box.x))
  const y = Math.min(...boxes.map((box) => box.y))
  const right = Math.max(...boxes.map((box) => box.x + box.w))
  const bottom = Math.max(...boxes.map((box) => box.y + box.h))
  return { x, y, w: right - x, h: bottom - y }
}

const EDGE = 0.015

/** How many of a box's sides lie at the edge of the frame. */
export const sidesCutOff = ({ x, y, w, h }) =>
  [x, y, 1 - x - w, 1 - y - h].filter((gap) => gap < EDGE).length

/** A view is the box that the model is shown, and the `side` in pixels that it is scaled to. */
export const WHOLE_FRAME = { x: 0, y: 0, w: 1, h: 1, side: 416 }

const CLOSE_UP_SIDE = 256
// Only part of a person may have moved, and the model needs their surroundings.
const MARGIN = 2
// Closer than this, a frame has no more detail to give.
const MIN_SHARE = 0.3

/**
 * The cheapest view that shows a box well: a square around a small one, and for a large one
 * the whole frame, at no more pixels than it needs.
 */
export function viewOf(box, { width, height }) {
  const longest = Math.max(width, height)
  const pixels = Math.max(
    MARGIN * Math.max(box.w * width, box.h * height),
    MIN_SHARE * longest
  )
  const side = Math.max(CLOSE_UP_SIDE, (CLOSE_UP_SIDE * longest) / pixels)
  if (side <= WHOLE_FRAME.side)
    return { ...WHOLE_FRAME, side: 32 * Math.round(side / 32) }
  const [w, h] = [Math.min(1, pixels / width), Math.min(1, pixels / height)]
  const around = (centre, length) =>
    Math.max(0, Math.min(1 - length, centre - length / 2))
  return {
    x: around(box.x + box.w / 2, w),
    y: around(box.y + box.h / 2, h),
    w,
    h,
    side: CLOSE_UP_SIDE
  }
}
