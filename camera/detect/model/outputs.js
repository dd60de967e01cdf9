const CLASSES = 80
/** The COCO classes of each kind of detection that the model can name. */
const CLASSES_OF_KIND = {
  human: [0],
  // Car, motorcycle, bus and lorry.
  vehicle: [2, 3, 5, 7],
  // Bird to giraffe. The model often mistakes the species, so none is named.
  animal: [14, 15, 16, 17, 18, 19, 20, 21, 22, 23]
}
const KIND_OF_CLASS = new Map(
  Object.entries(CLASSES_OF_KIND).flatMap(([kind, classes]) =>
    classes.map((index) => [index, kind])
  )
)
const BINS = 11
const CHANNELS = CLASSES + 4 * BINS
const MIN_SCORE = 0.35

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
 * What one of the network's outputs shows, as boxes in the frame with a `kind`
 * and a `score`.
 */
export function readFigures({ values, rows, columns }, covers) {
  const [cellWidth, cellHeight] = [covers.w / columns, covers.h / rows]
  const figures = []
  for (let i = 0; i < rows * columns; i++) {
    const cell = values.subarray(i * CHANNELS, (i + 1) * CHANNELS)
    const best = likeliestClass(cell)
    const score = sigmoid(cell[best])
    const kind = KIND_OF_CLASS.get(best)
    if (score < MIN_SCORE || !kind) continue
    const [left, top, right, bottom] = [0, 1, 2, 3].map((side) =>
      distance(cell, side)
    )
    figures.push({
      kind,
      score,
      x: covers.x + ((i % columns) + 0.5 - left) * cellWidth,
      y: covers.y + (Math.floor(i / columns) + 0.5 - top) * cellHeight,
      w: (left + right) * cellWidth,
      h: (top + bottom) * cellHeight
    })
  }
  return figures
}
