import assert from 'node:assert/strict'
import test from 'node:test'
import { gatherPresence } from './presence.js'

test('each user hears of the first camera at once, and of a crowd once a second', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const sent = []
  const announce = gatherPresence((...each) => sent.push(each))
  const sentAfter = (ms) => (t.mock.timers.tick(ms), sent.splice(0))

  for (const camera of ['porch', 'shed', 'gate']) announce('ann', camera)
  announce('bob', 'shed')
  assert.deepEqual(sentAfter(999), [
    ['ann', 'porch'],
    ['bob', 'shed']
  ])
  assert.deepEqual(sentAfter(1), [['ann', undefined]])

  announce('ann', 'gate')
  assert.deepEqual(sentAfter(1000), [['ann', 'gate']])
  assert.deepEqual(sentAfter(1000), [])
  announce('ann', 'porch')
  assert.deepEqual(sentAfter(0), [['ann', 'porch']])
})

test('when a hundred users wait, the last of them waits four seconds', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const send = t.mock.fn()
  const announce = gatherPresence(send)
  for (let user = 1; user <= 100; user++) announce(user, 'porch')
  announce(100, 'shed')
  t.mock.timers.tick(3999)
  assert.equal(send.mock.callCount(), 100)
  t.mock.timers.tick(1)
  assert.deepEqual(send.mock.calls[100].arguments, [100, 'shed'])
})
