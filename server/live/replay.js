import { elapsed, FRESH_MS, pack, PACKET, unpack } from '#protocol'

const MOST_BYTES = 16 * 2 ** 20
const MOST_FRAMES = 2000

/** One stream's packets since its last keyframe, from which a new viewer starts at once. */
export class Replay {
  #format
  #frames = []
  #bytes = 0
  #edge
  #heardAt = performance.now()

  constructor(formatPacket) {
    this.#format = unpack(formatPacket)
    this.#edge = this.#format.time
  }

  /** Whether the newest frame is a keyframe, so that a viewer can start with nothing from the past. */
  get atKeyframe() {
    return (
      this.#frames.length === 1 && unpack(this.#frames[0]).time === this.#edge
    )
  }

  add(bytes, { kind, time }) {
    this.#heardAt = performance.now()
    if (elapsed(time, this.#edge) > 0) this.#edge = time
    const full = this.#bytes > MOST_BYTES || this.#frames.length > MOST_FRAMES
    if (kind === PACKET.key || full) {
      this.#frames = []
      this.#bytes = 0
    }
    if (kind !== PACKET.key && !this.#frames.length) return
    this.#frames.push(bytes)
    this.#bytes += bytes.length
  }

  /** Starts a viewer's flow: after the frame at time `after` if that is still here, else from the keyframe. */
  sendTo(flow, after) {
    const format = pack({ ...this.#format, time: this.#edge })
    const had = this.#frames.findIndex((frame) => unpack(frame).time === after)
    const fresh = performance.now() - this.#heardAt < FRESH_MS
    const frames = fresh || had >= 0 ? this.#frames.slice(had + 1) : []
    flow.replay([format, ...frames], { continued: had >= 0 })
  }
}
