import { EventEmitter } from 'node:events'
import { join } from 'node:path'
import pLimit from 'p-limit'
import { openSetup } from '#protocol'
import { openStateFile } from '../stateFile.js'
import { createAttempts } from './attempt.js'
import { createPairingMode } from './mode.js'

const REMEMBERED_TOKENS = 1000
const LOG_LINES = {
  heard: 'Received Wi-Fi details',
  'not-found': 'The Wi-Fi network was not found',
  'wrong-password': 'The Wi-Fi password was refused',
  unreachable: 'The server cannot be reached from that network'
}

/**
 * Adding the camera, whichever way the sealed message arrives. Events:
 * `pairing` (boolean), `status` ({token, key, status}, one of REPLY_STATUSES)
 * and `settled` ({token, approved}).
 */
export class Setup extends EventEmitter {
  pairing = false
  #inTurn = pLimit(1)
  #stopping = new AbortController()
  #running = new Set()
  #homeKey
  #link
  #log
  #file
  #mode
  #attempts

  constructor({ homeKey, link, wifi, folder, log, limits }) {
    super()
    this.#homeKey = homeKey
    this.#link = link
    this.#log = log
    const file = openStateFile(
      join(folder, 'setup.json'),
      { tried: [], reported: null },
      log
    )
    const stopping = this.#stopping.signal
    this.#file = file
    this.#attempts = createAttempts({ link, wifi, file, log, stopping, limits })
    this.#mode = createPairingMode({
      link,
      onChange: (on) => this.#announce(on)
    })
    this.#queue(() => this.#attempts.settle())
  }

  /** What the setup button does. */
  beginPairing() {
    if (!this.#stopping.signal.aborted) this.#mode.begin()
  }

  /** The one entry for sealed bytes. True if they are this home's, new, and wanted now. */
  receive(bytes) {
    const details = this.pairing && openSetup(bytes, this.#homeKey)
    if (!details) return false
    const { token } = details
    const { tried } = this.#file.value
    if (tried.includes(token)) return false
    try {
      this.#file.update({ tried: [...tried, token].slice(-REMEMBERED_TOKENS) })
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
    this.#mode.stop()
    this.#stopping.abort()
    this.#abortAttempts()
    await this.#queue(() => {})
  }

  #announce(pairing) {
    this.pairing = pairing
    this.#log.info(
      pairing ? 'Pairing mode is on for 30 minutes' : 'Pairing mode is off'
    )
    this.#link.report({ pairing })
    this.emit('pairing', pairing)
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

  #abortAttempts() {
    for (const attempt of this.#running) attempt.abort()
  }

  async #admit(details) {
    // A recording played back later must not take a working camera off its network.
    const answer = await this.#link.ask('check-token', { token: details.token })
    if (this.#stopping.signal.aborted) return
    if (answer?.valid === false)
      return this.#log.warn('Ignored a setup message that has expired')
    // Only a token that the server vouches for may cut another attempt short.
    if (answer) this.#abortAttempts()
    this.#say(details, 'heard')

    const control = new AbortController()
    this.#running.add(control)
    await this.#queue(() => this.#try(details, control.signal))
    this.#running.delete(control)
  }

  async #try(details, signal) {
    // An attempt that waited its turn is void if another has succeeded meanwhile.
    if (signal.aborted || !this.pairing) return
    const onFailure = (status) => this.#say(details, status)
    const approved = await this.#attempts.attempt(details, {
      signal,
      onFailure
    })
    this.#log.info(
      approved ? 'The camera was added' : 'The camera was not added'
    )
    if (approved) this.#mode.end()
    this.emit('settled', { token: details.token, approved })
  }
}
