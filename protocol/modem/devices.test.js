import assert from 'node:assert/strict'
import test from 'node:test'
import { DEVICES, throughHome } from '../../bench/sound/devices.js'
import { hear, randomBytes, tone } from './testing.js'

const bytes = randomBytes(56)

for (const [name, device] of Object.entries(DEVICES)) {
  test(`the tone survives a room and these devices: ${name}`, () => {
    const recording = throughHome(tone(bytes, 0, 9), { seed: 4, ...device })
    assert.deepEqual(hear(recording)[0], bytes)
  })
}

test('a faint tone adds up across dropped buffers', () => {
  const recording = throughHome(tone(bytes, 0, 9), {
    seed: 3,
    noiseDb: 1.5,
    ...DEVICES['all, with G.711']
  })
  assert.deepEqual(hear(recording)[0], bytes)
})

test('the tone gets through noise ten times its power', () => {
  const recording = throughHome(tone(bytes, 0, 9), {
    seed: 3,
    noiseDb: 10,
    closerDb: 0
  })
  assert.deepEqual(hear(recording)[0], bytes)
})
