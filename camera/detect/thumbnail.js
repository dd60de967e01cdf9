import { rankOf } from '#protocol'
import { sidesCutOff } from './boxes.js'

// A new picture must be this much better, so an event sends only a few.
const MIN_GAIN = 1.2
// A subject that is at least this large, in shares of the frame, shows well.
const FULL_SIZE = 0.4
const CUT_OFF_PENALTY = 0.6
const CROP_MARGIN = 1.6
// A closer crop would be blurred, and would not show where the subject is.
const MIN_CROP = 0.5

/** How well a frame shows its subject: large, whole and plain to the model. */
function qualityOf({ box, score = 1 }) {
  const size = Math.min(1, Math.sqrt(box.w * box.h) / FULL_SIZE)
  return (
    score * Math.sqrt(size) * CUT_OFF_PENALTY ** Math.min(2, sidesCutOff(box))
  )
}

/** The part of an I420 frame around `box`, in the frame's own proportions. */
function cropAround({ width, height, yuv, ...rest }, box) {
  const share = Math.max(MIN_CROP, CROP_MARGIN * Math.max(box.w, box.h))
  const even = (pixels) => 2 * Math.round(pixels / 2)
  const span = (centre, full) => {
    const length = Math.min(full, Math.max(2, even(full * share)))
    const start = even(centre * full - length / 2)
    return [Math.max(0, Math.min(full - length, start)), length]
  }
  const [left, columns] = span(box.x + box.w / 2, width)
  const [top, rows] = span(box.y + box.h / 2, height)

  const cropped = new Uint8Array(columns * rows * 1.5)
  let [planeStart, filled] = [0, 0]
  // The two colour planes have half the width and half the height.
  for (const shrink of [1, 2, 2]) {
    for (let row = top / shrink; row < (top + rows) / shrink; row++) {
      const start = planeStart + (row * width + left) / shrink
      cropped.set(yuv.subarray(start, start + columns / shrink), filled)
      filled += columns / shrink
    }
    planeStart += (width * height) / shrink ** 2
  }
  return { ...rest, width: columns, height: rows, yuv: cropped }
}

/**
 * Chooses one event's thumbnail. `offer(detection)` gives the detection's frame,
 * cropped around its subject, if that is clearly the best so far, and otherwise null.
 */
export function createThumbnailPicker() {
  let best = { rank: -1, quality: 0 }

  function offer(detection) {
    const { kind, frame, box } = detection
    if (!frame) return null
    const [rank, quality] = [rankOf(kind), qualityOf(detection)]
    const isBetter =
      rank === best.rank ? quality > best.quality * MIN_GAIN : rank > best.rank
    if (!isBetter) return null
    best = { rank, quality }
    return cropAround(frame, box)
  }

  return { offer }
}
