import { PassThrough } from 'node:stream'
import { lengthOf, Outflow } from '#protocol'

const LASTS_MS = 1500

/**
 * The frames from the last keyframe on, as a short stream. A page fetches this on the connection that it came by, and
 * so is live before its socket is open.
 */
export function openingOf(channel, quality) {
  const body = new PassThrough()
  const viewer = {
    flow: new Outflow((packet) => {
      body.write(lengthOf(packet))
      body.write(packet)
    })
  }
  const timer = setTimeout(finish, LASTS_MS)
  function finish() {
    clearTimeout(timer)
    channel.leave(viewer)
    if (body.writable) body.end()
  }
  channel.watch(viewer, { quality })
  return body.on('close', finish)
}
