import { fit } from 'src/components/Zoom/geometry'

export const GAP = 4

function withColumns(columns, room, aspects) {
  const rows = Math.ceil(aspects.length / columns)
  const cell = {
    width: Math.max(0, room.width - GAP * (columns - 1)) / columns,
    height: Math.max(0, room.height - GAP * (rows - 1)) / rows
  }
  const pictures = aspects.map((aspect) => fit(cell, aspect))
  return {
    columns,
    cellWidth: Math.floor(cell.width),
    tiles: pictures.map(({ width, height }) => ({
      width: Math.floor(width),
      height: Math.floor(height)
    })),
    area: pictures.reduce((sum, { width, height }) => sum + width * height, 0)
  }
}

/** Lays out pictures with these `aspects` in two columns, or in one where that makes them larger. Gives `{columns, cellWidth, tiles}`. */
export function layOut(room, aspects, { alwaysGrid } = {}) {
  const [column, grid] = [1, 2].map((count) =>
    withColumns(count, room, aspects)
  )
  if (aspects.length === 1) return column
  return alwaysGrid || grid.area >= column.area ? grid : column
}
