import { STREAM_CLOSED } from '../../protocol/live/closing.js'
import { countPackets } from '../../protocol/live/flow.js'
import { unpack } from '../../protocol/live/packets.js'
import { playOpening } from './opening.js'

const RETRY_MS = [100, 500, 1000, 2000, 4000]
// The server speaks at least every two seconds, so a longer silence is a dead connection.
const SILENCE_MS = 8000
const REFUSED = [401, 403, 404, 410]

/**
 * One attempt. The opening frames are fetched while the socket connects; the socket then carries on after the last of
 * them. `onEnd` gets the reason if the server refused.
 */
function attempt({ url, wanted, onPacket, onMessage, onEnd }) {
  const { quality } = wanted()
  const abort = new AbortController()
  const fetching = fetch(`${url}/opening?quality=${quality}`, {
    signal: abort.signal
  })
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`)
  const count = countPackets(send)
  let early = []
  let watching = false
  let timer

  function send(message) {
    if (socket.readyState !== WebSocket.OPEN) return false
    socket.send(
      message instanceof Uint8Array ? message : JSON.stringify(message)
    )
    return true
  }

  function close() {
    clearTimeout(timer)
    abort.abort()
    socket.close()
  }

  function end(refusal) {
    if (abort.signal.aborted) return
    close()
    onEnd(refusal)
  }

  function expectMore() {
    clearTimeout(timer)
    timer = setTimeout(end, SILENCE_MS)
  }

  const opened = new Promise((resolve) => (socket.onopen = resolve))
  async function watchAfter(after) {
    await opened
    watching = send({
      type: 'watch',
      ...wanted(),
      ...(wanted().quality === quality && { after })
    })
  }

  async function open() {
    const response = await fetching
    if (!response.ok)
      return end(REFUSED.includes(response.status) ? 'expired' : undefined)
    const whole = await playOpening(response.body, {
      onPacket,
      onStart: watchAfter
    })
    if (!whole) return end()
    for (const packet of early) onPacket(packet)
    early = null
  }

  open().catch(() => end())
  socket.binaryType = 'arraybuffer'
  socket.onmessage = ({ data }) => {
    expectMore()
    if (typeof data === 'string') return onMessage(JSON.parse(data))
    count()
    const packet = unpack(new Uint8Array(data))
    if (early) early.push(packet)
    else onPacket(packet)
  }
  socket.onclose = ({ code }) => {
    if (code === STREAM_CLOSED.expired) end('expired')
    else if (code === STREAM_CLOSED.tooMany) end('tooMany')
    // A browser does not say why a socket was refused, but the fetch does.
    else
      fetching.then(
        ({ ok }) => ok && end(),
        () => end()
      )
  }
  expectMore()
  return {
    send,
    close,
    watch: () => watching && send({ type: 'watch', ...wanted() })
  }
}

/** A viewer's connection, which comes back by itself until `close()` or a refusal. `watch()` sends `wanted()` anew. */
export function connect({ onMessage, onLost, onRefused, ...options }) {
  let current
  let retry
  let failures = 0

  function open() {
    current = attempt({
      ...options,
      onMessage(message) {
        failures = 0
        onMessage(message)
      },
      onEnd(refusal) {
        if (refusal) return onRefused(refusal)
        retry = setTimeout(
          open,
          RETRY_MS[Math.min(failures++, RETRY_MS.length - 1)]
        )
        onLost()
      }
    })
  }

  open()
  return {
    send: (message) => current.send(message),
    watch: () => current.watch(),
    close() {
      clearTimeout(retry)
      current.close()
    }
  }
}
