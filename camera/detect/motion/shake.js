import { localMean, scratch } from './grid.js'

const MAX_SHIFT = 8
const TILES = 4
// A tile votes when its best shift fits clearly better than its average one.
const CLEAR_FIT = 0.6

function detail(name, cells, size) {
  const means = localMean(name, cells, size, 2)
  for (let i = 0; i < cells.length; i++) means[i] = cells[i] - means[i]
  return means
}

function misfit(before, after, columns, { left, right, top, bottom }, offset) {
  let cost = 0
  for (let y = top; y < bottom; y += 3) {
    const end = y * columns + right
    for (let i = y * columns + left + (y % 4); i < end; i += 4) {
      cost += Math.abs(after[i] - before[i - offset])
    }
  }
  return cost
}

/** The shift within `reach` that clearly fits a tile best, or null. */
function bestShift(before, after, columns, tile, reach) {
  let best = { dx: 0, dy: 0, cost: Infinity }
  let total = 0
  for (let dy = -reach; dy <= reach; dy++) {
    for (let dx = -reach; dx <= reach; dx++) {
      const cost = misfit(before, after, columns, tile, dy * columns + dx)
      total += cost
      if (cost < best.cost) best = { dx, dy, cost }
    }
  }
  const average = total / (2 * reach + 1) ** 2
  return best.cost < average * CLEAR_FIT ? best : null
}

/** Most tiles plainly stood still, which spares them the wide search. */
function tileShift(...tile) {
  const near = bestShift(...tile, 1)
  return near && !near.dx && !near.dy ? near : bestShift(...tile, MAX_SHIFT)
}

const edge = (n, length) =>
  MAX_SHIFT + Math.floor((n * (length - 2 * MAX_SHIFT)) / TILES)

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1]

const span = (values) => Math.max(...values) - Math.min(...values) + 1

/** Something that moves fills a part of the picture; a shake reaches across it. */
const spansPicture = (tiles) =>
  tiles.length > TILES &&
  span(tiles.map(({ row }) => row)) + span(tiles.map(({ column }) => column)) >=
    2 * TILES - 1

/** How many cells the whole picture moved, or null if it stood still. */
export function findShake(before, after, size) {
  const { columns, rows } = size
  const [was, is] = [
    detail('detail before', before, size),
    detail('detail after', after, size)
  ]
  const votes = []
  for (let row = 0; row < TILES; row++) {
    for (let column = 0; column < TILES; column++) {
      const shift = tileShift(was, is, columns, {
        left: edge(column, columns),
        right: edge(column + 1, columns),
        top: edge(row, rows),
        bottom: edge(row + 1, rows)
      })
      if (shift) votes.push({ ...shift, row, column })
    }
  }
  if (!spansPicture(votes.filter(({ dx, dy }) => dx || dy))) return null
  return {
    dx: median(votes.map((vote) => vote.dx)),
    dy: median(votes.map((vote) => vote.dy))
  }
}

/** `before` moved by the shake; the edge that it uncovers comes from `after`. */
export function followShake(before, after, { columns, rows }, { dx, dy }) {
  const moved = scratch('aligned', after.length)
  moved.set(after)
  const left = Math.max(0, dx)
  const right = Math.min(columns, columns + dx)
  for (let y = Math.max(0, dy); y < Math.min(rows, rows + dy); y++) {
    const from = (y - dy) * columns - dx
    moved.set(before.subarray(from + left, from + right), y * columns + left)
  }
  return moved
}
