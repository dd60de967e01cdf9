// Motion is judged on a small grey grid. Averaging pixels into cells removes
// most sensor noise, and makes every rule independent of the camera's size.
const CELLS = 160 * 90

const scratchArrays = new Map()

/**
 * An array for one step of the work on a frame, holding whatever its last use left. All
 * cameras share it, since a new one for each frame keeps the garbage collector busy.
 */
export function scratch(name, length, Type = Float32Array) {
  if (!(scratchArrays.get(name)?.length >= length)) {
    scratchArrays.set(name, new Type(length))
  }
  return scratchArrays.get(name).subarray(0, length)
}

export function gridSize({ width, height }) {
  const scale = Math.min(1, Math.sqrt(CELLS / (width * height)))
  return {
    columns: Math.max(1, Math.round(width * scale)),
    rows: Math.max(1, Math.round(height * scale))
  }
}

// Two bytes of a 32-bit word, each with room above it for a sum.
const EVERY_OTHER_BYTE = 0x00ff00ff

/**
 * Gives the function that writes the mean brightness of each cell of an I420
 * frame into `cells`. Most of the cost of a still scene is here, so it adds up
 * four columns of pixels at a time.
 */
export function createGridReader({ width, height }, { columns, rows }) {
  const sums = new Uint16Array(width + 3)
  const edges = (length, parts) =>
    Int32Array.from({ length: parts + 1 }, (_, n) => (n * length) / parts)
  const [lefts, tops] = [edges(width, columns), edges(height, rows)]

  function sumColumns(pixels, top, bottom) {
    const end = bottom * width
    for (let x = 0; x < width; x += 4) {
      let even = 0
      let odd = 0
      for (let i = top * width + x; i < end; i += width) {
        const four = pixels.getInt32(i, true)
        even += four & EVERY_OTHER_BYTE
        odd += (four >> 8) & EVERY_OTHER_BYTE
      }
      sums[x] = even
      sums[x + 1] = odd
      sums[x + 2] = even >> 16
      sums[x + 3] = odd >> 16
    }
  }

  return function readGrid({ yuv }, cells) {
    const pixels = new DataView(yuv.buffer, yuv.byteOffset, yuv.length)
    for (let row = 0, i = 0; row < rows; row++) {
      sumColumns(pixels, tops[row], tops[row + 1])
      const tall = tops[row + 1] - tops[row]
      for (let column = 0, x = 0; column < columns; column++) {
        const right = lefts[column + 1]
        const count = (right - x) * tall
        let sum = 0
        while (x < right) sum += sums[x++]
        cells[i++] = sum / count
      }
    }
  }
}

/** The mean of the square around each cell, from a table of running totals, in the scratch array `name`. */
export function localMean(name, cells, { columns, rows }, radius) {
  const stride = columns + 1
  const totals = scratch('totals', stride * (rows + 1), Float64Array).fill(0)
  for (let y = 0, i = 0; y < rows; y++) {
    for (let x = 1, sum = 0; x <= columns; x++) {
      sum += cells[i++]
      totals[(y + 1) * stride + x] = totals[y * stride + x] + sum
    }
  }
  const means = scratch(name, cells.length)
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
  let left = 0
  for (let bin = 0; bin < histogram.length; bin++)
    left += share * histogram[bin]
  for (let bin = 0; bin < histogram.length; bin++) {
    if (histogram[bin] > left) return bin + left / histogram[bin]
    left -= histogram[bin]
  }
  return histogram.length
}
