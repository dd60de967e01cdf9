// Cameras sign their own certificates, so nobody can vouch for one. The key that a camera
// showed first is therefore noted, and nothing is sent to a device that shows another.
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import tls from 'node:tls'
import { SourceError } from './errors.js'

const ANSWER_MS = 8000

/**
 * Call once a TLS socket is connected, before sending anything. `pins` maps each port of
 * the camera to the hash of its key, and gains the ports that are new to it.
 */
export function checkPin(socket, pins = {}) {
  const { publicKey } = socket.getPeerX509Certificate()
  const hash = createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64')
  // A certificate that an authority vouches for may change its key at each renewal.
  if ((pins[socket.remotePort] ??= hash) === hash || socket.authorized) return
  socket.destroy()
  throw new SourceError('otherKey')
}

/** For an https or rtmps stream, whose own connection ffmpeg makes. */
export async function checkPinAt({ hostname, port }, pins, signal) {
  const socket = tls.connect({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port || 443,
    rejectUnauthorized: false,
    timeout: ANSWER_MS
  })
  socket.on('timeout', () => socket.destroy(new SourceError('noAnswer')))
  try {
    await once(socket, 'secureConnect', { signal })
    checkPin(socket, pins)
  } finally {
    socket.destroy()
  }
}
