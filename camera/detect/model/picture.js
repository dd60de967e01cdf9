// The network was trained on BGR, less these means, over these deviations.
const MEANS = [103.53, 116.28, 123.675]
const DEVIATIONS = [57.375, 57.12, 58.395]
const MULTIPLE = 32
const MAX_GAIN = 5

function sample(plane, start, stride, lines, x, y) {
  const left = Math.max(0, Math.min(stride - 2, Math.floor(x)))
  const top = Math.max(0, Math.min(lines - 2, Math.floor(y)))
  const across = Math.max(0, Math.min(1, x - left))
  const down = Math.max(0, Math.min(1, y - top))
  const i = start + top * stride + left
  const upper = plane[i] + (plane[i + 1] - plane[i]) * across
  const below = i + stride
  const lower = plane[below] + (plane[below + 1] - plane[below]) * across
  return upper + (lower - upper) * down
}

/** How much a dim frame can be brightened before its highlights clip. */
function gainFor({ yuv, width, height }) {
  const levels = yuv.subarray(0, width * height).filter((_, i) => i % 61 === 0)
  const bright = levels.sort()[Math.floor(levels.length * 0.98)]
  return Math.max(1, Math.min(MAX_GAIN, 190 / Math.max(1, bright - 16)))
}

/**
 * The network's input for the part `view` of an I420 frame, `view.side` pixels
 * on its longer side. `covers` is the part of the frame that the padded input
 * spans.
 */
export function toInput(frame, view) {
  const { yuv, width, height } = frame
  const step = Math.max(view.w * width, view.h * height) / view.side
  const used = [view.w * width, view.h * height].map((n) =>
    Math.round(n / step)
  )
  const [columns, rows] = used.map(
    (n) => Math.max(1, Math.ceil(n / MULTIPLE)) * MULTIPLE
  )
  const [halfWidth, halfHeight] = [Math.ceil(width / 2), Math.ceil(height / 2)]
  const blueStart = width * height
  const redStart = blueStart + halfWidth * halfHeight
  const gain = gainFor(frame)
  const pixels = new Float32Array(columns * rows * 3)
  const put = (i, channel, value) => {
    const level = Math.max(0, Math.min(255, value * gain))
    pixels[i + channel] = (level - MEANS[channel]) / DEVIATIONS[channel]
  }

  for (let row = 0; row < used[1]; row++) {
    const y = view.y * height + (row + 0.5) * step - 0.5
    for (let column = 0; column < used[0]; column++) {
      const x = view.x * width + (column + 0.5) * step - 0.5
      const luma = 1.164 * (sample(yuv, 0, width, height, x, y) - 16)
      const u =
        sample(yuv, blueStart, halfWidth, halfHeight, x / 2, y / 2) - 128
      const v = sample(yuv, redStart, halfWidth, halfHeight, x / 2, y / 2) - 128
      const i = (row * columns + column) * 3
      put(i, 0, luma + 2.017 * u)
      put(i, 1, luma - 0.392 * u - 0.813 * v)
      put(i, 2, luma + 1.596 * v)
    }
  }
  const covers = {
    x: view.x,
    y: view.y,
    w: (columns * step) / width,
    h: (rows * step) / height
  }
  return { pixels, shape: [1, rows, columns, 3], covers }
}
