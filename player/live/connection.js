import { countPackets } from '../../protocol/live/flow.js'
import { STREAM_CLOSED, unpack } from '../../protocol/live/packets.js'
import { readSeries } from '../../protocol/live/series.js'
import { keepRunning } from '../../protocol/retry.js'
import { createHandover } from './handover.js'

// The server speaks at least every two seconds, so a longer silence is a dead connection.
const SILENCE_MS = 8000
const REFUSED = [401, 403, 404, 410]

/**
 * One attempt. The opening is fetched while the socket connects, and plays until that takes over.
 * When the server is `far`, that is SD, which has a tenth of the bytes to catch up on; HD follows at its next keyframe.
 * `onEnd` gets the reason if the server refused.
 */
function attempt({ url, far, wanted, onPacket, onMessage, onEnd }) {
  const { quality, h265 = false } = wanted()
  const meanwhile = far ? 'SD' : quality
  const opening = new AbortController()
  const fetching = fetch(`${url}/opening?quality=${meanwhile}&h265=${h265}`, {
    signal: opening.signal
  })
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`)
  const opened = new Promise((resolve) => (socket.onopen = resolve))
  const handover = createHandover({ onPacket, onPresent: startWatching })
  const count = countPackets(send)
  let watching = false
  let closed = false
  let timer

  function send(message) {
    if (socket.readyState !== WebSocket.OPEN) return false
    socket.send(
      message instanceof Uint8Array ? message : JSON.stringify(message)
    )
    return true
  }

  function close() {
    closed = true
    clearTimeout(timer)
    opening.abort()
    socket.close()
  }

  function end(refusal) {
    if (closed) return
    close()
    onEnd(refusal)
  }

  function expectMore() {
    clearTimeout(timer)
    timer = setTimeout(end, SILENCE_MS)
  }

  async function startWatching() {
    await opened
    const carryOn = wanted().quality === quality && {
      meanwhile,
      after: handover.last(meanwhile)
    }
    watching ||= send({ type: 'watch', ...wanted(), ...carryOn })
  }

  async function playOpening() {
    const { ok, status, body } = await fetching
    if (!ok) return end(REFUSED.includes(status) ? 'expired' : undefined)
    const push = readSeries(
      (bytes) => closed || handover.fromOpening(unpack(bytes))
    )
    const reader = body.getReader()
    for (let read; !(read = await reader.read()).done;) push(read.value)
  }

  // However the opening ends, the socket carries on.
  playOpening().then(startWatching, startWatching)
  socket.binaryType = 'arraybuffer'
  socket.onmessage = ({ data }) => {
    if (closed) return
    expectMore()
    if (typeof data === 'string') return onMessage(JSON.parse(data))
    count()
    opening.abort()
    handover.fromSocket(unpack(new Uint8Array(data)))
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
  const run = (signal, markSteady) =>
    new Promise((resolve, reject) => {
      current = attempt({
        ...options,
        onMessage(message) {
          markSteady()
          onMessage(message)
        },
        onEnd: (refusal) => reject(Object.assign(new Error(), { refusal }))
      })
    })
  const running = keepRunning(run, {
    firstPauseMs: 100,
    longestPauseMs: 4000,
    shouldRetry: ({ refusal }) => !refusal,
    onFailure: onLost
  })
  running.ended.then((error) => error && onRefused(error.refusal))
  return {
    send: (message) => current.send(message),
    watch: () => current.watch(),
    close() {
      running.stop()
      current.close()
    }
  }
}
