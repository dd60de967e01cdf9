// What the settings do to the picture: a half turn, and night vision's brightened grey.
const NIGHT_GAMMA = 0.5
const BLACK = 16
const LUMA_RANGE = 219

/** ffmpeg's filters for these settings; none for the picture as it is. */
export const filtersFor = ({ rotation, night }) => [
  ...(rotation ? ['hflip', 'vflip'] : []),
  ...(night ? [`lutyuv=y=gammaval(${NIGHT_GAMMA}):u=128:v=128`] : [])
]

/** Recent ffmpeg would leave a webcam's full-range levels as they are, and darkness is judged by level. */
export const scaleTo = ({ width, height }) =>
  `scale=${width}:${height}:flags=bilinear:out_range=tv,setsar=1,format=yuv420p`

/** Turns an I420 picture by 180 degrees, in place. */
export function turnOver(yuv) {
  const luma = (yuv.length * 2) / 3
  yuv.subarray(0, luma).reverse()
  yuv.subarray(luma, luma * 1.25).reverse()
  yuv.subarray(luma * 1.25).reverse()
}

/** The same curve as the filter's, for pictures made here. */
export const NIGHT_LUMA = Uint8Array.from(
  { length: 256 },
  (_, luma) =>
    BLACK +
    LUMA_RANGE *
      Math.min(1, Math.max(0, luma - BLACK) / LUMA_RANGE) ** NIGHT_GAMMA
)
