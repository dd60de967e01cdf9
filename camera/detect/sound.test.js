import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createSoundDetector } from './sound.js'
import { call, randomness, record } from './testing.js'

/** The times, in seconds, at which the detector fires. */
function heard(
  sample,
  { seconds = 4, sensitivity = 'medium', speaking = () => false } = {}
) {
  const detector = createSoundDetector({ sensitivity })
  return [...record(sample, seconds)]
    .filter(({ at, samples }) =>
      detector.push(samples, { speakerActive: speaking(at / 1000) })
    )
    .map(({ at }) => at / 1000)
}

function over(noise, sound) {
  const random = randomness()
  return (time) => noise * random() + sound(time)
}

test('a call in a quiet room is heard as it begins', () => {
  const [first] = heard(over(0.002, call(2)))
  assert.ok(first >= 2 && first < 2.2, `at ${first}`)
})

test('a sound counts against the level of its own room', () => {
  assert.notDeepEqual(heard(over(0.002, call(2, 0.3, 0.02))), [])
  assert.deepEqual(heard(over(0.2, call(2, 0.3, 0.02))), [])
  assert.notDeepEqual(heard(over(0.2, call(2, 0.3, 0.6))), [])
})

test('steady noise stops counting within four seconds of its start', () => {
  const random = randomness()
  const times = heard((time) => (time < 5 ? 0.002 : 0.3) * random(), {
    seconds: 30
  })
  assert.ok(times[0] >= 5 && times.at(-1) < 9, `${times[0]} to ${times.at(-1)}`)
})

test('barking that goes on keeps counting', () => {
  const barks = (time) => call(0.5)(time % 0.8)
  assert.ok(heard(over(0.002, barks), { seconds: 20 }).at(-1) > 19)
})

test('clicks, mains hum and a whisper after digital silence do not count', () => {
  assert.deepEqual(heard(over(0.002, call(2, 0.004, 0.8))), [])
  const hum = (time) =>
    Math.min(1, Math.max(0, time - 2)) *
    0.01 *
    Math.sin(2 * Math.PI * 50 * time)
  assert.deepEqual(heard(over(0.002, hum)), [])
  assert.deepEqual(heard(call(2, 1, 0.001)), [])
})

test("the camera's own speaker and its echo are ignored, and what follows is not", () => {
  const sound = (time) => call(1, 1.5, 0.5)(time) + call(4)(time)
  const [first] = heard(over(0.002, sound), {
    seconds: 5,
    speaking: (time) => time >= 1 && time < 2
  })
  assert.ok(first >= 4 && first < 4.2, `at ${first}`)
})

test('the higher the sensitivity, the quieter the sound that counts', () => {
  const heeded = (level) =>
    ['low', 'medium', 'high'].filter(
      (sensitivity) =>
        heard(over(0.001, call(2, 0.3, level)), { sensitivity }).length
    )
  assert.deepEqual(heeded(0.1), ['low', 'medium', 'high'])
  assert.deepEqual(heeded(0.007), ['medium', 'high'])
  assert.deepEqual(heeded(0.002), ['high'])
})
