import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { frameRate } from './capture.js'
import { limitRate, probedSize, shownSize, sizeFor } from './sizes.js'

test('a turned or squeezed picture gets its true shape', () => {
  const FULL_HD = { width: 1920, height: 1080 }
  const squeezed = { width: 960, height: 1080 }
  assert.deepEqual(probedSize({ ...FULL_HD, rotation: -90 }), {
    width: 1080,
    height: 1920
  })
  assert.deepEqual(
    probedSize({ ...squeezed, sample_aspect_ratio: '2:1' }),
    FULL_HD
  )
  assert.deepEqual(shownSize(squeezed), squeezed)
  assert.deepEqual(shownSize(squeezed, '16:9'), FULL_HD)
  assert.equal(shownSize({ width: 1920, height: 1088 }, '16:9').width, 1920)
})

test('a frame rate that makes no sense is replaced by a usual one', () => {
  const fpsOf = (r_frame_rate) =>
    Math.round(frameRate({ avg_frame_rate: '0/0', r_frame_rate }))
  assert.deepEqual(['30000/1001', '90000/1'].map(fpsOf), [30, 20])
})

test('any size gives even sizes within the limits', () => {
  const side = fc.integer({ min: 1, max: 8192 })
  const property = fc.property(side, side, (width, height) =>
    Object.entries({ HD: 1920, SD: 640, detection: 640 }).every(([use, max]) =>
      Object.values(sizeFor(use, { width, height })).every(
        (length) => length % 2 === 0 && length > 0 && length <= max
      )
    )
  )
  fc.assert(property, { seed: 7 })
})

test('a limit of five frames a second keeps five of any faster source, and all of a slower one', () => {
  for (const fps of [1, 4, 5, 6, 10, 12.5, 15, 20, 25, 30, 60]) {
    const times = Array.from(
      { length: fps * 20 },
      (_, i) => (i * 1000) / fps + (i % 3)
    )
    const kept = times.filter(limitRate(() => 5)).length
    assert.ok(Math.abs(kept - 20 * Math.min(fps, 5)) <= 1, `${fps}: ${kept}`)
  }
})
