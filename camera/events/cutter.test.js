import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { Cutter } from './cutter.js'

/** Plays `[second, type]` detections and lists what the cutter says, in seconds. */
function cut(detections, until = 1000) {
  const cutter = new Cutter()
  const said = []
  let now
  cutter.on('start', ({ type, at }) => said.push(`${type} at ${at / 1000}`))
  cutter.on('end', ({ durationMs }) =>
    said.push(`lasts ${durationMs / 1000}, told at ${now}`)
  )
  cutter.on('close', () => said.push(`closed at ${now}`))
  for (now = 0; now <= until; now++) {
    cutter.advance(now * 1000)
    for (const [second, type = 'motion'] of detections)
      if (second === now) cutter.detect({ type, at: now * 1000 })
  }
  return said
}

test('an event ends 10 s after its last detection and closes after 60 s', () => {
  assert.deepEqual(cut([[5], [8]]), [
    'motion at 5',
    'lasts 13, told at 18',
    'closed at 68'
  ])
})

test('a detection within 60 s resumes the event, which keeps its start', () => {
  assert.deepEqual(cut([[0], [59]]), [
    'motion at 0',
    'lasts 10, told at 10',
    'lasts 69, told at 69',
    'closed at 119'
  ])
})

test('a detection after 60 s starts another event', () => {
  const starts = cut([[0], [60]]).filter((line) => line.startsWith('motion'))
  assert.deepEqual(starts, ['motion at 0', 'motion at 60'])
})

test('at five minutes it goes on as a new event', () => {
  const constant = Array.from({ length: 321 }, (_, second) => [second])
  assert.deepEqual(cut(constant), [
    'motion at 0',
    'lasts 300, told at 300',
    'closed at 300',
    'motion at 300',
    'lasts 30, told at 330',
    'closed at 380'
  ])
})

test('a person reported late does not move the end', () => {
  const cutter = new Cutter()
  const durations = []
  cutter.on('end', ({ durationMs }) => durations.push(durationMs))
  cutter.detect({ type: 'motion', at: 1000 })
  cutter.detect({ type: 'motion', at: 3000 })
  cutter.detect({ type: 'human', at: 2000 })
  cutter.advance(20_000)
  assert.deepEqual(durations, [12_000])
})

test('every detection lies in exactly one event of at most five minutes', () => {
  const gaps = fc.array(fc.integer({ min: 1, max: 90_000 }), { maxLength: 80 })
  const covered = (steps) => {
    const cutter = new Cutter()
    const events = []
    cutter.on('start', ({ at }) => events.push({ at }))
    cutter.on('end', (end) => Object.assign(events.at(-1), end))
    let clock = 0
    const times = steps.map((step) => (clock += step))
    for (const at of times) cutter.detect({ type: 'motion', at })
    cutter.advance(Infinity)
    const holding = (time) =>
      events.filter(
        ({ at, durationMs }) => at <= time && time < at + durationMs
      )
    return (
      times.every((time) => holding(time).length === 1) &&
      events.every(({ durationMs }) => durationMs <= 300_000)
    )
  }
  fc.assert(fc.property(gaps, covered), { seed: 1, numRuns: 300 })
})
