// Back-pressure. A socket's own buffers hide seconds of video, so receivers say how many packets they have had.
import { PACKET } from './packets.js'

const ACK_EVERY_MS = 400
const LIVE_PATIENCE_MS = 1000 + ACK_EVERY_MS
const REPLAY_PATIENCE_MS = 3000

/** Sends packets to one receiver. When that falls behind, video stops until it has caught up and a keyframe comes. */
export class Outflow {
  #send
  #now
  #acknowledged = 0
  #deadlines = []
  #skipping = new Set()
  #replayedAt = -Infinity

  constructor(send, now = () => performance.now()) {
    this.#send = send
    this.#now = now
  }

  get behind() {
    return this.#deadlines[0] < this.#now()
  }

  /**
   * Sends a format and the frames since its keyframe, or those that the receiver lacks when `continued`.
   * A receiver that is behind gets only the format.
   */
  replay([format, ...frames], { continued = false } = {}) {
    const quality = format[1]
    const { behind } = this
    this.#replayedAt = this.#now()
    for (const packet of behind ? [format] : [format, ...frames])
      this.#write(packet)
    if (behind || !(frames.length || continued)) this.#skipping.add(quality)
    else this.#skipping.delete(quality)
  }

  offer(packet) {
    const kind = packet[0]
    const quality = packet[1]
    if (this.behind) {
      if (kind !== PACKET.sound) this.#skipping.add(quality)
      return
    }
    if (kind === PACKET.key) this.#skipping.delete(quality)
    if (kind !== PACKET.delta || !this.#skipping.has(quality))
      this.#write(packet)
  }

  acknowledge(count) {
    this.#acknowledged += this.#deadlines.splice(
      0,
      count - this.#acknowledged
    ).length
  }

  #write(packet) {
    this.#deadlines.push(
      Math.max(
        this.#now() + LIVE_PATIENCE_MS,
        this.#replayedAt + REPLAY_PATIENCE_MS
      )
    )
    this.#send(packet)
  }
}

/** Returns a function to call for each packet received; `send` gets the acknowledgements. */
export function countPackets(send) {
  let count = 0
  let timer = null
  function acknowledge() {
    timer = null
    send({ type: 'ack', count })
  }
  return () => {
    count++
    timer ??= setTimeout(acknowledge, ACK_EVERY_MS)
  }
}
