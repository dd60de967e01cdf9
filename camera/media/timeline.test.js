import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createTimeline } from './timeline.js'

const STEP = 1000 / 15
const jitter = (i) => ((i * 7919) % 61) + (i % 97 === 50 ? 150 : 0)

/** How long each frame lasts after the first `skip`, when frame i is stamped `stampOf(i)` and held up `delayOf(i)`. */
function durations(stampOf, { delayOf = jitter, skip = 45 } = {}) {
  const place = createTimeline()
  let arrival = 0
  const times = Array.from({ length: 900 }, (_, i) => {
    arrival = Math.max(arrival + 0.1, i * STEP + delayOf(i))
    return place(stampOf(i), arrival)
  })
  assert.ok(
    Math.abs(times.at(-1) - 899 * STEP) < 100,
    'it keeps up with the clock'
  )
  return times.slice(skip + 1).map((time, i) => time - times[skip + i])
}

const assertEven = (list, slack) =>
  assert.ok(
    list.every((ms) => Math.abs(ms - STEP) < slack),
    `${Math.min(...list)} to ${Math.max(...list)}`
  )

const FAULTS = {
  'are right': (i) => i * STEP,
  'stray early': (i) => i * STEP - (i % 30 === 29 ? 9e6 : 0),
  'stray late': (i) => i * STEP + (i % 30 === 29 ? 9e6 : 0),
  'stray by half a second': (i) =>
    i * STEP + (i % 30 === 29 ? 500 : 0) * (i % 60 < 30 ? 1 : -1),
  'jump ahead': (i) => i * STEP + (i > 400 ? 3.6e6 : 0),
  'begin anew at every keyframe': (i) => (i % 30) * STEP,
  'stand still': () => 1234,
  'run backwards': (i) => -i * STEP,
  'run at a fifth of the rate': (i) => (i * STEP) / 5,
  'run a tenth too slowly': (i) => i * STEP * 0.9,
  'run at twice the rate': (i) => i * STEP * 2,
  'count in the wrong unit': (i) => i * STEP * 90,
  'tick once a second': (i) => Math.floor(i / 15) * 1000,
  'are missing': () => NaN
}

for (const [name, stampOf] of Object.entries(FAULTS))
  test(`frames are evenly spaced through Wi-Fi jitter when their stamps ${name}`, () =>
    assertEven(durations(stampOf), STEP / 3))

test('frames that a stall held up keep their spacing', () => {
  const delayOf = (i) => (i >= 300 && i < 330 ? (330 - i) * STEP : jitter(i))
  assertEven(durations(FAULTS['are right'], { delayOf }), STEP / 3)
})

test('a real gap stays a gap', () => {
  const place = createTimeline()
  const at = (ms) => place(ms, ms + 5)
  for (let i = 0; i < 100; i++) at(i * 50)
  assert.equal(Math.round(at(7000)), 7005)
  assert.equal(Math.round(at(7050)), 7055)
})

test('whatever the stamps, no frame is placed in the future, or far in the past', () => {
  const frames = fc.array(
    fc.tuple(fc.oneof(fc.double(), fc.nat(3000)), fc.nat(300)),
    { maxLength: 300, size: 'max' }
  )
  const property = fc.property(frames, (list) => {
    const place = createTimeline()
    let now = 0
    return list.every(([stamp, wait]) => {
      const at = place(stamp, (now += wait))
      return at <= now && at > now - 10_000
    })
  })
  fc.assert(property, { seed: 7, numRuns: 500 })
})
