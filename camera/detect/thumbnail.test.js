import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { film, hall, withBox } from './testing.js'
import { createThumbnailPicker } from './thumbnail.js'

function sighting(kind, box, size) {
  const [frame] = film(() => withBox(box, hall), { noise: 0, ...size })
  return { kind, box, frame, score: 0.7 }
}

const cat = (x) => sighting('animal', { x, y: 0.6, w: 0.1, h: 0.15 })

test('a cat that walks in is pictured again once it is whole, and then no more', () => {
  const picker = createThumbnailPicker()
  const taken = [0, 0.005, 0.1, 0.3, 0.6, 0.9].filter((x) =>
    picker.offer(cat(x))
  )
  assert.deepEqual(taken, [0, 0.1])
})

test('the crop is closer than the frame, and centred on the subject', () => {
  const { width, height, yuv } = createThumbnailPicker().offer(cat(0.6))
  assert.deepEqual([width, height], [160, 90])
  const dark = [...yuv.subarray(0, width * height).keys()].filter(
    (i) => yuv[i] === 30
  )
  const middle = (dark[0] + dark.at(-1)) / 2
  assert.ok(Math.abs(dark.length - 32 * 27) < 64)
  assert.ok(Math.abs(middle / width - height / 2) < 2)
  assert.ok(Math.abs((dark[0] % width) + 16 - width / 2) < 3)
  assert.ok(yuv.subarray(width * height).every((colour) => colour === 128))
})

test('a poor picture of a person replaces a good one of anything else, and stays', () => {
  const picker = createThumbnailPicker()
  const large = { x: 0.3, y: 0.3, w: 0.4, h: 0.4 }
  assert.equal(picker.offer({ kind: 'sound' }), null)
  assert.ok(picker.offer(sighting('motion', large)))
  assert.ok(picker.offer(sighting('vehicle', large)))
  assert.ok(picker.offer(sighting('human', { x: 0, y: 0, w: 0.02, h: 0.1 })))
  assert.equal(picker.offer(sighting('animal', large)), null)
})

test('any box in any frame gives a whole picture', () => {
  const side = fc.integer({ min: 1, max: 40 }).map((half) => 2 * half)
  const share = fc.double({ min: 0, max: 1, noNaN: true })
  const box = fc.record({ x: share, y: share, w: share, h: share })
  const isWhole = (width, height, place) => {
    const crop = createThumbnailPicker().offer(
      sighting('motion', place, { width, height })
    )
    return (
      crop.yuv.length === crop.width * crop.height * 1.5 &&
      !crop.yuv.includes(0)
    )
  }
  fc.assert(fc.property(side, side, box, isWhole), { seed: 5, numRuns: 100 })
})
