import { EventEmitter } from 'node:events'

const MAX_BYTES = 32 * 2 ** 20

/**
 * One video stream and its last seconds, cut at keyframes.
 * Emits `frame` `{ key, at, data, format: { width, height, config } }`, and `watched` when `watched` changes.
 */
export class Track extends EventEmitter {
  #groups = []
  #watchers = 0
  #bytes = 0
  #broken = true
  #lastAt = -Infinity
  #keepMs

  constructor(keepMs = 0) {
    super()
    this.setMaxListeners(0)
    this.#keepMs = keepMs
  }

  push(given) {
    if (this.#broken && !given.key) return
    this.#broken = false
    const frame = { ...given, at: Math.max(given.at, this.#lastAt + 1) }
    this.#lastAt = frame.at
    if (frame.key) this.#groups.push([])
    this.#groups.at(-1).push(frame)
    this.#bytes += frame.data.length
    while (
      this.#bytes > MAX_BYTES ||
      this.#groups[1]?.[0].at <= frame.at - this.#keepMs
    ) {
      for (const { data } of this.#groups.shift()) this.#bytes -= data.length
    }
    if (!this.#groups.length) this.#broken = true
    this.emit('frame', frame)
  }

  get watched() {
    return this.#watchers > 0
  }

  /** Listens for frames on a viewer's behalf. Returns the function that ends that. */
  watch(onFrame) {
    this.on('frame', onFrame)
    if (++this.#watchers === 1) this.emit('watched')
    return () => {
      this.off('frame', onFrame)
      if (--this.#watchers === 0) this.emit('watched')
    }
  }

  get oldestAt() {
    return this.#groups[0]?.[0].at ?? Infinity
  }

  /** The frames from the last keyframe at or before `at`, or from the oldest one kept. */
  since(at) {
    const first = this.#groups.findLastIndex(([key]) => key.at <= at)
    return this.#groups.slice(Math.max(0, first)).flat()
  }

  /** The frames needed to show the present; none while the stream is interrupted. */
  current() {
    return this.#broken ? [] : [...this.#groups.at(-1)]
  }

  /** What follows does not continue what came before, so it has to begin with a keyframe. */
  interrupt() {
    this.#broken = true
  }

  clear() {
    this.#groups = []
    this.#bytes = 0
    this.interrupt()
  }
}
