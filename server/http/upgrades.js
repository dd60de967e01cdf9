import { ServerResponse } from 'node:http'
import { WebSocketServer } from 'ws'
import { isForSocketIo } from '../phones/io.js'
import { HttpError } from './errors.js'

/** The close code of a socket whose access has ended. */
const ACCESS_ENDED = 4403

/**
 * Adds `app.socketRoute(url, options, (socket, request) => …)`. Upgrades go
 * through the router, so the access rule guards them like any other route.
 */
export function routeUpgrades(app, access) {
  const upgrades = new WeakMap()
  // Sockets are cut, not closed in turn: a peer may be gone, and the rest reconnect by themselves.
  const open = new Set()
  app.addHook('preClose', async () =>
    open.forEach((socket) => socket.destroy())
  )

  app.server.on('upgrade', (request, socket, head) => {
    open.add(socket.once('close', () => open.delete(socket)))
    if (isForSocketIo(request)) return
    socket.on('error', () => socket.destroy())
    upgrades.set(request, head)
    const response = new ServerResponse(request)
    response.assignSocket(socket)
    response.on('finish', () => socket.destroySoon())
    app.routing(request, response)
  })

  app.decorate(
    'socketRoute',
    function (url, { maxPayload = 64 * 1024, config, ...options }, onSocket) {
      const sockets = new WebSocketServer({
        noServer: true,
        clientTracking: false,
        maxPayload
      })
      this.get(
        url,
        {
          ...options,
          exposeHeadRoute: false,
          config: { ...config, socket: true }
        },
        (request, reply) => {
          if (!upgrades.has(request.raw))
            throw new HttpError(426, 'This address takes a WebSocket.')
          reply.hijack()
          reply.raw.detachSocket(request.socket)
          sockets.handleUpgrade(
            request.raw,
            request.socket,
            upgrades.get(request.raw),
            (socket) => {
              socket.on('error', () => socket.terminate())
              const release = access.hold(request, () => {
                socket.close(ACCESS_ENDED)
                // A peer that ignores the close must not go on talking.
                socket.removeAllListeners('message')
                setTimeout(() => socket.terminate(), 500).unref()
              })
              socket.on('close', release)
              onSocket(socket, request)
            }
          )
        }
      )
    }
  )
}
