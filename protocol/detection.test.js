import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { DateTime } from 'luxon'
import {
  DetectionPatch,
  Zone,
  isScheduled,
  isWatched,
  turnZone
} from './detection.js'

const SEEDED = { seed: 5, numRuns: 300 }
const custom = (...ranges) => ({ mode: 'custom', ranges })
const refusal = (patch) =>
  DetectionPatch.safeParse(patch).error.issues[0].message

test('an overnight range belongs to the day on which it starts', () => {
  const schedule = custom({ weekday: 6, start: '22:00', end: '06:00' })
  const active = (time) =>
    isScheduled(schedule, Date.parse(`${time}+09:00`), 'Asia/Tokyo')
  assert.equal(active('2026-03-07T05:00'), false)
  assert.equal(active('2026-03-07T22:00'), true)
  assert.equal(active('2026-03-07T23:00'), true)
  assert.equal(active('2026-03-08T05:30'), true)
  assert.equal(active('2026-03-08T06:00'), false)
  assert.equal(active('2026-03-08T06:30'), false)
})

test('a range follows the wall clock when the clocks change', () => {
  const schedule = custom({ weekday: 0, start: '01:00', end: '02:00' })
  const active = (time) =>
    isScheduled(schedule, Date.parse(time), 'America/New_York')
  assert.equal(active('2026-11-01T05:30Z'), true)
  assert.equal(active('2026-11-01T06:30Z'), true)
  assert.equal(active('2026-11-01T07:00Z'), false)
})

test('always ignores the ranges, and a custom schedule needs one', () => {
  assert.equal(isScheduled({ mode: 'always', ranges: [] }, 0, 'UTC'), true)
  assert.equal(isScheduled(custom(), 0, 'UTC'), false)
})

test('any range agrees with a reading of the calendar', () => {
  const time = fc
    .tuple(fc.nat(23), fc.constantFrom(0, 1, 30, 59))
    .map((parts) => parts.map((n) => String(n).padStart(2, '0')).join(':'))
  const range = fc.record({ weekday: fc.nat(6), start: time, end: time })
  const moment = fc.nat(1e6).map((minutes) => 1.77e12 + minutes * 60_000)
  const zone = fc.constantFrom('UTC', 'Asia/Kathmandu', 'Australia/Lord_Howe')
  const agrees = ({ weekday, start, end }, ms, zone) => {
    const local = DateTime.fromMillis(ms, { zone })
    const clock = local.toFormat('HH:mm')
    const today = local.weekday % 7 === weekday
    const dayAfter = local.weekday - 1 === weekday
    const expected =
      start < end
        ? today && clock >= start && clock < end
        : (today && clock >= start) || (dayAfter && clock < end)
    return isScheduled(custom({ weekday, start, end }), ms, zone) === expected
  }
  fc.assert(fc.property(range, moment, zone, agrees), {
    ...SEEDED,
    numRuns: 2000
  })
})

test('a turned zone still covers the same door', () => {
  const turned = turnZone({ x: 0, y: 0, w: 0.4, h: 0.5 })
  assert.deepEqual(turned, { x: 0.6, y: 0.5, w: 0.4, h: 0.5 })
  assert.equal(isWatched([turned], 0.8, 0.75), true)
  assert.equal(isWatched([turned], 0.2, 0.25), false)
  assert.equal(isWatched([], 0.2, 0.25), true)
})

test('an ignored zone is cut out of the picture, or of the watched zones', () => {
  const tree = { x: 0, y: 0, w: 0.2, h: 1, ignore: true }
  const leftHalf = { x: 0, y: 0, w: 0.5, h: 1 }
  const watched = (...zones) =>
    [0.1, 0.3, 0.9].filter((x) => isWatched(zones, x, 0.5))
  assert.deepEqual(watched(tree), [0.3, 0.9])
  assert.deepEqual(watched(leftHalf, tree), [0.3])
  assert.deepEqual(watched(turnZone(tree)), [0.1, 0.3])
})

test('any zone stays valid when turned, and returns when turned again', () => {
  const span = fc
    .uniqueArray(fc.nat(1000), { minLength: 2, maxLength: 2 })
    .filter(([a, b]) => Math.abs(a - b) >= 20)
    .map(([a, b]) => [Math.min(a, b) / 1000, Math.abs(a - b) / 1000])
  const returns = ([x, w], [y, h]) => {
    const turned = Zone.parse(turnZone(Zone.parse({ x, y, w, h })))
    assert.deepEqual(turnZone(turned), { x, y, w, h })
  }
  fc.assert(fc.property(span, span, returns), SEEDED)
})

test('zones and ranges outside their bounds are refused with the reason', () => {
  const zone = { x: 0, y: 0, w: 0.5, h: 0.5 }
  const zones = (change) => refusal({ zones: [{ ...zone, ...change }] })
  assert.match(zones({ x: -0.1 }), /from 0 to 1/)
  assert.match(zones({ h: '1' }), /from 0 to 1/)
  assert.match(zones({ w: 0 }), /needs a width/)
  assert.match(zones({ h: 0.005 }), /at least 0.02/)
  assert.match(zones({ x: 0.6 }), /inside the picture/)
  assert.match(refusal({ zones: Array(5).fill(zone) }), /at most 4 zones/)

  const range = { weekday: 1, start: '08:00', end: '17:00' }
  const ranges = (change) =>
    refusal({ schedule: custom({ ...range, ...change }) })
  assert.match(ranges({ weekday: 7 }), /0 \(Sunday\) to 6/)
  assert.match(ranges({ end: '24:00' }), /HH:mm/)
  assert.match(ranges({ start: '8:00' }), /HH:mm/)
  assert.match(
    refusal({ schedule: custom(...Array(51).fill(range)) }),
    /at most 50/
  )
  assert.match(refusal({ sensitivity: 'max' }), /low, medium or high/)
})

test('a schedule of always needs no ranges', () => {
  assert.deepEqual(DetectionPatch.parse({ schedule: { mode: 'always' } }), {
    schedule: { mode: 'always', ranges: [] }
  })
})
