import { scratch } from './grid.js'

/** Clears every cell that is not part of a full 2×2 square: specks and lines. */
function keepSolid(mask, { columns, rows }) {
  const solid = scratch('solid', mask.length, Uint8Array).fill(0)
  for (let y = 0; y < rows - 1; y++) {
    for (let x = 0, i = y * columns; x < columns - 1; x++, i++) {
      const below = i + columns
      if (mask[i] && mask[i + 1] && mask[below] && mask[below + 1]) {
        solid[i] = solid[i + 1] = solid[below] = solid[below + 1] = 1
      }
    }
  }
  return solid
}

// One object often shows as separate pieces, where it matches what is behind it.
const GAP = 3

function takePatch(solid, start, watched, { columns, rows }) {
  let [left, right, top, bottom] = [columns, 0, rows, 0]
  let [sumX, sumY, watchedArea] = [0, 0, 0]
  const cells = [start]
  solid[start] = 0
  for (const cell of cells) {
    const x = cell % columns
    const y = (cell - x) / columns
    watchedArea += watched[cell]
    sumX += x
    sumY += y
    left = Math.min(left, x)
    right = Math.max(right, x + 1)
    top = Math.min(top, y)
    bottom = Math.max(bottom, y + 1)
    const lastX = Math.min(columns - 1, x + GAP)
    const lastY = Math.min(rows - 1, y + GAP)
    for (let nearY = Math.max(0, y - GAP); nearY <= lastY; nearY++) {
      for (let nearX = Math.max(0, x - GAP); nearX <= lastX; nearX++) {
        const near = nearY * columns + nearX
        if (!solid[near]) continue
        solid[near] = 0
        cells.push(near)
      }
    }
  }
  const centre = { x: sumX / cells.length, y: sumY / cells.length }
  return { area: cells.length, watchedArea, centre, left, right, top, bottom }
}

/** The patches of a mask, largest first. All their measures are in cells. */
export function findPatches(mask, watched, size) {
  const solid = keepSolid(mask, size)
  const patches = []
  for (let i = solid.indexOf(1); i !== -1; i = solid.indexOf(1, i)) {
    patches.push(takePatch(solid, i, watched, size))
  }
  return patches.sort((a, b) => b.area - a.area)
}

const MIN_SURROUNDINGS = 10

export const lengthOf = ({ left, right, top, bottom }) =>
  Math.max(right - left, bottom - top)

export const widen = ({ left, right, top, bottom }, margin) => ({
  left: left - margin,
  right: right + margin,
  top: top - margin,
  bottom: bottom + margin
})

const intersect = (a, b) => ({
  left: Math.max(a.left, b.left),
  right: Math.min(a.right, b.right),
  top: Math.max(a.top, b.top),
  bottom: Math.min(a.bottom, b.bottom)
})

export function touches(a, b) {
  const { left, right, top, bottom } = intersect(widen(a, 2), b)
  return left < right && top < bottom
}

/** The sum of `values` in a box, and that of their sizes. */
export function sumIn(box, values, { columns, rows }) {
  const picture = { left: 0, right: columns, top: 0, bottom: rows }
  const { left, right, top, bottom } = intersect(box, picture)
  let sum = 0
  let absolute = 0
  for (let y = top; y < bottom; y++) {
    for (let i = y * columns + left; i < y * columns + right; i++) {
      sum += values[i]
      absolute += Math.abs(values[i])
    }
  }
  return { sum, absolute }
}

/**
 * Adds two measures to each patch:
 * - `stirredAround`, the number of cells that stir in its surroundings. One neighbour is
 *   left out, since a body often has a second patch: its shadow, or the place that it left.
 * - `uniformity`, from 0 to 1: how far all of it brightened, or all of it darkened.
 */
export function measurePatches(patches, { change, stirred }, size) {
  const stirredIn = (box) => sumIn(box, stirred, size).sum
  return patches.map((patch) => {
    const own = widen(patch, 1)
    const reach = Math.max(MIN_SURROUNDINGS, Math.round(lengthOf(patch) / 2))
    const surroundings = widen(patch, reach)
    const stirredBeside = (box) =>
      stirredIn(intersect(box, surroundings)) - stirredIn(intersect(box, own))
    const neighbours = patches.map((other) => stirredBeside(widen(other, 1)))
    const { sum, absolute } = sumIn(own, change, size)
    return {
      ...patch,
      stirredAround: stirredBeside(surroundings) - Math.max(...neighbours),
      uniformity: Math.abs(sum) / absolute
    }
  })
}
