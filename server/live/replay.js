import { elapsed, FRESH_MS, pack, PACKET, unpack } from '#protocol'

const MAX_BYTES = 16 * 2 ** 20
const MAX_FRAMES = 2000

/**
 * One stream's packets since its last keyframe, from which a new viewer starts at once. They are copied into one
 * reused buffer: packets kept for seconds would outlive the quick garbage collections, and call for full ones.
 */
export class Replay {
  #format
  #store = Buffer.alloc(0)
  /** Each `{time, start, end}` in the store. */
  #frames = []
  #edge
  #heardAt = performance.now()

  constructor(formatPacket) {
    this.#format = unpack(formatPacket)
    this.#edge = this.#format.time
  }

  /** Whether the newest frame is a keyframe, so that a viewer can start with nothing from the past. */
  get atKeyframe() {
    return this.#frames.length === 1 && this.#frames[0].time === this.#edge
  }

  get #used() {
    return this.#frames.at(-1)?.end ?? 0
  }

  add(bytes, { kind, time }) {
    this.#heardAt = performance.now()
    if (elapsed(time, this.#edge) > 0) this.#edge = time
    const full = this.#used > MAX_BYTES || this.#frames.length > MAX_FRAMES
    if (kind === PACKET.key || full) this.#frames = []
    if (kind !== PACKET.key && !this.#frames.length) return

    const start = this.#used
    const end = start + bytes.length
    if (end > this.#store.length)
      this.#store = Buffer.concat([this.#store], Math.ceil(end * 1.5))
    this.#store.set(bytes, start)
    this.#frames.push({ time, start, end })
  }

  /** Starts a viewer's flow: after the frame at time `after` if that is still here, else from the keyframe. */
  sendTo(flow, after) {
    const format = pack({ ...this.#format, time: this.#edge })
    const had = this.#frames.findIndex(({ time }) => time === after)
    const fresh = performance.now() - this.#heardAt < FRESH_MS
    const frames = fresh || had >= 0 ? this.#frames.slice(had + 1) : []
    // Copies, because a slow socket may still hold them after the next keyframe.
    const packets = frames.map(({ start, end }) =>
      Buffer.from(this.#store.subarray(start, end))
    )
    flow.replay([format, ...packets], { continued: had >= 0 })
  }
}
