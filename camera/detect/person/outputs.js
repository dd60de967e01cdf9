const CLASSES = 80
const BINS = 11
const CHANNELS = CLASSES + 4 * BINS
const LEAST_SCORE = 0.25

const sigmoid = (logit) => 1 / (1 + Math.exp(-logit))

/** A box's side is given as odds over its distance from the cell, in cells. */
function distance(cell, side) {
  const first = CLASSES + side * BINS
  const odds = cell.slice(first, first + BINS).map(Math.exp)
  const total = odds.reduce((sum, odd) => sum + odd, 0)
  return odds.reduce((sum, odd, bin) => sum + odd * bin, 0) / total
}

/**
 * The people in one of the network's outputs, as boxes in the frame with a
 * `score`. A cell that looks more like a dog or a bear than a person has none.
 */
export function readPeople({ values, rows, columns }, covers) {
  const [cellWidth, cellHeight] = [covers.w / columns, covers.h / rows]
  const people = []
  for (let i = 0; i < rows * columns; i++) {
    const score = sigmoid(values[i * CHANNELS])
    if (score < LEAST_SCORE) continue
    const cell = values.subarray(i * CHANNELS, (i + 1) * CHANNELS)
    if (Math.max(...cell.subarray(1, CLASSES)) > cell[0]) continue
    const [left, top, right, bottom] = [0, 1, 2, 3].map((side) =>
      distance(cell, side)
    )
    people.push({
      x: covers.x + ((i % columns) + 0.5 - left) * cellWidth,
      y: covers.y + (Math.floor(i / columns) + 0.5 - top) * cellHeight,
      w: (left + right) * cellWidth,
      h: (top + bottom) * cellHeight,
      score
    })
  }
  return people
}
