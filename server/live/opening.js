import { PassThrough } from 'node:stream'
import { elapsed, lengthOf, Outflow, PACKET, unpack } from '#protocol'

const PATIENCE_MS = 1500

/**
 * The frames from the last keyframe to the present, as a stream that then ends. A page fetches this on the connection
 * that it came by, and so has a picture before its socket is open.
 */
export function openingOf(channel, quality) {
  const body = new PassThrough()
  const timer = setTimeout(finish, PATIENCE_MS)
  let edge

  function finish() {
    clearTimeout(timer)
    channel.leave(viewer)
    if (!body.writableEnded) body.end()
  }

  function send(packet) {
    if (!body.writable) return
    body.write(lengthOf(packet))
    body.write(packet)
    const { kind, time } = unpack(packet)
    if (kind === PACKET.format) edge = time
    else if (elapsed(time, edge) >= 0) finish()
  }

  const viewer = { flow: new Outflow(send) }
  channel.watch(viewer, { quality })
  return body.on('close', finish)
}
