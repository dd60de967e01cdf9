import assert from 'node:assert/strict'
import test from 'node:test'
import { throughRoom } from '../../bench/sound/room.js'
import { decodeAll, mix, scaled } from '../../bench/sound/signal.js'
import { encode } from './encode.js'
import {
  createGreetingDecoder,
  encodeGreeting,
  GREETING_VARIANTS
} from './greeting.js'

const [FIRST, SECOND] = ['5c3a', '91e7'].map((part) => part.repeat(16))

function hear(sound, options) {
  const { samples, sampleRate } = throughRoom(sound, options)
  return decodeAll(createGreetingDecoder(sampleRate), samples)
}

test('every variant crosses a living room, and none is clipped', () => {
  for (let variant = 0; variant < GREETING_VARIANTS; variant++) {
    const sound = encodeGreeting(FIRST, variant)
    assert.ok(sound.samples.every((sample) => Math.abs(sample) <= 1))
    assert.deepEqual(hear(sound, { seed: variant + 1 }), [FIRST])
  }
})

test('two cameras that greet at once are both heard', () => {
  const [first, second] = [encodeGreeting(FIRST, 1), encodeGreeting(SECOND, 2)]
  const samples = scaled(mix([first.samples, second.samples]), 0.5)
  assert.deepEqual(hear({ ...first, samples }).sort(), [FIRST, SECOND])
})

test('a setup tone is no greeting', () => {
  const { samples, sampleRate } = encode(new Uint8Array(32))
  const opening = samples.subarray(0, 3 * sampleRate)
  assert.deepEqual(hear({ samples: opening, sampleRate }), [])
})
