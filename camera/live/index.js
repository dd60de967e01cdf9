import { serveUpload } from './upload.js'

/** Uploads video only while someone watches: the server asks for a socket, and closes it when the last viewer has left. */
export function startLive({ media, link, log }) {
  let socket = null

  function open() {
    socket?.terminate()
    socket = link.openSocket('/agent/live')
    socket.on('error', (error) =>
      log.debug(`The live upload ended: ${error.message}`)
    )
    serveUpload(socket, { media, log })
  }

  link.socket.on('live', open)
  return {
    stop() {
      link.socket.off('live', open)
      socket?.terminate()
    }
  }
}
