import { EventEmitter } from 'node:events'
import pLimit from 'p-limit'

const REMEMBERED_TOKENS = 1000
const LOG_LINES = {
  heard: 'Received Wi-Fi details',
  'not-found': 'The Wi-Fi network was not found',
  'wrong-password': 'The Wi-Fi password was refused',
  unreachable: 'The server cannot be reached from that network'
}

const isSameNetwork = (a, b) => a.ssid === b.ssid && a.password === b.password

/**
 * Takes setup messages, whichever way they arrive, and tries one at a time. What differs
 * between an enrolled camera and a blank one is in `steps`:
 *
 * - `open(bytes)` gives a message's details, or null.
 * - `isValid(token)` asks the server: true, false, or undefined if it cannot be asked.
 * - `attempt(details, {signal, onJoined, onFailure})` tries the network. True if it is kept.
 * - `recover()` finishes an attempt that a crash cut short.
 * - `beginPairing()` and `stop()` run for the methods of those names.
 *
 * Events: `pairing` (boolean), `status` ({token, key, status}, one of REPLY_STATUSES)
 * and `settled` ({token, approved}).
 */
export class Setup extends EventEmitter {
  pairing = false
  #inTurn = pLimit(1)
  #stopped = false
  // Each is {details, control, joined}.
  #current = null
  #next = null
  #steps
  #file
  #log

  /** `file` is a state file, in which `tried` lists the tokens that were used. */
  constructor({ steps, file, log }) {
    super()
    this.#steps = steps
    this.#file = file
    this.#log = log
    this.#queue(steps.recover)
  }

  /** What the setup button does. */
  beginPairing() {
    if (!this.#stopped) this.#steps.beginPairing?.()
  }

  setPairing(pairing) {
    this.pairing = pairing
    this.#log.info(`Pairing mode is ${pairing ? 'on' : 'off'}`)
    this.emit('pairing', pairing)
  }

  /** The one entry for sealed bytes. True if they are for this camera, new, and wanted now. */
  receive(bytes) {
    const details = this.pairing && this.#steps.open(bytes)
    return Boolean(details) && this.accept(details)
  }

  accept(details) {
    const { tried } = this.#file.value
    if (tried.includes(details.token)) return false
    try {
      this.#file.update({
        tried: [...tried, details.token].slice(-REMEMBERED_TOKENS)
      })
    } catch (error) {
      // Without a record of each step, a crash could strand the camera.
      this.#log.error(`Cannot begin Wi-Fi setup: ${error.message}`)
      return false
    }
    this.#admit(details)
    return true
  }

  /** Ends an attempt under way by going back to the former network. */
  async stop() {
    this.#stopped = true
    this.#steps.stop()
    this.#current?.control.abort()
    this.#next?.control.abort()
    await this.#queue(() => {})
  }

  #say({ token, key }, status) {
    this.#log.info(LOG_LINES[status])
    this.emit('status', { token, key, status })
  }

  #queue(job) {
    return this.#inTurn(job).catch((error) =>
      this.#log.error(`Could not finish changing Wi-Fi: ${error.message}`)
    )
  }

  async #admit(details) {
    // A recording played back later must not take a working camera off its network.
    const valid = await this.#steps.isValid(details.token)
    if (this.#stopped) return
    if (valid === false)
      return this.#log.warn(
        'Ignored a setup message that has expired, or is for another camera'
      )
    // Only a token that the server vouches for may cut another attempt short,
    // and never a join of the very network that it names.
    const current = this.#current
    if (valid && current)
      if (current.joined || !isSameNetwork(current.details, details))
        current.control.abort()
    if (details.ssid) this.#say(details, 'heard')

    const attempt = { details, control: new AbortController(), joined: false }
    this.#next?.control.abort()
    this.#next = attempt
    await this.#queue(() => this.#try(attempt))
  }

  async #try(attempt) {
    const { details, control } = attempt
    // An attempt that waited its turn is void if another has succeeded meanwhile.
    if (control.signal.aborted || !this.pairing) return
    this.#current = attempt
    this.#next = null
    let approved = false
    try {
      approved = await this.#steps.attempt(details, {
        signal: control.signal,
        onJoined: () => (attempt.joined = true),
        onFailure: (status) => this.#say(details, status)
      })
    } finally {
      this.#current = null
      this.#log.info(`The camera was ${approved ? 'added' : 'not added'}`)
      this.emit('settled', { token: details.token, approved })
    }
  }
}

/** Starts a trial of a message's network. Gives `joined`, or one of REPLY_STATUSES. */
export const joinNetwork = ({ wifi, log }, { ssid, password }, signal) =>
  wifi.join({ ssid, password }, signal).catch((error) => {
    if (!signal.aborted) log.error(`Could not set up Wi-Fi: ${error.message}`)
    return 'unreachable'
  })
