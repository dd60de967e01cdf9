import { once } from 'node:events'
import WebSocket from 'ws'
import { countPackets, unpack } from '#protocol'
import { startTestServer, until } from '../testing.js'

/** One end of a live socket, with the `packets` and `messages` that it has received. */
export async function openLiveSocket(url, { headers, keep = true } = {}) {
  const socket = new WebSocket(url, { headers })
  const end = {
    socket,
    packets: [],
    messages: [],
    bytes: 0,
    tell: (message) => socket.send(JSON.stringify(message))
  }
  const count = countPackets(end.tell)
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
export async function openViewer(url, options) {
  const [page, quality] = url.split('?quality=')
  const viewer = await openLiveSocket(`${page}/socket`, options)
  viewer.tell({ type: 'watch', quality, sound: false })
  // The answer to a ping comes after the server has read all that went before it.
  viewer.socket.ping()
  await Promise.race([once(viewer.socket, 'pong'), viewer.closed])
  return viewer
}

/** A server with an owner and a scripted camera whose live `uploads` open when they are asked for. */
export async function startLiveTest(t, report) {
  const server = await startTestServer(t)
  const owner = await server.user()
  const camera = await server.camera(owner, { report })
  const headers = {
    authorization: `Camera ${camera.serial}:${camera.device.secret}`
  }
  const uploads = []
  const answerCalls = () =>
    camera.device.socket.on('live', () =>
      uploads.push(openLiveSocket(`${server.url}/agent/live`, { headers }))
    )
  answerCalls()
  const urlFor = async (quality = 'HD', user = owner) =>
    (await user.ok.get(`/cameras/${camera.id}/stream?quality=${quality}`)).url
  return {
    server,
    owner,
    camera,
    uploads,
    answerCalls,
    urlFor,
    watch: async (...options) => openViewer(await urlFor(...options)),
    upload: (index = 0) => until(() => uploads[index])
  }
}
