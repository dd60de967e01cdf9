import { EventEmitter } from 'node:events'
import { EVENT_TIMING } from '#protocol'

const { tail, merge, longest } = EVENT_TIMING

/**
 * Cuts a stream of detections into events. All times are ms on one steady clock.
 *
 * Emits `start` with the first detection, then `end` {durationMs} (again after each
 * resumption), then `close` (it can no longer resume).
 */
export class Cutter extends EventEmitter {
  #event = null

  get #endsAt() {
    return Math.min(this.#event.lastAt + tail, this.#event.at + longest)
  }

  get #closesAt() {
    return Math.min(this.#event.lastAt + merge, this.#event.at + longest)
  }

  /** True from a detection until the end that follows it. */
  get goingOn() {
    return this.#event?.ended === false
  }

  detect(detection) {
    const { at } = detection
    this.advance(at)
    const event = this.#event
    if (!event) {
      this.#event = { at, lastAt: at, ended: false }
      this.emit('start', detection)
      return
    }
    // The person detector reports late, about frames that motion has already passed.
    if (at > event.lastAt) Object.assign(event, { lastAt: at, ended: false })
  }

  advance(now) {
    if (!this.#event) return
    if (now >= this.#closesAt) this.close(now)
    else if (now >= this.#endsAt) this.#end(now)
  }

  /** Ends the event at once, as when the camera stops. */
  close(now) {
    if (!this.#event) return
    this.#end(now)
    this.#event = null
    this.emit('close')
  }

  #end(now) {
    if (this.#event.ended) return
    this.#event.ended = true
    const durationMs = Math.min(now, this.#endsAt) - this.#event.at
    this.emit('end', { durationMs })
  }
}
