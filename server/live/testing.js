import { once } from 'node:events'
import WebSocket from 'ws'
import { countPackets, unpack } from '#protocol'

/** One end of a live socket, with the `packets` and `messages` that it has received. It acknowledges unless `stuck`. */
export async function openLiveSocket(url, { headers, keep = true } = {}) {
  const socket = new WebSocket(url, { headers })
  const end = {
    socket,
    packets: [],
    messages: [],
    bytes: 0,
    stuck: false,
    tell: (message) => socket.send(JSON.stringify(message))
  }
  const count = countPackets((ack) => end.stuck || end.tell(ack))
  socket.on('message', (data, binary) => {
    if (!binary) return end.messages.push(JSON.parse(data))
    count()
    end.bytes += data.length
    if (keep) end.packets.push(unpack(data))
  })
  end.last = (type) => end.messages.findLast((message) => message.type === type)
  end.closed = new Promise((resolve) => socket.on('close', resolve))
  await once(socket, 'open')
  return end
}

/** A viewer of the stream URL `url`, without a browser. */
export const openViewer = (url, options) =>
  openLiveSocket(url.replace('?', '/socket?'), options)
