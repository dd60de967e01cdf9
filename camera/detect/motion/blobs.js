/** Clears every cell that is not part of a full 2×2 square: specks and lines. */
function keepSolid(mask, { columns, rows }) {
  const solid = new Uint8Array(mask.length)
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

// One object often shows as separate patches: its front and its back edge.
const GAP = 3

function takeBlob(solid, start, { columns, rows }) {
  let [left, right, top, bottom] = [columns, 0, rows, 0]
  const cells = [start]
  solid[start] = 0
  for (const cell of cells) {
    const x = cell % columns
    const y = (cell - x) / columns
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
  return {
    x: left / columns,
    y: top / rows,
    w: (right - left) / columns,
    h: (bottom - top) / rows,
    area: cells.length / solid.length
  }
}

/** The patches of a mask, largest first, as shares of the picture. */
export function findBlobs(mask, size) {
  const solid = keepSolid(mask, size)
  const blobs = []
  for (let i = solid.indexOf(1); i !== -1; i = solid.indexOf(1, i)) {
    blobs.push(takeBlob(solid, i, size))
  }
  return blobs.sort((a, b) => b.area - a.area)
}
