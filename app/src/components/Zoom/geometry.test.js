import { moveBy, NO_ZOOM, scaleAt } from 'src/components/Zoom/geometry'

const frame = { width: 400, height: 200 }

test('what is under the fingers stays there', () => {
  const once = scaleAt(NO_ZOOM, 2, { x: 300, y: 50 }, frame)
  expect(once).toEqual({ scale: 2, x: -100, y: 50 })
  expect(scaleAt(once, 2, { x: 300, y: 50 }, frame)).toEqual({
    scale: 4,
    x: -300,
    y: 150
  })
})

test('it stops at the whole picture, and at eight times', () => {
  const near = scaleAt(NO_ZOOM, 100, { x: 0, y: 0 }, frame)
  expect(near.scale).toBe(8)
  expect(scaleAt(near, 0.01, { x: 400, y: 200 }, frame)).toEqual(NO_ZOOM)
})

test('a tall picture in a wide frame stays in the middle until it is wide enough', () => {
  const tall = { ...frame, aspect: 0.5 }
  const moved = (scale) => moveBy({ ...NO_ZOOM, scale }, 999, 999, tall)
  expect(moved(2)).toEqual({ scale: 2, x: 0, y: 100 })
  expect(moved(6)).toEqual({ scale: 6, x: 100, y: 500 })
})
