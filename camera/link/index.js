import { EventEmitter } from 'node:events'
import { join } from 'node:path'
import { finished } from 'node:stream/promises'
import { setTimeout as delay } from 'node:timers/promises'
import { io } from 'socket.io-client'
import { AgentState } from '#protocol'
import { openStateFile } from '../stateFile.js'
import { addressesToTry, findServer, knownAddresses } from './addresses.js'
import { createClock } from './clock.js'
import { createTransport } from './transport.js'

const ON_PURPOSE = 'the camera hung up'
const ANSWER_MS = 4000
const RETRY_MS = [100, 250, 500, 1000, 2000]

/**
 * The camera's one way to its server. It dials out after `start()` and again
 * whenever the connection ends. It counts as `connected` once the server's
 * state, and with it the time, has arrived. Events: `state`, `connect`, `disconnect`.
 */
export class Link extends EventEmitter {
  connected = false
  #report = {}
  #stopping = new AbortController()
  #identity
  #log
  #file
  #clock
  #transport
  #address
  #hangUp

  constructor({ identity, folder, log }) {
    super().setMaxListeners(30)
    this.#identity = identity
    this.#log = log
    this.#file = openStateFile(join(folder, 'link.json'), {}, log)
    this.state = AgentState.safeParse(this.#file.value).data ?? null
    this.#clock = createClock(this.state?.serverTime)
    this.#address = this.#addresses()[0]
    this.#transport = createTransport({
      authority: identity.authority,
      lastKnownTime: () => this.state?.serverTime ?? 0
    })
    const { serial, secret } = identity
    this.socket = io(`${this.#address}/agent`, {
      auth: (send) => send({ serial, secret, report: this.#report }),
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false
    })
    this.socket.on('state', (state) => this.#receive(state))
    this.socket.on('disconnect', (reason) => this.#hangUp?.(reason))
    this.socket.on('connect_error', (error) => this.#hangUp?.(error.message))
  }

  start() {
    this.#stayConnected()
  }

  stop() {
    this.#stopping.abort()
    this.reconnect()
  }

  /** Drops the connection now; after a change of network it would only seem alive. */
  reconnect() {
    this.#hangUp?.(ON_PURPOSE)
  }

  now() {
    return this.#clock.now()
  }

  /** Changes what the server is told about this camera, now and at each connection. */
  report(changes) {
    Object.assign(this.#report, changes)
    if (this.connected) this.socket.emit('report', this.#report)
  }

  /** The server's answer to an event, or null when none came or it was an error. */
  async ask(event, message) {
    if (!this.connected) return null
    const answer = await this.socket
      .timeout(ANSWER_MS)
      .emitWithAck(event, message)
      .catch(() => null)
    return answer?.error ? null : answer
  }

  http(method, path, options = {}) {
    const headers = { ...options.headers, ...this.#credentials() }
    return this.#transport.request(method, this.#address + path, {
      ...options,
      headers
    })
  }

  openSocket(path) {
    return this.#transport.openSocket(this.#address + path, this.#credentials())
  }

  #credentials() {
    const { serial, secret } = this.#identity
    return { authorization: `Camera ${serial}:${secret}` }
  }

  #addresses() {
    return knownAddresses(this.#identity.server, this.state?.addresses)
  }

  #receive(message) {
    const { data: state } = AgentState.safeParse(message)
    if (!state)
      return this.#log.error(
        'The server sent an unknown state; update this camera'
      )
    this.state = state
    this.#clock.set(state.serverTime)
    const first = !this.connected
    this.connected = true
    try {
      this.#file.update(state)
    } catch (error) {
      this.#log.error(`Could not save the camera's settings: ${error.message}`)
    }
    this.emit('state', state)
    if (!first) return
    this.#log.info(`Connected to ${this.#address}`)
    // The report may have changed since the handshake carried it.
    this.report({})
    this.emit('connect')
  }

  async #probe(address, signal) {
    const { status, body } = await this.#transport.request(
      'GET',
      `${address}/health`,
      { signal }
    )
    // Once read to its end, this connection carries the socket, which spares a TLS handshake.
    await finished(body.resume())
    if (status !== 200) throw new Error(`it answered with status ${status}`)
  }

  /** One connection, from finding the server to its end. Gives the reason for the end. */
  async #dial(signal, lost) {
    const probe = this.#probe.bind(this)
    this.#address = await findServer(
      await addressesToTry(this.#addresses(), lost),
      probe,
      signal
    )
    signal.throwIfAborted()
    this.socket.io.uri = this.#address
    this.socket.io.opts.agent = this.#transport.agentFor(this.#address)
    return new Promise((resolve) => {
      const timer = setTimeout(
        () => this.connected || this.#hangUp('no answer'),
        ANSWER_MS
      )
      this.#hangUp = (reason) => {
        this.#hangUp = null
        clearTimeout(timer)
        const wasConnected = this.connected
        const wire = this.socket.io.engine.transport?.ws
        this.connected = false
        this.socket.disconnect()
        // A polite close waits 30 s for a peer that may be gone.
        wire?.terminate()
        this.#transport.dropAll()
        if (wasConnected) this.emit('disconnect')
        resolve({ reason, wasConnected })
      }
      this.socket.connect()
    })
  }

  async #stayConnected() {
    const { signal } = this.#stopping
    let failures = 0
    let lastReason
    while (!signal.aborted) {
      const { reason, wasConnected } = await this.#dial(
        signal,
        failures > 0
      ).catch((error) => ({
        reason: error.message || error.code
      }))
      if (signal.aborted) break
      if (reason !== ON_PURPOSE && (wasConnected || reason !== lastReason))
        this.#log.warn(
          `No connection to the server at ${this.#address}: ${String(reason).replace(/\.$/, '')}. Still trying`
        )
      lastReason = reason
      failures = wasConnected ? 0 : Math.min(failures + 1, RETRY_MS.length - 1)
      // The spread keeps a restarted server's cameras from all calling at once.
      const pause = RETRY_MS[failures] * (0.5 + Math.random() / 2)
      await delay(pause, null, { signal }).catch(() => null)
    }
    this.#transport.dropAll()
  }
}
