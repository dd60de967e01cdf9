// A zoom is `{scale, x, y}`. It scales about the frame's centre, and x and y are measured from there.
export const NO_ZOOM = { scale: 1, x: 0, y: 0 }
const MAX_SCALE = 8

function within(value, limit) {
  'worklet'
  return limit > 0 ? Math.min(limit, Math.max(-limit, value)) : 0
}

/** The size of a picture of `aspect` that just fits in `frame`. */
export function fit({ width, height }, aspect) {
  'worklet'
  const fitted = Math.min(width, height * aspect)
  return { width: fitted, height: fitted / aspect }
}

/** Moves the picture, but never so far that its edge comes away from the frame's. */
export function moveBy({ scale, x, y }, dx, dy, frame) {
  'worklet'
  const picture = fit(frame, frame.aspect ?? frame.width / frame.height)
  return {
    scale,
    x: within(x + dx, (picture.width * scale - frame.width) / 2),
    y: within(y + dy, (picture.height * scale - frame.height) / 2)
  }
}

/** Scales by `factor`, keeping still whatever is at `point` of the frame. */
export function scaleAt(zoom, factor, point, frame) {
  'worklet'
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor))
  const shrink = 1 - scale / zoom.scale
  return moveBy(
    { scale, x: zoom.x, y: zoom.y },
    (point.x - frame.width / 2 - zoom.x) * shrink,
    (point.y - frame.height / 2 - zoom.y) * shrink,
    frame
  )
}
