import { EventEmitter } from 'node:events'

const fromOldLauncher = ({ call, options, level, name, args }) => ({
  t: 'q',
  i: String(call),
  ...(options
    ? { m: 'start', a: [options, level] }
    : { m: 'call', a: [name, ...args] })
})

function toOldLauncher({ m, a, i, r, e }) {
  if (m) return m === 'log' ? { log: a } : { handOver: true }
  const error = e && { message: e.message, forUser: e.name === 'UserError' }
  return { call: Number(i), result: r, error }
}

/**
 * A release's channel to its launcher. A camera that was installed as 0.1.0 keeps that
 * launcher, whose messages are translated here to and from those of birpc.
 */
export function launcherChannel(parent) {
  const channel = new EventEmitter()
  let old = false
  parent.on('message', (message) => {
    old = 'call' in message
    channel.emit('message', old ? fromOldLauncher(message) : message)
  })
  channel.send = (message, done) =>
    parent.send(old ? toOldLauncher(message) : message, done)
  return channel
}
