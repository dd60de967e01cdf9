import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import test from 'node:test'
import { createReplyDecoder, REPLY_MS, SETUP_CYCLE_MS } from '#protocol'
import { startReplies } from './replies.js'

const [token, key] = ['00'.repeat(8), '11'.repeat(32)]

/** `run(ms)` lets time pass, and gives each reply so far as [time, status]. */
function start(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  let now = 0
  t.mock.method(performance, 'now', () => now)
  const played = []
  async function play(samples, sampleRate) {
    const decoder = createReplyDecoder(sampleRate, { key })
    played.push([
      now,
      (decoder.push(samples) ?? decoder.push(new Float32Array(sampleRate)))
        .status
    ])
  }
  const setup = new EventEmitter()
  const replies = startReplies({
    setup,
    speaker: { play, wake() {} },
    serial: 'SC-1234'
  })
  function run(ms) {
    for (const end = now + ms; now < end;) {
      now++
      t.mock.timers.tick(1)
    }
    return played
  }
  return {
    replies,
    run,
    say: (status) => setup.emit('status', { token, key, status })
  }
}

test('a QR code is answered at once, and a failure is repeated without overlap', (t) => {
  const { say, run } = start(t)
  say('heard')
  assert.deepEqual(run(5000), [[1, 'heard']])
  say('wrong-password')
  const failures = run(60_000).slice(1)
  assert.deepEqual(
    failures.map(([, status]) => status),
    Array(4).fill('wrong-password')
  )
  failures
    .slice(1)
    .forEach(([at], index) => assert.ok(at - failures[index][0] >= REPLY_MS))
})

test("a tone is answered in the phone's gap, and again while it goes on", (t) => {
  const { replies, say, run } = start(t)
  replies.toneHeard(token, 1500)
  say('heard')
  assert.deepEqual(run(5000), [[1500, 'heard']])
  replies.toneHeard(token, 3400)
  assert.deepEqual(run(30_000), [
    [1500, 'heard'],
    [8400, 'heard']
  ])
})

test('a quick failure takes the place of "heard", and also uses the next gap', (t) => {
  const { replies, say, run } = start(t)
  replies.toneHeard(token, 1500)
  say('heard')
  run(200)
  say('not-found')
  const played = run(60_000)
  assert.deepEqual(played[0], [1500, 'not-found'])
  assert.ok(played.some(([at]) => at === 1500 + SETUP_CYCLE_MS))
})
