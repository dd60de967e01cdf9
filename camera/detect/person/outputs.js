// The classes are COCO's: person first, and bird to giraffe from 14 to 23.
const CLASSES = 80
const isAnimal = (index) => index >= 14 && index <= 23
const BINS = 11
const CHANNELS = CLASSES + 4 * BINS
const LEAST_SCORE = 0.35

const sigmoid = (logit) => 1 / (1 + Math.exp(-logit))

function likeliestClass(cell) {
  let best = 0
  for (let i = 1; i < CLASSES; i++) if (cell[i] > cell[best]) best = i
  return best
}

/** A box's side is given as odds over its distance from the cell, in cells. */
function distance(cell, side) {
  const first = CLASSES + side * BINS
  const odds = cell.slice(first, first + BINS).map(Math.exp)
  const total = odds.reduce((sum, odd) => sum + odd, 0)
  return odds.reduce((sum, odd, bin) => sum + odd * bin, 0) / total
}

/**
 * What one of the network's outputs shows, as boxes in the frame with a `kind`,
 * person or animal, and a `score`.
 */
export function readFigures({ values, rows, columns }, covers) {
  const [cellWidth, cellHeight] = [covers.w / columns, covers.h / rows]
  const figures = []
  for (let i = 0; i < rows * columns; i++) {
    const cell = values.subarray(i * CHANNELS, (i + 1) * CHANNELS)
    const best = likeliestClass(cell)
    const score = sigmoid(cell[best])
    if (score < LEAST_SCORE || !(best === 0 || isAnimal(best))) continue
    const [left, top, right, bottom] = [0, 1, 2, 3].map((side) =>
      distance(cell, side)
    )
    figures.push({
      kind: best === 0 ? 'person' : 'animal',
      score,
      x: covers.x + ((i % columns) + 0.5 - left) * cellWidth,
      y: covers.y + (Math.floor(i / columns) + 0.5 - top) * cellHeight,
      w: (left + right) * cellWidth,
      h: (top + bottom) * cellHeight
    })
  }
  return figures
}
