import http from 'node:http'
import https from 'node:https'
import { pipeline } from 'node:stream'
import { json } from 'node:stream/consumers'
import WebSocket from 'ws'
import { createVerifyingAgent } from './trust.js'

const HANDSHAKE_MS = 5000

/** HTTP and WebSockets to a verified server. The caller adds the credentials. */
export function createTransport({ authority, lastKnownTime }) {
  const plain = new http.Agent({ keepAlive: true })
  const secure = createVerifyingAgent({ authority, lastKnownTime })
  const agentFor = (url) => (url.startsWith('https:') ? secure : plain)
  const sockets = new Set()

  function request(method, url, { headers, body, signal } = {}) {
    return new Promise((resolve, reject) => {
      const agent = agentFor(url)
      const client = agent === secure ? https : http
      const sent = client.request(url, { method, headers, agent, signal })
      sent.on('error', reject).on('response', (response) => {
        // After an early answer the server wants no more of the body.
        response.on('close', () => sent.writableEnded || sent.destroy())
        resolve({
          status: response.statusCode,
          headers: response.headers,
          body: response,
          json: () => json(response)
        })
      })
      // Node would hold this error back until a stalled TLS handshake ends.
      sent.on('close', () => signal?.removeEventListener('abort', abort))
      const abort = () => reject(signal.reason)
      signal?.addEventListener('abort', abort)
      if (body?.pipe) pipeline(body, sent, (error) => error && reject(error))
      else sent.end(body)
    })
  }

  function openSocket(url, headers) {
    const socket = new WebSocket(url, {
      headers,
      agent: agentFor(url),
      perMessageDeflate: false,
      handshakeTimeout: HANDSHAKE_MS
    })
    sockets.add(socket)
    return socket.on('close', () => sockets.delete(socket))
  }

  /** Ends everything in flight, which on a cut link would otherwise hang for minutes. */
  function dropAll() {
    plain.destroy()
    secure.destroy()
    for (const socket of sockets) socket.terminate()
  }

  return { agentFor, request, openSocket, dropAll }
}
