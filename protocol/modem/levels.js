// A level is a bin's energy over its noise, as one byte on a logarithmic scale.
// A score is the log odds, against noise alone, that a bin holds a tone.
const LEVELS_PER_NEPER = 20
const UNIT_LEVEL = 80
const GRADES = 6
const GRADE_STEP = 0.5

export const toLevel = (ratio) =>
  UNIT_LEVEL + LEVELS_PER_NEPER * Math.log(ratio)

/**
 * The score of each level for tones of this signal-to-noise ratio. Household
 * noise has sudden peaks: the lower `smoothness`, the less one loud bin proves.
 */
export const scoreTable = (snr, smoothness) =>
  Float32Array.from({ length: 256 }, (_, level) => {
    const ratio = Math.exp((level - UNIT_LEVEL) / LEVELS_PER_NEPER)
    const odds = (smoothness + ratio) / (smoothness + ratio / (1 + snr))
    return (smoothness + 1) * Math.log(odds) - Math.log(1 + snr)
  })

/**
 * All tones are equally loud, so they stand out more where noise is lower.
 * Returns tableFor(calm), where `calm` is how far the log of a band's noise
 * floor lies below the usual one, and `snr` is a tone's at the usual floor.
 */
export function createGradedTables(snr, createTable) {
  const tables = []
  return (calm) => {
    const grade = Math.max(
      -GRADES,
      Math.min(GRADES, Math.round((0.85 * calm) / GRADE_STEP))
    )
    return (tables[GRADES + grade] ??= createTable(
      snr * Math.exp(grade * GRADE_STEP)
    ))
  }
}
