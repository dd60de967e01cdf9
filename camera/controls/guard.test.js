import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import test from 'node:test'
import { followGuard } from './guard.js'

const emitter = (fields) => Object.assign(new EventEmitter(), fields)

function start(t, guard) {
  const reported = []
  const link = emitter({
    connected: true,
    state: { binding: { guard } },
    report: (report) => reported.push(report.guard)
  })
  const media = emitter({
    suspended: false,
    healthy: true,
    suspend: () => Object.assign(media, { suspended: true, healthy: false }),
    resume: () => Object.assign(media, { suspended: false })
  })
  const setup = emitter({ pairing: false })
  const followed = followGuard({ link, media, setup })
  t.after(followed.stop)
  const receive = (guard) =>
    link.emit('state', (link.state = { binding: guard && { guard } }))
  return { link, media, setup, followed, reported, receive }
}

test('Off stops capture, and the next guard is confirmed once there is video or a wait has passed', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const { media, reported, receive } = start(t, 'alert')
  receive('off')
  assert.equal(media.suspended, true)
  receive('live')
  assert.deepEqual([media.suspended, reported], [false, ['alert', 'off']])
  media.emit('health', (media.healthy = true))
  assert.equal(reported.at(-1), 'live')

  receive('off')
  receive('record')
  t.mock.timers.tick(10_000)
  assert.deepEqual(reported, ['alert', 'off', 'live', 'off', 'record'])
})

test('a camera that is off looks for setup only after its button, and only while it has no server', (t) => {
  const { link, media, setup, followed, receive } = start(t, 'off')
  link.emit('disconnect', (link.connected = false))
  setup.emit('pairing', (setup.pairing = true))
  assert.equal(media.suspended, true)
  followed.onSetupButton()
  assert.equal(media.suspended, false)

  link.connected = true
  receive('off')
  assert.equal(media.suspended, true)
  setup.emit('pairing', (setup.pairing = false))
  link.emit('disconnect', (link.connected = false))
  setup.emit('pairing', (setup.pairing = true))
  assert.equal(media.suspended, true)
})

test('a camera that is unbound while off can be set up again', (t) => {
  const { media, receive } = start(t, 'off')
  receive(null)
  assert.equal(media.suspended, false)
})
