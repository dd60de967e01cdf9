// A scripted RTSP camera, for the faults that no real server can be made to have.
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { defer } from '../../../tests/support/index.js'

const PAYLOAD_BYTES = 1000
const md5 = (...parts) =>
  createHash('md5').update(parts.join(':')).digest('hex')

export const unitsOf = (bytes) =>
  bytes
    .toString('latin1')
    .split(/\0{2,3}\x01/) // eslint-disable-line no-control-regex
    .slice(1)
    .map((unit) => Buffer.from(unit, 'latin1'))

/** The RTP payloads of one NAL unit. */
export function payloadsOf(unit, codec = 'h264') {
  if (unit.length <= PAYLOAD_BYTES) return [unit]
  const [header, type] =
    codec === 'h264'
      ? [[(unit[0] & 0xe0) | 28], unit[0] & 31]
      : [[49 << 1, unit[1]], unit[0] >> 1]
  const payloads = []
  for (let at = header.length; at < unit.length; at += PAYLOAD_BYTES) {
    const flags =
      (at === header.length ? 128 : 0) |
      (at + PAYLOAD_BYTES >= unit.length ? 64 : 0)
    payloads.push(
      Buffer.of(
        ...header,
        flags | type,
        ...unit.subarray(at, at + PAYLOAD_BYTES)
      )
    )
  }
  return payloads
}

function play(socket, stream) {
  const { pictures, codec, fps = 20, from = 0, stampOf = (ms) => ms } = stream
  let count = 0
  function sendPicture() {
    if (socket.frozen) return
    // Only a report, on the second channel.
    if (stream.holdsBack)
      return socket.write(
        Buffer.of(0x24, 1, 0, 8, 0x80, 201, ...Array(6).fill(0))
      )
    const { bytes } = pictures[(from + count) % pictures.length]
    const stamp = Math.round(90 * stampOf((count * 1000) / fps, count++))
    const payloads = unitsOf(bytes).flatMap((unit) => payloadsOf(unit, codec))
    const packets = payloads.flatMap((payload, i) => {
      const header = Buffer.alloc(16)
      header.set([0x24, 0, 0, 0, 0x80, i === payloads.length - 1 ? 224 : 96])
      header.writeUInt16BE(12 + payload.length, 2)
      header.writeUInt32BE(stamp >>> 0, 8)
      return [header, payload]
    })
    socket.write(Buffer.concat(packets))
  }
  const timer = setInterval(sendPicture, 1000 / fps)
  socket.on('close', () => clearInterval(timer))
}

/**
 * Serves `streams` by name. Each loops its `pictures` of `codec` at `fps`, beginning with number `from`, and stamped
 * `stampOf(milliseconds, index)`; or it `holdsBack` its video, or answers with a `status`.
 * With a `password`, the user is "admin".
 */
export async function serveCamera(t, streams, { password } = {}) {
  const camera = {
    streams,
    password,
    sockets: new Set(),
    requests: [],
    refusals: 0,
    nonce: 'a'
  }

  function isLoggedIn(method, request) {
    const [, uri, response] =
      /uri="(.*?)", response="(.*?)"/.exec(request) ?? []
    const right =
      response ===
      md5(md5('admin', 'cam', camera.password), camera.nonce, md5(method, uri))
    if (response && !right) camera.refusals++
    return right
  }

  function answer(socket, request) {
    const [, method, name] = /^(\w+) rtsp:\/\/[^/]+\/(\w+)/.exec(request) ?? []
    const stream = streams[name]
    camera.requests.push(`${method} ${name}`)
    if (camera.password && !isLoggedIn(method, request))
      return [
        '401 Unauthorized',
        `WWW-Authenticate: Digest realm="cam", nonce="${camera.nonce}"`
      ]
    if (!stream || stream.status) return [stream?.status ?? '404 Not Found']
    if (method === 'PLAY') play(socket, stream)
    if (method !== 'DESCRIBE') return ['200 OK', 'Session: 1;timeout=3']
    const codec = (stream.codec ?? 'h264').toUpperCase()
    const body = `v=0\r\nm=video 0 RTP/AVP 96\r\na=rtpmap:96 ${codec}/90000\r\na=control:video\r\n`
    return ['200 OK', `Content-Length: ${body.length}`, body]
  }

  const server = createServer({ noDelay: true }, (socket) => {
    camera.sockets.add(socket)
    socket.on('close', () => camera.sockets.delete(socket))
    socket.on('error', () => socket.destroy())
    socket.on('data', (request) => {
      const [status, header = 'Server: test', body = ''] = answer(
        socket,
        String(request)
      )
      socket.write(
        `RTSP/1.0 ${status}\r\n${/CSeq: \d+/.exec(request)}\r\n${header}\r\n\r\n${body}`
      )
    })
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  defer(t, () => {
    camera.sockets.forEach((socket) => socket.destroy())
    server.close()
  })
  camera.url = (name) => `rtsp://127.0.0.1:${server.address().port}/${name}`
  return camera
}
