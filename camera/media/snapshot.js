import jpeg from 'jpeg-js'
import { args, runFfmpeg } from './ffmpeg.js'
import { NIGHT_LUMA, scaleTo } from './filters.js'
import { framesInput, writeFrames } from './pipes.js'

const QUALITY = 80

/** Makes a small JPEG from a raw frame, without starting a process. */
export function smallSnapshot(
  { width: fullWidth, height: fullHeight, yuv },
  { width = fullWidth, night }
) {
  const step = fullWidth / width
  const height = Math.max(1, Math.round(fullHeight / step))
  const rgba = new Uint8ClampedArray(width * height * 4)
  const blue = fullWidth * fullHeight
  const red = blue * 1.25
  for (let y = 0, out = 0; y < height; y++) {
    const row = Math.min(fullHeight - 1, Math.floor(y * step))
    for (let x = 0; x < width; x++, out += 4) {
      const column = Math.floor(x * step)
      const luma = yuv[row * fullWidth + column]
      const chroma = (row >> 1) * (fullWidth >> 1) + (column >> 1)
      const light = 1.164 * ((night ? NIGHT_LUMA[luma] : luma) - 16)
      const u = night ? 0 : yuv[blue + chroma] - 128
      const v = night ? 0 : yuv[red + chroma] - 128
      rgba[out] = light + 1.596 * v
      rgba[out + 1] = light - 0.392 * u - 0.813 * v
      rgba[out + 2] = light + 2.017 * u
    }
  }
  return jpeg.encode({ data: rgba, width, height }, QUALITY).data
}

/** Decodes frames, from their keyframe on, and makes a JPEG of the last. */
export function largeSnapshot(
  frames,
  { size = frames[0].format, filters = [] } = {}
) {
  const graph = [
    `select='gte(n,${frames.length - 1})'`,
    scaleTo(size),
    ...filters
  ]
  return runFfmpeg(
    args`${framesInput(frames[0].format)} -vf ${graph.join()} -frames:v 1 -q:v 3 -pix_fmt yuvj420p -f mjpeg pipe:1`,
    {
      input: writeFrames(frames[0])(frames.map((frame) => ({ frame }))),
      timeout: 20_000
    }
  )
}
