import { createServer } from 'node:http'

/** The first byte of every TLS connection. */
const HANDSHAKE = 0x16
const FIRST_BYTE_WAIT_MS = 10_000

function sendToHttps({ method, url, headers }, response) {
  const location = `https://${headers.host}${url}`
  // A program that followed a redirect would go on sending its secrets in the clear first.
  const isVisit = method === 'GET' && !headers.authorization
  const common = { connection: 'close', 'cache-control': 'no-store' }
  if (isVisit && headers.host && URL.canParse(location))
    response.writeHead(307, { ...common, location }).end()
  else
    response
      .writeHead(400, { ...common, 'content-type': 'application/json' })
      .end(JSON.stringify({ message: "Use this server's https:// address." }))
}

/**
 * Answers plain HTTP on the TLS port, since a browser assumes it for an address typed bare.
 * httpolyglot would hand both kinds to one server, and so open the sockets to plain HTTP.
 */
export function redirectPlainHttp(app) {
  const { server } = app
  const plain = createServer(sendToHttps)
  const [beginTls] = server.listeners('connection')
  const open = new Set()

  server.off('connection', beginTls).on('connection', (socket) => {
    const cut = () => socket.destroy()
    const timer = setTimeout(cut, FIRST_BYTE_WAIT_MS)
    open.add(socket.on('error', cut))
    socket.once('close', () => {
      clearTimeout(timer)
      open.delete(socket)
    })
    socket.once('data', (first) => {
      socket.pause().unshift(first)
      if (first[0] === HANDSHAKE) {
        clearTimeout(timer)
        beginTls.call(server, socket)
      } else {
        plain.emit('connection', socket)
        socket.resume()
      }
    })
  })
  // Closing would otherwise wait for callers who have yet to finish their handshake.
  app.addHook('preClose', async () =>
    open.forEach((socket) => socket.destroy())
  )
}
