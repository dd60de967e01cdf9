import assert from 'node:assert/strict'
import { test } from 'node:test'
import { watchStalls } from './stalls.js'

test('a picture that has stood for two seconds is stalled, and after five the link is slow', () => {
  const stalls = watchStalls(0)
  assert.equal(stalls.state(500), 'connecting')
  stalls.moved(1000)
  assert.deepEqual(
    [stalls.state(2900), stalls.state(3100)],
    ['playing', 'stalled']
  )
  assert.deepEqual([stalls.slow(5900), stalls.slow(6100)], [false, true])
})

test('short stalls add up, and are forgotten after good play or a change of quality', () => {
  const twice = () => {
    const stalls = watchStalls(0)
    for (const at of [0, 3000, 6000]) stalls.moved(at)
    return stalls
  }
  const [recovered, switched] = [twice(), twice()]
  assert.ok(recovered.slow(6000))
  for (let at = 7000; at <= 40_000; at += 1000) recovered.moved(at)
  switched.forgive(6000)
  assert.deepEqual(
    [recovered.slow(40_000), switched.slow(6000)],
    [false, false]
  )
})
