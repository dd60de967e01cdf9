const DARK_BELOW = 42
const LIGHT_ABOVE = 62
const SETTLE_MS = 2000
const RELAPSE_MS = 15_000
const MAX_HOLD_MS = 30 * 60_000
const SAMPLE_STEP = 61

function meanLuma({ width, height, yuv }) {
  let sum = 0
  let count = 0
  for (let i = 0; i < width * height; i += SAMPLE_STEP, count++) sum += yuv[i]
  return sum / count
}

/**
 * Returns a function that takes each frame and says whether it is night.
 * An infrared lamp lights the scene that turned it on, so each quick return to the dark makes the next night longer.
 */
export function watchDarkness() {
  let dark = false
  let steadyAt = null
  let leftAt = -Infinity
  let holdMs = SETTLE_MS
  return (frame) => {
    const luma = meanLuma(frame)
    const differs = dark ? luma > LIGHT_ABOVE : luma < DARK_BELOW
    if (!differs || steadyAt === null) steadyAt = frame.at
    if (frame.at - steadyAt < (dark ? holdMs : SETTLE_MS)) return dark
    dark = !dark
    steadyAt = frame.at
    if (dark)
      holdMs =
        frame.at - leftAt < RELAPSE_MS
          ? Math.min(holdMs * 4, MAX_HOLD_MS)
          : SETTLE_MS
    else leftAt = frame.at
    return dark
  }
}
