import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createPace } from './pace.js'

/** Plays 20 fps through a link that adds `lateness(frame)` ms. Gives, for each frame, its wait and the freeze before it. */
function play(frames, lateness) {
  const pace = createPace()
  pace.restart(0, 0)
  let now = 0
  let ahead = 0
  return Array.from({ length: frames }, (_, frame) => {
    const arrival = Math.max(now, frame * 50 + lateness(frame))
    const frozen = Math.max(0, arrival - now - ahead)
    const waited = Math.max(0, ahead - (arrival - now))
    now = arrival
    ahead = waited + pace.durationOf(frame * 50, waited, now)
    return { waited, frozen }
  })
}
const most = (frames, name) => Math.max(...frames.map((frame) => frame[name]))

test('replayed frames take a millisecond each', () => {
  const pace = createPace()
  pace.restart(100, 0)
  assert.deepEqual(
    [0, 50, 100].map((time) => pace.durationOf(time, 0, 0)),
    [1, 1, 50]
  )
})

test('the few frames of a resting stream do not slow the live ones', () => {
  const pace = createPace()
  pace.restart(600, 0)
  assert.deepEqual(
    [0, 200, 400, 600, 650].map((time) => pace.durationOf(time, 0, 0)),
    [1, 1, 1, 50, 50]
  )
})

test('frames that keep coming, but ever later, count as late until one is on time', () => {
  const pace = createPace()
  pace.restart(0, 0)
  const lateAfter = ([time, now]) =>
    pace.durationOf(time, 0, now) && pace.isLate(0, now)
  assert.deepEqual(
    [
      [-900, 1000],
      [50, 1200],
      [100, 2000],
      [4000, 4100]
    ].map(lateAfter),
    [false, false, true, false]
  )
})

test('an hour from a camera whose clock runs fast adds no delay', () => {
  assert.ok(
    most(
      play(72_000, (frame) => -frame * 0.05),
      'waited'
    ) < 20
  )
})

test('the delay from a stall is made up', () => {
  const frames = play(800, (frame) => (frame === 100 ? 3000 : 0))
  assert.ok(most(frames.slice(-100), 'waited') < 20)
})

test('a link that keeps hiccuping gets a cushion, which shortens its freezes', () => {
  const frames = play(600, (frame) => (frame % 20 === 19 ? 400 : 0))
  assert.ok(most(frames.slice(0, 25), 'frozen') >= 400)
  assert.ok(most(frames.slice(-100), 'frozen') < 200)
})

test('lateness, a silence and waiting video add up', () => {
  const pace = createPace()
  pace.restart(0, 0)
  pace.durationOf(50, 0, 850)
  assert.deepEqual(
    [pace.isLate(300, 1200), pace.isLate(300, 1300), pace.isLate(400, 1200)],
    [false, true, true]
  )
})
