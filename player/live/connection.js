import { STREAM_CLOSED } from '../../protocol/live/closing.js'
import { countPackets } from '../../protocol/live/flow.js'
import { unpack } from '../../protocol/live/packets.js'

const RETRY_MS = [100, 500, 1000, 2000, 4000]
// The server speaks at least every two seconds, so a longer silence is a dead connection.
const SILENCE_MS = 8000

/** A browser does not say why a socket was refused, but the page's own address gets the same answer. */
const hasExpired = () =>
  fetch(location.href, { method: 'HEAD' }).then(
    ({ status }) => [401, 403, 404, 410].includes(status),
    () => false
  )

/** A viewer's socket, which comes back by itself until `close()` or a refusal. `address()` gives its URL. */
export function connect({
  address,
  onOpen,
  onPacket,
  onMessage,
  onLost,
  onRefused
}) {
  let socket
  let timer
  let failures = 0

  function send(message) {
    if (socket?.readyState !== WebSocket.OPEN) return false
    socket.send(
      message instanceof Uint8Array ? message : JSON.stringify(message)
    )
    return true
  }

  function close() {
    clearTimeout(timer)
    timer = null
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = null
  }

  function lost({ code }) {
    close()
    if (code === STREAM_CLOSED.expired) return onRefused('expired')
    if (code === STREAM_CLOSED.tooMany) return onRefused('tooMany')
    const retry = setTimeout(
      open,
      RETRY_MS[Math.min(failures++, RETRY_MS.length - 1)]
    )
    timer = retry
    onLost()
    if (failures > 1)
      hasExpired().then(
        (expired) => expired && timer === retry && onRefused('expired')
      )
  }

  function expectMore() {
    clearTimeout(timer)
    timer = setTimeout(() => lost({}), SILENCE_MS)
  }

  function open() {
    const opened = new WebSocket(address())
    const count = countPackets((ack) => socket === opened && send(ack))
    socket = Object.assign(opened, {
      binaryType: 'arraybuffer',
      onopen: onOpen,
      onclose: lost
    })
    socket.onmessage = ({ data }) => {
      failures = 0
      expectMore()
      if (typeof data === 'string') return onMessage(JSON.parse(data))
      count()
      onPacket(unpack(new Uint8Array(data)))
    }
    expectMore()
  }

  open()
  return { send, close }
}
