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

/** The mean of the square around each cell, from a table of running totals. */
export function localMean(cells, { columns, rows }, radius) {
  const stride = columns + 1
  const totals = new Float64Array(stride * (rows + 1))
  for (let y = 0, i = 0; y < rows; y++) {
    for (let x = 1, sum = 0; x <= columns; x++) {
      sum += cells[i++]
      totals[(y + 1) * stride + x] = totals[y * stride + x] + sum
    }
  }
  const means = new Float32Array(cells.length)
  for (let y = 0, i = 0; y < rows; y++) {
    const top = Math.max(0, y - radius)
    const bottom = Math.min(rows, y + radius + 1)
    const [above, below] = [top * stride, bottom * stride]
    for (let x = 0; x < columns; x++) {
      const left = Math.max(0, x - radius)
      const right = Math.min(columns, x + radius + 1)
      const sum =
        totals[below + right] -
        totals[below + left] -
        totals[above + right] +
        totals[above + left]
      means[i++] = sum / ((right - left) * (bottom - top))
    }
  }
  return means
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
