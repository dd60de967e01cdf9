import { EventEmitter } from 'node:events'

// A minute between keyframes, at 8 Mbit/s.
const MAX_BYTES = 64 * 2 ** 20
const SLAB_BYTES = 2 ** 19
// A listener may hold on to a frame's data for this long after the track has let go of it.
const GRACE_MS = 2000
// A slab that has been free for this long is one too many.
const SURPLUS_MS = 10_000

/**
 * One video stream and its last seconds, cut at keyframes.
 * Emits `frame` `{ key, at, data, format: { codec, width, height, config, playable } }`, and `watched` when `watched` changes.
 */
export class Track extends EventEmitter {
  /** That of the newest frame. */
  format = null
  /** Frames a second, of late. */
  fps = 20
  #groups = []
  #slabs = []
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

  /**
   * Room for the next frame's data, in memory that older frames have left. Buffers that live for seconds are only
   * freed by full garbage collections, which would cost as much as all else that is done with the video.
   */
  allocate(size) {
    const now = performance.now()
    let slab = this.#slabs.at(-1)
    if (!slab || slab.used + size > slab.bytes.length) {
      const spentBefore = Math.min(this.oldestAt, now) - GRACE_MS
      while (this.#slabs[0]?.usedAt < spentBefore - SURPLUS_MS)
        this.#slabs.shift()
      let { bytes } =
        this.#slabs[0]?.usedAt < spentBefore && this.#slabs.shift()
      if (!(bytes?.length >= size))
        bytes = Buffer.allocUnsafeSlow(Math.max(SLAB_BYTES, size))
      this.#slabs.push((slab = { bytes, used: 0 }))
    }
    slab.usedAt = now
    return slab.bytes.subarray(slab.used, (slab.used += size))
  }

  push(given) {
    if (this.#broken && !given.key) return
    this.#broken = false
    const frame = { ...given, at: Math.max(given.at, this.#lastAt + 1) }
    const interval = Math.min(frame.at - this.#lastAt, 2000 / this.fps)
    this.fps = 1000 / (0.9 * (1000 / this.fps) + 0.1 * interval)
    this.#lastAt = frame.at
    this.format = frame.format
    if (frame.key) this.#groups.push([])
    if (this.#groups.length) this.#keep(frame)
    this.emit('frame', frame)
  }

  #keep(frame) {
    this.#groups.at(-1).push(frame)
    this.#bytes += frame.data.length
    while (
      this.#bytes > MAX_BYTES ||
      this.#groups[1]?.[0].at <= frame.at - this.#keepMs
    ) {
      for (const { data } of this.#groups.shift()) this.#bytes -= data.length
    }
  }

  /** Whether a decoder could start now and show the present. */
  get ready() {
    return !this.#broken && this.#groups.length > 0
  }

  get watched() {
    return this.#watchers > 0
  }

  /** Listens, on a viewer's behalf, for the frames that follow `current()`. Returns the function that ends that. */
  watch(onFrame) {
    if (++this.#watchers === 1) this.emit('watched')
    this.on('frame', onFrame)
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
    return this.ready ? [...this.#groups.at(-1)] : []
  }

  /** What follows does not continue what came before, so it has to begin with a keyframe. */
  interrupt() {
    this.#broken = true
  }

  /** Forgets what is kept. Listeners still get the frames that follow. */
  clear() {
    this.#groups = []
    this.#slabs = []
    this.#bytes = 0
  }
}
