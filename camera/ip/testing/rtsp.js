// A scripted RTSP server. It describes streams and listens on a backchannel, and sends one empty picture.
import { createServer } from 'node:net'
import { challenge, isRightDigest } from './digest.js'

const VIDEO = [
  'v=0',
  's=Scripted',
  'm=video 0 RTP/AVP 96',
  'a=rtpmap:96 H264/90000',
  'a=fmtp:96 packetization-mode=1;sprop-parameter-sets=Z0LAHtoCgL/lwEQAAAMABAAAAwBQPFi6gA==,aM4PyA==',
  'a=control:video'
]
// On channel 4: an RTP packet that ends a picture, and holds the start of an H.264 slice.
const PICTURE = Buffer.from('2404001080e000010000000100000001419a0000', 'hex')
// AAC comes first, as on Dahua's cameras.
const backchannel = (codec) => [
  `m=audio 0 RTP/AVP 97 ${codec === 'PCMA' ? 8 : 0}`,
  'a=rtpmap:97 MPEG4-GENERIC/16000',
  'a=control:talk',
  'a=sendonly'
]

/** Gives `[status, header, body]`. */
function answer(camera, head) {
  const [method, url] = head.split(' ')
  const header = (name) => new RegExp(`^${name}: *(.*)`, 'im').exec(head)?.[1]
  const isRight = isRightDigest(header('Authorization'), method, camera)
  // Nobody waits for a TEARDOWN, so it would count towards a test's next step.
  if (header('Authorization') && method !== 'TEARDOWN')
    camera.logins.push(isRight)
  camera.requests.push(`${method} ${url.replace(/^rtsps?:\/\/[^/]*/, '')}`)
  if (!isRight) return [401, `WWW-Authenticate: ${challenge(camera)}`]
  if (camera.busy) return [453]
  if (method === 'SETUP')
    return [200, 'Session: 7\r\nTransport: RTP/AVP/TCP;interleaved=4-5']
  if (method !== 'DESCRIBE') return [200]

  const origin = /^rtsps?:\/\/[^/]*/.exec(url)[0]
  if (!camera.streams.some(({ path }) => url === origin + path)) return [404]
  if (header('Require') && !camera.backchannel) return [551]
  const talk = header('Require') ? backchannel(camera.backchannel) : []
  return [200, 'Content-Type: application/sdp', [...VIDEO, ...talk, '']]
}

export const rtspServer = (camera) =>
  createServer((socket) => {
    let rest = Buffer.alloc(0)
    socket.on('error', () => socket.destroy())
    socket.on('data', (chunk) => {
      rest = Buffer.concat([rest, chunk])
      while (rest.length >= 4) {
        const isPacket = rest[0] === 0x24
        const end =
          4 + (isPacket ? rest.readUInt16BE(2) : rest.indexOf('\r\n\r\n'))
        if (end < 4 || end > rest.length) return
        const message = rest.subarray(0, end)
        rest = rest.subarray(end)
        if (isPacket) {
          camera.packets.push(message)
          continue
        }
        const head = message.toString()
        if (!head.includes(' RTSP/1.0')) return socket.destroy()
        const [status, header, lines = []] = answer(camera, head)
        const body = lines.join('\r\n')
        const fields = [
          `RTSP/1.0 ${status} -`,
          /^CSeq:.*/im.exec(head)[0],
          `Server: ${camera.server}`,
          `Content-Length: ${body.length}`,
          header
        ]
        socket.write(`${fields.filter(Boolean).join('\r\n')}\r\n\r\n${body}`)
        if (status === 200 && head.startsWith('PLAY')) socket.write(PICTURE)
      }
    })
  })
