const LONGEST_SIDE = { file: 3840, HD: 1920, SD: 640, detection: 640 }
export const MAX_FPS = { HD: 30, SD: 20, detection: 5 }

const even = (length) => Math.max(2, 2 * Math.round(length / 2))

/** The width at which `format` has the proportions `ratio`. A stretch that nobody would notice is left out. */
export const widthFor = ({ width, height }, ratio) =>
  Math.abs((height * ratio) / width - 1) < 0.02 ? width : even(height * ratio)

/** The size at which a format is meant to be seen. `shape` is the owner's setting, such as '16:9'. */
export function shownSize(format, shape = 'auto') {
  const { width, height, pixelShape = 1 } = format
  const [across, down] =
    shape === 'auto' ? [width * pixelShape, height] : shape.split(':')
  return { width: widthFor(format, across / down), height }
}

/** The size of what is made for `use`: 'file', 'HD', 'SD' or 'detection'. SD is smaller than HD even for a small source. */
export function sizeFor(use, { width, height }) {
  const scale = Math.min(
    use === 'SD' ? 0.75 : 1,
    LONGEST_SIDE[use] / Math.max(width, height)
  )
  return { width: even(width * scale), height: even(height * scale) }
}

/** The size at which a stream that ffprobe describes is meant to be seen. */
export function probedSize({ width, height, ...stream }) {
  const [across, down] = (stream.sample_aspect_ratio ?? '').split(':')
  const size = shownSize({ width, height, pixelShape: across / down || 1 })
  return stream.rotation % 180
    ? { width: size.height, height: size.width }
    : size
}

/** Returns a function that takes each frame's time, and says whether to keep that frame. */
export function limitRate(fps) {
  let slot = -Infinity
  return (at) => {
    const period = 1000 / fps()
    if (at < slot + 0.9 * period) return false
    slot = Math.max(slot + period, at - 0.8 * period)
    return true
  }
}
