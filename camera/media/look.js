// The look is what the settings do to the picture: a half turn, and night vision's brightened grey.
const NIGHT_GAMMA = 0.5
const BLACK = 16
const LUMA_RANGE = 219

export const PLAIN = { turned: false, night: false }
export const isPlain = ({ turned, night }) => !turned && !night

export const lookFilters = ({ turned, night }) =>
  `rotate=PI:bilinear=0:enable=${+turned},lutyuv=y=gammaval(${NIGHT_GAMMA}):u=128:v=128:enable=${+night}`

/** Typed at a running ffmpeg, these change its look without letting go of the source. */
export const lookCommands = ({ turned, night }) =>
  `Crotate -1 enable ${+turned}\nClutyuv -1 enable ${+night}\n`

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
