import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import test from 'node:test'
import { startGreeting } from './greeting.js'

/** `greetingsIn(seconds)` lets time pass, and counts them. */
function start(t, isHearing = () => false) {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  let [now, count] = [0, 0]
  t.mock.method(performance, 'now', () => now)
  const setup = new EventEmitter()
  const speaker = { play: async () => count++ }
  const publicKey = '5c'.repeat(32)
  const { wake } = startGreeting({ setup, speaker, publicKey, isHearing })
  function greetingsIn(seconds, step = 100) {
    count = 0
    for (const end = now + 1000 * seconds; now < end; now += step)
      t.mock.timers.tick(step)
    return count
  }
  return { setup, wake, greetingsIn }
}

test('it greets for half an hour, and again when it is woken', (t) => {
  const { wake, greetingsIn } = start(t)
  assert.ok(greetingsIn(30) >= 10)
  assert.ok(greetingsIn(30 * 60, 60_000) > 25)
  assert.equal(greetingsIn(60), 0)
  wake()
  assert.equal(greetingsIn(1), 1)
})

test('it is silent while a network is tried, and while a failure is explained', (t) => {
  const { setup, wake, greetingsIn } = start(t)
  setup.emit('status')
  wake()
  assert.equal(greetingsIn(60), 0)
  setup.emit('settled', { approved: false })
  assert.deepEqual([greetingsIn(11), greetingsIn(2)], [0, 1])
})

test('a tone holds back one greeting, but never two in a row', (t) => {
  const { greetingsIn } = start(t, () => true)
  assert.deepEqual([greetingsIn(2), greetingsIn(1.5)], [0, 1])
})
