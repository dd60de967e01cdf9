import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import test from 'node:test'
import { createPairingMode } from './mode.js'

function start(t, { binding = null, connected = true }) {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const link = Object.assign(new EventEmitter(), {
    connected,
    state: { binding }
  })
  let on = false
  const mode = createPairingMode({ link, onChange: (next) => (on = next) })
  function after(minutes) {
    for (let minute = 0; minute < minutes; minute++) t.mock.timers.tick(60_000)
    return on
  }
  return { link, mode, after }
}

test('an unbound camera pairs for 30 minutes, and again when its button is pressed', (t) => {
  const { link, mode, after } = start(t, {})
  assert.deepEqual([after(29), after(1)], [true, false])
  link.emit('state', { binding: null })
  assert.equal(after(0), false)
  mode.begin()
  assert.deepEqual([after(29), after(1)], [true, false])
})

test('unbinding begins it, binding ends it, and a change of settings does neither', (t) => {
  const { link, mode, after } = start(t, { binding: {} })
  assert.equal(after(0), false)
  link.emit('state', { binding: null })
  assert.equal(after(1), true)
  link.emit('state', { binding: {} })
  assert.equal(after(0), false)
  mode.begin()
  link.emit('state', { binding: {} })
  assert.equal(after(1), true)
})

test('a press just after the approval outlasts the state that follows it', async (t) => {
  const { link, mode, after } = start(t, {})
  await mode.during(async () => true)
  assert.equal(after(0), false)
  mode.begin()
  link.emit('state', { binding: {} })
  assert.equal(after(1), true)
})

test('a minute without the server begins it, and the return ends it at once', (t) => {
  const { link, after } = start(t, { binding: {}, connected: false })
  link.emit('connect')
  assert.equal(after(5), false)
  link.emit('disconnect')
  assert.deepEqual([after(0), after(1), after(100)], [false, true, true])
  link.emit('connect')
  assert.equal(after(0), false)
})

test('a cut-off camera goes on listening after a network on trial is refused', async (t) => {
  const { link, mode, after } = start(t, { binding: {}, connected: false })
  after(1)
  await mode.during(async () => {
    link.emit('connect')
    link.emit('disconnect')
    return false
  })
  assert.equal(after(0), true)
})
