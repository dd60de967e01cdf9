import { localMean, quantile, scratch } from './grid.js'

// Histograms of the whole picture need only one cell in this many.
const SAMPLE_STEP = 3
const BAND = 16
const BANDS = 256 / BAND
// A band of brightness that fills less of the picture may be a single object.
const MIN_BAND_SHARE = 0.02
const LIGHT_RADIUS = 5
// Keeps the ratio of two nearly black areas from being noise.
const BLACK_OFFSET = 8
// An area that brightens or darkens more than this is more likely covered by something.
const MAX_GAIN = 1.7

/** Points [before, after] on the curve that most of the picture followed. */
function toneCurve(before, after) {
  const counts = new Uint32Array(BANDS)
  const sums = new Float64Array(BANDS)
  // For each band, a histogram of the changes from -255 to 255.
  const changes = scratch('tones', BANDS * 512, Uint32Array).fill(0)
  for (let i = 0; i < before.length; i += SAMPLE_STEP) {
    const band = (before[i] / BAND) | 0
    counts[band]++
    sums[band] += before[i]
    changes[band * 512 + ((after[i] - before[i] + 255.5) | 0)]++
  }
  return [...counts.keys()]
    .filter(
      (band) => counts[band] * SAMPLE_STEP >= before.length * MIN_BAND_SHARE
    )
    .map((band) => ({
      level: sums[band] / counts[band],
      change:
        quantile(changes.subarray(band * 512, (band + 1) * 512), 0.5) - 255.5
    }))
}

function changeAt(curve, level) {
  const next = curve.findIndex((point) => point.level > level)
  if (next === 0) return curve[0].change
  if (next === -1) return curve.at(-1).change
  const [low, high] = [curve[next - 1], curve[next]]
  const along = (level - low.level) / (high.level - low.level)
  return low.change + along * (high.change - low.change)
}

/** `before` as it would look with the exposure of `after`. */
export function matchExposure(before, after) {
  const curve = toneCurve(before, after)
  const changes = new Float32Array(256)
  for (let level = 0; level < 256; level++)
    changes[level] = changeAt(curve, level)
  const matched = scratch('exposed', before.length)
  for (let i = 0; i < before.length; i++) {
    matched[i] = before[i] + changes[(before[i] + 0.5) | 0]
  }
  return matched
}

/** `before` under the light of `after`: lamps and clouds scale whole areas. */
export function matchLighting(before, after, size) {
  const was = localMean('light before', before, size, LIGHT_RADIUS)
  const is = localMean('light after', after, size, LIGHT_RADIUS)
  const matched = scratch('lit', before.length)
  for (let i = 0; i < before.length; i++) {
    const ratio = (is[i] + BLACK_OFFSET) / (was[i] + BLACK_OFFSET)
    const gain = Math.max(1 / MAX_GAIN, Math.min(MAX_GAIN, ratio))
    matched[i] = (before[i] + BLACK_OFFSET) * gain - BLACK_OFFSET
  }
  return matched
}

/** The span from a picture's dark to its bright parts, in levels. */
export function contrastOf(cells) {
  const histogram = new Uint32Array(256)
  for (let i = 0; i < cells.length; i += SAMPLE_STEP)
    histogram[(cells[i] + 0.5) | 0]++
  return quantile(histogram, 0.98) - quantile(histogram, 0.02)
}

export function medianDifference(before, after) {
  const histogram = new Uint32Array(256)
  for (let i = 0; i < before.length; i += SAMPLE_STEP) {
    histogram[Math.min(255, (Math.abs(after[i] - before[i]) * 4) | 0)]++
  }
  return quantile(histogram, 0.5) / 4
}
