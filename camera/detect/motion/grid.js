// Motion is judged on a small grey grid. Averaging pixels into cells removes
// most sensor noise, and makes every rule independent of the camera's size.
const CELLS = 160 * 90

export function gridSize({ width, height }) {
  const scale = Math.min(1, Math.sqrt(CELLS / (width * height)))
  return {
    columns: Math.max(1, Math.round(width * scale)),
    rows: Math.max(1, Math.round(height * scale))
  }
}

/** The mean brightness of each cell of an I420 frame. */
export function toGrid({ width, height, yuv }, { columns, rows }) {
  const cells = new Float32Array(columns * rows)
  const sums = new Uint32Array(width)
  for (let row = 0; row < rows; row++) {
    const top = Math.floor((row * height) / rows)
    const bottom = Math.floor(((row + 1) * height) / rows)
    sums.fill(0)
    for (let y = top; y < bottom; y++) {
      for (let x = 0, i = y * width; x < width; x++, i++) sums[x] += yuv[i]
    }
    for (let column = 0, x = 0; column < columns; column++) {
      const right = Math.floor(((column + 1) * width) / columns)
      const pixels = (right - x) * (bottom - top)
      let sum = 0
      while (x < right) sum += sums[x++]
      cells[row * columns + column] = sum / pixels
    }
  }
  return cells
}

function meanAlong(cells, lines, lineStep, length, step, radius) {
  const means = new Float32Array(cells.length)
  const totals = new Float32Array(length + 1)
  for (let line = 0; line < lines; line++) {
    const first = line * lineStep
    for (let n = 0; n < length; n++) {
      totals[n + 1] = totals[n] + cells[first + n * step]
    }
    for (let n = 0; n < length; n++) {
      const from = Math.max(0, n - radius)
      const to = Math.min(length, n + radius + 1)
      means[first + n * step] = (totals[to] - totals[from]) / (to - from)
    }
  }
  return means
}

/** The mean of the square around each cell. */
export function localMean(cells, { columns, rows }, radius) {
  const across = meanAlong(cells, rows, columns, columns, 1, radius)
  return meanAlong(across, columns, 1, rows, columns, radius)
}

/** The value below which `share` of a histogram's samples lie, in bins. */
export function quantile(histogram, share) {
  let left = share * histogram.reduce((sum, count) => sum + count, 0)
  for (let bin = 0; bin < histogram.length; bin++) {
    if (histogram[bin] > left) return bin + left / histogram[bin]
    left -= histogram[bin]
  }
  return histogram.length
}
