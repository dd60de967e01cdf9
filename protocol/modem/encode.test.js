import assert from 'node:assert/strict'
import test from 'node:test'
import { readSound } from '../../bench/sound/ffmpeg.js'
import { energyOf } from '../../bench/sound/signal.js'
import {
  encode,
  LISTENING_GAPS,
  SETUP_TONE_MS,
  setupWav,
  setupWavBase64
} from './index.js'
import { cut, randomBytes } from './testing.js'

const bytes = randomBytes(56)
const sound = encode(bytes)
const part = (from, to) => cut(sound, from, to).samples
const peak = (samples) =>
  samples.reduce((top, x) => Math.max(top, Math.abs(x)), 0)
const decibels = (samples) =>
  10 * Math.log10(energyOf(samples) / samples.length)

test('the tone lasts at most 30 s and is silent in its listening gaps', () => {
  assert.equal(sound.samples.length / 16, SETUP_TONE_MS)
  assert.ok(SETUP_TONE_MS <= 30_000)
  assert.ok(peak(sound.samples) <= 1)
  for (const { startMs, endMs } of LISTENING_GAPS) {
    assert.equal(peak(sound.samples.subarray(16 * startMs, 16 * endMs)), 0)
    assert.ok(peak(part(startMs / 1000 - 0.3, startMs / 1000)) > 0.5)
  }
})

test('the opening fades in and out, is unclipped, and grows after a second', () => {
  assert.ok(peak(part(0, 0.003)) < 0.1)
  assert.ok(peak(part(2.04, 2.048)) < 0.1)
  assert.ok(peak(part(0, 1)) < 0.97)
  assert.ok(decibels(part(1.4, 1.9)) > decibels(part(0, 1)) + 4)
  assert.ok(decibels(part(4.5, 8.5)) > decibels(part(0, 1)) + 8)
})

test('the file holds the very sound of encode, in base64 too', () => {
  const file = setupWav(bytes)
  const { samples } = readSound('-', file)
  assert.equal(samples.length, sound.samples.length)
  assert.ok(peak(samples.map((x, i) => x - sound.samples[i])) < 1e-4)
  assert.ok(setupWavBase64(bytes) === Buffer.from(file).toString('base64'))
})

test('a message that is empty or too long is refused', () => {
  assert.throws(() => encode(new Uint8Array(0)), /1 to 192 bytes/)
  assert.throws(() => setupWav(new Uint8Array(193)), /1 to 192 bytes/)
})
