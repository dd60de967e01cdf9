import { Outflow, readMessage, STREAM_CLOSED, ViewerMessage } from '#protocol'

const MAX_STREAMS_PER_USER = 128
const MAX_MESSAGES_PER_SECOND = 500
// Only a viewer that acknowledges what it has not read gets this far.
const MAX_UNREAD_BYTES = 32 * 2 ** 20
const SILENCE_MS = 30_000

/** Returns the handler of viewers' sockets. */
export function serveViewers({ channels, talk }) {
  const streamsByUser = new Map()

  function countStream(userId, change) {
    const count = (streamsByUser.get(userId) ?? 0) + change
    if (count) streamsByUser.set(userId, count)
    else streamsByUser.delete(userId)
    return count
  }

  return (socket, { camera, session }) => {
    socket.on('close', () => countStream(session.userId, -1))
    if (countStream(session.userId, 1) > MAX_STREAMS_PER_USER)
      return socket.close(STREAM_CLOSED.tooMany)

    const channel = channels.of(camera)
    const viewer = {
      camera,
      channel,
      flow: new Outflow((packet) =>
        socket.bufferedAmount > MAX_UNREAD_BYTES
          ? socket.terminate()
          : socket.send(packet)
      ),
      tell: (message) => socket.send(JSON.stringify(message)),
      connected: () => socket.readyState === socket.OPEN
    }
    const handlers = {
      ack: ({ count }) => viewer.flow.acknowledge(count),
      watch: (wanted) => channel.watch(viewer, wanted),
      talk: ({ on }) => (on ? talk.begin(viewer) : talk.end(viewer)),
      offer: ({ sdp }) => talk.answer(viewer, sdp)
    }
    let second = 0
    let messages = 0
    let heard = true

    socket.on('message', (data, binary) => {
      const now = Math.floor(performance.now() / 1000)
      messages = now === second ? messages + 1 : 1
      second = now
      heard = true
      if (messages > MAX_MESSAGES_PER_SECOND) return socket.terminate()
      if (binary) return talk.speak(viewer, data)
      const message = readMessage(ViewerMessage, data)
      if (message) handlers[message.type](message)
      else socket.close(STREAM_CLOSED.invalid)
    })
    // A phone that vanishes leaves its socket open, and would keep the camera uploading.
    const pulse = setInterval(() => {
      if (!heard) return socket.terminate()
      heard = false
      socket.ping()
    }, SILENCE_MS / 2)
    socket.on('pong', () => (heard = true))
    socket.on('close', () => {
      clearInterval(pulse)
      talk.end(viewer)
      channel.leave(viewer)
    })

    viewer.tell(channels.statusOf(camera.serial))
    channel.watch(viewer, {})
  }
}
