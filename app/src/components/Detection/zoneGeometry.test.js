import fc from 'fast-check'
import { Zone } from 'protocol'
import {
  moveZone,
  newZone,
  resizeZone,
  zoneBetween
} from 'src/components/Detection/zoneGeometry'

test('a zone stops at the edge, and keeps a size that can be grabbed', () => {
  const zone = { x: 0.1, y: 0.1, w: 0.3, h: 0.3 }
  expect(moveZone(zone, 5, -5)).toEqual({ x: 0.7, y: 0, w: 0.3, h: 0.3 })
  expect(resizeZone(zone, 5, -5)).toEqual({ x: 0.1, y: 0.1, w: 0.9, h: 0.05 })
  expect(zoneBetween({ x: 0.5, y: 1.2 }, { x: -0.1, y: 0.25 })).toEqual({
    x: 0,
    y: 0.25,
    w: 0.5,
    h: 0.75
  })
})

test('whatever is drawn and dragged, the server accepts the zone', () => {
  const reach = fc.double({ min: -2, max: 2, noNaN: true })
  const point = fc.record({ x: reach, y: reach })
  const drags = fc.array(fc.tuple(fc.constantFrom(moveZone, resizeZone), point))
  const isAccepted = (from, to, steps) =>
    Zone.safeParse(
      steps.reduce(
        (zone, [reshape, { x, y }]) => reshape(zone, x, y),
        zoneBetween(from, to) ?? newZone(0)
      )
    ).success
  fc.assert(fc.property(point, point, drags, isAccepted), {
    seed: 7,
    numRuns: 500
  })
  expect(() => Zone.array().parse([0, 1, 2, 3].map(newZone))).not.toThrow()
})
