import { EventEmitter } from 'node:events'
import { join } from 'node:path'
import { finished } from 'node:stream/promises'
import { io } from 'socket.io-client'
import { AgentState } from '#protocol'
import { keepRunning } from '../../protocol/retry.js'
import { openStateFile } from '../stateFile.js'
import { addressesToTry, findServer, knownAddresses } from './addresses.js'
import { createTransport } from './transport.js'

const ON_PURPOSE = 'the camera hung up'
const ANSWER_MS = 4000

/**
 * The server's time, carried forward on the monotonic clock, so that neither a
 * wrong camera clock nor a later step of it matters. Until the server has been
 * heard it is the camera's own time, but never earlier than `lastKnown`:
 * boards without a battery start in the past.
 */
function createClock(lastKnown = 0) {
  let origin = Math.max(Date.now(), lastKnown) - performance.now()
  return {
    now: () => Math.round(origin + performance.now()),
    set(serverTime) {
      origin = serverTime - performance.now()
    }
  }
}

/**
 * The camera's one way to its server. It dials out after `start()` and again
 * whenever the connection ends. It counts as `connected` once the server's
 * state, and with it the time, has arrived. Events: `state`, `connect`, `disconnect`.
 */
export class Link extends EventEmitter {
  connected = false
  #report = {}
  #running
  #identity
  #log
  #file
  #clock
  #transport
  #address
  #hangUp
  #lost = false
  #suggested = []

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
    this.#running = keepRunning(this.#dial.bind(this), {
      firstPauseMs: 100,
      longestPauseMs: 1600,
      onFailure: ({ message, code }, isNew) => {
        if (isNew && message !== ON_PURPOSE)
          this.#log.warn(
            `No connection to the server at ${this.#address}: ${(message || code).replace(/\.$/, '')}. Still trying`
          )
      }
    })
  }

  stop() {
    this.#running?.stop().then(this.#transport.dropAll)
    this.reconnect()
  }

  /** Drops the connection now; after a change of network it would only seem alive. */
  reconnect() {
    this.#hangUp?.(ON_PURPOSE)
  }

  /** One more address to try, from a setup message. The server's certificate still decides. */
  suggest(address) {
    this.#suggested = [address]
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
    return knownAddresses(this.#identity.server, [
      ...this.#suggested,
      ...(this.state?.addresses ?? [])
    ])
  }

  #receive(message) {
    const { data: state } = AgentState.safeParse(message)
    const first = !this.connected
    // Connected even with a state that it cannot read, since an update may be the cure.
    this.connected = true
    if (state) this.#keep(state)
    else this.#log.error('The server sent an unknown state; update this camera')
    if (!first) return
    this.#log.info(`Connected to ${this.#address}`)
    // The report may have changed since the handshake carried it.
    this.report({})
    this.emit('connect')
  }

  #keep(state) {
    this.state = state
    this.#clock.set(state.serverTime)
    try {
      this.#file.update(state)
    } catch (error) {
      this.#log.error(`Could not save the camera's settings: ${error.message}`)
    }
    this.emit('state', state)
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

  /** One connection, from finding the server to its end. Rejects with the reason for the end. */
  async #dial(signal, markSteady) {
    const lost = this.#lost
    this.#lost = true
    const probe = this.#probe.bind(this)
    this.#address = await findServer(
      await addressesToTry(this.#addresses(), lost),
      probe,
      signal
    )
    signal.throwIfAborted()
    this.socket.io.uri = this.#address
    this.socket.io.opts.agent = this.#transport.agentFor(this.#address)
    return new Promise((_resolve, reject) => {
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
        if (wasConnected) {
          this.#lost = false
          markSteady()
          this.emit('disconnect')
        }
        reject(new Error(reason))
      }
      this.socket.connect()
    })
  }
}
